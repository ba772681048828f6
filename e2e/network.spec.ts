import { expect, test } from './support/fixtures';

test('no request leaves the origin of the preview', async ({ app, page, baseURL }) => {
  const requestedHosts = new Set<string>();
  page.context().on('request', (request) => requestedHosts.add(new URL(request.url()).host));
  page.on('websocket', (socket) => requestedHosts.add(new URL(socket.url()).host));

  await page.reload();
  await app.completeOnboarding(['Glimpse']);
  await app.unlockApp('Glimpse');
  await app.pressButtons(/Are You Cooked/, 'No', 'No', 'No', 'No', 'No', /^Focus for/);
  await app.openTab('Schedules');
  await app.pressButtons('Add schedule');
  await app.selectOption('Work Mode');
  await app.pressButtons('Save schedule');
  await app.openTab('Stats');
  await app.pressButtons(/Are You Cooked\? history/, 'Get Premium', 'Continue');

  expect([...requestedHosts]).toEqual([new URL(baseURL).host]);
});
