import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/colors';
import type { FocusSession } from '@/domain/records';
import { useCountdown } from '@/hooks/useCountdown';
import { useRegion } from '@/hooks/useRegion';
import { formatCountdown, formatDuration } from '@/utils/formatDuration';
import { formatTime } from '@/utils/formatTime';

import { AppText } from '../AppText';
import { Digits } from '../Digits';
import { ProgressRing } from '../ProgressRing';

interface FocusCountdownProps {
  session: FocusSession;
}

export function FocusCountdown({ session }: FocusCountdownProps): ReactElement {
  const endLabel = `Ends at ${formatTime(new Date(session.endsAt), useRegion())}`;
  const remainingSec = useCountdown(session.endsAt, millisecondsInSecond);
  const remainingMin = remainingSec / secondsInMinute;

  return (
    <View
      accessible
      accessibilityRole="timer"
      accessibilityLabel={`${formatDuration(Math.ceil(remainingMin))} left. ${endLabel}`}
    >
      <ProgressRing size={306} strokeWidth={12} progress={remainingMin / session.durationMin}>
        <Digits
          text={formatCountdown(remainingSec)}
          size={remainingSec < secondsInHour ? 104 : 92}
        />
        <AppText color={colors.labelSecondary} isCompact>
          {endLabel}
        </AppText>
      </ProgressRing>
    </View>
  );
}
