import { screen } from '@testing-library/react-native';

import { LOCKED_TOKENS } from '../support/records';
import { launchApp } from '../support/renderApp';
import { getHeading, getHearts, pickApps, pressButtons, queryButton } from '../support/userActions';

test('check 1: Home shows a pyramid of 3 apps and 3 full hearts after first-launch setup', async () => {
  const services = await launchApp();

  await pressButtons('Continue', 'Continue', 'Continue');
  await pickApps(services, ['glimpse', 'loop', 'chirp']);
  await pressButtons('Allow notifications');

  expect(screen.getAllByRole('button', { value: { text: 'Locked' } })).toHaveLength(3);
  expect(getHearts(3)).toBeOnTheScreen();
  expect(services.screenTime.getShieldedTokens()).toEqual(LOCKED_TOKENS);
});

describe('check 2: denied permission', () => {
  beforeEach(async () => {
    const services = await launchApp();
    services.screenTime.setAuthorizationError('refused');
    await pressButtons('Continue', 'Continue', 'Continue');
  });

  test('shows the explainer', () => {
    expect(getHeading('Thrice needs Screen Time access')).toBeOnTheScreen();
  });

  test('offers no way to the App Picker', async () => {
    await pressButtons('Open Settings', 'Try again');

    expect(screen.getAllByRole('button')).toHaveLength(2);
    expect(queryButton('Choose apps')).toBeNull();
  });
});
