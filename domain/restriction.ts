import { findRunningFocusSession } from './focusSession';
import type { Collections, IsoDateTime, Schedule } from './records';
import { getEnabledRanges, getScheduleRanges, isScheduleActive } from './schedule';
import { findFirstTimeOutside } from './weekRanges';

export type RestrictionSources = Pick<Collections, 'focusSessions' | 'schedules'>;

/** The focus session or schedule that currently forbids every unlock. */
export interface Restriction {
  type: 'focusSession' | 'schedule';
  name: string;
  endsAt: IsoDateTime;
  /** The end of all overlapping and adjacent restrictions; null when it is over 7 days away. */
  unlocksResumeAt: IsoDateTime | null;
}

/** Returns the running focus session, else the active schedule that ends last, else null. */
export function findRestriction(sources: RestrictionSources, now: Date): Restriction | null {
  const createRestriction = (type: Restriction['type'], name: string, end: Date): Restriction => ({
    type,
    name,
    endsAt: end.toISOString(),
    unlocksResumeAt:
      findFirstTimeOutside(getEnabledRanges(sources.schedules), end)?.toISOString() ?? null,
  });

  const session = findRunningFocusSession(sources.focusSessions);
  if (session) return createRestriction('focusSession', 'Focus session', new Date(session.endsAt));

  const [lastEnding] = sources.schedules
    .filter((schedule) => isScheduleActive(schedule, now))
    .map((schedule) => ({ name: schedule.name, end: getFirstInactiveTime(schedule, now) }))
    .sort((first, second) => second.end.getTime() - first.end.getTime());
  return lastEnding ? createRestriction('schedule', lastEnding.name, lastEnding.end) : null;
}

/** Reports whether a restriction that is active at `now` began, or was saved, at or after `time`. */
export function hasRestrictionBegunSince(
  sources: RestrictionSources,
  time: Date,
  now: Date,
): boolean {
  const session = findRunningFocusSession(sources.focusSessions);
  if (session && new Date(session.startedAt) >= time) return true;
  return sources.schedules
    .filter((schedule) => isScheduleActive(schedule, now))
    .some(
      (schedule) =>
        new Date(schedule.updatedAt) >= time || getFirstInactiveTime(schedule, time) <= now,
    );
}

function getFirstInactiveTime(schedule: Schedule, from: Date): Date {
  const inactiveTime = findFirstTimeOutside(getScheduleRanges(schedule), from);
  if (!inactiveTime) throw new RangeError(`schedule ${schedule.id} must last less than 24 hours`);
  return inactiveTime;
}
