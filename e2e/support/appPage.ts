import { expect } from '@playwright/test';

import type { PreviewPage } from './previewPage';

const HOLD_TIMEOUT_MS = 15_000;

/** The product's screens, driven as a user drives them. */
export class AppPage {
  constructor(private readonly preview: PreviewPage) {}

  getByRole(role, name: string | RegExp) {
    return this.preview.app.getByRole(role, { name, exact: true });
  }

  getByText(text: string | RegExp) {
    return this.preview.app.getByText(text).filter({ visible: true }).last();
  }

  getTile(appName: string) {
    return this.getByRole('button', new RegExp(appName));
  }

  async pressButtons(...names: (string | RegExp)[]) {
    for (const name of names) await this.getByRole('button', name).click();
  }

  async selectOption(name: string | RegExp) {
    await this.getByRole('radio', name).click();
  }

  async openTab(name: string) {
    await this.getByRole('tab', new RegExp(name)).click();
  }

  /** Relaunches with sample data: 6 locked apps and, by default, no history. */
  async loadSampleData(options = {}, overrides = {}) {
    await this.preview.page.evaluate(
      ([sampleOptions, collections]) =>
        window.thricePreview.loadSampleData(sampleOptions, collections),
      [{ dayCount: 0, appCount: 6, ...options }, overrides],
    );
    await this.getByRole('heading', 'Thrice').waitFor();
  }

  async completeOnboarding(appNames: string[]) {
    await this.pressButtons('Continue', 'Continue', 'Continue', 'Choose apps');
    await this.preview.pickApps(appNames);
    await this.pressButtons('Allow notifications');
  }

  async unlockApp(appName: string) {
    await this.getTile(appName).click();
    await this.selectOption('5 minutes');
    await this.pressButtons('Start challenge');
    await this.passChallenge();
    await expect(this.getTile(appName)).toHaveAttribute('aria-valuetext', 'Unlocked');
  }

  /** Passes the challenge on screen, whichever type was drawn. */
  async passChallenge() {
    const holdButton = this.getByRole('button', 'Press and hold');
    const phrase = this.preview.app.getByLabel(/^Phrase: /);
    const problem = this.getByRole('heading', /^\d+ (plus|minus) \d+$/);
    await holdButton.or(phrase).or(problem).waitFor();

    if (await holdButton.isVisible()) {
      await holdButton.hover();
      await this.preview.page.mouse.down();
      await expect(holdButton).toBeHidden({ timeout: HOLD_TIMEOUT_MS });
      await this.preview.page.mouse.up();
    } else if (await phrase.isVisible()) {
      await this.getByRole('textbox', 'Your text').pressSequentially(await phrase.innerText());
      await this.pressButtons(/^(Unlock|Next|End session|Erase everything|.* schedule)$/);
    } else {
      const [left, operator, right] = (await problem.innerText()).split(' ');
      const answer = Number(left) + (operator === '+' ? 1 : -1) * Number(right);
      await this.pressButtons(...String(answer), 'Submit answer');
    }
  }

  async swipeRowLeft(name: RegExp) {
    const { mouse } = this.preview.page;
    const row = this.getByRole('button', name);
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await mouse.move(x + width - 10, y + height / 2);
    await mouse.down();
    await mouse.move(x + width - 150, y + height / 2, { steps: 12 });
    await mouse.up();
  }
}
