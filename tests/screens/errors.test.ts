import { screen } from '@testing-library/react-native';

import { APP_A } from '../support/records';
import { createOnboardedServices, launchApp, launchOnboardedApp } from '../support/renderApp';
import { getButton, getHearts, pressButtons, unlockGlimpse } from '../support/userActions';

test('explains a failed unlock write and spends nothing', async () => {
  const { storage, screenTime } = await launchOnboardedApp();
  storage.failNextWrite();

  await unlockGlimpse();

  expect(screen.getByText(/^Couldn’t save, so nothing changed/)).toBeOnTheScreen();
  expect(getHearts(3)).toBeOnTheScreen();
  expect(screenTime.isShielded(APP_A)).toBe(true);
});

test('retries a failed lift from the banner', async () => {
  const { screenTime } = await launchOnboardedApp();
  // The unlock syncs once, and so does the redraw of the challenge type after it.
  const failure = new Error('Injected failure in lift');
  jest.spyOn(screenTime, 'lift').mockRejectedValueOnce(failure).mockRejectedValueOnce(failure);
  await unlockGlimpse();

  await pressButtons('Try again');

  expect(screenTime.isShielded(APP_A)).toBe(false);
});

test('loads the data on "Try again" after a failed read', async () => {
  const services = await createOnboardedServices();
  services.storage.failNextRead();
  await launchApp(services);

  await pressButtons('Try again');

  expect(getButton(/Glimpse/)).toBeOnTheScreen();
});

test.each([
  ['unlocks', '{"version":2}', 'Update Thrice to continue'],
  ['unlocks', '{', 'Some data couldn’t be read'],
  ['selection', '{', 'Your app list couldn’t be read'],
  ['schedules', '{', 'Your schedules couldn’t be read'],
])('reports the stored %s value %s', async (name, storedValue, expectedTitle) => {
  const services = await createOnboardedServices();
  services.storage.values.set(`thrice.${name}`, storedValue);

  await launchApp(services);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('recovers from a rendering error on "Try again"', async () => {
  const services = await createOnboardedServices();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const getRegion = jest.spyOn(services.device, 'getRegion').mockImplementation(() => {
    throw new Error('Injected failure in getRegion');
  });
  await launchApp(services);
  getRegion.mockRestore();

  await pressButtons('Try again');

  expect(getHearts(3)).toBeOnTheScreen();
});
