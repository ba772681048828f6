import { addDaysToDateKey, countDaysBetween } from './dateKey';
import { LIVES_PER_DAY } from './dayRecord';
import type { DayRecord, FocusFire } from './records';

export const TIER_NAMES = [
  'Spark',
  'Ember',
  'Flame',
  'Blaze',
  'Inferno',
  'Wildfire',
  'Supernova',
  'Eternal',
] as const;

export type TierName = (typeof TIER_NAMES)[number];

export const MAX_LEVEL = TIER_NAMES.length - 1;

export function getTierName(level: number): TierName {
  const tierName = TIER_NAMES[level];
  if (!tierName) throw new RangeError(`level must be 0 to ${MAX_LEVEL}; received ${level}`);
  return tierName;
}

/**
 * Evaluates each date from `startDate` through the day before `currentDate`. A date with every life
 * used lowers the level by one; any other date, with or without a record, raises it by one.
 */
export function evaluateFocusFire(
  dayRecords: DayRecord[],
  startDate: string,
  currentDate: string,
): FocusFire {
  const exhaustedDates = dayRecords
    .filter((record) => record.livesUsed >= LIVES_PER_DAY)
    .map((record) => record.date)
    .filter((date) => startDate <= date && date < currentDate)
    .sort();

  // The dates between two exhausted ones only raise the level, so each such run is one addition.
  let level = 0;
  let evaluatedDayCount = 0;
  for (const exhaustedDate of new Set(exhaustedDates)) {
    const dayIndex = countDaysBetween(startDate, exhaustedDate);
    level = Math.min(level + dayIndex - evaluatedDayCount, MAX_LEVEL);
    level = Math.max(level - 1, 0);
    evaluatedDayCount = dayIndex + 1;
  }
  const dayCount = Math.max(countDaysBetween(startDate, currentDate), 0);
  level = Math.min(level + dayCount - evaluatedDayCount, MAX_LEVEL);

  return {
    level,
    tierName: getTierName(level),
    lastEvaluatedDate: addDaysToDateKey(currentDate, -1),
  };
}
