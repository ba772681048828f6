import { minutesInDay } from 'date-fns/constants';

import type { Schedule, Token } from './records';
import { decodeTokens } from './tokens';
import {
  findFirstTimeInside,
  isWithinRanges,
  MINUTES_IN_WEEK,
  type MinuteRange,
} from './weekRanges';

export type ScheduleTimes = Pick<Schedule, 'days' | 'startMin' | 'endMin'>;

export const ALL_DAYS = [0, 1, 2, 3, 4, 5, 6];
export const WORKDAYS = [1, 2, 3, 4, 5];

/** Returns one range per day. A range that passes the end of the week is split in two. */
export function getScheduleRanges({ days, startMin, endMin }: ScheduleTimes): MinuteRange[] {
  const durationMin = (endMin - startMin + minutesInDay) % minutesInDay;
  return days
    .flatMap((day) => {
      const start = day * minutesInDay + startMin;
      const end = start + durationMin;
      return [
        { start, end: Math.min(end, MINUTES_IN_WEEK) },
        { start: 0, end: end - MINUTES_IN_WEEK },
      ];
    })
    .filter((range) => range.start < range.end);
}

export function getEnabledRanges(schedules: Schedule[]): MinuteRange[] {
  return schedules.filter((schedule) => schedule.enabled).flatMap(getScheduleRanges);
}

export function isScheduleActive(schedule: Schedule, now: Date): boolean {
  return schedule.enabled && isWithinRanges(getScheduleRanges(schedule), now);
}

/** Returns `now` while a schedule is active, and null when none starts within 7 days. */
export function findNextScheduleStart(schedules: Schedule[], now: Date): Date | null {
  return findFirstTimeInside(getEnabledRanges(schedules), now);
}

export function getOwnTokens({ appSelectionToken }: Pick<Schedule, 'appSelectionToken'>): Token[] {
  return appSelectionToken === null ? [] : decodeTokens(appSelectionToken);
}

/** Reports whether a revocation voided the schedule's own selection. */
export function isOwnSelectionVoid(schedule: Pick<Schedule, 'appSelectionToken'>): boolean {
  return schedule.appSelectionToken !== null && getOwnTokens(schedule).length === 0;
}
