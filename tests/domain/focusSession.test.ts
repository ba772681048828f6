import {
  cancelRunningFocusSession,
  createFocusSession,
  reconcileFocusSessions,
  roundFocusDuration,
} from '@/domain/focusSession';
import type { Collections, Difficulty } from '@/domain/records';

import { matchViolation } from '../support/matchViolation';
import {
  buildCollections,
  buildFocusSession,
  buildSelection,
  buildSettings,
  getIsoToday,
  getTimeToday,
  NOW,
  PREMIUM,
} from '../support/records';

function startSession(
  durationMin: number,
  difficulty: Difficulty,
  overrides: Partial<Collections> = {},
) {
  return createFocusSession(
    buildCollections(overrides),
    { durationMin, difficulty },
    'session',
    NOW,
  );
}

function cancelSession(difficulty: Difficulty) {
  const collections = buildCollections({ focusSessions: [buildFocusSession({ difficulty })] });
  return cancelRunningFocusSession(collections, getTimeToday('10:05'));
}

test.each([
  [15, '10:15'],
  [95, '11:35'],
  [240, '14:00'],
])('runs %i minutes from 10:00 until %s', (durationMin, expectedEnd) => {
  expect(startSession(durationMin, 'easy')).toEqual(
    buildFocusSession({ durationMin, endsAt: getIsoToday(expectedEnd) }),
  );
});

test.each([10, 17, 245, NaN])('rejects a duration of %d minutes', (durationMin) => {
  expect(() => startSession(durationMin, 'easy')).toThrow(RangeError);
});

test.each([
  [0, 15],
  [32, 30],
  [33, 35],
  [500, 240],
])('rounds %i minutes to %i', (durationMin, expectedMin) => {
  expect(roundFocusDuration(durationMin)).toBe(expectedMin);
});

describe.each(['medium', 'deep'] as const)('the difficulty %s', (difficulty) => {
  test('is rejected on the free tier', () => {
    expect(() => startSession(30, difficulty)).toThrow(matchViolation('premiumRequired'));
  });

  test('starts with premium', () => {
    expect(startSession(30, difficulty, { entitlement: PREMIUM }).difficulty).toBe(difficulty);
  });
});

test.each([
  ['focusSessionRunning', { focusSessions: [buildFocusSession()] }],
  ['emptySelection', { selection: buildSelection([]) }],
  ['unauthorized', { settings: buildSettings({ authorizationStatus: 'denied' }) }],
])('rejects a start with %s', (code, overrides) => {
  expect(() => startSession(30, 'easy', overrides)).toThrow(matchViolation(code));
});

test.each(['easy', 'medium'] as const)('cancels a session of difficulty %s', (difficulty) => {
  expect(cancelSession(difficulty)).toEqual([
    buildFocusSession({ difficulty, state: 'cancelled', cancelledAt: getIsoToday('10:05') }),
  ]);
});

test('refuses to cancel Deep Focus', () => {
  expect(() => cancelSession('deep')).toThrow(matchViolation('deepFocus'));
});

test.each([
  ['10:29:59.999', 'running'],
  ['10:30', 'completed'],
] as const)('at %s, a session until 10:30 is %s', (timeOfDay, state) => {
  expect(reconcileFocusSessions([buildFocusSession()], getTimeToday(timeOfDay))).toEqual([
    buildFocusSession({ state }),
  ]);
});

test('leaves at most the duration to run when the clock is before the start', () => {
  expect(reconcileFocusSessions([buildFocusSession()], getTimeToday('07:00'))).toMatchObject([
    { state: 'running', endsAt: getIsoToday('07:30') },
  ]);
});
