// The product rules, restated without any import from domain/ so that a fault there is visible.

export const MINUTE_MS = 60_000;

export interface ModelSchedule {
  id: string;
  days: number[];
  startMin: number;
  endMin: number;
  tokens: string[] | null;
  enabled: boolean;
  savedAtMs: number;
}

export interface Model {
  isAuthorized: boolean;
  isPremium: boolean;
  /** Null until onboarding ends. */
  startDate: string | null;
  entries: { token: string; addedAtMs: number; deselectedDate: string | null }[];
  schedules: ModelSchedule[];
  unlock: { token: string; startMs: number; endMs: number } | null;
  session: { difficulty: string; startMs: number; endMs: number } | null;
  /** The final state of each finished focus session. */
  sessionResults: string[];
  /** By date. A count of 0 has no key. */
  unlockCounts: Record<string, number>;
  cancelCounts: Record<string, number>;
}

export const EMPTY_MODEL: Model = {
  isAuthorized: false,
  isPremium: false,
  startDate: null,
  entries: [],
  schedules: [],
  unlock: null,
  session: null,
  sessionResults: [],
  unlockCounts: {},
  cancelCounts: {},
};

export function formatDate(timeMs: number) {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * MINUTE_MS;
  return new Date(timeMs - offsetMs).toISOString().slice(0, 10);
}

export function getMinuteOfDay(timeMs: number) {
  const time = new Date(timeMs);
  return time.getHours() * 60 + time.getMinutes();
}

export function isActive({ enabled, days, startMin, endMin }: ModelSchedule, timeMs: number) {
  const minute = getMinuteOfDay(timeMs);
  const day = new Date(timeMs).getDay();
  const hasStartedToday = days.includes(day) && minute >= startMin;
  const hasStartedYesterday = days.includes((day + 6) % 7);
  return startMin < endMin
    ? enabled && hasStartedToday && minute < endMin
    : enabled && (hasStartedToday || (hasStartedYesterday && minute < endMin));
}

export function getActiveSchedules(model: Model, timeMs: number) {
  return model.schedules.filter((schedule) => isActive(schedule, timeMs));
}

export function isRestricted(model: Model, nowMs: number) {
  return nowMs < (model.session?.endMs ?? 0) || getActiveSchedules(model, nowMs).length > 0;
}

/** Returns `startMs` and the start of each later minute, through `endMs`. */
export function listMinutes(startMs: number, endMs: number) {
  const timesMs = [];
  for (let timeMs = startMs; timeMs <= endMs; timeMs += MINUTE_MS - (timeMs % MINUTE_MS)) {
    timesMs.push(timeMs);
  }
  return timesMs;
}

export function getUnlockedToken(model: Model, nowMs: number) {
  const { unlock } = model;
  const isRunning = unlock && unlock.startMs <= nowMs && nowMs < unlock.endMs;
  return isRunning && !isRestricted(model, nowMs) ? unlock.token : null;
}

export function getExpectedShields(model: Model, nowMs: number) {
  if (model.startDate === null) return [];
  const tokens = new Set([
    ...model.entries.map((entry) => entry.token),
    ...getActiveSchedules(model, nowMs).flatMap((schedule) => schedule.tokens ?? []),
  ]);
  const unlockedToken = getUnlockedToken(model, nowMs);
  return [...tokens].filter((token) => token !== unlockedToken).sort();
}

export function getExpectedLevel({ startDate, unlockCounts }: Model, nowMs: number) {
  if (startDate === null) return 0;
  const today = new Date(formatDate(nowMs));
  let level = 0;
  for (const day = new Date(startDate); day < today; day.setUTCDate(day.getUTCDate() + 1)) {
    const isExhausted = unlockCounts[day.toISOString().slice(0, 10)] === 3;
    level = isExhausted ? Math.max(level - 1, 0) : Math.min(level + 1, 7);
  }
  return level;
}

/** Returns the model after the running app has seen the time `nowMs`. */
export function reconcileModel(model: Model, nowMs: number) {
  return updateUnlock(removeDeselectedEntries(updateSession(model, nowMs), nowMs), nowMs);
}

function updateSession(model: Model, nowMs: number): Model {
  const { session, sessionResults } = model;
  if (!session) return model;
  if (nowMs >= session.endMs) {
    return { ...model, session: null, sessionResults: [...sessionResults, 'completed'] };
  }
  const startMs = Math.min(session.startMs, nowMs);
  const endMs = startMs + session.endMs - session.startMs;
  return { ...model, session: { ...session, startMs, endMs } };
}

function removeDeselectedEntries(model: Model, nowMs: number): Model {
  if (isRestricted(model, nowMs)) return model;
  const today = formatDate(nowMs);
  const entries = model.entries.filter((entry) => (entry.deselectedDate ?? today) >= today);
  return { ...model, entries };
}

function updateUnlock(model: Model, nowMs: number): Model {
  const { unlock, entries } = model;
  const token = getUnlockedToken(model, nowMs);
  if (!unlock || !entries.some((entry) => entry.token === token)) return { ...model, unlock: null };
  const scheduleStartMs = listMinutes(nowMs, unlock.endMs).find((timeMs) =>
    isRestricted(model, timeMs),
  );
  return { ...model, unlock: { ...unlock, endMs: scheduleStartMs ?? unlock.endMs } };
}
