import { MIN_TOUCH_SIZE } from '@/constants/spacing';

import { test as baseTest, expect } from '../support/fixtures';

/** Long enough for a screen transition and the heart animation. */
const ANIMATION_DURATION_MS = 1000;

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'];

/** Returns the names of the displayed controls that are too small to touch. */
function findSmallControls(root) {
  const controls = root.locator(CONTROL_ROLES.map((role) => `[role=${role}]:visible`).join());
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.textContent),
    MIN_TOUCH_SIZE,
  );
}

export const test = baseTest.extend({
  captureScreen: ({ page, preview }, runTest, { project }) =>
    runTest(async (name: string) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      expect(await findSmallControls(preview.app)).toEqual([]);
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
