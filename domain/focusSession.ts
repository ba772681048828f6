import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { assertAuthorized } from './authorization';
import type { Collections, Difficulty, FocusSession } from './records';
import { RuleError } from './ruleError';

export const MIN_FOCUS_MIN = 15;
export const MAX_FOCUS_MIN = 240;
export const FOCUS_STEP_MIN = 5;
export const DEFAULT_FOCUS_MIN = 30;
export const DIFFICULTIES: readonly Difficulty[] = ['easy', 'medium', 'deep'];

export type FocusSessionRequest = Pick<FocusSession, 'durationMin' | 'difficulty'>;

/** Returns the valid duration that is nearest to `durationMin`. */
export function roundFocusDuration(durationMin: number): number {
  const roundedMin = Math.round(durationMin / FOCUS_STEP_MIN) * FOCUS_STEP_MIN;
  return Math.min(Math.max(roundedMin, MIN_FOCUS_MIN), MAX_FOCUS_MIN);
}

export function isDifficultyAvailable(difficulty: Difficulty, isPremium: boolean): boolean {
  return difficulty === 'easy' || isPremium;
}

export function findRunningFocusSession(focusSessions: FocusSession[]): FocusSession | null {
  const lastSession = focusSessions.at(-1);
  return lastSession?.state === 'running' ? lastSession : null;
}

/** Returns the whole minutes of a finished focus session; 0 while it runs. */
export function getFocusedMinutes(session: FocusSession): number {
  if (session.cancelledAt !== null) {
    return differenceInMinutes(session.cancelledAt, session.startedAt);
  }
  return session.state === 'completed' ? session.durationMin : 0;
}

export function createFocusSession(
  { settings, selection, entitlement, focusSessions }: Collections,
  { durationMin, difficulty }: FocusSessionRequest,
  id: string,
  now: Date,
): FocusSession {
  if (roundFocusDuration(durationMin) !== durationMin) {
    throw new RangeError(
      `durationMin must be ${MIN_FOCUS_MIN} to ${MAX_FOCUS_MIN} in steps of ${FOCUS_STEP_MIN}; received ${durationMin}`,
    );
  }
  assertAuthorized(settings);
  if (selection.entries.length === 0) throw new RuleError({ code: 'emptySelection' });
  if (findRunningFocusSession(focusSessions)) throw new RuleError({ code: 'focusSessionRunning' });
  if (!isDifficultyAvailable(difficulty, entitlement.premium)) {
    throw new RuleError({ code: 'premiumRequired' });
  }
  const interval = getInterval(now, durationMin);
  return { id, difficulty, durationMin, ...interval, state: 'running', cancelledAt: null };
}

/** Changes nothing when the timer ended first: that focus session stays `completed`. */
export function cancelRunningFocusSession(
  { settings, focusSessions }: Collections,
  now: Date,
): FocusSession[] {
  const session = findRunningFocusSession(focusSessions);
  if (!session) return focusSessions;
  assertAuthorized(settings);
  if (session.difficulty === 'deep') throw new RuleError({ code: 'deepFocus' });
  const cancelledAt = now.toISOString();
  return [...focusSessions.slice(0, -1), { ...session, state: 'cancelled', cancelledAt }];
}

export function reconcileFocusSessions(focusSessions: FocusSession[], now: Date): FocusSession[] {
  const session = findRunningFocusSession(focusSessions);
  if (!session) return focusSessions;
  if (now >= new Date(session.endsAt)) {
    return [...focusSessions.slice(0, -1), { ...session, state: 'completed' }];
  }
  // A clock that was moved back must not leave more than `durationMin` to run.
  if (now < new Date(session.startedAt)) {
    return [
      ...focusSessions.slice(0, -1),
      { ...session, ...getInterval(now, session.durationMin) },
    ];
  }
  return focusSessions;
}

function getInterval(start: Date, durationMin: number): Pick<FocusSession, 'startedAt' | 'endsAt'> {
  return { startedAt: start.toISOString(), endsAt: addMinutes(start, durationMin).toISOString() };
}
