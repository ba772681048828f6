import { countDaysBetween, parseDateKey } from '@/domain/dateKey';
import type { DateKey } from '@/domain/records';
import { ALL_DAYS, WORKDAYS } from '@/domain/schedule';
import type { Region } from '@/services/device';

const WEEKEND_DAYS = [0, 6];
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export function getWeekdayName(day: number): string {
  const name = WEEKDAY_NAMES[day];
  if (!name) throw new RangeError(`day must be 0 to 6; received ${day}`);
  return name;
}

export function getShortWeekdayName(day: number): string {
  return getWeekdayName(day).slice(0, 3);
}

export function getOrderedWeekdays(region: Region): number[] {
  return ALL_DAYS.map((dayIndex) => (region.firstWeekday + dayIndex) % ALL_DAYS.length);
}

/** Returns `Every day`, `Weekdays`, `Weekends` or `Mon, Wed`. */
export function formatWeekdays(days: number[], region: Region): string {
  const sortedDays = [...days].sort().join();
  if (sortedDays === ALL_DAYS.join()) return 'Every day';
  if (sortedDays === WORKDAYS.join()) return 'Weekdays';
  if (sortedDays === WEEKEND_DAYS.join()) return 'Weekends';
  const orderedDays = getOrderedWeekdays(region).filter((day) => days.includes(day));
  return orderedDays.map(getShortWeekdayName).join(', ');
}

/** Returns `Today`, `Yesterday` or the date in the region's order, with its year if that differs. */
export function formatDate(date: DateKey, currentDate: DateKey, region: Region): string {
  const dayCount = countDaysBetween(date, currentDate);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  const day = parseDateKey(date);
  return day.toLocaleDateString(region.locale, {
    calendar: 'gregory',
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    year: day.getFullYear() === parseDateKey(currentDate).getFullYear() ? undefined : 'numeric',
  });
}
