import type { Locator, Page } from '@playwright/test';

/** A Wednesday at 10:00 in the time zone of playwright.config.ts. */
const START_TIME = new Date('2026-03-11T10:00:00-04:00');

/** The simulated iPhone around the app. Every method works at phone and at desktop width. */
export class PreviewPage {
  /** The product's screens, without the preview's controls and system views. */
  readonly app: Locator;
  readonly controls: Locator;
  readonly controlsButton: Locator;
  readonly picker: Locator;
  readonly shield: Locator;
  readonly notification: Locator;
  readonly statusBarTime: Locator;

  constructor(readonly page: Page) {
    this.app = page.getByTestId('app');
    this.controls = page.getByRole('complementary', { name: 'Preview controls' });
    this.controlsButton = page.getByRole('button', { name: 'Preview controls' });
    this.picker = page.getByRole('dialog', { name: 'Choose apps' });
    this.shield = page.getByRole('region', { name: 'Shield' });
    this.notification = page.getByRole('button', { name: /^Notification:/ });
    this.statusBarTime = page.getByTestId('status-bar-time');
  }

  /** Opens a fresh install with the clock at `START_TIME`. */
  async openPreview() {
    await this.page.goto('/');
    await this.app.waitFor();
    await this.setTime(START_TIME);
    await this.page.evaluate(() => window.thricePreview.reinstallApp());
  }

  async setTime(time: Date) {
    await this.page.evaluate((value) => window.thricePreview.services.clock.setTime(value), time);
  }

  async advanceClock(durationMin: number) {
    await this.page.evaluate(
      (durationMs) => window.thricePreview.services.clock.advance(durationMs),
      durationMin * 60_000,
    );
  }

  /** Presses the control with `label`, such as `+5 min`, `Refuse` or `Sample data: 6 apps`. */
  async pressControl(label: string) {
    await this.openControls();
    await this.controls.getByText(label, { exact: true }).click();
    // Some controls close the collapsed panel themselves, so pressing its button could reopen it.
    await this.page.evaluate(() => window.thricePreview.setControlsOpen(false));
  }

  async openSampleApp(appName: string) {
    await this.openControls();
    const appButton = this.controls.getByRole('button', { name: `Open ${appName}`, exact: true });
    if (await appButton.isHidden()) {
      await this.controls.getByRole('button', { name: 'All apps' }).click();
    }
    await appButton.click();
  }

  /** Returns the content of an open sample app. It is absent while the shield shows. */
  getSampleApp(appName: string) {
    return this.page.getByRole('region', { name: appName, exact: true });
  }

  /** Leaves a sample app, its shield or Settings. */
  async returnToThrice() {
    await this.page
      .getByRole('button', { name: 'Back to Thrice' })
      .or(this.shield.getByRole('button', { name: /^(Close|Keep it locked)$/ }))
      .click();
  }

  getPickerRow(name: string) {
    return this.picker.getByRole('checkbox', { name, exact: true });
  }

  /** Toggles the apps, websites or categories in `names` in the open picker, then saves. */
  async pickApps(names: string[]) {
    for (const name of names) await this.getPickerRow(name).click();
    await this.picker.getByRole('button', { name: 'Save' }).click();
  }

  private async openControls() {
    await this.app.waitFor();
    if (await this.controls.isHidden()) await this.controlsButton.click();
    await this.controls.waitFor();
  }
}
