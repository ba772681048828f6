import { applyScheduleChange, type ScheduleChange } from '@/domain/scheduleChange';

import type { AppThunk } from '../createAppStore';
import { updateCollection } from '../writePath';

/** Rejects with `challengeRequired` when the schedule is active and no challenge was passed. */
export function changeSchedule(
  change: ScheduleChange,
  { isChallengePassed } = { isChallengePassed: false },
): AppThunk {
  return updateCollection('schedules', (collections, now) =>
    applyScheduleChange(collections, change, isChallengePassed, now),
  );
}

/** Stores the empty list that replaced unreadable schedules, which ends their native locks. */
export function discardUnreadableSchedules(): AppThunk {
  return updateCollection('schedules', ({ schedules }) => schedules);
}
