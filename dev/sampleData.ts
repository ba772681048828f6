import { addMinutes } from 'date-fns/addMinutes';

import { createCookedCheck, QUESTION_COUNT } from '@/domain/cookedCheck';
import { addDaysToDateKey, getDateKey, parseDateKey } from '@/domain/dateKey';
import { LIVES_PER_DAY } from '@/domain/dayRecord';
import { fillMissingCollections } from '@/domain/defaultCollections';
import { drawInteger, drawItem, type RandomSource } from '@/domain/random';
import type * as Records from '@/domain/records';
import { createSelection } from '@/domain/selection';
import { DEFAULT_UNLOCK_MIN } from '@/domain/unlock';
import { Repository } from '@/store/persistence/repository';

import type { FakeServices } from './fakeServices';
import { FakeRandom } from './random.fake';
import { getSampleAppIds } from './sampleApps';

export interface SampleDataOptions {
  /** The number of past days with history. Today starts with every life. */
  dayCount: number;
  appCount: number;
  /** The unlocks on each past day; a varying number when omitted. */
  dailyUnlockCount?: number;
}

/** Grants authorization and replaces the stored data. The app reads it at its next launch. */
export async function writeSampleData(
  services: FakeServices,
  options: SampleDataOptions,
  overrides: Partial<Records.Collections> = {},
): Promise<void> {
  services.screenTime.setAuthorizationError(null);
  await services.screenTime.requestAuthorization();
  const collections = { ...createSampleCollections(services, options), ...overrides };
  await new Repository(services.storage).saveCollections(collections);
}

export function createSampleCollections(
  { clock, screenTime }: FakeServices,
  { dayCount, appCount, dailyUnlockCount }: SampleDataOptions,
): Records.Collections {
  const random = new FakeRandom();
  const getRandomNumber = (): number => random.getNumber();
  const now = clock.getNow();
  const startDate = addDaysToDateKey(getDateKey(now), -dayCount);
  const tokens = getSampleAppIds(appCount).map((id) => screenTime.getToken(id));
  const addedAt = addMinutes(now, -60).toISOString();

  const dayRecords = Array.from({ length: dayCount }, (_, dayIndex) => ({
    date: addDaysToDateKey(startDate, dayIndex),
    livesTotal: LIVES_PER_DAY,
    livesUsed: dailyUnlockCount ?? drawItem([0, 1, 1, 2, 2, 3, 3, 3], getRandomNumber),
    closed: true,
    cancelledUnlockCount: drawInteger(0, 3, getRandomNumber),
  }));
  const collections = fillMissingCollections(
    {
      selection: createSelection(
        tokens.map((token) => ({ token, addedAt, deselectedDate: null })),
        now,
      ),
      dayRecords,
      unlocks: dayRecords.flatMap((record) => createUnlocks(record, tokens, getRandomNumber)),
      focusSessions: dayRecords.map(({ date }) => createSession(date, getRandomNumber)),
      cookedChecks: dayRecords.map(({ date }) => {
        const answers = Array.from({ length: QUESTION_COUNT }, () => getRandomNumber() < 0.45);
        return createCookedCheck(answers, `sample-check-${date}`, parseDateKey(date));
      }),
    },
    now,
    getRandomNumber,
  );
  const settings: Records.Settings = {
    ...collections.settings,
    onboarded: true,
    authorizationStatus: 'approved',
    isNotificationPromptDismissed: true,
  };
  return { ...collections, settings };
}

function createUnlocks(
  { date, livesUsed }: Records.DayRecord,
  tokens: Records.Token[],
  getRandomNumber: RandomSource,
): Records.Unlock[] {
  return Array.from({ length: livesUsed }, (_, lifeIndex) => {
    const startedAt = addMinutes(parseDateKey(date), (lifeIndex + 1) * 150);
    return {
      id: `sample-unlock-${date}-${lifeIndex}`,
      date,
      appToken: drawItem(tokens, getRandomNumber),
      durationMin: DEFAULT_UNLOCK_MIN,
      startedAt: startedAt.toISOString(),
      endsAt: addMinutes(startedAt, DEFAULT_UNLOCK_MIN).toISOString(),
      state: 'expired',
      challengeType: 'math',
      lifeNumber: lifeIndex + 1,
    };
  });
}

function createSession(date: Records.DateKey, getRandomNumber: RandomSource): Records.FocusSession {
  const startedAt = addMinutes(parseDateKey(date), drawInteger(-200, 0, getRandomNumber));
  const durationMin = drawItem([30, 45, 45, 60, 90], getRandomNumber);
  const isCancelled = getRandomNumber() < 0.2;
  return {
    id: `sample-session-${date}`,
    difficulty: 'easy',
    durationMin,
    startedAt: startedAt.toISOString(),
    endsAt: addMinutes(startedAt, durationMin).toISOString(),
    state: isCancelled ? 'cancelled' : 'completed',
    cancelledAt: isCancelled ? addMinutes(startedAt, 12).toISOString() : null,
  };
}
