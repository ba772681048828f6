import { screen } from '@testing-library/react-native';

import { uninstallApp } from '@/dev/fakeServices';

import { closeApp, launchApp, launchOnboardedApp } from '../support/renderApp';
import { openTab, pressButtons } from '../support/userActions';

test('check 11: Restore recovers premium after a reinstall', async () => {
  const services = await launchOnboardedApp();
  await openTab('Stats');
  await pressButtons('Get Premium', 'Get Premium');
  await closeApp(services);
  await uninstallApp(services);
  // Online, the launch itself would recover the purchase.
  services.billing.setOutcome('offline');
  await launchApp(services);
  await pressButtons('Continue', 'Continue', 'Continue', 'Not now');
  await openTab('Stats');
  services.billing.setOutcome('succeed');

  await pressButtons('Restore');

  expect(screen.getByText('Premium is active')).toBeOnTheScreen();
});
