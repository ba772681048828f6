import { buildSchedule } from './records';

/** The free limit. Neither is active at `NOW`, and one is disabled. */
export const TWO_SCHEDULES = [
  buildSchedule('18:00', '19:00', { id: 'dinner', name: 'Dinner' }),
  buildSchedule('20:00', '21:00', { id: 'reading', name: 'Reading', enabled: false }),
];

/** Named Work, and active at `NOW`. */
export const ACTIVE_SCHEDULE = buildSchedule('09:00', '17:00');
