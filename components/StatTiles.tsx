import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Card } from './Card';
import { DisplayText } from './DisplayText';

interface StatTilesProps {
  stats: { label: string; value: string | number; accessibilityValue?: string }[];
}

export function StatTiles({ stats }: StatTilesProps): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, accessibilityValue }) => (
        <Card
          key={label}
          accessible
          accessibilityLabel={`${accessibilityValue ?? value} ${label}`}
          style={styles.tile}
        >
          <DisplayText size={30}>{value}</DisplayText>
          <AppText variant="caption" color={colors.labelSecondary} align="center" isCompact>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: spacing.small },
  tile: { flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: spacing.tiny },
});
