const CREATED_AT = '2026-03-01T12:00:00.000Z';

export const PREMIUM = {
  entitlement: { premium: true, productId: 'thrice.premium', verifiedAt: CREATED_AT },
};

export function createSchedule(name, days, startHour, endHour) {
  return {
    id: name,
    name,
    days,
    startMin: startHour * 60,
    endMin: endHour * 60,
    appSelectionToken: null,
    enabled: true,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
  };
}

/** Active at `START_TIME`. */
export const WORK_MODE = createSchedule('Work Mode', [1, 2, 3, 4, 5], 9, 17);
export const MORNING_FOCUS = createSchedule('Morning Focus', [0, 1, 2, 3, 4, 5, 6], 6, 9);
