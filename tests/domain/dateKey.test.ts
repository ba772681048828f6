import * as fc from 'fast-check';

import {
  addDaysToDateKey,
  countDaysBetween,
  getDateKey,
  getNextMidnight,
  parseDateKey,
} from '@/domain/dateKey';

import { generateCriticalTimes, scanForChange } from '../support/timeZone';

const PARAMETERS = { seed: 1, numRuns: 200 };
const criticalTime = generateCriticalTimes();

test.each([
  ['2026-03-11T00:00:00.000', '2026-03-11'],
  ['2026-03-11T23:59:59.999', '2026-03-11'],
  ['2026-01-05T12:00', '2026-01-05'],
  ['2026-12-31T23:30', '2026-12-31'],
  ['2028-02-29T00:30', '2028-02-29'],
])('gives the local time %s the key %s', (localTime, expectedKey) => {
  expect(getDateKey(new Date(localTime))).toBe(expectedKey);
});

describe.each([
  ['2026-03-11', 0, '2026-03-11'],
  ['2026-02-28', 1, '2026-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2026-01-01', 181, '2026-07-01'],
  ['2026-01-01', 3652, '2036-01-01'],
])('from %s by %i days to %s', (startDate, dayCount, endDate) => {
  test('adds the days', () => {
    expect(addDaysToDateKey(startDate, dayCount)).toBe(endDate);
  });

  test('counts the days', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});

describe('on every date of a year', () => {
  const dates = Array.from({ length: 366 }, (_, dayIndex) =>
    new Date(Date.UTC(2026, 0, 1 + dayIndex)).toISOString().slice(0, 10),
  );

  test('parses the key to a time on that date', () => {
    expect(dates.map((date) => getDateKey(parseDateKey(date)))).toEqual(dates);
  });

  test('steps to the next date without a skip or a repeat', () => {
    expect(dates.slice(0, -1).map((date) => addDaysToDateKey(date, 1))).toEqual(dates.slice(1));
  });
});

test('finds the same midnight as a minute-by-minute scan', () => {
  fc.assert(
    fc.property(criticalTime, (now) => {
      expect(getNextMidnight(now)).toEqual(scanForChange(now, 2, (time) => time.getDate()));
    }),
    PARAMETERS,
  );
});
