import type { Difficulty } from '@/domain/records';
import * as focusSessionActions from '@/store/actions/focusSession';
import { requestAuthorization } from '@/store/actions/permissions';
import { changeSchedule } from '@/store/actions/schedule';
import { saveSelection } from '@/store/actions/selection';
import { skipAppSelection } from '@/store/actions/settings';
import { resetAllData } from '@/store/actions/storage';
import * as unlockActions from '@/store/actions/unlock';
import type { AppThunk } from '@/store/createAppStore';

import {
  EMPTY_MODEL,
  formatDate,
  getActiveSchedules,
  getMinuteOfDay,
  isActive,
  isRestricted,
  listMinutes,
  MINUTE_MS,
  type Model,
} from './model';

/** A user action: its thunk, and the model after it, or null when a rule must reject it. */
export type Action = (
  model: Model,
  nowMs: number,
  getToken: (sampleAppId: string) => string,
) => { thunk: AppThunk; nextModel: Model | null };

interface ScheduleDraft {
  days: number[];
  /** Relative to the time of the action, so that schedules often meet an unlock. */
  startOffsetMin: number;
  durationMin: number;
  appIds: string[] | null;
}

export function unlockApp(entryIndex: number, durationMin: number): Action {
  return (model, nowMs) => {
    const entry = model.entries[entryIndex % model.entries.length];
    const token = entry?.token ?? 'app:unselected';
    const isAllowed =
      model.isAuthorized &&
      entry !== undefined &&
      model.unlock?.token !== token &&
      !isRestricted(model, nowMs) &&
      model.unlockCounts[formatDate(nowMs)] !== 3;
    const unlock = { token, startMs: nowMs, endMs: nowMs + durationMin * MINUTE_MS };
    const unlockCounts = incrementCount(model.unlockCounts, nowMs);
    return {
      thunk: unlockActions.startUnlock({ appToken: token, durationMin, challengeType: 'math' }),
      nextModel: isAllowed ? { ...model, unlock, unlockCounts } : null,
    };
  };
}

export function cancelUnlockAttempt(): Action {
  return (model, nowMs) => ({
    thunk: unlockActions.cancelUnlockAttempt(),
    nextModel: { ...model, cancelCounts: incrementCount(model.cancelCounts, nowMs) },
  });
}

export function lockNow(): Action {
  return (model) => ({ thunk: unlockActions.endUnlock(), nextModel: { ...model, unlock: null } });
}

export function startFocusSession(difficulty: Difficulty, durationMin: number): Action {
  return (model, nowMs) => {
    const isAvailable = difficulty === 'easy' || model.isPremium;
    const isAllowed =
      model.isAuthorized && model.entries.length > 0 && !model.session && isAvailable;
    const session = { difficulty, startMs: nowMs, endMs: nowMs + durationMin * MINUTE_MS };
    return {
      thunk: focusSessionActions.startFocusSession({ difficulty, durationMin }),
      nextModel: isAllowed ? { ...model, session } : null,
    };
  };
}

export function cancelFocusSession(): Action {
  return (model) => {
    const thunk = focusSessionActions.cancelFocusSession();
    if (!model.session) return { thunk, nextModel: model };
    const isAllowed = model.isAuthorized && model.session.difficulty !== 'deep';
    const sessionResults = [...model.sessionResults, 'cancelled'];
    return { thunk, nextModel: isAllowed ? { ...model, session: null, sessionResults } : null };
  };
}

export function saveSchedule(id: string, draft: ScheduleDraft, isChallengePassed: boolean): Action {
  return (model, nowMs, getToken) => {
    const startMin = getMinuteOfDay(nowMs + draft.startOffsetMin * MINUTE_MS);
    const times = { days: draft.days, startMin, endMin: (startMin + draft.durationMin) % 1440 };
    const tokens = draft.appIds?.map(getToken) ?? null;
    const values = { name: id, ...times, appSelectionToken: tokens && JSON.stringify(tokens) };

    const previous = model.schedules.find((schedule) => schedule.id === id);
    const saved = { id, ...times, tokens, enabled: previous?.enabled ?? true, savedAtMs: nowMs };
    const schedules = previous
      ? model.schedules.map((schedule) => (schedule === previous ? saved : schedule))
      : [...model.schedules, saved];
    const isWithinLimit = previous !== undefined || model.isPremium || schedules.length <= 2;
    const isAllowed = isWithinLimit && canChangeSchedule(model, id, isChallengePassed, nowMs);
    return {
      thunk: changeSchedule({ type: 'save', id, values }, { isChallengePassed }),
      nextModel: isAllowed ? { ...model, schedules } : null,
    };
  };
}

