import { ALL_DAYS, WORKDAYS, type ScheduleTimes } from './schedule';

export interface ScheduleTemplate extends ScheduleTimes {
  name: string;
  /** Tokens are opaque, so a template cannot preselect apps; it can only ask for them. */
  selectionPrompt?: string;
}

export const SCHEDULE_TEMPLATES: ScheduleTemplate[] = [
  { name: 'Morning Focus', days: ALL_DAYS, startMin: 6 * 60, endMin: 9 * 60 },
  {
    name: 'Work Mode',
    days: WORKDAYS,
    startMin: 9 * 60,
    endMin: 17 * 60,
    selectionPrompt: 'Pick your social apps',
  },
  { name: 'Evening Wind Down', days: ALL_DAYS, startMin: 21 * 60 + 30, endMin: 6 * 60 },
];
