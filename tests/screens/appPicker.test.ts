import { screen } from '@testing-library/react-native';

import { getSampleAppIds } from '@/dev/sampleApps';

import { advanceMinutes, launchOnboardedApp, readStoredCollection } from '../support/renderApp';
import { getButton, getHeading, openTab, pickApps, pressButtons } from '../support/userActions';

let services;

beforeEach(async () => {
  services = await launchOnboardedApp();
  await openAppPicker();
});

async function openAppPicker() {
  await openTab('Stats');
  await pressButtons(/Edit locked apps/);
}

test('locks an added app at once', async () => {
  await pickApps(services, ['glimpse', 'loop', 'chirp', 'clips']);

  expect(getButton(/Clips/)).toHaveAccessibilityValue({ text: 'Locked' });
});

test('asks before it saves a removal', async () => {
  await pickApps(services, ['glimpse', 'loop']);

  expect(getHeading('Remove 1 app tomorrow?')).toBeOnTheScreen();
  expect(readStoredCollection(services, 'selection').appCount).toBe(3);
});

test('marks the tile of a pending removal', async () => {
  await pickApps(services, ['glimpse', 'loop']);

  await pressButtons('Save changes');

  expect(getButton(/Chirp/)).toHaveAccessibilityValue({ text: 'Locked, leaving your list' });
});

test('explains a failed write of a confirmed removal', async () => {
  await pickApps(services, ['glimpse', 'loop']);
  services.storage.failNextWrite();

  await pressButtons('Save changes');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
});

test('removes an app at once within 15 minutes of adding it', async () => {
  await pickApps(services, ['glimpse', 'loop', 'chirp', 'clips']);
  await advanceMinutes(services, 14);
  await openAppPicker();

  await pickApps(services, ['glimpse', 'loop', 'chirp']);

  expect(screen.getAllByRole('button', { value: { text: 'Locked' } })).toHaveLength(3);
});

test('says how many apps to remove past the limit of 50', async () => {
  await pickApps(services, getSampleAppIds(52));

  expect(screen.getByRole('alert')).toHaveTextContent(/^Remove 2 apps /);
});

test('reopens the picker with the refused draft', async () => {
  await pickApps(services, getSampleAppIds(52));

  await pressButtons('Review unsaved changes');

  expect(services.screenTime.lastInitialTokens).toHaveLength(52);
});

test('asks before Back discards a refused draft', async () => {
  await pickApps(services, getSampleAppIds(52));

  await pressButtons('Back');

  expect(getHeading('Discard your changes?')).toBeOnTheScreen();
});
