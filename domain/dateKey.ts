import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { startOfDay } from 'date-fns/startOfDay';

import type { DateKey } from './records';

export function getDateKey(now: Date): DateKey {
  return formatISO(now, { representation: 'date' });
}

/** Returns local noon of `date`; midnight does not exist on every date. */
export function parseDateKey(date: DateKey): Date {
  return new Date(`${date}T12:00:00`);
}

export function addDaysToDateKey(date: DateKey, dayCount: number): DateKey {
  return getDateKey(addDays(parseDateKey(date), dayCount));
}

export function countDaysBetween(startDate: DateKey, endDate: DateKey): number {
  // A date-only string parses as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function getNextMidnight(now: Date): Date {
  return startOfDay(addDays(parseDateKey(getDateKey(now)), 1));
}
