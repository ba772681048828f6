import { PREMIUM } from './support/collections';
import { expect, test } from './support/fixtures';

const TAP_INTERVAL_MS = 300;

/**
 * Presses `button` and returns the name of the control that a second tap at its center would hit.
 * One script does both, so the interval does not depend on the machine's load.
 */
async function findSecondTapTarget(button) {
  await button.hover();
  return button.evaluate(async (element, intervalMs) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    element.click();
    await new Promise((resolve) => setTimeout(resolve, intervalMs));
    const target = document.elementFromPoint(x + width / 2, y + height / 2);
    return target.closest('button')?.ariaLabel ?? null;
  }, TAP_INTERVAL_MS);
}

test.beforeEach(({ app }) => app.loadSampleData({}, PREMIUM));

test('a double tap answers one question', async ({ app }) => {
  await app.pressButtons(/Are You Cooked/);

  expect(await findSecondTapTarget(app.getByRole('button', 'Yes'))).toBeNull();
  await expect(app.getByText('Question 2 of 5')).toBeVisible();
});

test('a double tap does not confirm Deep Focus', async ({ app }) => {
  await app.openTab('Focus');
  await app.selectOption(/Deep Focus/);

  expect(await findSecondTapTarget(app.getByRole('button', 'Start focus'))).toBeNull();
  await expect(app.getByRole('button', 'Start Deep Focus')).toBeVisible();
});

test('a double tap that closes the time picker does not save the schedule', async ({ app }) => {
  await app.openTab('Schedules');
  await app.pressButtons('Add schedule', /^Starts/);

  expect(await findSecondTapTarget(app.getByRole('button', 'Done'))).toBeNull();
  await expect(app.getByRole('button', 'Save schedule')).toBeVisible();
});
