import { changeSchedule } from '@/store/actions/schedule';
import { selectActiveUnlock, selectRestriction } from '@/store/selectors';

import { launchOnboardedStore, type StoreHarness } from '../support/launchStore';
import { matchViolation } from '../support/matchViolation';
import { APP_A, getIsoToday, LOCKED_TOKENS, UNSELECTED_APP } from '../support/records';
import { saveDailySchedule, unlockApp } from '../support/storeActions';

const WITH_OWN_SELECTION = [...LOCKED_TOKENS, UNSELECTED_APP];

let app: StoreHarness;

beforeEach(async () => {
  app = await launchOnboardedStore();
});

function setEnabled(enabled: boolean) {
  return changeSchedule({ type: 'setEnabled', id: 'Work', enabled });
}

describe('a schedule from 11:00 to 12:00 with its own selection', () => {
  beforeEach(() => app.dispatch(saveDailySchedule('Work', '11:00', '12:00', [UNSELECTED_APP])));

  test.each([
    ['2026-03-11T10:59', LOCKED_TOKENS],
    ['2026-03-11T11:00', WITH_OWN_SELECTION],
    ['2026-03-11T12:00', LOCKED_TOKENS],
    ['2026-03-20T11:30', WITH_OWN_SELECTION],
  ])('at %s shields %j while the app is closed', async (localTime, expectedTokens) => {
    app.terminate();

    await app.advanceTo(localTime);

    expect(app.shieldedTokens).toEqual(expectedTokens);
  });

  test('becomes the restriction of the open app at its start', async () => {
    await app.advanceMinutes(60);

    expect(app.select(selectRestriction)?.name).toBe('Work');
  });

  test('shields nothing more while it is disabled', async () => {
    await app.dispatch(setEnabled(false));

    await app.advanceMinutes(90);

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test('cannot be disabled without a challenge while it is active', async () => {
    await app.advanceMinutes(90);

    await expect(app.dispatch(setEnabled(false))).rejects.toEqual(
      matchViolation('challengeRequired'),
    );
    expect(app.shieldedTokens).toEqual(WITH_OWN_SELECTION);
  });

  test('unshields its own selection when it is deleted after a challenge', async () => {
    await app.advanceMinutes(90);

    await app.dispatch(changeSchedule({ type: 'delete', id: 'Work' }, { isChallengePassed: true }));

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });
});

test('keeps a locked app shielded after a schedule that also selects it', async () => {
  await app.dispatch(saveDailySchedule('Work', '09:00', '11:00', [APP_A]));

  await app.advanceMinutes(60);

  expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
});

describe('an unlock from 10:00 to 10:15', () => {
  test('ends when an active schedule is saved', async () => {
    await app.dispatch(unlockApp(APP_A, 15));

    await app.dispatch(saveDailySchedule('Work', '09:00', '17:00'));

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test('relocks in the closed app at the start of a schedule saved during it', async () => {
    await app.dispatch(unlockApp(APP_A, 15));
    await app.dispatch(saveDailySchedule('Work', '10:04', '10:05'));
    app.terminate();

    await app.advanceMinutes(4);

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test('is shortened by a schedule enabled during it', async () => {
    await app.dispatch(saveDailySchedule('Work', '10:04', '17:00'));
    await app.dispatch(setEnabled(false));
    await app.dispatch(unlockApp(APP_A, 15));

    await app.dispatch(setEnabled(true));

    expect(app.select(selectActiveUnlock)?.endsAt).toBe(getIsoToday('10:04'));
    expect(app.shieldedTokens).not.toContain(APP_A);
  });
});
