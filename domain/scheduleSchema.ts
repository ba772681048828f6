import { minutesInDay } from 'date-fns/constants';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { array, number, object, string, type ObjectSchema } from 'yup';

import type { Schedule } from './records';

export const MAX_SCHEDULE_NAME_LENGTH = 30;

export type ScheduleValues = Pick<
  Schedule,
  'name' | 'days' | 'startMin' | 'endMin' | 'appSelectionToken'
>;

/** Also removes the zero-width characters that pasted text can carry, which `trim` keeps. */
function trimName(name: string): string {
  return name.replace(/^[\s\u200B-\u200F]+|[\s\u200B-\u200F]+$/g, '');
}

/** Counts user-perceived characters, so an emoji of several code points counts as one. */
export function getScheduleNameLength(name: string): number {
  return countGraphemes(trimName(name));
}

const minuteOfDaySchema = number().required().integer().min(0).lessThan(minutesInDay);

export const scheduleSchema: ObjectSchema<ScheduleValues> = object({
  name: string()
    .transform(trimName)
    .required('Give this schedule a name')
    .test(
      'maxLength',
      `Use ${MAX_SCHEDULE_NAME_LENGTH} characters or fewer`,
      (name) => getScheduleNameLength(name) <= MAX_SCHEDULE_NAME_LENGTH,
    ),
  days: array(number().required().integer().min(0).max(6))
    .required()
    .min(1, 'Choose at least one day'),
  startMin: minuteOfDaySchema,
  endMin: minuteOfDaySchema.test(
    'differsFromStart',
    'Start and end can’t be the same time',
    (endMin, context) => endMin !== context.parent.startMin,
  ),
  appSelectionToken: string().defined().nullable(),
});
