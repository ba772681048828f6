import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { isAuthorized } from '@/domain/authorization';
import { getDateKey } from '@/domain/dateKey';
import { getDayRecord, getRemainingLives } from '@/domain/dayRecord';
import { findRunningFocusSession } from '@/domain/focusSession';
import type * as Records from '@/domain/records';
import { findRestriction } from '@/domain/restriction';
import type { RuleViolation } from '@/domain/ruleError';
import { isScheduleActive } from '@/domain/schedule';
import { canAddSchedule } from '@/domain/scheduleChange';
import { findActiveUnlock, findUnlockViolation } from '@/domain/unlock';
import { getWeekSummary } from '@/domain/weekSummary';

import type { RootState } from './createAppStore';
import type { ReconciledData } from './dataSlice';
import type { Status } from './statusSlice';

type Selector<Result> = (state: RootState) => Result;

/** Keeps the previous result when a later time yields an equal one, which avoids a render. */
const STABLE_RESULT = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

export function selectData(state: RootState): ReconciledData {
  if (!state.data) throw new Error('state.data is null: the storage is not loaded');
  return state.data;
}

export const selectStatus: Selector<Status> = (state) => state.status;
export const selectIsLoaded: Selector<boolean> = (state) => state.data !== null;
const selectNowMs: Selector<number> = (state) => selectData(state).nowMs;
export const selectCollections: Selector<Records.Collections> = (state) =>
  selectData(state).collections;

function createCollectionSelector<Name extends Records.CollectionName>(
  name: Name,
): Selector<Records.Collections[Name]> {
  return (state) => selectCollections(state)[name];
}

export const selectSelection = createCollectionSelector('selection');
export const selectSchedules = createCollectionSelector('schedules');
export const selectFocusSessions = createCollectionSelector('focusSessions');
export const selectDayRecords = createCollectionSelector('dayRecords');
export const selectFocusFire = createCollectionSelector('focusFire');
export const selectCookedChecks = createCollectionSelector('cookedChecks');
export const selectSettings = createCollectionSelector('settings');

export const selectCurrentDate: Selector<Records.DateKey> = (state) =>
  getDateKey(new Date(selectNowMs(state)));

export const selectIsAuthorized: Selector<boolean> = (state) => isAuthorized(selectSettings(state));

export const selectIsPremium: Selector<boolean> = (state) =>
  selectCollections(state).entitlement.premium;

export const selectHasLockedApps: Selector<boolean> = (state) =>
  selectSelection(state).entries.length > 0;

export const selectRemainingLives: Selector<number> = (state) =>
  getRemainingLives(getDayRecord(selectDayRecords(state), selectCurrentDate(state)));

export const selectHasLives: Selector<boolean> = (state) => selectRemainingLives(state) > 0;

export const selectActiveUnlock: Selector<Records.Unlock | null> = (state) =>
  findActiveUnlock(selectCollections(state).unlocks);

export const selectRunningFocusSession: Selector<Records.FocusSession | null> = (state) =>
  findRunningFocusSession(selectFocusSessions(state));

export const selectIsFocusRunning: Selector<boolean> = (state) =>
  selectRunningFocusSession(state) !== null;

export const selectCanAddSchedule: Selector<boolean> = (state) =>
  canAddSchedule(selectCollections(state));

export function selectIsUnreadable(state: RootState, name: Records.CollectionName): boolean {
  return state.status.unreadableCollections.includes(name);
}

/** Returns the rule that forbids unlocking `token`, or null when it is allowed. */
export function selectUnlockViolation(
  state: RootState,
  token: Records.Token,
): RuleViolation | null {
  // The native snapshot may hold an active schedule, so a life could be spent for no unlock.
  if (selectIsUnreadable(state, 'schedules')) return { code: 'schedulesUnreadable' };
  return findUnlockViolation(selectCollections(state), token, new Date(selectNowMs(state)));
}

export const selectRestriction = createSelector(
  [selectFocusSessions, selectSchedules, selectNowMs],
  (focusSessions, schedules, nowMs) =>
    findRestriction({ focusSessions, schedules }, new Date(nowMs)),
  STABLE_RESULT,
);

export const selectActiveSchedules = createSelector(
  [selectSchedules, selectNowMs],
  (schedules, nowMs) => schedules.filter((schedule) => isScheduleActive(schedule, new Date(nowMs))),
  STABLE_RESULT,
);

export const selectWeekSummary = createSelector(
  [
    selectDayRecords,
    selectFocusSessions,
    (state: RootState) => selectSettings(state).startDate,
    selectCurrentDate,
  ],
  getWeekSummary,
);
