import { screen } from '@testing-library/react-native';

import { launchOnboardedApp, readStoredCollection } from '../support/renderApp';
import { TWO_SCHEDULES } from '../support/schedules';
import {
  adjustControl,
  getHeading,
  openTab,
  pressButtons,
  pressControl,
} from '../support/userActions';

describe('check 10: schedule validation', () => {
  test('shows the upgrade prompt for a third schedule on the free tier', async () => {
    await launchOnboardedApp({ schedules: TWO_SCHEDULES });
    await openTab('Schedules');

    await pressButtons('Add schedule');

    expect(getHeading('Thrice Premium')).toBeOnTheScreen();
  });

  test('shows an error when the start equals the end', async () => {
    const services = await launchOnboardedApp();
    await openTab('Schedules');
    await pressButtons('Add schedule');
    await pressControl('radio', 'Morning Focus');
    await pressButtons('Starts 6:00 AM');
    await adjustControl('Hour', 3);

    await pressButtons('Done', 'Save schedule');

    expect(screen.getByText('Start and end can’t be the same time')).toBeOnTheScreen();
    expect(readStoredCollection(services, 'schedules')).toEqual([]);
  });
});
