import type { Collections, DayRecord } from '@/domain/records';

import type { Model } from './model';

/** Converts the store's records to the model's shape, so that the two compare directly. */
export function convertToModel(collections: Collections): Model {
  const { settings, selection, schedules, unlocks, focusSessions, dayRecords } = collections;
  const unlock = unlocks.find(({ state }) => state === 'active');
  const session = focusSessions.find(({ state }) => state === 'running');
  return {
    isAuthorized: settings.authorizationStatus === 'approved',
    isPremium: collections.entitlement.premium,
    startDate: settings.onboarded ? settings.startDate : null,
    entries: selection.entries.map(({ token, addedAt, deselectedDate }) => ({
      token,
      addedAtMs: Date.parse(addedAt),
      deselectedDate,
    })),
    schedules: schedules.map((schedule) => ({
      id: schedule.id,
      days: schedule.days,
      startMin: schedule.startMin,
      endMin: schedule.endMin,
      tokens: schedule.appSelectionToken && JSON.parse(schedule.appSelectionToken),
      enabled: schedule.enabled,
      savedAtMs: Date.parse(schedule.updatedAt),
    })),
    unlock: unlock ? { token: unlock.appToken, ...parseInterval(unlock) } : null,
    session: session ? { difficulty: session.difficulty, ...parseInterval(session) } : null,
    sessionResults: focusSessions.filter((other) => other !== session).map(({ state }) => state),
    unlockCounts: getCountsByDate(dayRecords, 'livesUsed'),
    cancelCounts: getCountsByDate(dayRecords, 'cancelledUnlockCount'),
  };
}

function parseInterval({ startedAt, endsAt }: { startedAt: string; endsAt: string }) {
  return { startMs: Date.parse(startedAt), endMs: Date.parse(endsAt) };
}

function getCountsByDate(dayRecords: DayRecord[], field: 'livesUsed' | 'cancelledUnlockCount') {
  return Object.fromEntries(
    dayRecords.filter((record) => record[field] > 0).map((record) => [record.date, record[field]]),
  );
}
