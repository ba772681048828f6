import { cancelUnlockAttempt, endUnlock } from '@/store/actions/unlock';
import { selectActiveUnlock } from '@/store/selectors';

import { launchOnboardedStore, type StoreHarness } from '../support/launchStore';
import { matchViolation } from '../support/matchViolation';
import { APP_A, APP_B, APP_C, LOCKED_TOKENS } from '../support/records';
import { saveDailySchedule, spendLives, unlockApp } from '../support/storeActions';

let app: StoreHarness;

beforeEach(async () => {
  app = await launchOnboardedStore();
});

describe('an unlock', () => {
  test('spends one life and lifts only its app', async () => {
    await app.dispatch(unlockApp(APP_A));

    expect(app.remainingLives).toBe(2);
    expect(app.shieldedTokens).toEqual([APP_B, APP_C]);
  });

  test.each([
    [1, { kind: 'livesRemaining', remainingLives: 2 }],
    [3, { kind: 'noLives' }],
  ])('number %i changes the shield to %j', async (lifeCount, expectedContent) => {
    await app.dispatch(spendLives(lifeCount));

    expect(app.services.screenTime.getShieldContent()).toEqual(expectedContent);
  });

  test('relocks the previously unlocked app', async () => {
    await app.dispatch(unlockApp(APP_A));

    await app.dispatch(unlockApp(APP_B));

    expect(app.shieldedTokens).toEqual([APP_A, APP_C]);
    expect(app.collections.unlocks.map((unlock) => unlock.state)).toEqual(['expired', 'active']);
  });

  test('is not ended by the deadline of the unlock that it replaced', async () => {
    await app.dispatch(unlockApp(APP_A, 5));
    await app.dispatch(unlockApp(APP_B, 15));

    await app.advanceMinutes(10);

    expect(app.shieldedTokens).toEqual([APP_A, APP_C]);
  });

  test('is refused after three, also in a new process', async () => {
    await app.dispatch(spendLives(3));
    await app.launch();

    await expect(app.dispatch(unlockApp())).rejects.toEqual(matchViolation('noLives'));
    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test('spends one life on a double tap', async () => {
    await Promise.allSettled([app.dispatch(unlockApp()), app.dispatch(unlockApp())]);

    expect(app.remainingLives).toBe(2);
  });

  test('gives the last life to only the first of two concurrent requests', async () => {
    await app.dispatch(spendLives(2));

    await Promise.allSettled([app.dispatch(unlockApp(APP_B)), app.dispatch(unlockApp(APP_C))]);

    expect(app.shieldedTokens).toEqual([APP_A, APP_C]);
  });

  test('is refused when a schedule began during the challenge and no timer fired', async () => {
    await app.dispatch(saveDailySchedule('Work', '10:01', '17:00'));
    app.services.clock.clearTimers();
    await app.advanceMinutes(1);

    await expect(app.dispatch(unlockApp())).rejects.toEqual(
      matchViolation('restricted', { restrictionName: 'Work' }),
    );
  });

  test('makes its duration the default', async () => {
    await app.dispatch(unlockApp(APP_A, 15));

    expect(app.collections.settings.defaultUnlockMin).toBe(15);
  });

  test('continues after a relaunch', async () => {
    await app.dispatch(unlockApp(APP_A));

    await app.launch();

    expect(app.shieldedTokens).toEqual([APP_B, APP_C]);
  });
});

test('counts a cancelled attempt and spends nothing', async () => {
  await app.dispatch(cancelUnlockAttempt());

  expect(app.collections.dayRecords).toMatchObject([{ livesUsed: 0, cancelledUnlockCount: 1 }]);
});

describe('the relock of a 5 minute unlock', () => {
  beforeEach(() => app.dispatch(unlockApp(APP_A, 5)));

  test('does not happen early', async () => {
    await app.advanceSeconds(299);

    expect(app.shieldedTokens).toEqual([APP_B, APP_C]);
  });

  test('happens in the open app without any monitor callback', async () => {
    app.services.screenTime.dropNextRelock();

    await app.advanceMinutes(5);

    expect(app.select(selectActiveUnlock)).toBeNull();
    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test('happens while the app is closed', async () => {
    app.terminate();

    await app.advanceMinutes(5);

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test('happens at the next launch when the monitor missed it', async () => {
    app.services.screenTime.dropNextRelock();
    app.terminate();
    await app.advanceMinutes(30);

    await app.launch();

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test('happens at once on "Lock now", without a refund', async () => {
    await app.dispatch(endUnlock());

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
    expect(app.remainingLives).toBe(2);
  });
});
