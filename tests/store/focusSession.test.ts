import { cancelFocusSession } from '@/store/actions/focusSession';

import { launchOnboardedStore, type StoreHarness } from '../support/launchStore';
import { matchViolation } from '../support/matchViolation';
import { APP_A, APP_B, APP_C, LOCKED_TOKENS } from '../support/records';
import { buyPremium, startSession, unlockApp } from '../support/storeActions';

let app: StoreHarness;

beforeEach(async () => {
  app = await launchOnboardedStore();
});

test('ends the active unlock without a refund', async () => {
  await app.dispatch(unlockApp());

  await app.dispatch(startSession());

  expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  expect(app.remainingLives).toBe(2);
});

test('does not resume the ended unlock after a cancellation', async () => {
  await app.dispatch(unlockApp());
  await app.dispatch(startSession());

  await app.dispatch(cancelFocusSession());

  expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
});

test('starts one session on a double tap', async () => {
  await Promise.allSettled([app.dispatch(startSession()), app.dispatch(startSession())]);

  expect(app.collections.focusSessions).toHaveLength(1);
});

test('refuses to cancel Deep Focus', async () => {
  await app.dispatch(buyPremium());
  await app.dispatch(startSession(30, 'deep'));

  await expect(app.dispatch(cancelFocusSession())).rejects.toEqual(matchViolation('deepFocus'));
});

describe('a running session of 30 minutes', () => {
  beforeEach(() => app.dispatch(startSession(30)));

  test('is named on the shield', () => {
    expect(app.services.screenTime.getShieldContent()).toEqual({
      kind: 'restriction',
      name: 'Focus session',
    });
  });

  test('refuses an unlock after a relaunch', async () => {
    await app.launch();

    await expect(app.dispatch(unlockApp())).rejects.toEqual(
      matchViolation('restricted', { restrictionName: 'Focus session' }),
    );
  });

  test('completes when its timer ends', async () => {
    await app.advanceMinutes(30);

    expect(app.collections.focusSessions).toMatchObject([{ state: 'completed' }]);
  });

  test('has an unacknowledged completion when it ended in the closed app', async () => {
    app.terminate();
    await app.advanceMinutes(600);

    await app.launch();

    expect(app.collections).toMatchObject({
      focusSessions: [{ state: 'completed' }],
      settings: { acknowledgedFocusSessionId: null },
    });
  });

  test('is completed when its timer ends during the exit challenges', async () => {
    app.services.clock.clearTimers();
    await app.advanceMinutes(30);

    await app.dispatch(cancelFocusSession());

    expect(app.collections.focusSessions).toMatchObject([
      { state: 'completed', cancelledAt: null },
    ]);
  });

  test.each([
    ['completion', () => app.advanceMinutes(30)],
    ['cancellation', () => app.dispatch(cancelFocusSession())],
  ])('allows an unlock after its %s', async (_description, endSession) => {
    await endSession();

    await app.dispatch(unlockApp(APP_A));

    expect(app.shieldedTokens).toEqual([APP_B, APP_C]);
  });
});
