import { saveSelection } from '@/store/actions/selection';

import { launchOnboardedStore, type StoreHarness } from '../support/launchStore';
import { APP_A, APP_B, APP_C, LOCKED_TOKENS, WEBSITE } from '../support/records';
import { saveDailySchedule, unlockApp } from '../support/storeActions';

let app: StoreHarness;

beforeEach(async () => {
  app = await launchOnboardedStore();
});

test('locks an added entry at once and keeps the running unlock', async () => {
  await app.dispatch(unlockApp(APP_A));

  await app.dispatch(saveSelection([...LOCKED_TOKENS, WEBSITE]));

  expect(app.shieldedTokens).toEqual([APP_B, APP_C, WEBSITE]);
});

test('unshields an app that is deselected 14 minutes after it was added', async () => {
  await app.advanceMinutes(14);

  await app.dispatch(saveSelection([APP_A, APP_B]));

  expect(app.shieldedTokens).toEqual([APP_A, APP_B]);
});

describe('an app that is deselected after 15 minutes', () => {
  beforeEach(async () => {
    await app.advanceMinutes(15);
    await app.dispatch(saveSelection([APP_A, APP_B]));
  });

  test.each([
    ['2026-03-11T23:59', LOCKED_TOKENS],
    ['2026-03-12T00:00', [APP_A, APP_B]],
  ])('leaves a launch at %s with the shields %j', async (localTime, expectedTokens) => {
    app.terminate();
    await app.advanceTo(localTime);

    await app.launch();

    expect(app.shieldedTokens).toEqual(expectedTokens);
  });

  test('can be unlocked with a life', async () => {
    await app.dispatch(unlockApp(APP_C));

    expect(app.shieldedTokens).toEqual([APP_A, APP_B]);
  });

  test('gets no new undo period from being selected again', async () => {
    await app.dispatch(saveSelection(LOCKED_TOKENS));

    await app.dispatch(saveSelection([APP_A, APP_B]));

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test.each([
    ['2026-03-12T05:59', true],
    ['2026-03-12T06:00', false],
  ])('with a night schedule until 06:00, is shielded at %s: %s', async (localTime, isShielded) => {
    await app.dispatch(saveDailySchedule('Night', '21:30', '06:00'));

    await app.advanceTo(localTime);

    expect(app.services.screenTime.isShielded(APP_C)).toBe(isShielded);
  });
});
