import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { getNextMidnight, parseDateKey } from '@/domain/dateKey';
import { getTierName, MAX_LEVEL } from '@/domain/focusFire';
import type { IsoDateTime } from '@/domain/records';
import { useCountdown } from '@/hooks/useCountdown';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { selectCurrentDate, selectFocusFire, selectRemainingLives } from '@/store/selectors';
import { formatCount } from '@/utils/formatCount';
import { formatDuration } from '@/utils/formatDuration';

import { AppText } from '../AppText';
import { HeartRow } from '../artwork/HeartRow';
import { DisplayText } from '../DisplayText';
import { useResumeMessage } from './useResumeMessage';

export function LivesBanner(): ReactElement {
  const resumeMessage = useResumeMessage();
  const isShortScreen = useIsShortScreen();
  const currentDate = useSelector(selectCurrentDate);
  const remainingLives = useSelector(selectRemainingLives);
  const { level, tierName } = useSelector(selectFocusFire);

  const midnight = getNextMidnight(parseDateKey(currentDate)).toISOString();

  function getHint(): string | ReactElement {
    if (resumeMessage) return resumeMessage;
    if (remainingLives === 0) return <RefillCountdown endsAt={midnight} />;
    const goal = level === MAX_LEVEL ? `stay ${tierName}` : `reach ${getTierName(level + 1)}`;
    return `Keep one until midnight to ${goal}`;
  }

  return (
    <View style={[styles.banner, !isShortScreen && styles.padded]}>
      <HeartRow filledCount={remainingLives} heartSize={isShortScreen ? 48 : 60} isGlowing />
      <DisplayText size={46} style={styles.count}>
        {`${formatCount(remainingLives, 'unlock')} left`}
      </DisplayText>
      <AppText color={colors.labelOverGlow} align="center">
        {getHint()}
      </AppText>
    </View>
  );
}

function RefillCountdown({ endsAt }: { endsAt: IsoDateTime }): string {
  const remainingMin = useCountdown(endsAt, millisecondsInMinute);
  return `Three more in ${formatDuration(remainingMin)}`;
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', gap: 2 },
  padded: { paddingVertical: spacing.tiny },
  count: { marginTop: spacing.small },
});
