import { getDayRecord } from '@/domain/dayRecord';
import type { Schedule, Unlock } from '@/domain/records';
import { getOwnTokens, getScheduleRanges } from '@/domain/schedule';
import { getLockedTokens } from '@/domain/selection';
import type { PublishedSchedule, ScreenTime } from '@/services/screenTime';

import type { RootState } from './createAppStore';
import {
  selectActiveUnlock,
  selectCollections,
  selectCurrentDate,
  selectIsAuthorized,
  selectIsUnreadable,
  selectRunningFocusSession,
} from './selectors';

type SyncStep = () => Promise<void>;

/**
 * Makes the native locks match `state`, and reports whether every step succeeded. It is idempotent.
 * A failed step does not stop the others, so one fault cannot prevent a relock.
 */
export async function syncScreenTime(state: RootState, screenTime: ScreenTime): Promise<boolean> {
  let isSynced = true;
  for (const runStep of getSyncSteps(state, screenTime)) {
    try {
      await runStep();
    } catch {
      isSynced = false;
    }
  }
  return isSynced;
}

export function registerRelock(unlock: Unlock, screenTime: ScreenTime): Promise<void> {
  const { appToken, endsAt, startedAt } = unlock;
  return screenTime.scheduleRelock(appToken, new Date(endsAt), new Date(startedAt));
}

function getSyncSteps(state: RootState, screenTime: ScreenTime): SyncStep[] {
  // Without data or authorization, the only safe change is a relock.
  if (!state.data?.collections.settings.onboarded || !selectIsAuthorized(state)) {
    return [() => screenTime.endUnlock()];
  }

  const { selection, schedules, dayRecords } = selectCollections(state);
  const unlock = selectActiveUnlock(state);
  const session = selectRunningFocusSession(state);
  const { date, livesUsed, livesTotal } = getDayRecord(dayRecords, selectCurrentDate(state));
  const steps: SyncStep[] = [];

  if (!unlock) steps.push(() => screenTime.endUnlock());
  steps.push(() => screenTime.publishLives(date, livesUsed, livesTotal));
  if (!selectIsUnreadable(state, 'selection')) {
    steps.push(() => screenTime.applyLocks(getLockedTokens(selection)));
  }
  if (!selectIsUnreadable(state, 'schedules')) {
    const enabledSchedules = schedules.filter((schedule) => schedule.enabled);
    steps.push(() => screenTime.publishSchedules(enabledSchedules.map(flattenSchedule)));
  }
  steps.push(() => screenTime.publishFocusSession(session && new Date(session.endsAt)));
  if (unlock) {
    steps.push(async () => {
      await registerRelock(unlock, screenTime);
      await screenTime.lift(unlock.appToken);
    });
  }
  return steps;
}

function flattenSchedule(schedule: Schedule): PublishedSchedule {
  const { name, startMin, endMin } = schedule;
  const ranges = getScheduleRanges(schedule);
  return { name, startMin, endMin, ranges, tokens: getOwnTokens(schedule) };
}
