// Regression tests for known bugs of similar apps.
import { saveSelection } from '@/store/actions/selection';
import { selectIsAuthorized, selectIsPremium, selectRestriction } from '@/store/selectors';

import { launchOnboardedStore, type StoreHarness } from '../support/launchStore';
import { matchViolation } from '../support/matchViolation';
import { APP_A, buildTokens, LOCKED_TOKENS, UNSELECTED_APP } from '../support/records';
import {
  buyPremium,
  saveDailySchedule,
  spendLives,
  startSession,
  unlockApp,
} from '../support/storeActions';

let app: StoreHarness;

beforeEach(async () => {
  app = await launchOnboardedStore();
});

// Reported for Foqos.
describe('relocking', () => {
  test('relocks when the only callback arrives 800 ms before the end', async () => {
    await app.advanceTo('2026-03-11T10:00:00.800');
    await app.dispatch(unlockApp(APP_A, 5));
    app.terminate();
    await app.advanceTo('2026-03-11T10:05:00.000');

    app.services.screenTime.runMonitorCallback();

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test.each([
    [5, false],
    [6, true],
  ])(
    'with only the backup callback, after %i minutes the app is shielded: %s',
    async (durationMin, isShielded) => {
      await app.dispatch(unlockApp(APP_A, 5));
      app.services.screenTime.dropNextCallback();
      app.terminate();

      await app.advanceMinutes(durationMin);

      expect(app.services.screenTime.isShielded(APP_A)).toBe(isShielded);
    },
  );

  test('relocks on the next foreground when no callback arrives', async () => {
    await app.dispatch(unlockApp(APP_A, 5));
    app.services.screenTime.dropNextRelock();
    app.enterBackground();
    await app.advanceMinutes(20);

    await app.enterForeground();

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test.each([
    ['2026-03-11T23:58', 299, false],
    ['2026-03-11T23:58', 300, true],
    ['2026-03-12T00:02', 299, false],
    ['2026-03-12T00:02', 300, true],
  ])(
    'a 5 minute unlock at %s is relocked after %i seconds: %s',
    async (localTime, durationSec, isShielded) => {
      await app.advanceTo(localTime);
      await app.dispatch(unlockApp(APP_A, 5));
      app.terminate();

      await app.advanceSeconds(durationSec);

      expect(app.services.screenTime.isShielded(APP_A)).toBe(isShielded);
    },
  );
});

// Reported for Foqos.
describe('the date', () => {
  test.each([
    ['2026-03-12T01:29:59', 'running'],
    ['2026-03-12T01:30:00', 'completed'],
  ])('at %s, a 120 minute focus session from 23:30 is %s', async (localTime, state) => {
    await app.advanceTo('2026-03-11T23:30');
    await app.dispatch(startSession(120));

    await app.advanceTo(localTime);

    expect(app.collections.focusSessions).toMatchObject([{ state }]);
  });

  test('shows 3 lives on the shield in the morning without a midnight callback', async () => {
    await app.dispatch(spendLives(3));
    app.services.screenTime.dropNextCallback();
    app.terminate();

    await app.advanceTo('2026-03-12T07:00');

    expect(app.services.screenTime.getShieldContent()).toEqual({
      kind: 'livesRemaining',
      remainingLives: 3,
    });
  });

  test('gains no life and no level from moving forward a day and back', async () => {
    await app.advanceTo('2026-03-13T10:00');
    await app.dispatch(spendLives(3));

    await app.setClock('2026-03-14T10:00');
    await app.setClock('2026-03-13T10:00');

    expect(app.remainingLives).toBe(0);
    expect(app.collections.focusFire.level).toBe(2);
  });
});

// Reported for Foqos.
describe('schedules', () => {
  // A callback does not say which schedule it belongs to, so its time is all that can vary.
  test.each(['04:59:57', '04:59:58', '05:00:00', '05:00:02'])(
    'leaves no gap between two that meet at 05:00 for a callback at %s',
    async (timeOfDay) => {
      await app.dispatch(saveDailySchedule('Night', '22:00', '05:00', [UNSELECTED_APP]));
      await app.dispatch(saveDailySchedule('Morning', '05:00', '09:00', [UNSELECTED_APP]));
      app.terminate();
      await app.advanceTo(`2026-03-12T${timeOfDay}`);

      app.services.screenTime.runMonitorCallback();

      expect(app.shieldedTokens).toContain(UNSELECTED_APP);
    },
  );

  test('stays locked after a shorter schedule ends inside a longer one', async () => {
    await app.dispatch(saveDailySchedule('Work', '09:00', '17:00', [UNSELECTED_APP]));
    await app.dispatch(saveDailySchedule('Lunch', '12:00', '13:00', [UNSELECTED_APP]));

    await app.advanceTo('2026-03-11T13:01');

    expect(app.shieldedTokens).toContain(UNSELECTED_APP);
    expect(app.select(selectRestriction)?.name).toBe('Work');
  });

  test('allows editing an inactive schedule while another is active', async () => {
    await app.dispatch(saveDailySchedule('Work', '09:00', '17:00'));
    await app.dispatch(saveDailySchedule('Evening', '20:00', '22:00'));

    await app.dispatch(saveDailySchedule('Evening', '21:00', '22:00'));

    expect(app.collections.schedules[1]?.startMin).toBe(1260);
  });
});

// Reported for Foqos.
describe('the selection', () => {
  test('refuses 51 apps and keeps the previous locks', async () => {
    const tokens = [...LOCKED_TOKENS, ...buildTokens('app', 48)];

    await expect(app.dispatch(saveSelection(tokens))).rejects.toEqual(
      matchViolation('tokenLimit', { excessAppCount: 1, excessWebsiteCount: 0 }),
    );
    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test.each([
    ['a focus session', startSession()],
    ['a schedule', saveDailySchedule('Work', '09:00', '17:00')],
  ])('keeps an app locked that is deselected during %s', async (_description, startRestriction) => {
    await app.advanceMinutes(1);
    await app.dispatch(startRestriction);

    await app.dispatch(saveSelection([APP_A]));

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });
});

// Reported for react-native-device-activity. The fake rejects what would exceed 20 activities.
describe('with 24 schedules, 16 of them with their own selection', () => {
  beforeEach(async () => {
    await app.dispatch(buyPremium());
    for (let index = 0; index < 24; index += 1) {
      const tokens = index < 16 ? [UNSELECTED_APP] : undefined;
      await app.dispatch(
        saveDailySchedule(`Evening ${index}`, '20:00', `21:${10 + index}`, tokens),
      );
    }
  });

  test('refuses a 17th monitored time range', async () => {
    const action = saveDailySchedule('Extra', '06:00', '07:00', [UNSELECTED_APP]);

    await expect(app.dispatch(action)).rejects.toEqual(matchViolation('timeRangeLimit'));
  });

  test('lifts and relocks each of 100 unlocks over 50 days', async () => {
    const results = [];

    for (let index = 0; index < 100; index += 1) {
      await app.dispatch(unlockApp(APP_A));
      const isLifted = !app.shieldedTokens.includes(APP_A);
      await app.advanceMinutes(12 * 60);
      results.push({ isLifted, isRelocked: app.shieldedTokens.includes(APP_A) });
    }

    expect(results).toEqual(Array(100).fill({ isLifted: true, isRelocked: true }));
    expect(app.status.hasSyncFailed).toBe(false);
  }, 30_000);
});

describe('authorization', () => {
  test('disables unlocks when the stored status is approved but access is revoked', async () => {
    app.services.screenTime.revokeAuthorization();

    await expect(app.dispatch(unlockApp())).rejects.toEqual(matchViolation('unauthorized'));
    expect(app.select(selectIsAuthorized)).toBe(false);
  });

  test('stays authorized and locked when a cold start reads notDetermined', async () => {
    app.services.screenTime.reportNotDeterminedOnce();

    await app.launch();

    expect(app.select(selectIsAuthorized)).toBe(true);
    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });
});

// Reported on Apple's developer forums.
describe('premium while the app is closed', () => {
  beforeEach(async () => {
    await app.dispatch(buyPremium());
    app.terminate();
  });

  test('returns to the free tier at the launch after a refund', async () => {
    app.services.billing.refund();

    await app.launch();

    expect(app.select(selectIsPremium)).toBe(false);
  });

  test('stays at an offline launch where the store returns nothing', async () => {
    app.services.billing.setOutcome('offline');

    await app.launch();

    expect(app.select(selectIsPremium)).toBe(true);
  });
});
