import { AUTHORIZATION_ERROR_CODES } from '@/services/screenTime';
import { requestAuthorization } from '@/store/actions/permissions';
import { saveSelection } from '@/store/actions/selection';
import { skipAppSelection } from '@/store/actions/settings';
import { selectIsAuthorized } from '@/store/selectors';

import { launchStore, type StoreHarness } from '../support/launchStore';
import { matchViolation } from '../support/matchViolation';
import { LOCKED_TOKENS } from '../support/records';
import { saveDailySchedule } from '../support/storeActions';

let app: StoreHarness;

beforeEach(async () => {
  app = await launchStore();
});

test('reports no unreadable collection on a first launch', () => {
  expect(app.status).toMatchObject({ loadError: null, unreadableCollections: [] });
});

test('stores nothing before the first action', () => {
  expect(app.services.storage.values.size).toBe(0);
});

test.each(AUTHORIZATION_ERROR_CODES)('rejects with the authorization failure %s', async (code) => {
  app.services.screenTime.setAuthorizationError(code);

  await expect(app.dispatch(requestAuthorization())).rejects.toMatchObject({ code });
  expect(app.select(selectIsAuthorized)).toBe(false);
});

test('refuses a selection before authorization', async () => {
  await expect(app.dispatch(saveSelection(LOCKED_TOKENS))).rejects.toEqual(
    matchViolation('unauthorized'),
  );
});

describe('after authorization', () => {
  beforeEach(() => app.dispatch(requestAuthorization()));

  test('ends onboarding with the saved apps locked and 3 lives', async () => {
    await app.dispatch(saveSelection(LOCKED_TOKENS));

    expect(app.collections.settings.onboarded).toBe(true);
    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
    expect(app.remainingLives).toBe(3);
  });

  test('stays onboarded with readable data after the picker is skipped', async () => {
    await app.dispatch(skipAppSelection());

    await app.launch();

    expect(app.collections.settings.onboarded).toBe(true);
    expect(app.status.unreadableCollections).toEqual([]);
  });

  test('starts Focus Fire on the onboarding date, not on the first launch', async () => {
    await app.advanceTo('2026-03-14T10:00');

    await app.dispatch(saveSelection(LOCKED_TOKENS));

    expect(app.collections.settings.startDate).toBe('2026-03-14');
    expect(app.collections.focusFire.level).toBe(0);
  });

  test('keeps the tokens of an earlier grant void when onboarding is unfinished', async () => {
    await app.dispatch(saveDailySchedule('Work', '09:00', '17:00', LOCKED_TOKENS));
    app.services.screenTime.revokeAuthorization();
    await app.dispatch(requestAuthorization());

    await app.launch();

    expect(app.collections.schedules).toMatchObject([{ appSelectionToken: '[]' }]);
  });

  test('keeps the onboarding date when no write succeeds after the selection', async () => {
    const collectionCount = Object.keys(app.collections).length;
    app.services.storage.failWritesAfter(collectionCount + 1);
    await app.dispatch(saveSelection(LOCKED_TOKENS));
    app.terminate();
    app.services.storage.clearFaults();
    await app.advanceTo('2026-03-14T10:00');

    await app.launch();

    expect(app.collections.settings).toMatchObject({ onboarded: true, startDate: '2026-03-11' });
  });
});
