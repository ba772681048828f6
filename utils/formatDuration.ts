import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { formatCount } from './formatCount';
import { padNumber } from './formatTime';

/** Returns `6:48` or `1:06:48`. */
export function formatCountdown(durationSec: number): string {
  const hours = Math.floor(durationSec / secondsInHour);
  const minutes = Math.floor(durationSec / secondsInMinute) % minutesInHour;
  const seconds = padNumber(durationSec % secondsInMinute);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Returns `45 min` or `2h 14m`. */
export function formatShortDuration(durationMin: number): string {
  if (durationMin < minutesInHour) return `${durationMin} min`;
  return getDurationParts(durationMin)
    .map(({ value, unit }) => `${value}${unit[0]}`)
    .join(' ');
}

/** Returns `2 hours 14 minutes`. */
export function formatDuration(durationMin: number): string {
  return getDurationParts(durationMin)
    .map(({ value, unit }) => formatCount(value, unit))
    .join(' ');
}

function getDurationParts(durationMin: number): { value: number; unit: string }[] {
  const hours = { value: Math.floor(durationMin / minutesInHour), unit: 'hour' };
  const minutes = { value: durationMin % minutesInHour, unit: 'minute' };
  return durationMin === 0 ? [minutes] : [hours, minutes].filter(({ value }) => value > 0);
}
