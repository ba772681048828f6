import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { selectActiveUnlock, selectFocusFire, selectRemainingLives } from '@/store/selectors';

import { AppText } from '../AppText';
import { HeartRow } from '../artwork/HeartRow';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { useEarlyEndTime } from './useEarlyEndTime';

interface UnlockCostProps {
  durationMin: number;
}

function getCostMessage(livesAfterUnlock: number, level: number): string {
  if (livesAfterUnlock > 0) {
    const count = livesAfterUnlock === 1 ? 'one' : 'two';
    return `Costs one heart. You’ll have ${count} left, so your fire is safe.`;
  }
  const effect = level > 0 ? 'will drop a level' : 'won’t rise';
  return `This is your last heart. Your Focus Fire ${effect} tonight.`;
}

export function UnlockCost({ durationMin }: UnlockCostProps): ReactElement {
  const livesAfterUnlock = Math.max(useSelector(selectRemainingLives) - 1, 0);
  const { level } = useSelector(selectFocusFire);
  const activeUnlock = useSelector(selectActiveUnlock);
  const earlyEndTime = useEarlyEndTime(durationMin);
  const warnings = [
    activeUnlock && 'The app that’s open now will lock again.',
    earlyEndTime && `A schedule will cut this short at ${earlyEndTime}.`,
  ].filter((warning) => warning !== null);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <HeartRow filledCount={livesAfterUnlock} heartSize={22} />
        <AppText variant="caption" color={colors.labelSecondary} style={styles.text}>
          {getCostMessage(livesAfterUnlock, level)}
        </AppText>
      </View>
      {warnings.map((warning) => (
        <View key={warning} style={styles.row}>
          <Icon name="alert-circle" size={16} color={colors.warning} />
          <AppText variant="caption" color={colors.warning} style={styles.text}>
            {warning}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  text: { flex: 1 },
});
