import { buildSchedule, PREMIUM as PREMIUM_ENTITLEMENT } from '@/tests/support/records';

export const PREMIUM = { entitlement: PREMIUM_ENTITLEMENT };

/** Active at `START_TIME`. */
export const WORK_MODE = buildSchedule('09:00', '17:00', {
  name: 'Work Mode',
  days: [1, 2, 3, 4, 5],
});
export const MORNING_FOCUS = buildSchedule('06:00', '09:00', {
  id: 'morning',
  name: 'Morning Focus',
});
