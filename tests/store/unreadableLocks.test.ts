import { saveCookedCheck } from '@/store/actions/cookedCheck';
import { discardUnreadableSchedules } from '@/store/actions/schedule';
import { saveSelection } from '@/store/actions/selection';

import { launchOnboardedStore, type StoreHarness } from '../support/launchStore';
import { matchViolation } from '../support/matchViolation';
import { APP_A, LOCKED_TOKENS, UNSELECTED_APP } from '../support/records';
import { saveDailySchedule, unlockApp } from '../support/storeActions';

let app: StoreHarness;

beforeEach(async () => {
  app = await launchOnboardedStore();
});

async function launchWithValue(name: string, text: string) {
  app.services.storage.values.set(`thrice.${name}`, text);
  await app.launch();
}

test.each([
  ['selection', '{'],
  ['schedules', '{'],
  ['unlocks', '{'],
  ['settings', '{'],
  ['unlocks', '{"version":2}'],
])('applies a missed relock although %s holds %s', async (name, text) => {
  await app.dispatch(unlockApp());
  app.terminate();
  app.services.screenTime.dropNextRelock();
  await app.advanceMinutes(10);

  await launchWithValue(name, text);

  expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
});

test('keeps the native locks when every key is lost', async () => {
  app.services.storage.values.clear();

  await app.launch();

  expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
});

describe('while the selection is unreadable', () => {
  beforeEach(() => launchWithValue('selection', '{'));

  test('keeps its locks through another action and a relaunch', async () => {
    await app.dispatch(saveCookedCheck([true, true, true, true, true]));

    await app.launch();

    expect(app.status.unreadableCollections).toEqual(['selection']);
    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test('replaces its locks with a newly saved selection', async () => {
    await app.dispatch(saveSelection([APP_A]));

    expect(app.status.unreadableCollections).toEqual([]);
    expect(app.shieldedTokens).toEqual([APP_A]);
  });
});

describe('while the schedules are unreadable', () => {
  beforeEach(async () => {
    await app.dispatch(saveDailySchedule('Work', '09:00', '17:00', [UNSELECTED_APP]));
    await launchWithValue('schedules', '{');
  });

  test('refuses an unlock', async () => {
    await expect(app.dispatch(unlockApp())).rejects.toEqual(matchViolation('schedulesUnreadable'));
  });

  test.each([
    ['discards them', discardUnreadableSchedules()],
    ['saves a new one', saveDailySchedule('Evening', '20:00', '22:00')],
  ])('ends their locks when the user %s', async (_description, action) => {
    await app.dispatch(action);

    expect(app.status.unreadableCollections).toEqual([]);
    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });
});
