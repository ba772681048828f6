import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import type { Token } from '@/domain/records';

import { AppText } from './AppText';

const MAX_ICON_COUNT = 6;

interface AppIconStripProps {
  tokens: Token[];
}

export function AppIconStrip({ tokens }: AppIconStripProps): ReactElement {
  const { AppIcon } = useServices();
  return (
    <View aria-hidden style={styles.row}>
      {tokens.slice(0, MAX_ICON_COUNT).map((token) => (
        <AppIcon key={token} token={token} size={32} />
      ))}
      {tokens.length > MAX_ICON_COUNT && (
        <AppText variant="captionStrong" color={colors.labelSecondary} isCompact>
          +{tokens.length - MAX_ICON_COUNT}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
});
