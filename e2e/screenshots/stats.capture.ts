import { test } from './fixtures';
import { PREMIUM } from '../support/collections';

test('stats and settings', async ({ app, preview, captureScreen }) => {
  await app.loadSampleData({ dayCount: 9 });
  await app.openTab('Stats');
  await captureScreen('stats');
  await app.getByText(/^Thrice \d/).scrollIntoViewIfNeeded();
  await captureScreen('stats-settings');
  for (const title of ['Daily history', 'Check my locks', 'Privacy']) {
    await app.pressButtons(new RegExp(title));
    await captureScreen(`stats-${title.toLowerCase().replaceAll(' ', '-')}`);
    await app.pressButtons('Back');
  }
  await app.pressButtons(/Reset all data/);
  await captureScreen('stats-reset');
  await app.pressButtons('Keep my data', /Edit locked apps/, 'Choose apps');
  await preview.pickApps(['Loop']);
  await captureScreen('stats-removal-confirmation');
  await app.pressButtons('Save changes');
  await captureScreen('home-pending-removal');
  await app.openTab('Stats');
  await app.pressButtons(/Edit locked apps/);
  await captureScreen('stats-locked-apps');
});

test('tier changes', async ({ app, captureScreen, setSettings }) => {
  await app.loadSampleData({ dayCount: 7, dailyUnlockCount: 0 });
  await setSettings({ acknowledgedLevel: 6 });
  await captureScreen('tier-gained');
  await app.loadSampleData({ dayCount: 6, dailyUnlockCount: 0 });
  await setSettings({ acknowledgedLevel: 7 });
  await captureScreen('tier-lost');
});

test('self-check', async ({ app, captureScreen }) => {
  await app.loadSampleData({}, PREMIUM);
  await app.pressButtons(/Are You Cooked/);
  await captureScreen('check-question');
  await app.pressButtons('History');
  await captureScreen('check-history-empty');
  await app.pressButtons('Back', 'Close');
  for (const score of [0, 3, 5]) {
    const answers = Array.from({ length: 5 }, (_, index) => (index < score ? 'Yes' : 'No'));
    await app.pressButtons(/Are You Cooked/, ...answers);
    await captureScreen(`check-score-${score}`);
    await app.pressButtons('Done');
  }
  await app.loadSampleData({ dayCount: 20 }, PREMIUM);
  await app.pressButtons(/Are You Cooked/, 'History');
  await captureScreen('check-history');
});
