import { screen } from '@testing-library/react-native';

import { HARD_PHRASES } from '@/domain/phrases';

import { buildFocusSession, buildSelection, getIsoToday, PREMIUM } from '../support/records';
import {
  advanceMinutes,
  createOnboardedServices,
  launchApp,
  launchOnboardedApp,
  revokeAuthorization,
} from '../support/renderApp';
import {
  adjustControl,
  getButton,
  getHeading,
  getPhrase,
  holdButton,
  openTab,
  pressButtons,
  solveArithmetic,
  typeText,
} from '../support/userActions';

async function openFocus(collections = {}) {
  const services = await launchOnboardedApp(collections);
  await openTab('Focus');
  return services;
}

function getDial() {
  return screen.getByRole('adjustable', { name: 'Duration' });
}

describe('setup', () => {
  test('starts an Easy session in 2 taps from Home', async () => {
    await openFocus();

    await pressButtons('Start focus');

    expect(screen.getByRole('timer')).toHaveAccessibleName('30 minutes left. Ends at 10:30 AM');
  });

  test('steps the duration by 5 minutes', async () => {
    await openFocus();

    await pressButtons('5 minutes more');

    expect(getDial()).toHaveAccessibilityValue({ text: '35 minutes' });
  });

  test('stops at 15 minutes when adjusted with a screen reader', async () => {
    await openFocus();

    await adjustControl('Duration', -5);

    expect(getDial()).toHaveAccessibilityValue({ text: '15 minutes' });
  });

  test('remembers the last duration and difficulty', async () => {
    const lastSession = buildFocusSession({
      difficulty: 'medium',
      durationMin: 90,
      state: 'cancelled',
      cancelledAt: getIsoToday('10:00'),
    });

    await openFocus({ entitlement: PREMIUM, focusSessions: [lastSession] });

    expect(getDial()).toHaveAccessibilityValue({ text: '90 minutes' });
    expect(screen.getByRole('radio', { name: /Medium/ })).toBeChecked();
  });

  test('leads to the App Picker when no app is locked', async () => {
    await openFocus({ selection: buildSelection([]) });

    await pressButtons('Choose apps to lock first');

    expect(getHeading('Pick your apps.')).toBeOnTheScreen();
  });

  test('shows "No sessions yet" in an empty history', async () => {
    await openFocus();

    await pressButtons('History');

    expect(getHeading('No sessions yet')).toBeOnTheScreen();
  });
});

describe('leaving early', () => {
  const mediumSession = buildFocusSession({ difficulty: 'medium' });

  test('takes one challenge on Easy', async () => {
    await openFocus({ focusSessions: [buildFocusSession()] });

    await pressButtons('Cancel');
    await solveArithmetic();
    await pressButtons('History');

    expect(screen.getByText('Easy · Left early')).toBeOnTheScreen();
  });

  test('takes three challenges on Medium', async () => {
    const services = await openFocus({ focusSessions: [mediumSession] });

    await pressButtons('Cancel');
    await solveArithmetic();
    typeText(getPhrase());
    await pressButtons('Next');
    await holdButton(services, 10);

    expect(getButton('Start focus')).toBeOnTheScreen();
  });

  test('uses a harder phrase on Medium', async () => {
    await openFocus({ focusSessions: [mediumSession] });

    await pressButtons('Cancel');
    await solveArithmetic();

    expect(HARD_PHRASES).toContain(getPhrase());
  });

  test('restarts from the first challenge after the user leaves them', async () => {
    await openFocus({ focusSessions: [mediumSession] });
    await pressButtons('Cancel');
    await solveArithmetic();

    await pressButtons('Stay focused', 'Cancel');

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Step 1 of 3');
  });

  test('closes the challenges on a revocation', async () => {
    const services = await openFocus({ focusSessions: [mediumSession] });
    await pressButtons('Cancel');

    await revokeAuthorization(services);

    expect(getButton('Cancel')).toBeDisabled();
  });

  test('completes the session when the timer ends during the challenges', async () => {
    const services = await openFocus({ focusSessions: [mediumSession] });
    await pressButtons('Cancel');

    await advanceMinutes(services, 30);

    expect(getHeading('Session complete')).toBeOnTheScreen();
  });
});

describe('the completion summary', () => {
  let services;

  beforeEach(async () => {
    services = await createOnboardedServices({ focusSessions: [buildFocusSession()] });
    await advanceMinutes(services, 45);
  });

  test('appears when the session ended with the app closed', async () => {
    await launchApp(services);

    expect(getHeading('Session complete')).toBeOnTheScreen();
  });

  test('stays open when its notification launches the app', async () => {
    services.notifications.openNotification();

    await launchApp(services);

    expect(getHeading('Session complete')).toBeOnTheScreen();
  });

  test('appears only once', async () => {
    await launchApp(services);

    await launchApp(services);

    expect(getHeading('Thrice')).toBeOnTheScreen();
  });
});
