import { screen } from '@testing-library/react-native';

import { buildSchedule } from '../support/records';
import { launchOnboardedApp, readStoredCollection } from '../support/renderApp';
import { ACTIVE_SCHEDULE, TWO_SCHEDULES } from '../support/schedules';
import {
  getButton,
  getHeading,
  openTab,
  pressButtons,
  pressControl,
  runAccessibilityAction,
  solveArithmetic,
  typeName,
} from '../support/userActions';

async function openSchedules(schedules) {
  const services = await launchOnboardedApp({ schedules });
  await openTab('Schedules');
  return services;
}

test('starts with no schedule', async () => {
  await openSchedules([]);

  expect(getHeading('No schedules yet')).toBeOnTheScreen();
});

test('counts overlapping hours once in the week overview', async () => {
  await openSchedules([ACTIVE_SCHEDULE, buildSchedule('16:00', '18:00', { id: 'late' })]);

  expect(screen.getByLabelText('Your week: 63 hours locked')).toBeOnTheScreen();
});

test('flags a schedule whose own selection was voided', async () => {
  await openSchedules([{ ...ACTIVE_SCHEDULE, appSelectionToken: '[]' }]);

  expect(screen.getByText('Pick this schedule’s apps again')).toBeOnTheScreen();
});

describe('an inactive schedule', () => {
  test('turns off with no challenge', async () => {
    await openSchedules(TWO_SCHEDULES);

    await pressControl('switch', 'Dinner');

    expect(screen.getByRole('switch', { name: 'Dinner' })).not.toBeChecked();
  });

  test('is deleted by the accessibility action', async () => {
    const services = await openSchedules(TWO_SCHEDULES);

    await runAccessibilityAction(getButton(/^Dinner/), 'delete');

    expect(readStoredCollection(services, 'schedules')).toMatchObject([{ name: 'Reading' }]);
  });
});

describe('an active schedule', () => {
  beforeEach(() => openSchedules([ACTIVE_SCHEDULE]));

  test('stays on when the challenge is cancelled', async () => {
    await pressControl('switch', 'Work');
    await pressButtons('Keep it as it is');

    expect(screen.getByRole('switch', { name: 'Work' })).toBeChecked();
  });

  test('turns off after one challenge', async () => {
    await pressControl('switch', 'Work');
    await solveArithmetic();

    expect(screen.getByRole('switch', { name: 'Work' })).not.toBeChecked();
  });

  test('is deleted after one challenge', async () => {
    await runAccessibilityAction(getButton(/^Work/), 'delete');
    await solveArithmetic();

    expect(getHeading('No schedules yet')).toBeOnTheScreen();
  });

  test('needs no challenge to save without edits', async () => {
    await pressButtons(/^Work/, 'Save schedule');

    expect(getHeading('Schedules')).toBeOnTheScreen();
  });

  test('is edited after one challenge', async () => {
    await pressButtons(/^Work/);
    await typeName('Office');

    await pressButtons('Save schedule');
    await solveArithmetic();

    expect(getButton(/^Office/)).toBeOnTheScreen();
  });
});
