import { test as baseTest } from '../support/fixtures';

/** Long enough for a screen transition and the heart animation. */
const ANIMATION_DURATION_MS = 1000;

export const test = baseTest.extend({
  captureScreen: ({ page }, runTest, { project }) =>
    runTest(async (name: string) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
    }),

  /** Changes the stored settings and relaunches. */
  setSettings: ({ page }, runTest) =>
    runTest((settings: object) =>
      page.evaluate((changes) => {
        const { values } = window.thricePreview.services.storage;
        const stored = JSON.parse(values.get('thrice.settings'));
        Object.assign(stored.data, changes);
        values.set('thrice.settings', JSON.stringify(stored));
        window.thricePreview.relaunchApp();
      }, settings),
    ),
});
