import { addWeeks } from 'date-fns/addWeeks';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

export const MINUTES_IN_WEEK = 7 * minutesInDay;

/** Local wall-clock minutes after Sunday 00:00. `start` is inclusive and `end` is exclusive. */
export interface MinuteRange {
  start: number;
  end: number;
}

export function getMinuteOfWeek(time: Date): number {
  return time.getDay() * minutesInDay + time.getHours() * minutesInHour + time.getMinutes();
}

export function isWithinRanges(ranges: MinuteRange[], time: Date): boolean {
  const minute = getMinuteOfWeek(time);
  return ranges.some((range) => range.start <= minute && minute < range.end);
}

/** Returns the union of `ranges` in ascending order, with overlapping and adjacent ones joined. */
export function mergeRanges(ranges: MinuteRange[]): MinuteRange[] {
  const mergedRanges: MinuteRange[] = [];
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push({ ...range });
    }
  }
  return mergedRanges;
}

/** Returns the first instant at or after `from` that is inside `ranges`; null if none in 7 days. */
export function findFirstTimeInside(ranges: MinuteRange[], from: Date): Date | null {
  return isWithinRanges(ranges, from) ? from : findNextTransition(ranges, from);
}

/** Returns the first instant at or after `from` that is outside `ranges`; null if none in 7 days. */
export function findFirstTimeOutside(ranges: MinuteRange[], from: Date): Date | null {
  return isWithinRanges(ranges, from) ? findNextTransition(ranges, from) : from;
}

/** Returns the next instant at which `isWithinRanges` changes; null if none in 7 days. */
export function findNextTransition(ranges: MinuteRange[], from: Date): Date | null {
  if (ranges.length === 0) return null;
  const mergedRanges = mergeRanges(ranges);
  const isInitiallyInside = isWithinRanges(mergedRanges, from);
  const limit = addWeeks(from, 1);
  let time = getNextBoundary(mergedRanges, from);
  while (time <= limit) {
    if (isWithinRanges(mergedRanges, time) !== isInitiallyInside) return time;
    time = getNextBoundary(mergedRanges, time);
  }
  return null;
}

/**
 * Returns the next range boundary after `from`, or an earlier UTC offset change: a daylight-saving
 * shift can move the wall clock into or out of a range without reaching its boundary.
 */
function getNextBoundary(ranges: MinuteRange[], from: Date): Date {
  const minute = getMinuteOfWeek(from);
  const distancesMin = ranges
    .flatMap((range) => [range.start, range.end])
    .map((boundary) => (boundary > minute ? boundary : boundary + MINUTES_IN_WEEK) - minute);

  let lowEpochMin = Math.floor(from.getTime() / millisecondsInMinute);
  let highEpochMin = lowEpochMin + Math.min(...distancesMin);
  // Binary search for the first minute with another offset; it ends at the boundary if none has.
  while (highEpochMin - lowEpochMin > 1) {
    const middleEpochMin = Math.floor((lowEpochMin + highEpochMin) / 2);
    const offsetMin = new Date(middleEpochMin * millisecondsInMinute).getTimezoneOffset();
    if (offsetMin === from.getTimezoneOffset()) {
      lowEpochMin = middleEpochMin;
    } else {
      highEpochMin = middleEpochMin;
    }
  }
  return new Date(highEpochMin * millisecondsInMinute);
}
