import { expect, test } from './support/fixtures';

test('a new user spends three lives and gets them back after midnight', async ({
  app,
  preview,
}) => {
  await test.step('grant access and pick 3 apps', async () => {
    await app.completeOnboarding(['Glimpse', 'Loop', 'Chirp']);
    await expect(app.getByRole('img', '3 of 3 hearts')).toBeVisible();
  });

  await test.step('follow the shield to Home', async () => {
    await app.openTab('Stats');
    await preview.openSampleApp('Glimpse');
    await expect(preview.shield).toContainText('3 unlocks left');
    await preview.shield.getByRole('button', { name: 'Open Thrice to unlock' }).click();
    await preview.notification.click();
    await expect(app.getTile('Glimpse')).toBeVisible();
  });

  await test.step('use the app for 5 minutes until it relocks', async () => {
    await app.unlockApp('Glimpse');
    await preview.openSampleApp('Glimpse');
    await expect(preview.getSampleApp('Glimpse')).toBeVisible();
    await preview.pressControl('+5 min');
    await expect(preview.shield).toContainText('2 unlocks left');
    await preview.returnToThrice();
  });

  await test.step('run out of lives', async () => {
    await app.unlockApp('Loop');
    await app.unlockApp('Chirp');
    await app.getTile('Glimpse').click();
    await expect(app.getByRole('heading', 'No unlocks left. Back tomorrow')).toBeVisible();
    await app.pressButtons('OK');
  });

  await test.step('pass midnight', async () => {
    await preview.pressControl('Past midnight');
    await expect(app.getByRole('img', '3 of 3 hearts')).toBeVisible();
  });
});

test('a reload relocks an app whose relock was dropped', async ({ app, page, preview }) => {
  await app.loadSampleData();
  await app.unlockApp('Glimpse');
  await preview.pressControl('Drop next relock');
  await preview.openSampleApp('Glimpse');
  await preview.pressControl('+1 hour');
  await expect(preview.getSampleApp('Glimpse')).toBeVisible();

  await page.reload();
  await preview.openSampleApp('Glimpse');

  await expect(preview.shield).toBeVisible();
});
