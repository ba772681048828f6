import { buildSchedule } from '@/tests/support/records';

import { test } from './fixtures';
import { MORNING_FOCUS, PREMIUM, WORK_MODE } from '../support/collections';

const EVENING = buildSchedule('21:30', '06:00', { id: 'evening', name: 'Evening Wind Down' });

test('list and editor', async ({ app, captureScreen }) => {
  const schedules = [WORK_MODE, MORNING_FOCUS, { ...EVENING, enabled: false }];
  await app.loadSampleData({}, { ...PREMIUM, schedules });
  await app.openTab('Schedules');
  await captureScreen('schedules-list');
  await app.swipeRowLeft(/^Evening/);
  await captureScreen('schedules-swipe');
  await app.pressButtons('Add schedule', 'Save schedule');
  await captureScreen('schedules-editor-error');
  await app.selectOption('Evening Wind Down');
  await captureScreen('schedules-editor');
  await app.pressButtons(/^Starts/);
  await captureScreen('schedules-time-picker');
  await app.pressButtons('Done', 'Close');
  await captureScreen('schedules-discard');
});

test('longest text', async ({ app, captureScreen }) => {
  const schedule = buildSchedule('10:00', '09:45', {
    name: 'WWWWWWWWWWWWWW MMMMMMMMMMMMM 📚',
    days: [0, 1, 2, 3, 4, 6],
  });
  await app.loadSampleData({}, { schedules: [{ ...schedule, appSelectionToken: '[]' }] });
  await captureScreen('schedules-longest-home');
  await app.openTab('Schedules');
  await captureScreen('schedules-longest');
});
