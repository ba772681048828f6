import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { findEarlyEnd } from '@/domain/unlock';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRegion } from '@/hooks/useRegion';
import {
  selectActiveUnlock,
  selectFocusFire,
  selectRemainingLives,
  selectSchedules,
} from '@/store/selectors';
import { formatTime } from '@/utils/formatTime';

import { AppText } from '../AppText';
import { HeartRow } from '../artwork/HeartRow';
import { Card } from '../Card';
import { Icon } from '../Icon';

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
  const region = useRegion();
  const livesAfterUnlock = Math.max(useSelector(selectRemainingLives) - 1, 0);
  const { level } = useSelector(selectFocusFire);
  const schedules = useSelector(selectSchedules);
  const activeUnlock = useSelector(selectActiveUnlock);

  // The challenge takes time too, so a schedule in the following minute also counts.
  const now = new Date(useCurrentTime(millisecondsInMinute));
  const earlyEnd = findEarlyEnd(schedules, now, addMinutes(now, durationMin + 1));
  const warnings = [
    activeUnlock && 'The app that’s open now will lock again.',
    earlyEnd && `A schedule will cut this short at ${formatTime(earlyEnd, region)}.`,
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
