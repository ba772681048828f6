import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import type { LockedSelection } from '@/domain/records';
import { getLockedTokens, isPendingRemoval } from '@/domain/selection';
import { countTokens } from '@/domain/tokens';
import { formatTokenCounts } from '@/utils/formatCount';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';

interface LockedAppListProps {
  selection: LockedSelection;
}

export function LockedAppList({ selection }: LockedAppListProps): ReactElement {
  const { AppIcon, AppName } = useServices();
  const tokenCounts = countTokens(getLockedTokens(selection));
  return (
    <Card style={styles.card}>
      <CardHeader title="Your list" detail={formatTokenCounts(tokenCounts)} />
      {selection.entries.map((entry) => (
        <View key={entry.token} style={styles.row}>
          <AppIcon token={entry.token} size={32} />
          <View style={styles.name}>
            <AppName token={entry.token} fontSize={15} color={colors.label} align="left" />
          </View>
          {isPendingRemoval(entry) && (
            <AppText variant="caption" color={colors.warning} isCompact>
              Leaves after midnight
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.medium },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  name: { flex: 1 },
});
