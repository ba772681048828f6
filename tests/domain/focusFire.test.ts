import * as fc from 'fast-check';

import { evaluateFocusFire, getTierName } from '@/domain/focusFire';

import { buildDayRecord } from '../support/records';

const START_DATE = '2026-03-01';

function getDate(dayIndex: number) {
  return new Date(Date.UTC(2026, 2, 1 + dayIndex)).toISOString().slice(0, 10);
}

function buildHistory(dailyLivesUsed: number[]) {
  return dailyLivesUsed.map((livesUsed, dayIndex) => buildDayRecord(getDate(dayIndex), livesUsed));
}

test.each([
  [[], 0, 'Spark'],
  [[0], 1, 'Ember'],
  [[2, 2], 2, 'Flame'],
  [[0, 0, 1], 3, 'Blaze'],
  [[3], 0, 'Spark'],
  [[3, 3, 3, 0], 1, 'Ember'],
  [[0, 0, 0, 0, 0, 3], 4, 'Inferno'],
  [[0, 1, 2, 1, 0], 5, 'Wildfire'],
  [[0, 0, 0, 0, 0, 0, 0, 0, 0], 7, 'Eternal'],
  [[0, 0, 0, 0, 0, 0, 0, 0, 0, 3], 6, 'Supernova'],
])('gives days with %j lives used level %i, %s', (dailyLivesUsed, level, tierName) => {
  const currentDate = getDate(dailyLivesUsed.length);

  expect(evaluateFocusFire(buildHistory(dailyLivesUsed), START_DATE, currentDate)).toMatchObject({
    level,
    tierName,
  });
});

test('counts a date without a record as 0 used', () => {
  expect(evaluateFocusFire([], START_DATE, '2026-03-05').level).toBe(4);
});

test.each([
  ['before onboarding', '2026-02-28'],
  ['of today', '2026-03-04'],
  ['in the future', '2026-03-05'],
])('ignores a record %s', (_description, date) => {
  expect(evaluateFocusFire([buildDayRecord(date, 3)], START_DATE, '2026-03-04').level).toBe(3);
});

test('counts a date with two records once', () => {
  const records = [buildDayRecord('2026-03-04', 3), buildDayRecord('2026-03-04', 3)];

  expect(evaluateFocusFire(records, START_DATE, '2026-03-05').level).toBe(2);
});

test('stays at level 0 when the clock is before onboarding', () => {
  expect(evaluateFocusFire([], START_DATE, '2026-02-20').level).toBe(0);
});

test('reports yesterday as the last evaluated date', () => {
  expect(evaluateFocusFire([], START_DATE, '2026-04-01').lastEvaluatedDate).toBe('2026-03-31');
});

test('equals a day-by-day evaluation for unsorted and missing records', () => {
  const dayCount = 60;
  const storedRecords = fc
    .array(fc.constantFrom(0, 1, 2, 3, 3, 3, 3), { minLength: dayCount, maxLength: dayCount })
    .chain((dailyLivesUsed) =>
      fc.shuffledSubarray(buildHistory(dailyLivesUsed), { minLength: 45 }),
    );

  fc.assert(
    fc.property(storedRecords, (records) => {
      const expectedLevel = Array.from({ length: dayCount }, (_, dayIndex) => getDate(dayIndex))
        .map((date) => records.some((record) => record.date === date && record.livesUsed === 3))
        .reduce(
          (level, isExhausted) => (isExhausted ? Math.max(level - 1, 0) : Math.min(level + 1, 7)),
          0,
        );
      expect(evaluateFocusFire(records, START_DATE, getDate(dayCount)).level).toBe(expectedLevel);
    }),
    { seed: 1 },
  );
});

test.each([-1, 8, 1.5])('has no tier for level %d', (level) => {
  expect(() => getTierName(level)).toThrow(RangeError);
});
