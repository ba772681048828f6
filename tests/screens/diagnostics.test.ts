import { screen } from '@testing-library/react-native';

import { APP_A, buildSettings, buildUnlock } from '../support/records';
import { createOnboardedServices, launchApp, launchOnboardedApp } from '../support/renderApp';
import { openTab, pressButtons } from '../support/userActions';

async function openDiagnostics() {
  await openTab('Stats');
  await pressButtons(/Check my locks/);
}

async function launchWithNotificationPermission(permission) {
  const services = await createOnboardedServices({
    settings: buildSettings({ isNotificationPromptDismissed: true }),
  });
  services.notifications.setPermission(permission);
  return launchApp(services);
}

test.each(['2 locked right now', 'Your open app locks again at 10:10 AM.'])(
  'reports "%s" during an unlock',
  async (expectedText) => {
    await launchOnboardedApp({ unlocks: [buildUnlock()] });

    await openDiagnostics();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

describe('when iOS has lost a lock', () => {
  beforeEach(async () => {
    const { screenTime } = await launchOnboardedApp();
    screenTime.setState({ shieldedTokens: [APP_A] });
    await openDiagnostics();
  });

  test('reports the difference', () => {
    expect(screen.getByText('iOS lists 1 of the 3 that should be locked.')).toBeOnTheScreen();
  });

  test('repairs it on "Reapply locks"', async () => {
    await pressButtons('Reapply locks');

    expect(screen.getByText('3 locked right now')).toBeOnTheScreen();
  });
});

test('requests an undetermined notification permission', async () => {
  await launchWithNotificationPermission('undetermined');
  await openDiagnostics();

  await pressButtons('Allow notifications');

  expect(screen.getByText('Notifications are on')).toBeOnTheScreen();
});

test('opens Settings for a denied notification permission', async () => {
  const { device } = await launchWithNotificationPermission('denied');
  await openDiagnostics();

  await pressButtons('Turn on in Settings');

  expect(device.openSettingsCount).toBe(1);
});
