import { EMPTY_SNAPSHOT } from '@/dev/screenTime/lockSnapshot';
import { requestNotificationPermission } from '@/store/actions/permissions';
import { saveSelection } from '@/store/actions/selection';
import { resetAllData } from '@/store/actions/storage';
import { selectIsPremium } from '@/store/selectors';

import { launchOnboardedStore, waitForIdle, type StoreHarness } from '../support/launchStore';
import { matchViolation } from '../support/matchViolation';
import { APP_A, APP_B, APP_C, LOCKED_TOKENS, UNSELECTED_APP } from '../support/records';
import { buyPremium, saveDailySchedule, startSession, unlockApp } from '../support/storeActions';

let app: StoreHarness;

beforeEach(async () => {
  app = await launchOnboardedStore();
  await app.dispatch(requestNotificationPermission());
  await app.dispatch(saveDailySchedule('Work', '12:00', '17:00', [UNSELECTED_APP]));
  await app.dispatch(unlockApp(APP_A));
});

test('removes every key, backups included', async () => {
  app.services.storage.values.set('thrice.backup.unlocks.1', '{');

  await app.dispatch(resetAllData());

  expect([...app.services.storage.values.keys()]).toEqual([]);
});

test('returns to onboarding with empty records', async () => {
  await app.dispatch(resetAllData());

  expect(app.collections).toMatchObject({
    unlocks: [],
    schedules: [],
    settings: { onboarded: false },
  });
});

test('removes the shields and the native snapshot', async () => {
  await app.dispatch(resetAllData());

  expect(app.services.screenTime.getState()).toMatchObject({
    shieldedTokens: [],
    snapshot: EMPTY_SNAPSHOT,
  });
});

test('cancels pending notifications', async () => {
  await app.dispatch(resetAllData());

  expect(app.services.notifications.scheduled).toEqual([]);
});

test('finishes although the notifications cannot be cancelled', async () => {
  app.services.notifications.replaceScheduled = () => Promise.reject(new Error('Injected failure'));

  await app.dispatch(resetAllData());

  expect(app.status).toMatchObject({ loadError: null, hasNotificationFailed: true });
  expect(app.services.storage.values.size).toBe(0);
});

test('recovers a purchase from the store', async () => {
  await app.dispatch(buyPremium());

  await app.dispatch(resetAllData());
  await waitForIdle();

  expect(app.select(selectIsPremium)).toBe(true);
});

test('stores every collection again in the next onboarding', async () => {
  await app.dispatch(resetAllData());
  await app.dispatch(saveSelection([APP_B]));

  await app.launch();

  expect(app.status.unreadableCollections).toEqual([]);
  expect(app.shieldedTokens).toEqual([APP_B]);
});

test('is refused while a focus session runs', async () => {
  await app.dispatch(startSession());

  await expect(app.dispatch(resetAllData())).rejects.toEqual(matchViolation('focusSessionRunning'));
  expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
});

test('is allowed during a schedule', async () => {
  await app.advanceTo('2026-03-11T13:00');

  await app.dispatch(resetAllData());

  expect(app.shieldedTokens).toEqual([]);
});

test('changes nothing when its first write fails', async () => {
  const expectedValues = new Map(app.services.storage.values);
  app.services.storage.failNextWrite();

  await expect(app.dispatch(resetAllData())).rejects.toMatchObject({ code: 'writeFailed' });
  expect(app.services.storage.values).toEqual(expectedValues);
  expect(app.shieldedTokens).toEqual([APP_B, APP_C]);
});

test('keeps the records and reports an error while the locks cannot be removed', async () => {
  app.services.screenTime.failNextCall('clearAll');

  await app.dispatch(resetAllData());

  expect(app.status.loadError).toBe('readFailed');
  expect(app.services.storage.values.has('thrice.selection')).toBe(true);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  'is finished by the next launch when it stopped after %i writes',
  async (writeCount) => {
    const { storage } = app.services;
    storage.failWritesAfter(writeCount);
    await app.dispatch(resetAllData());
    storage.clearFaults();

    await app.launch();

    expect([...storage.values.keys()]).toEqual([]);
    expect(app.status).toMatchObject({ loadError: null, unreadableCollections: [] });
    expect(app.shieldedTokens).toEqual([]);
  },
);
