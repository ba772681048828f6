import { type ReactElement, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { Controls } from './controls/Controls';
import { BEZEL_WIDTH, getPreviewLayout, WINDOW_MARGIN } from './layout';
import { PhoneFrame } from './PhoneFrame';
import { PhoneScreen } from './PhoneScreen';
import type { PreviewController } from './previewController';

interface PreviewProps {
  controller: PreviewController;
}

export function Preview({ controller }: PreviewProps): ReactElement {
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const { width, height } = useWindowDimensions();
  const layout = getPreviewLayout(width, height);

  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={[styles.content, layout.isFramed && styles.framedContent]}
    >
      <PhoneFrame layout={layout}>
        <PhoneScreen
          controller={controller}
          state={state}
          hasCollapsedControls={!layout.hasSideControls}
        />
      </PhoneFrame>
      {layout.hasSideControls && (
        <ScrollView style={[styles.controls, { maxHeight: layout.screenHeight + 2 * BEZEL_WIDTH }]}>
          <Controls controller={controller} state={state} />
        </ScrollView>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.navigationBackground },
  content: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  framedContent: { padding: WINDOW_MARGIN, gap: spacing.large + spacing.medium },
  controls: { maxWidth: 480 },
});
