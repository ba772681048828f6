import { test } from './fixtures';
import { PREMIUM } from '../support/collections';

test('focus on the free tier', async ({ app, preview, captureScreen }) => {
  await app.loadSampleData({ dayCount: 20 });
  await app.openTab('Focus');
  await captureScreen('focus-setup');
  await app.pressButtons('Start focus');
  await preview.advanceClock(13);
  await captureScreen('focus-running');
  await preview.advanceClock(90);
  await captureScreen('focus-complete');
  await app.pressButtons('Done', 'History');
  await captureScreen('focus-history');
});

test('focus with premium', async ({ app, captureScreen, setSettings }) => {
  await app.loadSampleData({}, PREMIUM);
  await setSettings({ challengeType: 'phrase' });
  await app.openTab('Focus');
  await app.selectOption(/Medium/);
  await app.pressButtons('Start focus', 'Cancel');
  await captureScreen('focus-exit-medium');

  await app.loadSampleData({ appCount: 50 }, PREMIUM);
  await app.openTab('Focus');
  await app.selectOption(/Deep Focus/);
  await app.getByRole('slider', 'Duration').click({ position: { x: 112, y: 20 } });
  await captureScreen('focus-deep-setup');
  await app.pressButtons('Start focus');
  await captureScreen('focus-deep-confirmation');
  await app.pressButtons('Start Deep Focus');
  await captureScreen('focus-deep-running');
});
