import { MORNING_FOCUS } from './support/collections';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.loadSampleData({}, { schedules: [MORNING_FOCUS] });
  await app.openTab('Schedules');
});

test('an overnight schedule from a template holds after midnight', async ({ app, preview }) => {
  await app.pressButtons('Add schedule');
  await app.selectOption('Evening Wind Down');
  await app.pressButtons('Save schedule');

  await preview.openSampleApp('Glimpse');
  await preview.pressControl('Past midnight');

  await expect(preview.shield).toContainText('Locked by Evening Wind Down');
});

test('scrolling a wheel changes the time', async ({ app, page }) => {
  await app.pressButtons(/^Morning Focus/, 'Starts 6:00 AM');
  const minuteWheel = app.getByRole('slider', 'Minute');

  await minuteWheel.hover();
  await page.mouse.wheel(0, 15 * 46);
  await expect(minuteWheel).toHaveAttribute('aria-valuetext', '15');
  await app.pressButtons('Done');

  await expect(app.getByRole('button', 'Starts 6:15 AM')).toBeVisible();
});

test('a swipe reveals the button that deletes a schedule', async ({ app }) => {
  await app.swipeRowLeft(/^Morning Focus/);

  await app.pressButtons('Delete Morning Focus');

  await expect(app.getByRole('heading', 'No schedules yet')).toBeVisible();
});