export function toggleSchedule(id: string, enabled: boolean, isChallengePassed: boolean): Action {
  return (model, nowMs) => {
    const schedules = model.schedules.map((schedule) =>
      schedule.id === id ? { ...schedule, enabled, savedAtMs: nowMs } : schedule,
    );
    const isAllowed = canChangeSchedule(model, id, isChallengePassed, nowMs);
    return {
      thunk: changeSchedule({ type: 'setEnabled', id, enabled }, { isChallengePassed }),
      nextModel: isAllowed ? { ...model, schedules } : null,
    };
  };
}

export function deleteSchedule(id: string, isChallengePassed: boolean): Action {
  return (model, nowMs) => ({
    thunk: changeSchedule({ type: 'delete', id }, { isChallengePassed }),
    nextModel: canChangeSchedule(model, id, isChallengePassed, nowMs)
      ? { ...model, schedules: model.schedules.filter((schedule) => schedule.id !== id) }
      : null,
  });
}

export function pickApps(appIds: string[]): Action {
  return (model, nowMs, getToken) => {
    const today = formatDate(nowMs);
    const tokens = appIds.map(getToken);
    const retainedEntries = model.entries.flatMap((entry): Model['entries'] => {
      if (tokens.includes(entry.token)) return [{ ...entry, deselectedDate: null }];
      if (canUndoAddition(model, entry.addedAtMs, nowMs)) return [];
      return [{ ...entry, deselectedDate: entry.deselectedDate ?? today }];
    });
    const addedEntries = tokens
      .filter((token) => model.entries.every((entry) => entry.token !== token))
      .map((token) => ({ token, addedAtMs: nowMs, deselectedDate: null }));
    const entries = [...retainedEntries, ...addedEntries];
    const isAllowed = model.isAuthorized && tokens.some((token) => token.startsWith('app:'));
    return {
      thunk: saveSelection(tokens),
      nextModel: isAllowed ? { ...model, entries, startDate: model.startDate ?? today } : null,
    };
  };
}

export function skipPicker(): Action {
  return (model, nowMs) => ({
    thunk: skipAppSelection(),
    nextModel: { ...model, startDate: model.startDate ?? formatDate(nowMs) },
  });
}

export function grantAuthorization(): Action {
  return (model) => {
    const schedules = model.schedules.map((schedule) => ({
      ...schedule,
      tokens: schedule.tokens && [],
    }));
    return {
      thunk: requestAuthorization(),
      nextModel: model.isAuthorized
        ? model
        : { ...model, isAuthorized: true, entries: [], unlock: null, schedules },
    };
  };
}

export function resetData(): Action {
  return ({ session, isAuthorized, isPremium }) => ({
    thunk: resetAllData(),
    nextModel: session ? null : { ...EMPTY_MODEL, isAuthorized, isPremium },
  });
}

function incrementCount(counts: Record<string, number>, nowMs: number) {
  const date = formatDate(nowMs);
  return { ...counts, [date]: (counts[date] ?? 0) + 1 };
}

function canChangeSchedule(model: Model, id: string, isChallengePassed: boolean, nowMs: number) {
  const isActiveNow = getActiveSchedules(model, nowMs).some((schedule) => schedule.id === id);
  return model.isAuthorized && (isChallengePassed || !isActiveNow);
}

function canUndoAddition(model: Model, addedAtMs: number, nowMs: number) {
  if (nowMs < addedAtMs || nowMs >= addedAtMs + 15 * MINUTE_MS) return false;
  if (model.session && model.session.startMs >= addedAtMs) return false;
  return getActiveSchedules(model, nowMs).every(
    (schedule) =>
      schedule.savedAtMs < addedAtMs &&
      listMinutes(addedAtMs, nowMs).every((timeMs) => isActive(schedule, timeMs)),
  );
}
