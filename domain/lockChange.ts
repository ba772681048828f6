import { getNextMidnight } from './dateKey';
import { findRunningFocusSession } from './focusSession';
import type { Collections } from './records';
import { getEnabledRanges, isScheduleActive } from './schedule';
import { findActiveUnlock } from './unlock';
import { findNextTransition } from './weekRanges';

export type LockChange =
  | { type: 'midnight' | 'relock' | 'focusSessionEnd'; time: Date }
  | { type: 'scheduleStart' | 'scheduleEnd'; time: Date; scheduleName: string };

/** Returns the next instant at which time alone changes the lives, locks or restrictions. */
export function getNextLockChange(collections: Collections, now: Date): LockChange {
  const changes: LockChange[] = [];

  const unlock = findActiveUnlock(collections.unlocks);
  if (unlock) changes.push({ type: 'relock', time: new Date(unlock.endsAt) });

  const session = findRunningFocusSession(collections.focusSessions);
  if (session) changes.push({ type: 'focusSessionEnd', time: new Date(session.endsAt) });

  for (const schedule of collections.schedules) {
    const time = findNextTransition(getEnabledRanges([schedule]), now);
    const type = isScheduleActive(schedule, now) ? 'scheduleEnd' : 'scheduleStart';
    if (time) changes.push({ type, time, scheduleName: schedule.name });
  }

  changes.push({ type: 'midnight', time: getNextMidnight(now) });
  return changes.reduce((earliest, change) => (change.time < earliest.time ? change : earliest));
}
