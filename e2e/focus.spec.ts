import { PREMIUM } from './support/collections';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.loadSampleData({}, PREMIUM);
  await app.openTab('Focus');
});

test('dragging the dial to the bottom sets 120 minutes', async ({ app, page }) => {
  const dial = app.getByRole('slider', 'Duration');
  const { x, y, width, height } = await dial.boundingBox();

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height - 20, { steps: 10 });
  await page.mouse.up();

  await expect(dial).toHaveAttribute('aria-valuetext', '120 minutes');
});

test('Easy is cancelled after one challenge', async ({ app }) => {
  await app.pressButtons('Start focus', 'Cancel');

  await app.passChallenge();

  await expect(app.getByRole('button', 'Start focus')).toBeVisible();
});

test('Medium is cancelled after three challenges', async ({ app }) => {
  await app.selectOption(/Medium/);
  await app.pressButtons('Start focus', 'Cancel');

  for (const stepNumber of [1, 2, 3]) {
    await expect(app.getByRole('progressbar', `Step ${stepNumber} of 3`)).toBeVisible();
    await app.passChallenge();
  }

  await expect(app.getByRole('button', 'Start focus')).toBeVisible();
});

test('Deep Focus survives a reload and ends with the summary', async ({ app, page, preview }) => {
  await app.selectOption(/Deep Focus/);
  await app.pressButtons('Start focus', 'Start Deep Focus');
  await preview.pressControl('+5 min');
  await page.reload();
  await expect(app.getByRole('button', /^Locked by Focus session/)).toBeVisible();

  await preview.advanceClock(25);

  await expect(app.getByRole('heading', 'Session complete')).toBeVisible();
});
