import { assertAuthorized } from './authorization';
import { assertPlatformLimits } from './platformLimits';
import type { Collections, Schedule } from './records';
import { RuleError } from './ruleError';
import { isScheduleActive } from './schedule';
import { scheduleSchema, type ScheduleValues } from './scheduleSchema';

const FREE_SCHEDULE_LIMIT = 2;

export type ScheduleChange =
  | { type: 'save'; id: string; values: ScheduleValues }
  | { type: 'setEnabled'; id: string; enabled: boolean }
  | { type: 'delete'; id: string };

export function canAddSchedule({ entitlement, schedules }: Collections): boolean {
  return entitlement.premium || schedules.length < FREE_SCHEDULE_LIMIT;
}

/**
 * Returns the schedules after `change`. `challengeRequired` is checked last, so that nobody passes
 * a challenge for a change that another rule rejects.
 */
export function applyScheduleChange(
  collections: Collections,
  change: ScheduleChange,
  isChallengePassed: boolean,
  now: Date,
): Schedule[] {
  assertAuthorized(collections.settings);
  const nextSchedules = getChangedSchedules(collections.schedules, change, now);
  if (nextSchedules.length > collections.schedules.length && !canAddSchedule(collections)) {
    throw new RuleError({ code: 'premiumRequired' });
  }
  assertPlatformLimits(collections.selection, nextSchedules);

  const schedule = collections.schedules.find(({ id }) => id === change.id);
  if (schedule && isScheduleActive(schedule, now) && !isChallengePassed) {
    throw new RuleError({ code: 'challengeRequired' });
  }
  return nextSchedules;
}

function getChangedSchedules(schedules: Schedule[], change: ScheduleChange, now: Date): Schedule[] {
  const { id } = change;
  const updatedAt = now.toISOString();
  const updateSchedule = (fields: Partial<Schedule>): Schedule[] =>
    schedules.map((schedule) =>
      schedule.id === id ? { ...schedule, ...fields, updatedAt } : schedule,
    );

  switch (change.type) {
    case 'delete':
      return schedules.filter((schedule) => schedule.id !== id);
    case 'setEnabled':
      return updateSchedule({ enabled: change.enabled });
    case 'save': {
      const values = scheduleSchema.validateSync(change.values, { stripUnknown: true });
      return schedules.some((schedule) => schedule.id === id)
        ? updateSchedule(values)
        : [...schedules, { id, ...values, enabled: true, createdAt: updatedAt, updatedAt }];
    }
  }
}
