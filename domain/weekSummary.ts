import { startOfDay } from 'date-fns/startOfDay';

import { addDaysToDateKey, getNextMidnight, parseDateKey } from './dateKey';
import { getDayRecord, getRemainingLives } from './dayRecord';
import { getFocusedMinutes } from './focusSession';
import type { DateKey, DayRecord, FocusSession } from './records';

const DAY_COUNT = 7;

export interface WeekSummary {
  /** Oldest first. `livesUsed` is null for a date before onboarding. */
  days: { date: DateKey; livesUsed: number | null }[];
  unusedLivesCount: number;
  cancelledUnlockCount: number;
  focusedMin: number;
}

/** Summarizes the 7 days that end with `currentDate`. */
export function getWeekSummary(
  dayRecords: DayRecord[],
  focusSessions: FocusSession[],
  startDate: DateKey,
  currentDate: DateKey,
): WeekSummary {
  const firstDate = addDaysToDateKey(currentDate, 1 - DAY_COUNT);
  const records = Array.from({ length: DAY_COUNT }, (_, dayIndex) =>
    getDayRecord(dayRecords, addDaysToDateKey(firstDate, dayIndex)),
  );
  const countedRecords = records.filter(({ date }) => date >= startDate || date === currentDate);

  const periodStart = startOfDay(parseDateKey(firstDate)).toISOString();
  const periodEnd = getNextMidnight(parseDateKey(currentDate)).toISOString();
  const sessions = focusSessions.filter(
    ({ startedAt }) => periodStart <= startedAt && startedAt < periodEnd,
  );

  return {
    days: records.map((record) => ({
      date: record.date,
      livesUsed: countedRecords.includes(record) ? record.livesUsed : null,
    })),
    unusedLivesCount: getSum(countedRecords.map(getRemainingLives)),
    cancelledUnlockCount: getSum(countedRecords.map((record) => record.cancelledUnlockCount)),
    focusedMin: getSum(sessions.map(getFocusedMinutes)),
  };
}

function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
