import { requestAuthorization } from '@/store/actions/permissions';
import { saveSelection } from '@/store/actions/selection';
import { selectActiveUnlock, selectIsAuthorized } from '@/store/selectors';

import { launchOnboardedStore, type StoreHarness } from '../support/launchStore';
import { matchViolation } from '../support/matchViolation';
import { APP_A, LOCKED_TOKENS, UNSELECTED_APP } from '../support/records';
import { saveDailySchedule, spendLives, startSession, unlockApp } from '../support/storeActions';

let app: StoreHarness;

beforeEach(async () => {
  app = await launchOnboardedStore();
});

async function revokeAndGrant() {
  app.services.screenTime.revokeAuthorization();
  await app.dispatch(requestAuthorization());
}

describe('after a revocation', () => {
  beforeEach(() => app.services.screenTime.revokeAuthorization());

  test.each(['launch', 'enterForeground'] as const)('detects it on %s', async (methodName) => {
    await app[methodName]();

    expect(app.select(selectIsAuthorized)).toBe(false);
  });

  test.each([
    ['an unlock', unlockApp()],
    ['a focus session', startSession()],
    ['a selection', saveSelection([APP_A])],
    ['a schedule', saveDailySchedule('Work', '09:00', '17:00')],
  ])('refuses %s', async (_description, action) => {
    await expect(app.dispatch(action)).rejects.toEqual(matchViolation('unauthorized'));
  });

  test('stays unauthorized when a cold start reads notDetermined', async () => {
    await app.enterForeground();
    app.services.screenTime.reportNotDeterminedOnce();

    await app.launch();

    expect(app.select(selectIsAuthorized)).toBe(false);
  });

  test('requests no grant until the revocation is saved', async () => {
    app.services.storage.failWritesAfter(0);

    await expect(app.dispatch(requestAuthorization())).rejects.toMatchObject({
      code: 'writeFailed',
    });
    expect(await app.services.screenTime.getAuthorizationStatus()).toBe('denied');
  });

  test('discards the void tokens when the process ends directly after the new grant', async () => {
    await app.enterForeground();
    await app.services.screenTime.requestAuthorization();

    await app.launch();

    expect(app.collections.selection.entries).toEqual([]);
  });
});

describe('a new grant', () => {
  test('discards the selection and its pending removals', async () => {
    await app.advanceMinutes(15);
    await app.dispatch(saveSelection([APP_A]));

    await revokeAndGrant();

    expect(app.collections.selection.entries).toEqual([]);
  });

  test('ends the active unlock', async () => {
    await app.dispatch(unlockApp());

    await revokeAndGrant();

    expect(app.select(selectActiveUnlock)).toBeNull();
  });

  test('voids only the own selections of schedules', async () => {
    await app.dispatch(saveDailySchedule('Own', '12:00', '13:00', [UNSELECTED_APP]));
    await app.dispatch(saveDailySchedule('Default', '14:00', '15:00'));

    await revokeAndGrant();

    expect(app.collections.schedules).toMatchObject([
      { appSelectionToken: '[]' },
      { appSelectionToken: null },
    ]);
  });

  test('keeps the lives, the history and the running focus session', async () => {
    await app.dispatch(spendLives(2));
    await app.dispatch(startSession());
    const { dayRecords, unlocks, focusSessions } = app.collections;

    await revokeAndGrant();

    expect(app.collections).toMatchObject({ dayRecords, unlocks, focusSessions });
  });

  test('keeps the newly picked apps locked after a relaunch', async () => {
    await revokeAndGrant();
    const tokens = [app.services.screenTime.getToken('glimpse')];
    await app.dispatch(saveSelection(tokens));

    await app.launch();

    expect(app.shieldedTokens).toEqual(tokens);
  });
});

test('keeps the selection when access is requested without a revocation', async () => {
  await app.dispatch(requestAuthorization());

  expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
});
