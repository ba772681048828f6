import * as fc from 'fast-check';

import {
  findNextScheduleStart,
  getScheduleRanges,
  isOwnSelectionVoid,
  isScheduleActive,
} from '@/domain/schedule';
import { SCHEDULE_TEMPLATES } from '@/domain/scheduleTemplates';

import { isActive } from '../model/model';
import { APP_A, buildSchedule, EVERY_DAY, getTimeToday, NOW } from '../support/records';
import { generateCriticalTimes } from '../support/timeZone';

const [SUNDAY, WEDNESDAY, SATURDAY] = [0, 3, 6];

describe('isScheduleActive', () => {
  test.each([
    ['09:00', '17:00', '2026-03-11T08:59:59.999', false],
    ['09:00', '17:00', '2026-03-11T09:00', true],
    ['09:00', '17:00', '2026-03-11T16:59:59.999', true],
    ['09:00', '17:00', '2026-03-11T17:00', false],
    ['09:00', '17:00', '2026-03-12T10:00', false],
    ['22:00', '06:00', '2026-03-11T05:00', false],
    ['22:00', '06:00', '2026-03-11T22:00', true],
    ['22:00', '06:00', '2026-03-12T05:59', true],
    ['22:00', '06:00', '2026-03-12T06:00', false],
    ['22:00', '06:00', '2026-03-12T23:00', false],
    ['22:00', '00:00', '2026-03-11T23:59', true],
    ['22:00', '00:00', '2026-03-12T00:00', false],
    ['00:00', '00:01', '2026-03-11T00:00:59', true],
    ['00:00', '00:01', '2026-03-11T00:01', false],
    ['10:00', '09:59', '2026-03-12T09:58', true],
    ['10:00', '09:59', '2026-03-12T09:59', false],
  ])('Wednesday %s to %s at %s is %s', (start, end, localTime, expectedResult) => {
    const schedule = buildSchedule(start, end, { days: [WEDNESDAY] });

    expect(isScheduleActive(schedule, new Date(localTime))).toBe(expectedResult);
  });

  test('continues a Saturday night into Sunday', () => {
    const schedule = buildSchedule('22:00', '06:00', { days: [SATURDAY] });

    expect(isScheduleActive(schedule, new Date('2026-03-15T05:00'))).toBe(true);
  });

  test('is false for a disabled schedule', () => {
    expect(isScheduleActive(buildSchedule('09:00', '17:00', { enabled: false }), NOW)).toBe(false);
  });

  test('agrees with the independent model around offset changes', () => {
    const times = fc
      .record({ days: fc.subarray(EVERY_DAY), startMin: fc.nat(1439), endMin: fc.nat(1439) })
      .filter(({ startMin, endMin }) => startMin !== endMin);

    fc.assert(
      fc.property(times, generateCriticalTimes(), (overrides, now) => {
        const schedule = buildSchedule('09:00', '17:00', overrides);
        const expectedResult = isActive({ ...schedule, tokens: null, savedAtMs: 0 }, now.getTime());
        expect(isScheduleActive(schedule, now)).toBe(expectedResult);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('getScheduleRanges', () => {
  test.each([
    [SUNDAY, '01:00', '02:00', [{ start: 60, end: 120 }]],
    [SUNDAY, '23:00', '01:00', [{ start: 1380, end: 1500 }]],
    [SATURDAY, '23:00', '00:00', [{ start: 10020, end: 10080 }]],
    [
      SATURDAY,
      '23:00',
      '01:00',
      [
        { start: 10020, end: 10080 },
        { start: 0, end: 60 },
      ],
    ],
  ])('flattens day %i, %s to %s, to minutes of the week', (day, start, end, expectedRanges) => {
    expect(getScheduleRanges(buildSchedule(start, end, { days: [day] }))).toEqual(expectedRanges);
  });
});

describe('findNextScheduleStart', () => {
  test('returns the earliest start of several schedules', () => {
    const schedules = [buildSchedule('15:00', '16:00'), buildSchedule('12:00', '12:01')];

    expect(findNextScheduleStart(schedules, NOW)).toEqual(getTimeToday('12:00'));
  });

  test('returns now while a schedule is active', () => {
    expect(findNextScheduleStart([buildSchedule('09:00', '17:00')], NOW)).toEqual(NOW);
  });

  test('returns next week for a weekly schedule that has just ended', () => {
    const schedules = [buildSchedule('09:59', '10:00', { days: [WEDNESDAY] })];

    expect(findNextScheduleStart(schedules, NOW)).toEqual(new Date('2026-03-18T09:59'));
  });

  test('ignores a disabled schedule', () => {
    const schedules = [buildSchedule('12:00', '13:00', { enabled: false })];

    expect(findNextScheduleStart(schedules, NOW)).toBeNull();
  });
});

test.each([
  [null, false],
  [JSON.stringify([APP_A]), false],
  ['[]', true],
])('reports the own selection %s as void: %s', (appSelectionToken, expectedResult) => {
  expect(isOwnSelectionVoid({ appSelectionToken })).toBe(expectedResult);
});

test('offers the three templates', () => {
  expect(SCHEDULE_TEMPLATES).toEqual([
    { name: 'Morning Focus', days: EVERY_DAY, startMin: 360, endMin: 540 },
    {
      name: 'Work Mode',
      days: [1, 2, 3, 4, 5],
      startMin: 540,
      endMin: 1020,
      selectionPrompt: expect.stringContaining('social apps'),
    },
    { name: 'Evening Wind Down', days: EVERY_DAY, startMin: 1290, endMin: 360 },
  ]);
});
