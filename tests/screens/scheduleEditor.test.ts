import { screen } from '@testing-library/react-native';

import { UNSELECTED_APP } from '../support/records';
import {
  createOnboardedServices,
  launchApp,
  readStoredCollection,
  runAndWait,
} from '../support/renderApp';
import {
  adjustControl,
  getButton,
  getHeading,
  openTab,
  pressButtons,
  pressControl,
  typeName,
} from '../support/userActions';

async function openEditor(region = {}) {
  const services = await createOnboardedServices();
  Object.assign(services.device.region, region);
  await launchApp(services);
  await openTab('Schedules');
  await pressButtons('Add schedule');
  return services;
}

test.each([
  ['Morning Focus', 'Every day · 6:00 AM – 9:00 AM'],
  ['Work Mode', 'Weekdays · 9:00 AM – 5:00 PM'],
  ['Evening Wind Down', 'Every day · 9:30 PM – 6:00 AM'],
])('creates %s from its template', async (name, expectedSummary) => {
  await openEditor();

  await pressControl('radio', name);
  await pressButtons('Save schedule');

  expect(getButton(`${name}, ${expectedSummary}`)).toBeOnTheScreen();
});

test('trims a name and keeps its script and emoji', async () => {
  const services = await openEditor();

  await typeName('  勉強 “time” 👩‍💻 ');
  await pressButtons('Save schedule');

  expect(readStoredCollection(services, 'schedules')[0].name).toBe('勉強 “time” 👩‍💻');
});

test.each([
  ['\u200B', 'Give this schedule a name'],
  ['   ', 'Give this schedule a name'],
  ['x'.repeat(31), 'Use 30 characters or fewer'],
])('refuses the name "%s" and keeps it in the field', async (name, expectedMessage) => {
  await openEditor();

  await typeName(name);
  await pressButtons('Save schedule');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Name')).toHaveProp('value', name);
});

test('keeps a typed name when a template is chosen', async () => {
  await openEditor();
  await typeName('Study');

  await pressControl('radio', 'Work Mode');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Study');
});

test('requires at least one day', async () => {
  await openEditor();

  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await pressControl('checkbox', day);
  }

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day');
});

test('reports equal times as soon as the start changes', async () => {
  await openEditor();
  await pressButtons('Starts 6:00 PM');

  await adjustControl('Hour', 2);
  await pressButtons('Done');

  expect(screen.getByRole('alert')).toHaveTextContent('Start and end can’t be the same time');
});

test('shields the own selection of an active schedule', async () => {
  const { screenTime } = await openEditor();
  screenTime.setPickerResult(['clips']);
  await pressControl('radio', 'Work Mode');

  await pressButtons(/^Pick your social apps/, 'Save schedule');

  expect(screenTime.isShielded(UNSELECTED_APP)).toBe(true);
});

test('keeps the draft when the write fails', async () => {
  const { storage } = await openEditor();
  await typeName('Study');
  storage.failNextWrite();

  await pressButtons('Save schedule');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Study');
});

describe('closing', () => {
  test('needs no confirmation without edits', async () => {
    await openEditor();

    await pressButtons('Starts 6:00 PM', 'Done', 'Close');

    expect(getHeading('No schedules yet')).toBeOnTheScreen();
  });

  test('keeps the edits on "Keep editing"', async () => {
    await openEditor();
    await typeName('Study');

    await pressButtons('Close', 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Study');
  });

  test('asks first when a notification leads to Home', async () => {
    const { notifications } = await openEditor();
    await typeName('Study');

    await runAndWait(() => notifications.openNotification());

    expect(getHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('drops a chosen template on "Discard"', async () => {
    await openEditor();
    await pressControl('radio', 'Work Mode');

    await pressButtons('Close', 'Discard');

    expect(getHeading('No schedules yet')).toBeOnTheScreen();
  });
});

describe('the region', () => {
  test('sets the first weekday', async () => {
    await openEditor({ firstWeekday: 1 });

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Monday');
  });

  test('sets a 24-hour time picker', async () => {
    await openEditor({ uses24HourClock: true });
    await pressButtons('Starts 18:00');

    await adjustControl('Hour', 1);
    await pressButtons('Done');

    expect(getButton('Starts 19:00')).toBeOnTheScreen();
  });
});
