import { fireEvent, screen } from '@testing-library/react-native';

import { launchOnboardedApp, readStoredCollection, runAndWait } from '../support/renderApp';
import { getButton, getHeading, pressButtons } from '../support/userActions';

let services;

beforeEach(async () => {
  services = await launchOnboardedApp();
  await pressButtons(/Are You Cooked/);
});

test('replaces an answer after Back', async () => {
  await pressButtons('Yes', 'Back', 'No', 'No', 'No', 'No', 'No');

  expect(screen.getByLabelText('Score 0 of 5')).toBeOnTheScreen();
});

test('starts the focus session that the score suggests', async () => {
  await pressButtons('Yes', 'Yes', 'Yes', 'Yes', 'Yes', 'Focus for 60 minutes');

  expect(screen.getByRole('timer')).toHaveAccessibleName('1 hour left. Ends at 11:00 AM');
});

test('keeps the earlier answers when the write fails', async () => {
  services.storage.failNextWrite();
  await pressButtons('Yes', 'Yes', 'No', 'No', 'No');

  await pressButtons('No');

  expect(readStoredCollection(services, 'cookedChecks')).toMatchObject([{ score: 2 }]);
});

test('shows a check from the free tier in the history after a purchase', async () => {
  await pressButtons('Yes', 'Yes', 'No', 'No', 'No', 'Done');

  await pressButtons(/Are You Cooked/, 'History', 'Get Premium', 'Continue');

  expect(screen.getByText('Slipping')).toBeOnTheScreen();
});

test('stays on Home when the check is closed during its save', async () => {
  await pressButtons('No', 'No', 'No', 'No');
  const buttons = [getButton('No'), getButton('Close')];

  await runAndWait(() => buttons.forEach((button) => fireEvent.press(button)));

  expect(getHeading('Thrice')).toBeOnTheScreen();
});
