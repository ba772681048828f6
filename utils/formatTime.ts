import { minutesInHour } from 'date-fns/constants';

import { countDaysBetween, getDateKey } from '@/domain/dateKey';
import type { Region } from '@/services/device';

import { getWeekdayName } from './formatDate';

/** Returns `9:30 PM` or `21:30`. */
export function formatMinuteOfDay(minuteOfDay: number, region: Region): string {
  const hour = Math.floor(minuteOfDay / minutesInHour) % 24;
  const minutes = padNumber(minuteOfDay % minutesInHour);
  return region.uses24HourClock
    ? `${padNumber(hour)}:${minutes}`
    : `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatTime(time: Date, region: Region): string {
  return formatMinuteOfDay(time.getHours() * minutesInHour + time.getMinutes(), region);
}

/** Returns `5:00 PM`, `midnight`, `6:00 AM tomorrow` or `6:00 AM on Monday`. */
export function formatUpcomingTime(time: Date, currentDate: string, region: Region): string {
  const dayCount = countDaysBetween(currentDate, getDateKey(time));
  if (dayCount <= 0) return formatTime(time, region);
  if (dayCount === 1 && time.getHours() === 0 && time.getMinutes() === 0) return 'midnight';
  const day = dayCount === 1 ? 'tomorrow' : `on ${getWeekdayName(time.getDay())}`;
  return `${formatTime(time, region)} ${day}`;
}

export function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}
