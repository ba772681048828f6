import { test } from './fixtures';
import { MORNING_FOCUS, WORK_MODE } from '../support/collections';

test('pyramid sizes', async ({ app, captureScreen }) => {
  for (const appCount of [1, 2, 3, 4, 7, 15, 50]) {
    await app.loadSampleData({ appCount });
    await captureScreen(`pyramid-${appCount}`);
  }
});

test('lives', async ({ app, preview, captureScreen, setSettings }) => {
  await app.loadSampleData({ dayCount: 3, dailyUnlockCount: 1 });
  await preview.openSampleApp('Glimpse');
  await captureScreen('home-shield');
  await setSettings({ challengeType: 'math' });
  await app.unlockApp('Glimpse');
  await preview.advanceClock(1.5);
  await setSettings({ challengeType: 'math' });
  await captureScreen('home-unlocked');
  await app.getTile('Glimpse').click();
  await captureScreen('home-lock-now');
  await app.pressButtons('Keep it open');
  await app.unlockApp('Loop');
  await app.getTile('Chirp').click();
  await captureScreen('unlock-last-life');
  await setSettings({ challengeType: 'math' });
  await app.unlockApp('Chirp');
  await preview.advanceClock(5);
  await preview.pressControl('Relaunch');
  await captureScreen('home-no-lives');
  await app.getTile('Chirp').click();
  await captureScreen('home-no-lives-sheet');
});

test('restriction', async ({ app, captureScreen }) => {
  await app.loadSampleData({}, { schedules: [WORK_MODE] });
  await captureScreen('home-restricted');
  await app.getTile('Loop').click();
  await captureScreen('home-restricted-sheet');
});

test('challenges', async ({ app, page, captureScreen, setSettings }) => {
  await app.loadSampleData();
  await setSettings({ challengeType: 'hold' });
  await app.getTile('Glimpse').click();
  await captureScreen('unlock-duration');
  await app.pressButtons('Start challenge');
  await app.getByRole('button', 'Press and hold').hover();
  await page.mouse.down();
  await app.getByText(/^5$/).waitFor();
  await captureScreen('unlock-hold');
  await page.mouse.up();

  await setSettings({ challengeType: 'phrase' });
  await app.pressButtons(/Glimpse/, 'Start challenge');
  const phrase = await page.getByLabel(/^Phrase: /).innerText();
  await page.keyboard.type(phrase.slice(0, 16));
  await captureScreen('unlock-phrase');
  await page.keyboard.type('#');
  await captureScreen('unlock-phrase-error');

  await setSettings({ challengeType: 'math' });
  await app.pressButtons(/Glimpse/, 'Start challenge', '8');
  await captureScreen('unlock-arithmetic');
  await app.pressButtons('Submit answer');
  await captureScreen('unlock-arithmetic-error');
});

test('revocation', async ({ app, preview, captureScreen }) => {
  await app.loadSampleData({}, { schedules: [MORNING_FOCUS] });
  await preview.pressControl('Revoke access');
  for (const tabName of ['Home', 'Focus', 'Schedules']) {
    await app.openTab(tabName);
    await captureScreen(`error-revoked-${tabName.toLowerCase()}`);
  }
  await app.openTab('Stats');
  await app.pressButtons(/Check my locks/);
  await captureScreen('error-revoked-diagnostics');
});

test('storage errors', async ({ app, page, preview, captureScreen }) => {
  await app.loadSampleData();
  await preview.pressControl('Fail next write');
  await app.pressButtons(/Loop/, 'Keep it locked');
  await captureScreen('error-write');
  await preview.pressControl('Fail next read');
  await preview.pressControl('Relaunch');
  await captureScreen('error-read');
  await page.evaluate(() => {
    for (const name of ['selection', 'schedules', 'unlocks']) {
      window.thricePreview.services.storage.values.set(`thrice.${name}`, '{');
    }
  });
  await app.pressButtons('Try again');
  await captureScreen('error-unreadable');
  await page.evaluate(() => {
    window.thricePreview.services.storage.values.set('thrice.settings', '{"version":2}');
  });
  await preview.pressControl('Relaunch');
  await captureScreen('error-newer-version');
});

test('platform errors', async ({ app, page, preview, captureScreen }) => {
  await app.loadSampleData();
  await page.evaluate(() => {
    const { screenTime, notifications } = window.thricePreview.services;
    screenTime.failNextCall('applyLocks');
    notifications.setPermission('denied');
  });
  await preview.pressControl('Relaunch');
  await captureScreen('error-sync');
  await app.openTab('Stats');
  await app.pressButtons(/Check my locks/);
  await captureScreen('error-sync-diagnostics');
  await page.evaluate(() => {
    window.thricePreview.services.device.getRegion = () => {
      throw new Error('Injected failure in getRegion');
    };
  });
  await preview.pressControl('Relaunch');
  await captureScreen('error-crash');
});
