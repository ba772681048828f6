import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';

import type { IsoDateTime } from '@/domain/records';
import type { Restriction } from '@/domain/restriction';
import { useCountdown } from '@/hooks/useCountdown';
import { useRegion } from '@/hooks/useRegion';
import { selectActiveSchedules } from '@/store/selectors';
import { formatShortDuration } from '@/utils/formatDuration';
import { formatTime } from '@/utils/formatTime';

import { DisplayText } from '../DisplayText';
import { LinkRow } from '../LinkRow';
import { getScheduleIcon } from '../schedules/scheduleIcon';

interface RestrictionBannerProps {
  restriction: Restriction;
  onPress: () => void;
}

export function RestrictionBanner({ restriction, onPress }: RestrictionBannerProps): ReactElement {
  const region = useRegion();
  const schedule = useSelector(selectActiveSchedules).find(({ name }) => name === restriction.name);
  return (
    <LinkRow
      icon={schedule ? getScheduleIcon(schedule.startMin) : 'crosshair'}
      title={`Locked by ${restriction.name}`}
      subtitle={`Until ${formatTime(new Date(restriction.endsAt), region)}`}
      isHighlighted
      onPress={onPress}
    >
      <RemainingTime endsAt={restriction.endsAt} />
    </LinkRow>
  );
}

function RemainingTime({ endsAt }: { endsAt: IsoDateTime }): ReactElement {
  const remainingMin = useCountdown(endsAt, millisecondsInMinute);
  return <DisplayText size={28}>{formatShortDuration(remainingMin)}</DisplayText>;
}
