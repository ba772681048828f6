import { fireEvent, screen } from '@testing-library/react-native';

import { buildDayRecord, buildSchedule, buildUnlock } from '../support/records';
import { advanceMinutes, launchApp, launchOnboardedApp, runAndWait } from '../support/renderApp';
import {
  getButton,
  getHeading,
  getHearts,
  openTab,
  pressButtons,
  PROBLEM_PATTERN,
  queryButton,
  typeCorrectAnswer,
  unlockGlimpse,
} from '../support/userActions';

test.each([
  ['the last life', { dayRecords: [buildDayRecord('2026-03-11', 2)] }, /This is your last heart/],
  ['another open app', { unlocks: [buildUnlock()] }, /open now will lock again/],
  ['a schedule', { schedules: [buildSchedule('10:04', '11:00')] }, /cut this short at 10:04 AM/],
])('step 1 warns about %s', async (_description, collections, expectedWarning) => {
  await launchOnboardedApp(collections);

  await pressButtons(/Loop/);

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

test('preselects the duration of the last unlock', async () => {
  await launchOnboardedApp();
  await unlockGlimpse();

  await pressButtons(/Loop/);

  expect(screen.getByRole('radio', { name: '5 minutes' })).toBeChecked();
});

test('spends one life on a double tap', async () => {
  await launchOnboardedApp();
  await pressButtons(/Glimpse/, 'Start challenge');
  await typeCorrectAnswer();
  const submitButton = getButton('Submit answer');

  await runAndWait(() => {
    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
  });

  expect(getHearts(2)).toBeOnTheScreen();
});

test('closes with nothing spent when a schedule starts', async () => {
  const services = await launchOnboardedApp({ schedules: [buildSchedule('10:01', '11:00')] });
  await pressButtons(/Glimpse/, 'Start challenge');

  await advanceMinutes(services, 1);

  expect(queryButton('Keep it locked')).toBeNull();
  expect(getHearts(3)).toBeOnTheScreen();
});

test('counts a cancelled attempt in Stats', async () => {
  await launchOnboardedApp();

  await pressButtons(/Glimpse/, 'Keep it locked');
  await openTab('Stats');

  expect(screen.getByLabelText('1 urge resisted')).toBeOnTheScreen();
});

describe('the drawn challenge type', () => {
  const PHRASE_RANDOM_VALUE = 0;

  test('stays after a cancellation and a relaunch', async () => {
    const services = await launchOnboardedApp();
    services.random.setValue(PHRASE_RANDOM_VALUE);
    await pressButtons(/Glimpse/, 'Start challenge', 'Keep it locked');
    await launchApp(services);

    await pressButtons(/Glimpse/, 'Start challenge');

    expect(getHeading(PROBLEM_PATTERN)).toBeOnTheScreen();
  });

  test('is drawn again after it is passed', async () => {
    const services = await launchOnboardedApp();
    services.random.setValue(PHRASE_RANDOM_VALUE);
    await unlockGlimpse();

    await pressButtons(/Loop/, 'Start challenge');

    expect(screen.getByText('Type this exactly')).toBeOnTheScreen();
  });
});

test('hides the previous outcome when another unlock begins', async () => {
  await launchOnboardedApp();
  await unlockGlimpse();
  const toast = screen.getByText('Unlocked. You can open it now.');

  await pressButtons(/Loop/);

  expect(toast).not.toBeOnTheScreen();
});
