/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { getDateKey, getNextMidnight } from '@/domain/dateKey';
import { createFocusSession } from '@/domain/focusSession';
import { findRestriction } from '@/domain/restriction';
import { findNextScheduleStart } from '@/domain/schedule';
import { createUnlock } from '@/domain/unlock';

import { APP_A, buildCollections, buildSchedule } from '../support/records';
import { findOffsetChanges } from '../support/timeZone';

const NEW_YORK = 'America/New_York';
const LORD_HOWE = 'Australia/Lord_Howe';
const SANTIAGO = 'America/Santiago';
const HAVANA = 'America/Havana';
const KOLKATA = 'Asia/Kolkata';

// The property tests draw their times from these instants in each run of `test:time-zones`.
test.each([
  [NEW_YORK, ['2026-03-08T02:00-05:00', '2026-11-01T02:00-04:00']],
  [LORD_HOWE, ['2026-04-05T02:00+11:00', '2026-10-04T02:00+10:30']],
  [SANTIAGO, ['2026-04-05T00:00-03:00', '2026-09-06T00:00-04:00']],
  [HAVANA, ['2026-03-08T00:00-05:00', '2026-11-01T01:00-04:00']],
  [KOLKATA, []],
])('finds the offset changes of %s', (timeZone, expectedTimes) => {
  setTimeZone(timeZone);

  expect(findOffsetChanges()).toEqual(expectedTimes.map((time) => new Date(time)));
});

test.each([
  ['after 23 hours', NEW_YORK, '2026-03-08T00:00-05:00', '2026-03-09T00:00-04:00'],
  ['after 25 hours', NEW_YORK, '2026-11-01T00:00-04:00', '2026-11-02T00:00-05:00'],
  ['after 23.5 hours', LORD_HOWE, '2026-10-04T00:00+10:30', '2026-10-05T00:00+11:00'],
  ['at a half-hour offset', KOLKATA, '2026-03-11T12:00Z', '2026-03-11T18:30Z'],
  ['at 01:00 when 00:00 is skipped', SANTIAGO, '2026-09-05T12:00-04:00', '2026-09-06T01:00-03:00'],
  ['that had no 00:00', SANTIAGO, '2026-09-06T01:00-03:00', '2026-09-07T00:00-03:00'],
  ['after its repeated last hour', SANTIAGO, '2026-04-04T23:30-03:00', '2026-04-05T00:00-04:00'],
  ['at the first of two midnights', HAVANA, '2026-10-31T23:30-04:00', '2026-11-01T00:00-04:00'],
  ['once when 00:00 repeats', HAVANA, '2026-11-01T00:30-04:00', '2026-11-02T00:00-05:00'],
])('ends a day %s in %s', (_description, timeZone, now, expectedTime) => {
  setTimeZone(timeZone);

  expect(getNextMidnight(new Date(now))).toEqual(new Date(expectedTime));
});

test.each([
  [KOLKATA, '2026-03-11T18:29Z', '2026-03-11'],
  [KOLKATA, '2026-03-11T18:30Z', '2026-03-12'],
  [NEW_YORK, '2026-03-12T03:59Z', '2026-03-11'],
])('in %s gives %s the key %s', (timeZone, now, expectedKey) => {
  setTimeZone(timeZone);

  expect(getDateKey(new Date(now))).toBe(expectedKey);
});

describe('a schedule start', () => {
  test.each([
    [NEW_YORK, '02:30', '04:00', '2026-03-08T01:00-05:00', '2026-03-08T03:00-04:00'],
    [NEW_YORK, '02:10', '02:50', '2026-03-08T01:00-05:00', '2026-03-09T02:10-04:00'],
    [NEW_YORK, '01:10', '01:30', '2026-11-01T01:40-04:00', '2026-11-01T01:10-05:00'],
    [NEW_YORK, '00:30', '01:30', '2026-11-01T01:40-04:00', '2026-11-01T01:00-05:00'],
    [LORD_HOWE, '02:15', '04:00', '2026-10-04T01:00+10:30', '2026-10-04T02:30+11:00'],
    [LORD_HOWE, '01:35', '01:45', '2026-04-05T01:50+11:00', '2026-04-05T01:35+10:30'],
    [SANTIAGO, '00:00', '06:00', '2026-09-05T22:00-04:00', '2026-09-06T01:00-03:00'],
  ])(
    'follows the wall clock in %s for %s to %s after %s',
    (timeZone, start, end, now, expectedTime) => {
      setTimeZone(timeZone);

      const nextStart = findNextScheduleStart([buildSchedule(start, end)], new Date(now));

      expect(nextStart).toEqual(new Date(expectedTime));
    },
  );

  test('is null when the only start within 7 days is in the skipped hour', () => {
    setTimeZone(NEW_YORK);
    const schedules = [buildSchedule('02:00', '02:30', { days: [0] })];

    expect(findNextScheduleStart(schedules, new Date('2026-03-01T12:00'))).toBeNull();
  });
});

test.each([
  [NEW_YORK, '06:00', '2026-03-07T23:00-05:00', '2026-03-08T06:00-04:00'],
  [NEW_YORK, '02:30', '2026-03-07T23:00-05:00', '2026-03-08T03:00-04:00'],
  [NEW_YORK, '02:00', '2026-10-31T23:00-04:00', '2026-11-01T02:00-05:00'],
  [SANTIAGO, '00:00', '2026-09-05T23:00-04:00', '2026-09-06T01:00-03:00'],
])('in %s ends a night schedule to %s, active at %s, at %s', (timeZone, end, now, expectedTime) => {
  setTimeZone(timeZone);
  const sources = { focusSessions: [], schedules: [buildSchedule('21:30', end)] };

  expect(findRestriction(sources, new Date(now))?.endsAt).toBe(
    new Date(expectedTime).toISOString(),
  );
});

describe('across the repeated hour', () => {
  const now = new Date('2026-11-01T01:55-04:00');

  beforeEach(() => setTimeZone(NEW_YORK));

  test('an unlock lasts its duration in elapsed time', () => {
    const request = { appToken: APP_A, durationMin: 10, challengeType: 'math' } as const;

    expect(createUnlock(buildCollections(), request, 'id', now).endsAt).toBe(
      '2026-11-01T06:05:00.000Z',
    );
  });

  test('a focus session lasts its duration in elapsed time', () => {
    const request = { durationMin: 30, difficulty: 'easy' } as const;

    expect(createFocusSession(buildCollections(), request, 'id', now).endsAt).toBe(
      '2026-11-01T06:25:00.000Z',
    );
  });
});
