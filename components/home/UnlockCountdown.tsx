import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import type { Unlock } from '@/domain/records';
import { useCountdown } from '@/hooks/useCountdown';
import { formatCountdown } from '@/utils/formatDuration';

import { AppText } from '../AppText';
import { ProgressRing } from '../ProgressRing';

interface UnlockCountdownProps {
  unlock: Unlock;
  iconSize: number;
}

/** A ring around a tile's icon, and the remaining time below its name. */
export function UnlockCountdown({ unlock, iconSize }: UnlockCountdownProps): ReactElement {
  const remainingSec = useCountdown(unlock.endsAt, millisecondsInSecond);
  const durationMs = Date.parse(unlock.endsAt) - Date.parse(unlock.startedAt);
  const progress = Math.min((remainingSec * millisecondsInSecond) / durationMs, 1);

  return (
    <>
      <View style={[styles.ring, { height: iconSize }]}>
        <ProgressRing
          size={iconSize * 1.14}
          strokeWidth={4}
          progress={progress}
          color={colors.success}
        />
      </View>
      <AppText variant="captionStrong" color={colors.success} isCompact style={styles.time}>
        {formatCountdown(remainingSec)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { position: 'absolute', top: 0, justifyContent: 'center', pointerEvents: 'none' },
  // Takes part of the gap between rows, so that the pyramid barely moves.
  time: { marginTop: -2, marginBottom: -8, fontVariant: ['tabular-nums'] },
});
