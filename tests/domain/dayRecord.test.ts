import {
  getDayRecord,
  getRemainingLives,
  openDay,
  recordCancelledUnlock,
  recordSpentLife,
} from '@/domain/dayRecord';

import { buildDayRecord, buildUnlock } from '../support/records';

const [YESTERDAY, TODAY, TOMORROW] = ['2026-03-10', '2026-03-11', '2026-03-12'];

test.each([
  ['2026-03-09', 3],
  [YESTERDAY, 0],
  [TODAY, 3],
  [TOMORROW, 2],
])('leaves %s with %i lives, whatever the other dates used', (date, expectedLives) => {
  const records = [buildDayRecord(YESTERDAY, 3), buildDayRecord(TOMORROW, 1)];

  expect(getRemainingLives(getDayRecord(records, date))).toBe(expectedLives);
});

test('closes the previous date and opens the new one with 0 used', () => {
  expect(openDay([buildDayRecord(YESTERDAY, 3)], TODAY)).toEqual([
    buildDayRecord(YESTERDAY, 3, { closed: true }),
    buildDayRecord(TODAY, 0),
  ]);
});

test('reopens an earlier date with the lives it had', () => {
  const records = [buildDayRecord(TODAY, 3, { closed: true }), buildDayRecord(TOMORROW, 1)];

  expect(openDay(records, TODAY)).toEqual([buildDayRecord(TODAY, 3), buildDayRecord(TOMORROW, 1)]);
});

test('inserts a skipped date in order', () => {
  const records = openDay([buildDayRecord(YESTERDAY, 0), buildDayRecord(TOMORROW, 0)], TODAY);

  expect(records.map((record) => record.date)).toEqual([YESTERDAY, TODAY, TOMORROW]);
});

test.each([
  [1, 2, 2],
  [2, 2, 2],
  [3, 1, 3],
])('with %i used, records life number %i as %i used', (livesUsed, lifeNumber, expectedCount) => {
  const records = recordSpentLife([buildDayRecord(TODAY, livesUsed)], buildUnlock({ lifeNumber }));

  expect(records).toEqual([buildDayRecord(TODAY, expectedCount)]);
});

test('counts a cancelled attempt without spending a life', () => {
  const records = [buildDayRecord(TODAY, 1, { cancelledUnlockCount: 4 })];

  expect(recordCancelledUnlock(records, TODAY)).toEqual([
    buildDayRecord(TODAY, 1, { cancelledUnlockCount: 5 }),
  ]);
});
