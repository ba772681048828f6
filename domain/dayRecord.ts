import type { DateKey, DayRecord, Unlock } from './records';

export const LIVES_PER_DAY = 3;

/** Returns the record of `date`, or one with nothing used when none is stored. */
export function getDayRecord(dayRecords: DayRecord[], date: DateKey): DayRecord {
  const nearestRecord = dayRecords.findLast((record) => record.date <= date);
  return nearestRecord?.date === date
    ? nearestRecord
    : { date, livesTotal: LIVES_PER_DAY, livesUsed: 0, closed: false, cancelledUnlockCount: 0 };
}

export function getRemainingLives(dayRecord: DayRecord): number {
  return dayRecord.livesTotal - dayRecord.livesUsed;
}

function upsertDayRecord(dayRecords: DayRecord[], dayRecord: DayRecord): DayRecord[] {
  const index = dayRecords.findLastIndex((record) => record.date < dayRecord.date) + 1;
  if (dayRecords[index] === dayRecord) return dayRecords;
  const nextRecords = [...dayRecords];
  nextRecords.splice(index, dayRecords[index]?.date === dayRecord.date ? 1 : 0, dayRecord);
  return nextRecords;
}

/** Closes every date before `currentDate`, and creates or reopens the record of `currentDate`. */
export function openDay(dayRecords: DayRecord[], currentDate: DateKey): DayRecord[] {
  const records = upsertDayRecord(dayRecords, getDayRecord(dayRecords, currentDate));
  const isPast = (record: DayRecord): boolean => record.date < currentDate;
  const isStale = (record: DayRecord): boolean => record.closed !== isPast(record);
  return records.some(isStale)
    ? records.map((record) => (isStale(record) ? { ...record, closed: isPast(record) } : record))
    : records;
}

/** Raises `livesUsed` on the date of `unlock` to include it. It never lowers the count. */
export function recordSpentLife(dayRecords: DayRecord[], unlock: Unlock): DayRecord[] {
  const dayRecord = getDayRecord(dayRecords, unlock.date);
  return dayRecord.livesUsed < unlock.lifeNumber
    ? upsertDayRecord(dayRecords, { ...dayRecord, livesUsed: unlock.lifeNumber })
    : dayRecords;
}

export function recordCancelledUnlock(dayRecords: DayRecord[], date: DateKey): DayRecord[] {
  const dayRecord = getDayRecord(dayRecords, date);
  const cancelledUnlockCount = dayRecord.cancelledUnlockCount + 1;
  return upsertDayRecord(dayRecords, { ...dayRecord, cancelledUnlockCount });
}
