import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { fonts } from '@/constants/typography';
import type { Unlock } from '@/domain/records';
import { useCountdown } from '@/hooks/useCountdown';
import { formatCountdown } from '@/utils/formatDuration';

import { AppText } from '../AppText';
import { ProgressRing } from '../ProgressRing';

interface UnlockCountdownProps {
  unlock: Unlock;
  size: number;
}

export function UnlockCountdown({ unlock, size }: UnlockCountdownProps): ReactElement {
  const remainingSec = useCountdown(unlock.endsAt, millisecondsInSecond);
  const durationMs = Date.parse(unlock.endsAt) - Date.parse(unlock.startedAt);
  const progress = Math.min((remainingSec * millisecondsInSecond) / durationMs, 1);

  return (
    <View style={styles.countdown}>
      <ProgressRing size={size} strokeWidth={4} progress={progress} color={colors.success} />
      <View style={styles.label}>
        <AppText variant="footnote" color={colors.background} isCompact style={styles.time}>
          {formatCountdown(remainingSec)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { position: 'absolute', alignItems: 'center' },
  label: {
    position: 'absolute',
    bottom: -4,
    paddingHorizontal: 5,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
  time: { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] },
});
