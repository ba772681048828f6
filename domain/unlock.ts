import { addMinutes } from 'date-fns/addMinutes';

import { isAuthorized } from './authorization';
import { getDateKey } from './dateKey';
import { getDayRecord, getRemainingLives } from './dayRecord';
import { findRunningFocusSession } from './focusSession';
import type { Collections, Schedule, Token, Unlock } from './records';
import { findRestriction } from './restriction';
import { RuleError, type RuleViolation } from './ruleError';
import { findNextScheduleStart } from './schedule';
import { getLockedTokens } from './selection';

export const UNLOCK_DURATIONS_MIN = [5, 10, 15];
export const DEFAULT_UNLOCK_MIN = 10;

export type UnlockRequest = Pick<Unlock, 'appToken' | 'durationMin' | 'challengeType'>;

export function findActiveUnlock(unlocks: Unlock[]): Unlock | null {
  const lastUnlock = unlocks.at(-1);
  return lastUnlock?.state === 'active' ? lastUnlock : null;
}

/** Returns the rule that forbids unlocking `token` at `now`, or null when it is allowed. */
export function findUnlockViolation(
  collections: Collections,
  token: Token,
  now: Date,
): RuleViolation | null {
  if (!isAuthorized(collections.settings)) return { code: 'unauthorized' };
  if (!getLockedTokens(collections.selection).includes(token)) return { code: 'notLocked' };
  if (findActiveUnlock(collections.unlocks)?.appToken === token) return { code: 'alreadyUnlocked' };
  const dayRecord = getDayRecord(collections.dayRecords, getDateKey(now));
  if (getRemainingLives(dayRecord) === 0) return { code: 'noLives' };
  const restriction = findRestriction(collections, now);
  return restriction && { code: 'restricted', restrictionName: restriction.name };
}

/** Returns the start of the schedule that would end an unlock before `plannedEnd`, if any. */
export function findEarlyEnd(schedules: Schedule[], start: Date, plannedEnd: Date): Date | null {
  const scheduleStart = findNextScheduleStart(schedules, start);
  return scheduleStart && scheduleStart < plannedEnd ? scheduleStart : null;
}

export function createUnlock(
  collections: Collections,
  { appToken, durationMin, challengeType }: UnlockRequest,
  id: string,
  now: Date,
): Unlock {
  if (!UNLOCK_DURATIONS_MIN.includes(durationMin)) {
    throw new RangeError(`durationMin must be 5, 10 or 15; received ${durationMin}`);
  }
  const violation = findUnlockViolation(collections, appToken, now);
  if (violation) throw new RuleError(violation);

  const date = getDateKey(now);
  const plannedEnd = addMinutes(now, durationMin);
  return {
    id,
    date,
    appToken,
    durationMin,
    startedAt: now.toISOString(),
    endsAt: (findEarlyEnd(collections.schedules, now, plannedEnd) ?? plannedEnd).toISOString(),
    state: 'active',
    challengeType,
    lifeNumber: getDayRecord(collections.dayRecords, date).livesUsed + 1,
  };
}

export function expireActiveUnlock(unlocks: Unlock[]): Unlock[] {
  const unlock = findActiveUnlock(unlocks);
  return unlock ? [...unlocks.slice(0, -1), { ...unlock, state: 'expired' }] : unlocks;
}

/** Expires the active unlock when it no longer holds, or shortens it to the next schedule start. */
export function reconcileUnlocks(collections: Collections, now: Date): Unlock[] {
  const { unlocks, schedules, focusSessions, selection } = collections;
  const unlock = findActiveUnlock(unlocks);
  if (!unlock) return unlocks;

  const plannedEnd = new Date(unlock.endsAt);
  const earlyEnd = findEarlyEnd(schedules, now, plannedEnd);
  const isInInterval = new Date(unlock.startedAt) <= now && now < (earlyEnd ?? plannedEnd);
  const isLockedToken = getLockedTokens(selection).includes(unlock.appToken);
  if (!isInInterval || !isLockedToken || findRunningFocusSession(focusSessions)) {
    return expireActiveUnlock(unlocks);
  }
  return earlyEnd
    ? [...unlocks.slice(0, -1), { ...unlock, endsAt: earlyEnd.toISOString() }]
    : unlocks;
}
