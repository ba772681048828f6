import { test } from './fixtures';

test('onboarding', async ({ app, preview, captureScreen }) => {
  await preview.pressControl('Refuse');
  for (const pageNumber of [1, 2, 3]) {
    await captureScreen(`onboarding-${pageNumber}`);
    await app.pressButtons('Continue');
  }
  await captureScreen('onboarding-denied');
  await preview.pressControl('Grant');
  await app.pressButtons('Try again');
  await captureScreen('onboarding-picker');
  await app.pressButtons('Choose apps');
  await captureScreen('onboarding-system-picker');
  await preview.pickApps([]);
  await captureScreen('onboarding-picker-error');
  await app.pressButtons('Choose apps');
  await preview.pickApps(['Glimpse', 'Loop', 'Chirp']);
  await captureScreen('onboarding-notifications');
});

test('empty states', async ({ app, captureScreen }) => {
  await app.pressButtons('Continue', 'Continue', 'Continue', 'Not now');
  await captureScreen('empty-home');
  await app.openTab('Focus');
  await captureScreen('empty-focus');
  await app.pressButtons('History');
  await captureScreen('empty-focus-history');
  await app.pressButtons('Back');
  await app.openTab('Schedules');
  await captureScreen('empty-schedules');
  await app.openTab('Stats');
  await captureScreen('empty-stats');
});
