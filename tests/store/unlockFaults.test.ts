import { launchOnboardedStore, type StoreHarness } from '../support/launchStore';
import { APP_A, APP_B, APP_C, LOCKED_TOKENS } from '../support/records';
import { spendLives, unlockApp } from '../support/storeActions';

let app: StoreHarness;

beforeEach(async () => {
  app = await launchOnboardedStore();
});

test('registers the relock, then saves the unlock, then lifts the lock', async () => {
  const { screenTime, storage } = app.services;
  const observations = new Set<string>();
  const observeEffects = () => {
    const isRegistered = screenTime.getState().snapshot.unlock !== null;
    const isSaved = storage.values.get('thrice.unlocks')?.includes(APP_A);
    const isLifted = !screenTime.isShielded(APP_A);
    observations.add(`registered ${isRegistered}, saved ${isSaved}, lifted ${isLifted}`);
  };
  screenTime.onChange(observeEffects);
  storage.onChange(observeEffects);

  await app.dispatch(unlockApp(APP_A));

  expect([...observations]).toEqual([
    'registered true, saved false, lifted false',
    'registered true, saved true, lifted false',
    'registered true, saved true, lifted true',
  ]);
});

describe.each([
  [
    'the relock cannot be registered',
    'ScreenTimeError',
    () => app.services.screenTime.failNextCall('scheduleRelock'),
  ],
  ['the unlock cannot be saved', 'StorageError', () => app.services.storage.failNextWrite()],
])('when %s', (_description, errorName, injectFault) => {
  test('rejects with the app locked and the life unspent', async () => {
    injectFault();

    await expect(app.dispatch(unlockApp())).rejects.toMatchObject({ name: errorName });
    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
    expect(app.remainingLives).toBe(3);
  });

  test('keeps the previous unlock running', async () => {
    await app.dispatch(unlockApp(APP_A));
    injectFault();

    await Promise.allSettled([app.dispatch(unlockApp(APP_B))]);

    expect(app.shieldedTokens).toEqual([APP_B, APP_C]);
  });
});

describe('when the lift fails after the commit point', () => {
  beforeEach(async () => {
    app.services.screenTime.failNextCall('lift');
    await app.dispatch(unlockApp(APP_A));
  });

  test('reports the failed sync', () => {
    expect(app.status.hasSyncFailed).toBe(true);
  });

  test('retries after 10 seconds without spending another life', async () => {
    await app.advanceSeconds(10);

    expect(app.shieldedTokens).toEqual([APP_B, APP_C]);
    expect(app.remainingLives).toBe(2);
    expect(app.status.hasSyncFailed).toBe(false);
  });
});

describe('when the day record of the last life cannot be saved', () => {
  beforeEach(async () => {
    await app.dispatch(spendLives(2));
    app.services.storage.failWritesAfter(1);
    await app.dispatch(unlockApp());
    app.services.storage.clearFaults();
  });

  test('reports the failed write', () => {
    expect(app.status.hasSaveFailed).toBe(true);
  });

  test('retries the write after 10 seconds', async () => {
    await app.advanceSeconds(10);

    expect(app.services.storage.values.get('thrice.dayRecords')).toContain('"livesUsed":3');
    expect(app.status.hasSaveFailed).toBe(false);
  });

  test('keeps the life spent after a relaunch', async () => {
    await app.launch();

    expect(app.remainingLives).toBe(0);
  });

  test('counts the life against Focus Fire at a launch on the next day', async () => {
    app.terminate();
    await app.advanceTo('2026-03-12T08:00');

    await app.launch();

    expect(app.collections.focusFire.level).toBe(0);
  });
});

test.each([
  [0, 3, LOCKED_TOKENS],
  [1, 3, LOCKED_TOKENS],
  [2, 2, [APP_B, APP_C]],
  [3, 2, [APP_B, APP_C]],
])(
  'after a kill at effect %i, has %i lives and the matching shields',
  async (effectCount, expectedLives, expectedShields) => {
    await app.interruptAction(unlockApp(APP_A), effectCount);

    await app.launch();

    expect(app.remainingLives).toBe(expectedLives);
    expect(app.shieldedTokens).toEqual(expectedShields);
  },
);

test.each([
  ['every write', () => app.services.storage.failWritesAfter(0)],
  ['endUnlock', () => app.services.screenTime.failNextCall('endUnlock')],
  ['applyLocks', () => app.services.screenTime.failNextCall('applyLocks')],
  ['the status read', () => app.services.screenTime.failNextCall('getAuthorizationStatus')],
])('relocks without a monitor callback although %s fails', async (_description, injectFault) => {
  await app.dispatch(unlockApp(APP_A, 5));
  app.services.screenTime.dropNextRelock();
  injectFault();

  await app.advanceMinutes(5);

  expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
});
