import type { Collections } from '@/domain/records';
import { createUnlock, reconcileUnlocks } from '@/domain/unlock';

import { matchViolation } from '../support/matchViolation';
import {
  APP_A,
  APP_B,
  buildCollections,
  buildDayRecord,
  buildEntry,
  buildFocusSession,
  buildSchedule,
  buildSelection,
  buildSettings,
  buildUnlock,
  getIsoToday,
  getTimeToday,
  NOW,
} from '../support/records';

function unlockApp(overrides: Partial<Collections>, durationMin = 10) {
  const request = { appToken: APP_A, durationMin, challengeType: 'math' } as const;
  return createUnlock(buildCollections(overrides), request, 'unlock', NOW);
}

function reconcileActiveUnlock(overrides: Partial<Collections>, timeOfDay = '10:01') {
  const collections = buildCollections({ unlocks: [buildUnlock()], ...overrides });
  return reconcileUnlocks(collections, getTimeToday(timeOfDay))[0];
}

describe('an unlock at 10:00', () => {
  test.each([5, 10, 15])('lasts %i minutes', (durationMin) => {
    const endsAt = new Date(NOW.getTime() + durationMin * 60_000).toISOString();

    expect(unlockApp({}, durationMin)).toEqual(buildUnlock({ durationMin, endsAt }));
  });

  test.each([0, -5, 7, 20, NaN])('rejects a duration of %d minutes', (durationMin) => {
    expect(() => unlockApp({}, durationMin)).toThrow(RangeError);
  });

  test('can spend the last life', () => {
    expect(unlockApp({ dayRecords: [buildDayRecord('2026-03-11', 2)] }).lifeNumber).toBe(3);
  });

  test('is allowed for a pending removal', () => {
    const selection = buildSelection([buildEntry(APP_A, { deselectedDate: '2026-03-11' })]);

    expect(unlockApp({ selection }).state).toBe('active');
  });

  test.each([
    ['noLives', { dayRecords: [buildDayRecord('2026-03-11', 3)] }],
    ['unauthorized', { settings: buildSettings({ authorizationStatus: 'denied' }) }],
    ['notLocked', { selection: buildSelection([buildEntry(APP_B)]) }],
    ['alreadyUnlocked', { unlocks: [buildUnlock()] }],
  ])('is rejected with %s', (code, overrides) => {
    expect(() => unlockApp(overrides)).toThrow(matchViolation(code));
  });

  test.each([
    ['Focus session', { focusSessions: [buildFocusSession()] }],
    ['Work', { schedules: [buildSchedule('10:00', '10:01')] }],
    [
      'Other apps',
      {
        schedules: [
          buildSchedule('09:00', '17:00', {
            name: 'Other apps',
            appSelectionToken: JSON.stringify([APP_B]),
          }),
        ],
      },
    ],
  ])('is rejected during the restriction "%s"', (restrictionName, overrides) => {
    expect(() => unlockApp(overrides)).toThrow(matchViolation('restricted', { restrictionName }));
  });

  test.each([
    ['10:04', '10:04'],
    ['10:10', '10:10'],
    ['10:11', '10:10'],
  ])('with a schedule from %s ends at %s', (scheduleStart, expectedEnd) => {
    const schedules = [buildSchedule(scheduleStart, '12:00')];

    expect(unlockApp({ schedules }).endsAt).toBe(getIsoToday(expectedEnd));
  });
});

describe('an unlock from 10:00 to 10:10', () => {
  test.each([
    ['09:59:59.999', 'expired'],
    ['10:00', 'active'],
    ['10:09:59.999', 'active'],
    ['10:10', 'expired'],
  ])('at %s is %s', (timeOfDay, expectedState) => {
    expect(reconcileActiveUnlock({}, timeOfDay)?.state).toBe(expectedState);
  });

  test.each([
    ['a focus session runs', { focusSessions: [buildFocusSession()] }],
    ['a schedule is active', { schedules: [buildSchedule('09:00', '10:02')] }],
    ['its app is no longer locked', { selection: buildSelection([]) }],
  ])('expires when %s', (_description, overrides) => {
    expect(reconcileActiveUnlock(overrides)?.state).toBe('expired');
  });

  test('is shortened by a one-minute schedule inside it', () => {
    const unlock = reconcileActiveUnlock({ schedules: [buildSchedule('10:04', '10:05')] });

    expect(unlock).toEqual(buildUnlock({ endsAt: getIsoToday('10:04') }));
  });
});
