import { saveCookedCheck } from '@/store/actions/cookedCheck';
import { saveSelection } from '@/store/actions/selection';
import * as settingsActions from '@/store/actions/settings';
import { resetAllData } from '@/store/actions/storage';
import { cancelUnlockAttempt } from '@/store/actions/unlock';
import type { AppThunk } from '@/store/createAppStore';

import { launchOnboardedStore, type StoreHarness } from '../support/launchStore';
import { APP_A, LOCKED_TOKENS } from '../support/records';
import { saveDailySchedule, startSession, unlockApp } from '../support/storeActions';

let app: StoreHarness;

beforeEach(async () => {
  app = await launchOnboardedStore();
});

describe.each<[string, AppThunk, object]>([
  ['an unlock', unlockApp(APP_A), { unlocks: [{ appToken: APP_A }] }],
  ['a cancelled attempt', cancelUnlockAttempt(), { dayRecords: [{ cancelledUnlockCount: 1 }] }],
  ['a selection', saveSelection([APP_A]), { selection: { appCount: 1 } }],
  ['a focus session', startSession(45), { focusSessions: [{ durationMin: 45 }] }],
  ['a schedule', saveDailySchedule('🌙 夜', '21:00', '06:00'), { schedules: [{ name: '🌙 夜' }] }],
  [
    'a check on the free tier',
    saveCookedCheck([true, true, false, true, true]),
    { cookedChecks: [{ verdict: 'cooked' }] },
  ],
  [
    'an acknowledged level',
    settingsActions.acknowledgeLevel(2),
    { settings: { acknowledgedLevel: 2 } },
  ],
  [
    'an acknowledged summary',
    settingsActions.acknowledgeFocusSession('id'),
    { settings: { acknowledgedFocusSessionId: 'id' } },
  ],
  [
    'a dismissed prompt',
    settingsActions.dismissNotificationPrompt(),
    { settings: { isNotificationPromptDismissed: true } },
  ],
])('%s', (_description, action, expectedCollections) => {
  test('is present after a relaunch', async () => {
    await app.dispatch(action);

    await app.launch();

    expect(app.collections).toMatchObject(expectedCollections);
  });

  test('rejects and changes nothing when its write fails', async () => {
    const previousCollections = app.collections;
    app.services.storage.failNextWrite();

    await expect(app.dispatch(action)).rejects.toMatchObject({ code: 'writeFailed' });
    expect(app.collections).toEqual(previousCollections);
    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });
});

// AsyncStorage on iOS updates its in-memory manifest before the file write that can fail.
test.each([
  ['an unlock', unlockApp()],
  ['a selection', saveSelection([APP_A])],
  ['a reset', resetAllData()],
])('does not apply %s whose write rejected but took effect', async (_description, action) => {
  const { storage } = app.services;
  const previousCollections = app.collections;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    storage.values.set(key, value);
    throw new Error('Injected failure after the write');
  });
  await Promise.allSettled([app.dispatch(action)]);

  await app.launch();

  expect(app.collections).toEqual(previousCollections);
});

test('keeps both of two concurrent changes to one collection', async () => {
  await Promise.all([app.dispatch(cancelUnlockAttempt()), app.dispatch(unlockApp())]);

  expect(app.collections.dayRecords).toMatchObject([{ livesUsed: 1, cancelledUnlockCount: 1 }]);
});

test('keeps the drawn challenge type through a cancellation and a relaunch', async () => {
  app.services.random.setValue(0.5);
  await app.dispatch(settingsActions.redrawChallengeType());
  app.services.random.setValue(0);

  await app.dispatch(cancelUnlockAttempt());
  await app.launch();

  expect(app.collections.settings.challengeType).toBe('hold');
});
