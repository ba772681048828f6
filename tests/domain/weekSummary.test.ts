import { getWeekSummary } from '@/domain/weekSummary';

import { buildDayRecord, buildFocusSession, getIsoToday } from '../support/records';

const START_DATE = '2026-01-01';
const TODAY = '2026-03-11';
const DAY_RECORDS = [
  buildDayRecord('2026-03-04', 3, { cancelledUnlockCount: 10 }),
  buildDayRecord('2026-03-05', 2, { cancelledUnlockCount: 1 }),
  buildDayRecord('2026-03-10', 3),
  buildDayRecord(TODAY, 1, { cancelledUnlockCount: 2 }),
  buildDayRecord('2026-03-12', 3, { cancelledUnlockCount: 10 }),
];

test('lists the 7 days that end today, with 0 used where no record exists', () => {
  expect(getWeekSummary(DAY_RECORDS, [], START_DATE, TODAY).days).toEqual([
    { date: '2026-03-05', livesUsed: 2 },
    { date: '2026-03-06', livesUsed: 0 },
    { date: '2026-03-07', livesUsed: 0 },
    { date: '2026-03-08', livesUsed: 0 },
    { date: '2026-03-09', livesUsed: 0 },
    { date: '2026-03-10', livesUsed: 3 },
    { date: '2026-03-11', livesUsed: 1 },
  ]);
});

test('totals only the records of those 7 days', () => {
  expect(getWeekSummary(DAY_RECORDS, [], START_DATE, TODAY)).toMatchObject({
    unusedLivesCount: 15,
    cancelledUnlockCount: 3,
  });
});

test('does not count the days before onboarding', () => {
  const summary = getWeekSummary(DAY_RECORDS, [], '2026-03-10', TODAY);

  expect(summary.days.map((day) => day.livesUsed)).toEqual([null, null, null, null, null, 3, 1]);
  expect(summary.unusedLivesCount).toBe(2);
});

test('counts today when the clock is before onboarding', () => {
  expect(getWeekSummary(DAY_RECORDS, [], '2026-04-01', TODAY).unusedLivesCount).toBe(2);
});

test('adds the minutes of completed and cancelled focus sessions', () => {
  const sessions = [
    buildFocusSession({ state: 'completed' }),
    buildFocusSession({ state: 'cancelled', cancelledAt: getIsoToday('10:12:59') }),
    buildFocusSession({ state: 'running' }),
  ];

  expect(getWeekSummary([], sessions, START_DATE, TODAY).focusedMin).toBe(42);
});

test.each([
  ['2026-03-04T23:59', 0],
  ['2026-03-05T00:00', 30],
  ['2026-03-11T23:59', 30],
  ['2026-03-12T00:00', 0],
])('counts a focus session that started at %s as %i minutes', (localTime, expectedMin) => {
  const startedAt = new Date(localTime).toISOString();
  const sessions = [buildFocusSession({ state: 'completed', startedAt })];

  expect(getWeekSummary([], sessions, START_DATE, TODAY).focusedMin).toBe(expectedMin);
});
