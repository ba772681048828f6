import { screen } from '@testing-library/react-native';

import { buildDayRecord, buildFocusSession, buildSettings } from '../support/records';
import { createOnboardedServices, launchApp, launchOnboardedApp } from '../support/renderApp';
import {
  getButton,
  getHeading,
  getPhrase,
  openTab,
  pressButtons,
  typeText,
} from '../support/userActions';

const THREE_DAYS = {
  settings: buildSettings({ startDate: '2026-03-09' }),
  dayRecords: [buildDayRecord('2026-03-10', 3), buildDayRecord('2026-03-11', 1)],
};

async function openStats(collections = {}) {
  const services = await launchOnboardedApp(collections);
  await openTab('Stats');
  return services;
}

test('shows a first-day message instead of the chart', async () => {
  await openStats();

  expect(screen.getByText('Day one')).toBeOnTheScreen();
  expect(screen.queryByText('Unlocks used')).toBeNull();
});

test('names all eight tiers', async () => {
  await openStats();

  expect(screen.getAllByLabelText(/^\w+, level \d/)).toHaveLength(8);
});

test('counts the unused lives since onboarding', async () => {
  await openStats(THREE_DAYS);

  expect(screen.getByLabelText('5 hearts kept')).toBeOnTheScreen();
});

test.each(['Sunday: before you started', 'Monday: 0 of 3 used', 'Tuesday: 3 of 3 used'])(
  'describes a chart column as "%s"',
  async (expectedLabel) => {
    await openStats(THREE_DAYS);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);

test('lists a day without a record as 0 used', async () => {
  await openStats(THREE_DAYS);

  await pressButtons(/Daily history/);

  const usages = screen.getAllByText(/^\d used$/).map((text) => text.props.children);
  expect(usages).toEqual(['1 used', '3 used', '0 used']);
});

describe('a tier change', () => {
  const lostTier = { settings: buildSettings({ acknowledgedLevel: 1 }) };

  test('is announced at launch', async () => {
    await launchOnboardedApp(lostTier);

    expect(getHeading('Your fire dropped')).toBeOnTheScreen();
  });

  test('is announced only once', async () => {
    await launchApp(await launchOnboardedApp(lostTier));

    expect(getHeading('Thrice')).toBeOnTheScreen();
  });

  test('can be dismissed while every write fails', async () => {
    const services = await createOnboardedServices(lostTier);
    services.storage.failWritesAfter(0);
    await launchApp(services);

    await pressButtons('Continue');

    expect(getHeading('Thrice')).toBeOnTheScreen();
  });
});

describe('reset', () => {
  test('erases the data and the locks after a confirmation and a phrase', async () => {
    const { storage, screenTime } = await openStats();
    await pressButtons(/Reset all data/, 'Continue');

    typeText(getPhrase());
    await pressButtons('Erase everything');

    expect(getHeading('Three unlocks. Every day.')).toBeOnTheScreen();
    expect(storage.values.size).toBe(0);
    expect(screenTime.getShieldedTokens()).toEqual([]);
  });

  test('is unavailable during a focus session', async () => {
    await openStats({ focusSessions: [buildFocusSession()] });

    expect(getButton(/Reset all data/)).toBeDisabled();
  });
});
