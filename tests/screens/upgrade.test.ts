import { screen } from '@testing-library/react-native';

import { SAMPLE_PRODUCT } from '@/dev/billing.fake';

import {
  advanceMinutes,
  launchApp,
  launchOnboardedApp,
  readStoredCollection,
} from '../support/renderApp';
import { TWO_SCHEDULES } from '../support/schedules';
import { getButton, getHeading, openTab, pressButtons, pressControl } from '../support/userActions';

async function openUpgrade(outcome) {
  const services = await launchOnboardedApp();
  services.billing.setOutcome(outcome);
  await openTab('Focus');
  await pressControl('radio', /Medium/);
  return services;
}

test('shows the price from the store', async () => {
  await openUpgrade('succeed');

  expect(screen.getByText(SAMPLE_PRODUCT.displayPrice)).toBeOnTheScreen();
});

test('disables the purchase while the price loads', async () => {
  await openUpgrade('hangProducts');

  expect(getButton('Get Premium')).toBeDisabled();
});

test.each([
  ['noProducts', /isn’t available in your App Store/],
  ['offline', /can’t be reached/],
])('explains a missing price for the outcome %s', async (outcome, expectedMessage) => {
  await openUpgrade(outcome);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('loads the price on "Try again"', async () => {
  const { billing } = await openUpgrade('offline');
  billing.setOutcome('succeed');

  await pressButtons('Try again');

  expect(getButton('Get Premium')).toBeEnabled();
});

test.each([
  ['fail', 'The App Store couldn’t complete that.'],
  ['cancel', 'You weren’t charged.'],
  ['pending', 'Waiting for approval'],
])('stays on the free tier after the purchase outcome %s', async (outcome, expectedMessage) => {
  const services = await openUpgrade(outcome);

  await pressButtons('Get Premium');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(readStoredCollection(services, 'entitlement').premium).toBe(false);
});

test('shows a spinner during a slow purchase', async () => {
  await openUpgrade('hang');

  await pressButtons('Get Premium');

  expect(getButton('Get Premium')).toBeBusy();
});

test('offers "Try again" after 30 seconds', async () => {
  const services = await openUpgrade('hang');
  await pressButtons('Get Premium');

  await advanceMinutes(services, 0.5);

  expect(getButton('Try again')).toBeEnabled();
});

test('shows "Nothing to restore" without a purchase', async () => {
  await openUpgrade('succeed');

  await pressButtons('Restore');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

describe('after a purchase', () => {
  test('the requested difficulty is selected', async () => {
    await openUpgrade('succeed');

    await pressButtons('Get Premium', 'Continue');

    expect(screen.getByRole('radio', { name: /Medium/ })).toBeChecked();
  });

  test('the editor of the third schedule opens', async () => {
    await launchOnboardedApp({ schedules: TWO_SCHEDULES });
    await openTab('Schedules');

    await pressButtons('Add schedule', 'Get Premium', 'Continue');

    expect(getHeading('New schedule')).toBeOnTheScreen();
  });

  test('premium stays on an offline launch', async () => {
    const services = await openUpgrade('succeed');
    await pressButtons('Get Premium');
    services.billing.setOutcome('offline');

    await launchApp(services);
    await openTab('Stats');

    expect(screen.getByText('Premium is active')).toBeOnTheScreen();
  });
});
