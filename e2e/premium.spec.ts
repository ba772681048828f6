import { MORNING_FOCUS, WORK_MODE } from './support/collections';
import { expect, test } from './support/fixtures';

test('a retried purchase continues to the editor of a third schedule', async ({ app, preview }) => {
  await app.loadSampleData({}, { schedules: [MORNING_FOCUS, WORK_MODE] });
  await preview.pressControl('Fails');
  await app.openTab('Schedules');
  await app.pressButtons('Add schedule', 'Get Premium');
  await preview.pressControl('Succeeds');

  await app.pressButtons('Try again', 'Continue');

  await expect(app.getByRole('heading', 'New schedule')).toBeVisible();
});
