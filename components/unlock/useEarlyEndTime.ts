import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { useSelector } from 'react-redux';

import { findEarlyEnd } from '@/domain/unlock';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRegion } from '@/hooks/useRegion';
import { selectSchedules } from '@/store/selectors';
import { formatTime } from '@/utils/formatTime';

/** Returns the formatted start of the schedule that would shorten an unlock, if there is one. */
export function useEarlyEndTime(durationMin: number): string | null {
  const region = useRegion();
  const schedules = useSelector(selectSchedules);
  const minuteStart = new Date(useCurrentTime(millisecondsInMinute));
  // The unlock can start at any time within the current minute.
  const earlyEnd = findEarlyEnd(schedules, minuteStart, addMinutes(minuteStart, durationMin + 1));
  return earlyEnd && formatTime(earlyEnd, region);
}
