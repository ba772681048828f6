import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/renderApp';
import { getButton, getHeading, getHearts, pickApps, pressButtons } from '../support/userActions';

async function openFirstPicker() {
  const services = await launchApp();
  await pressButtons('Continue', 'Continue', 'Continue');
  return services;
}

test('states that deleting the app removes the locks', async () => {
  await launchApp();

  await pressButtons('Continue', 'Continue');

  expect(screen.getByText(/Deleting Thrice .* removes the locks/)).toBeOnTheScreen();
});

test.each([
  ['refused', /Access wasn’t allowed/],
  ['noPasscode', /needs a passcode/],
  ['noAccount', /needs an iCloud account/],
  ['offline', /needs the internet/],
  ['restricted', /A restriction on this iPhone/],
])('explains the authorization failure %s', async (code, expectedMessage) => {
  const { screenTime } = await launchApp();
  screenTime.setAuthorizationError(code);

  await pressButtons('Continue', 'Continue', 'Continue');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('reaches the App Picker when a retry is granted', async () => {
  const { screenTime } = await launchApp();
  screenTime.setAuthorizationError('refused');
  await pressButtons('Continue', 'Continue', 'Continue');
  screenTime.setAuthorizationError(null);

  await pressButtons('Try again');

  expect(getButton('Choose apps')).toBeOnTheScreen();
});

test.each([
  ['nothing', []],
  ['only a website', ['news.example']],
])('refuses a selection of %s', async (_description, sampleAppIds) => {
  const services = await openFirstPicker();

  await pickApps(services, sampleAppIds);

  expect(screen.getByText('Choose at least one app')).toBeOnTheScreen();
});

test('leads to the empty Home on "Not now"', async () => {
  await openFirstPicker();

  await pressButtons('Not now');

  expect(getHeading('No apps locked yet')).toBeOnTheScreen();
});

test('reaches Home when notifications are refused', async () => {
  const services = await openFirstPicker();
  services.notifications.setPermissionAnswer('denied');
  await pickApps(services, ['glimpse']);

  await pressButtons('Allow notifications');

  expect(getButton(/Glimpse/)).toBeEnabled();
});

test('shows neither onboarding nor the notification prompt on the next launch', async () => {
  const services = await openFirstPicker();
  await pickApps(services, ['glimpse']);
  await pressButtons('Not now');

  await launchApp(services);

  expect(getHearts(3)).toBeOnTheScreen();
});
