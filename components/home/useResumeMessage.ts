import { useSelector } from 'react-redux';

import { getNextMidnight, parseDateKey } from '@/domain/dateKey';
import { useRegion } from '@/hooks/useRegion';
import { selectCurrentDate, selectHasLives, selectRestriction } from '@/store/selectors';
import { formatUpcomingTime } from '@/utils/formatTime';

/** Returns null when no restriction is active, or when it ends before spent lives refill. */
export function useResumeMessage(): string | null {
  const region = useRegion();
  const currentDate = useSelector(selectCurrentDate);
  const restriction = useSelector(selectRestriction);
  const hasLives = useSelector(selectHasLives);

  if (!restriction) return null;
  if (!restriction.unlocksResumeAt) return 'Your schedules cover the whole week';
  const resumeTime = new Date(restriction.unlocksResumeAt);
  if (!hasLives && resumeTime <= getNextMidnight(parseDateKey(currentDate))) return null;
  return `You can unlock again at ${formatUpcomingTime(resumeTime, currentDate, region)}`;
}
