import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { Controls } from './Controls';
import type { ControlsProps } from './controlsProps';

/** The controls, opened over the phone's screen in a narrow window. */
export function ControlsPage(props: ControlsProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={[styles.content, { marginBottom: insets.bottom }]}>
        <Controls {...props} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, backgroundColor: colors.navigationBackground },
  content: { padding: spacing.medium },
});
