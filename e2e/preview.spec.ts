import { expect, test } from './support/fixtures';

const PHONES = [
  { width: 375, height: 667, topInset: 20 },
  { width: 393, height: 852, topInset: 59 },
  { width: 440, height: 956, topInset: 62 },
];

for (const { width, height, topInset } of PHONES) {
  test.describe(`at ${width}x${height}`, () => {
    test.use({ viewport: { width, height } });

    test('fills the window, with the controls collapsed into the status bar', async ({
      preview,
    }) => {
      const appBox = await preview.app.boundingBox();
      const buttonBox = await preview.controlsButton.boundingBox();

      expect(appBox).toEqual({ x: 0, y: 0, width, height });
      expect(buttonBox.y + buttonBox.height).toBeLessThanOrEqual(topInset);
      await expect(preview.controls).toBeHidden();
    });
  });
}

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('shows the app at phone size with the controls beside it', async ({ preview }) => {
    const appBox = await preview.app.boundingBox();
    const controlsBox = await preview.controls.boundingBox();

    expect(appBox).toMatchObject({ width: 393, height: 852 });
    expect(controlsBox.x).toBeGreaterThan(appBox.x + appBox.width);
  });

  test('shows the content of a sample app that is not locked', async ({ preview }) => {
    await preview.openSampleApp('Bingely');

    await expect(preview.getSampleApp('Bingely')).toBeVisible();
  });
});

test('keeps the clock offset after a reload', async ({ page, preview }) => {
  await preview.pressControl('+1 hour');

  await page.reload();

  await expect(preview.statusBarTime).toHaveText('11:00');
});

test('keeps the locks after a reload', async ({ page, preview }) => {
  await preview.pressControl('Sample data: 6 apps');

  await page.reload();
  await preview.openSampleApp('Glimpse');

  await expect(preview.shield).toContainText('3 unlocks left today');
});

test('keeps the draft when the picker is reloaded', async ({ app, preview }) => {
  await app.pressButtons('Continue', 'Continue', 'Continue', 'Choose apps');
  await preview.getPickerRow('Loop').click();

  await preview.picker.getByRole('button', { name: 'Reload' }).click();

  await expect(preview.getPickerRow('Loop')).toBeChecked();
});
