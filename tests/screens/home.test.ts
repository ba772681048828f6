import { screen } from '@testing-library/react-native';

import { APP_A, buildDayRecord, buildSchedule, buildUnlock } from '../support/records';
import {
  advanceMinutes,
  closeApp,
  createOnboardedServices,
  launchApp,
  launchOnboardedApp,
  revokeAuthorization,
  runAndWait,
} from '../support/renderApp';
import { ACTIVE_SCHEDULE, TWO_SCHEDULES } from '../support/schedules';
import {
  getButton,
  getHeading,
  getHearts,
  openTab,
  pressButtons,
  queryButton,
} from '../support/userActions';

describe('an unlocked tile', () => {
  test('counts down', async () => {
    const services = await launchOnboardedApp({ unlocks: [buildUnlock()] });

    await advanceMinutes(services, 3.2);

    expect(screen.getByText('6:48')).toBeOnTheScreen();
  });

  test('relocks on "Lock now" with no refund', async () => {
    const { screenTime } = await launchOnboardedApp({ unlocks: [buildUnlock()] });

    await pressButtons(/Glimpse/, 'Lock now');

    expect(screenTime.isShielded(APP_A)).toBe(true);
    expect(getHearts(2)).toBeOnTheScreen();
  });

  test('relocks on the next launch when the monitor misfires', async () => {
    const services = await launchOnboardedApp({ unlocks: [buildUnlock()] });
    await closeApp(services);
    services.screenTime.dropNextRelock();
    await advanceMinutes(services, 20);

    await launchApp(services);

    expect(services.screenTime.isShielded(APP_A)).toBe(true);
  });
});

describe('an active schedule', () => {
  test('is named in the banner', async () => {
    await launchOnboardedApp({ schedules: [ACTIVE_SCHEDULE] });

    expect(getButton('Locked by Work, Until 5:00 PM')).toBeOnTheScreen();
  });

  test('delays the unlocks until an adjacent schedule ends', async () => {
    const nextSchedule = buildSchedule('17:00', '06:00', { id: 'evening' });

    await launchOnboardedApp({ schedules: [ACTIVE_SCHEDULE, nextSchedule] });

    expect(screen.getByText('You can unlock again at 6:00 AM tomorrow')).toBeOnTheScreen();
  });
});

describe('after a revocation', () => {
  beforeEach(async () => {
    await revokeAuthorization(await launchOnboardedApp({ schedules: TWO_SCHEDULES }));
  });

  test('Home shows the red banner', () => {
    expect(screen.getByText('Screen Time access is off')).toBeOnTheScreen();
  });

  test.each([
    ['Home', 'button', /Glimpse/],
    ['Focus', 'button', 'Start focus'],
    ['Schedules', 'button', 'Add schedule'],
    ['Schedules', 'button', /^Dinner/],
    ['Schedules', 'switch', 'Dinner'],
  ])('%s disables the %s %s', async (tabName, role, name) => {
    await openTab(tabName);

    expect(screen.getByRole(role, { name })).toBeDisabled();
  });

  test('a new grant leads to an empty App Picker', async () => {
    await pressButtons('Allow access');

    expect(getHeading('Pick your apps.')).toBeOnTheScreen();
  });
});

test('shows no red banner when a cold start reads notDetermined', async () => {
  const services = await createOnboardedServices();
  services.screenTime.reportNotDeterminedOnce();

  await launchApp(services);

  expect(screen.queryByText('Screen Time access is off')).toBeNull();
  expect(getButton(/Glimpse/)).toBeEnabled();
});

test('returns to Home from another screen when a notification is opened', async () => {
  const { notifications } = await launchOnboardedApp();
  await openTab('Stats');
  await pressButtons(/Privacy/);

  await runAndWait(() => notifications.openNotification());

  expect(getHeading('Thrice')).toBeOnTheScreen();
});

test('returns to Home for a second notification too', async () => {
  const { notifications } = await launchOnboardedApp();
  await runAndWait(() => notifications.openNotification());
  await openTab('Focus');

  await runAndWait(() => notifications.openNotification());

  expect(getHeading('Thrice')).toBeOnTheScreen();
});

test('opens Stats from the Focus Fire badge', async () => {
  await launchOnboardedApp();

  await pressButtons(/^Focus Fire/);

  expect(getHeading('Stats')).toBeOnTheScreen();
});

describe('with no lives left', () => {
  const dayRecords = [buildDayRecord('2026-03-11', 3)];

  test('a tap during a schedule reports the lives', async () => {
    await launchOnboardedApp({ dayRecords, schedules: [ACTIVE_SCHEDULE] });

    await pressButtons(/Glimpse/);

    expect(getHeading('No unlocks left. Back tomorrow')).toBeOnTheScreen();
  });

  test('an overnight schedule delays the next unlock past midnight', async () => {
    await launchOnboardedApp({ dayRecords, schedules: [buildSchedule('09:00', '06:00')] });

    expect(screen.getByText('You can unlock again at 6:00 AM tomorrow')).toBeOnTheScreen();
  });

  test('the open sheet closes at midnight', async () => {
    const services = await launchOnboardedApp({ dayRecords });
    await pressButtons(/Glimpse/);

    await advanceMinutes(services, 14 * 60);

    expect(queryButton('OK')).toBeNull();
  });
});
