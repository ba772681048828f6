import { APP_A, APP_B, APP_C, buildDayRecord } from '../support/records';
import { advanceMinutes, closeApp, launchOnboardedApp, runAndWait } from '../support/renderApp';
import { getHeading, getHearts, pressButtons, unlockGlimpse } from '../support/userActions';

test('check 3: the shield of a locked app shows the remaining lives', async () => {
  const { screenTime } = await launchOnboardedApp({
    dayRecords: [buildDayRecord('2026-03-11', 1)],
  });

  expect(screenTime.isShielded(APP_A)).toBe(true);
  expect(screenTime.getShieldContent()).toEqual({ kind: 'livesRemaining', remainingLives: 2 });
});

describe('check 4: spending an unlock', () => {
  test('leaves 2 lives and opens the app', async () => {
    const { screenTime } = await launchOnboardedApp();

    await unlockGlimpse();

    expect(getHearts(2)).toBeOnTheScreen();
    expect(screenTime.getShieldedTokens()).toEqual([APP_B, APP_C]);
  });

  test('shields the app again 5 minutes later, with Thrice closed', async () => {
    const services = await launchOnboardedApp();
    await unlockGlimpse();
    await closeApp(services);

    await advanceMinutes(services, 5);

    expect(services.screenTime.isShielded(APP_A)).toBe(true);
  });
});

test('check 5: keeps 2 lives when the challenge is cancelled', async () => {
  await launchOnboardedApp({ dayRecords: [buildDayRecord('2026-03-11', 1)] });

  await pressButtons(/Glimpse/, 'Start challenge', 'Keep it locked');

  expect(getHearts(2)).toBeOnTheScreen();
});

describe('check 6: lives exhausted', () => {
  const dayRecords = [buildDayRecord('2026-03-11', 3)];

  test('shows "No unlocks left" when an app is tapped', async () => {
    await launchOnboardedApp({ dayRecords });

    await pressButtons(/Glimpse/);

    expect(getHeading('No unlocks left. Back tomorrow')).toBeOnTheScreen();
  });

  test('resets the lives to 3 when the date moves past midnight', async () => {
    const { clock } = await launchOnboardedApp({ dayRecords });

    await runAndWait(() => clock.setTime(new Date('2026-03-12T00:01')));

    expect(getHearts(3)).toBeOnTheScreen();
  });
});
