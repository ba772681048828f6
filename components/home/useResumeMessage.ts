import { useSelector } from 'react-redux';

import { useRegion } from '@/hooks/useRegion';
import { selectCurrentDate, selectRestriction } from '@/store/selectors';
import { formatUpcomingTime } from '@/utils/formatTime';

/** Returns when unlocks return after the active restriction, or null when none is active. */
export function useResumeMessage(): string | null {
  const region = useRegion();
  const currentDate = useSelector(selectCurrentDate);
  const restriction = useSelector(selectRestriction);

  if (!restriction) return null;
  if (!restriction.unlocksResumeAt) return 'Your schedules cover the whole week';
  const time = formatUpcomingTime(new Date(restriction.unlocksResumeAt), currentDate, region);
  return `You can unlock again at ${time}`;
}
