import * as fc from 'fast-check';

import { getScheduleRanges } from '@/domain/schedule';
import {
  findNextTransition,
  getMinuteOfWeek,
  isWithinRanges,
  mergeRanges,
} from '@/domain/weekRanges';

import { EVERY_DAY, NOW } from '../support/records';
import { generateCriticalTimes, scanForChange } from '../support/timeZone';

/** Parses a list such as `0-10 20-30`. */
function parseRanges(text: string) {
  return [...text.matchAll(/(\d+)-(\d+)/g)].map(([, start, end]) => ({
    start: Number(start),
    end: Number(end),
  }));
}

test.each([
  ['2026-03-15T00:00', 0],
  ['2026-03-16T01:30:59', 1530],
  ['2026-03-21T23:59', 10079],
])('maps %s to minute %i of the week', (localTime, expectedMinute) => {
  expect(getMinuteOfWeek(new Date(localTime))).toBe(expectedMinute);
});

test.each([
  ['0-20 10-30', '0-30'],
  ['0-10 10-20', '0-20'],
  ['0-60 10-20', '0-60'],
  ['11-20 0-10', '0-10 11-20'],
])('merges %s to %s', (ranges, expectedRanges) => {
  expect(mergeRanges(parseRanges(ranges))).toEqual(parseRanges(expectedRanges));
});

test('leaves the input of a merge unchanged', () => {
  const ranges = parseRanges('10-30 0-20');

  mergeRanges(ranges);

  expect(ranges).toEqual(parseRanges('10-30 0-20'));
});

test.each(['', '0-10080', '0-5000 5000-10080'])(
  'finds no transition in the ranges "%s"',
  (ranges) => {
    expect(findNextTransition(parseRanges(ranges), NOW)).toBeNull();
  },
);

test('finds the same transition as a minute-by-minute scan', () => {
  // Offsets change between 23:00 and 03:00, so most boundaries are drawn from those hours.
  const minute = fc.oneof(fc.nat(200), fc.integer({ min: 1380, max: 1439 }), fc.nat(1439));
  const days = fc.oneof(fc.constant(EVERY_DAY), fc.subarray(EVERY_DAY, { minLength: 1 }));
  const times = fc.record({ days, startMin: minute, endMin: minute });
  const schedules = fc.array(times, { minLength: 1, maxLength: 3 });

  fc.assert(
    fc.property(schedules, generateCriticalTimes(), (scheduleTimes, from) => {
      const ranges = scheduleTimes.flatMap(getScheduleRanges);
      const expectedTime = scanForChange(from, 7, (time) => isWithinRanges(ranges, time));
      expect(findNextTransition(ranges, from)).toEqual(expectedTime);
    }),
    { seed: 1, numRuns: 400 },
  );
});
