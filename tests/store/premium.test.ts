import { SAMPLE_PRODUCT } from '@/dev/billing.fake';
import { cancelFocusSession } from '@/store/actions/focusSession';
import { loadProducts, restorePremium } from '@/store/actions/premium';
import { loadState } from '@/store/actions/storage';
import type { AppThunk } from '@/store/createAppStore';
import { selectIsPremium } from '@/store/selectors';

import { launchOnboardedStore, waitForIdle, type StoreHarness } from '../support/launchStore';
import { matchViolation } from '../support/matchViolation';
import { APP_A, getTimeToday, LOCKED_TOKENS, PREMIUM } from '../support/records';
import { buyPremium, saveDailySchedule, startSession, unlockApp } from '../support/storeActions';

let app: StoreHarness;

beforeEach(async () => {
  app = await launchOnboardedStore();
});

test('loads the product from the store', async () => {
  expect(await app.dispatch(loadProducts())).toEqual([SAMPLE_PRODUCT]);
});

describe('a purchase', () => {
  test.each([
    ['succeed', 'verified', true],
    ['cancel', 'cancelled', false],
    ['pending', 'pending', false],
  ] as const)(
    'with the outcome %s is %s, and premium is %s',
    async (outcome, expectedStatus, isPremium) => {
      app.services.billing.setOutcome(outcome);

      expect(await app.dispatch(buyPremium())).toBe(expectedStatus);
      expect(app.select(selectIsPremium)).toBe(isPremium);
    },
  );

  test.each([
    ['fail', 'unknown'],
    ['offline', 'offline'],
  ] as const)('with the outcome %s rejects with %s and grants nothing', async (outcome, code) => {
    app.services.billing.setOutcome(outcome);

    await expect(app.dispatch(buyPremium())).rejects.toMatchObject({ code });
    expect(app.select(selectIsPremium)).toBe(false);
  });

  test('that was pending grants premium when it is approved', async () => {
    app.services.billing.setOutcome('pending');
    await app.dispatch(buyPremium());

    app.services.billing.completePurchase();
    await waitForIdle();

    expect(app.select(selectIsPremium)).toBe(true);
  });

  test('that is verified after the timeout grants premium', async () => {
    const { billing, clock } = app.services;
    billing.purchase = () =>
      new Promise((resolve) => {
        clock.setSystemTimer(getTimeToday('10:01'), () =>
          resolve({ status: 'verified', entitlement: PREMIUM }),
        );
      });
    await Promise.allSettled([app.dispatch(buyPremium()), app.advanceSeconds(30)]);

    await app.advanceSeconds(30);

    expect(app.select(selectIsPremium)).toBe(true);
  });

  test('that could not be saved is recovered on the next foreground', async () => {
    app.services.storage.failNextWrite();
    await Promise.allSettled([app.dispatch(buyPremium())]);

    await app.enterForeground();

    expect(app.select(selectIsPremium)).toBe(true);
  });

  test('that hangs does not delay a relock', async () => {
    await app.dispatch(unlockApp(APP_A, 5));
    await app.advanceSeconds(290);
    app.services.screenTime.dropNextRelock();
    app.services.billing.setOutcome('hang');
    void app.dispatch(buyPremium());

    await app.advanceSeconds(10);

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });
});

describe.each<[string, 'hang' | 'hangProducts', AppThunk<unknown>]>([
  ['purchase', 'hang', buyPremium()],
  ['restore', 'hang', restorePremium()],
  ['product request', 'hangProducts', loadProducts()],
])('a hanging %s', (_description, outcome, action) => {
  test.each([
    [29, []],
    [30, ['BillingTimeoutError']],
  ])(
    'after %i seconds has rejected with %j and granted nothing',
    async (durationSec, expectedNames) => {
      const errorNames: string[] = [];
      app.services.billing.setOutcome(outcome);
      app.dispatch(action).catch((error) => errorNames.push(error.name));

      await app.advanceSeconds(durationSec);

      expect(errorNames).toEqual(expectedNames);
      expect(app.select(selectIsPremium)).toBe(false);
    },
  );
});

test.each([
  ['verified', true, PREMIUM],
  ['notFound', false, null],
])('after a restore that is %s, premium is %s', async (expectedStatus, isPremium, entitlement) => {
  app.services.billing.setState({ entitlement });

  expect(await app.dispatch(restorePremium())).toBe(expectedStatus);
  expect(app.select(selectIsPremium)).toBe(isPremium);
});

test('applies a refund that directly follows its purchase', async () => {
  app.services.billing.completePurchase();
  app.services.billing.refund();
  await waitForIdle();

  expect(app.select(selectIsPremium)).toBe(false);
});

test('saves a purchase that arrived while the storage could not be read', async () => {
  app.services.storage.failNextRead();
  await app.launch();
  app.services.billing.completePurchase();
  await waitForIdle();

  await app.dispatch(loadState());
  await waitForIdle();

  expect(app.select(selectIsPremium)).toBe(true);
});

describe('a premium user', () => {
  beforeEach(() => app.dispatch(buyPremium()));

  test('keeps premium when the entitlement request fails', async () => {
    app.services.billing.getEntitlement = () => Promise.reject(new Error('Injected failure'));

    await app.launch();

    expect(app.select(selectIsPremium)).toBe(true);
  });

  test('causes no write by returning to the foreground', async () => {
    const { writeCount } = app.services.storage;
    app.services.billing.setState({ entitlement: PREMIUM });

    await app.enterForeground();

    expect(app.services.storage.writeCount).toBe(writeCount);
  });

  test('keeps three schedules on the free tier after a refund', async () => {
    await Promise.all(
      ['A', 'B', 'C'].map((name) => app.dispatch(saveDailySchedule(name, '12:00', '13:00'))),
    );

    app.services.billing.refund();
    await waitForIdle();

    expect(app.select(selectIsPremium)).toBe(false);
    expect(app.collections.schedules).toHaveLength(3);
  });

  test('stays in Deep Focus after a refund', async () => {
    await app.dispatch(startSession(30, 'deep'));

    app.services.billing.refund();

    await expect(app.dispatch(cancelFocusSession())).rejects.toEqual(matchViolation('deepFocus'));
  });
});
