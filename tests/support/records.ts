import type * as Records from '@/domain/records';

/** A Wednesday, in local time. */
export const NOW = new Date('2026-03-11T10:00');

export const APP_A = 'app:glimpse:1';
export const APP_B = 'app:loop:1';
export const APP_C = 'app:chirp:1';
export const LOCKED_TOKENS = [APP_A, APP_B, APP_C];
export const UNSELECTED_APP = 'app:clips:1';
export const WEBSITE = 'web:news.example:1';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Returns the local time `timeOfDay`, such as `10:05`, on the date of `NOW`. */
export function getTimeToday(timeOfDay: string) {
  return new Date(`2026-03-11T${timeOfDay}`);
}

export function getIsoToday(timeOfDay: string) {
  return getTimeToday(timeOfDay).toISOString();
}

export function buildTokens(kind: 'app' | 'web', tokenCount: number) {
  return Array.from({ length: tokenCount }, (_, index) => `${kind}:generated${index}:1`);
}

/** Converts two times such as `09:30` to a schedule's minutes of the day. */
export function buildTimeRange(start: string, end: string) {
  const parseMinute = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return { startMin: parseMinute(start), endMin: parseMinute(end) };
}

export function buildSchedule(
  start: string,
  end: string,
  overrides: Partial<Records.Schedule> = {},
): Records.Schedule {
  return {
    id: 'work',
    name: 'Work',
    days: EVERY_DAY,
    ...buildTimeRange(start, end),
    appSelectionToken: null,
    enabled: true,
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildDayRecord(
  date: string,
  livesUsed: number,
  overrides: Partial<Records.DayRecord> = {},
): Records.DayRecord {
  return { date, livesTotal: 3, livesUsed, closed: false, cancelledUnlockCount: 0, ...overrides };
}

/** Returns an unlock of `APP_A` from 10:00 to 10:10. */
export function buildUnlock(overrides: Partial<Records.Unlock> = {}): Records.Unlock {
  return {
    id: 'unlock',
    date: '2026-03-11',
    appToken: APP_A,
    durationMin: 10,
    startedAt: getIsoToday('10:00'),
    endsAt: getIsoToday('10:10'),
    state: 'active',
    challengeType: 'math',
    lifeNumber: 1,
    ...overrides,
  };
}

/** Returns an Easy focus session from 10:00 to 10:30. */
export function buildFocusSession(
  overrides: Partial<Records.FocusSession> = {},
): Records.FocusSession {
  return {
    id: 'session',
    difficulty: 'easy',
    durationMin: 30,
    startedAt: getIsoToday('10:00'),
    endsAt: getIsoToday('10:30'),
    state: 'running',
    cancelledAt: null,
    ...overrides,
  };
}

export function buildEntry(
  token: string,
  overrides: Partial<Records.LockedEntry> = {},
): Records.LockedEntry {
  return { token, addedAt: '2026-01-01T00:00:00.000Z', deselectedDate: null, ...overrides };
}

export function buildSelection(entries: Records.LockedEntry[]): Records.LockedSelection {
  const tokens = entries.filter((entry) => !entry.deselectedDate).map((entry) => entry.token);
  return {
    id: 'default',
    selectionToken: JSON.stringify(tokens),
    appCount: tokens.length,
    updatedAt: '2026-01-01T00:00:00.000Z',
    entries,
  };
}

export function buildSettings(overrides: Partial<Records.Settings> = {}): Records.Settings {
  return {
    onboarded: true,
    authorizationStatus: 'approved',
    defaultUnlockMin: 10,
    startDate: '2026-03-11',
    challengeType: 'math',
    acknowledgedLevel: 0,
    acknowledgedFocusSessionId: null,
    isNotificationPromptDismissed: false,
    ...overrides,
  };
}

export const PREMIUM: Records.Entitlement = {
  premium: true,
  productId: 'thrice.premium',
  verifiedAt: '2026-01-01T00:00:00.000Z',
};

/** Returns the data of an authorized free user with `LOCKED_TOKENS` and every life. */
export function buildCollections(
  overrides: Partial<Records.Collections> = {},
): Records.Collections {
  return {
    selection: buildSelection(LOCKED_TOKENS.map((token) => buildEntry(token))),
    schedules: [],
    unlocks: [],
    focusSessions: [],
    dayRecords: [buildDayRecord('2026-03-11', 0)],
    focusFire: { level: 0, tierName: 'Spark', lastEvaluatedDate: '2026-03-10' },
    cookedChecks: [],
    entitlement: { premium: false, productId: null, verifiedAt: null },
    settings: buildSettings(),
    ...overrides,
  };
}
