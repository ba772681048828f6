import { screen } from '@testing-library/react-native';

import { APP_B, APP_C, PREMIUM } from '../support/records';
import { advanceMinutes, launchOnboardedApp, readStoredCollection } from '../support/renderApp';
import {
  getHeading,
  openTab,
  pressButtons,
  pressControl,
  queryButton,
  unlockGlimpse,
} from '../support/userActions';

describe('check 9: a 30-minute Deep Focus session', () => {
  let services;

  beforeEach(async () => {
    services = await launchOnboardedApp({ entitlement: PREMIUM });
    await openTab('Focus');
    await pressControl('radio', /Deep Focus/);
    await pressButtons('Start focus', 'Start Deep Focus');
  });

  test('has no Cancel button', () => {
    expect(screen.getByRole('timer', { name: /^30 minutes left/ })).toBeOnTheScreen();
    expect(queryButton('Cancel')).toBeNull();
  });

  test('disables unlocking', async () => {
    await openTab('Home');
    await pressButtons(/Glimpse/);

    expect(getHeading('Locked by Focus session')).toBeOnTheScreen();
  });

  test('is completed at its end', async () => {
    await advanceMinutes(services, 30);

    expect(readStoredCollection(services, 'focusSessions')).toMatchObject([{ state: 'completed' }]);
  });

  test('returns the locks to normal at its end', async () => {
    await advanceMinutes(services, 30);
    await pressButtons('Done');
    await openTab('Home');

    await unlockGlimpse();

    expect(services.screenTime.getShieldedTokens()).toEqual([APP_B, APP_C]);
  });
});
