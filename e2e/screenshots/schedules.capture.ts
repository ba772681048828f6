import { test } from './fixtures';
import { createSchedule, MORNING_FOCUS, PREMIUM, WORK_MODE } from '../support/collections';

const EVENING = createSchedule('Evening Wind Down', MORNING_FOCUS.days, 21.5, 6);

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
  const schedule = createSchedule('WWWWWWWWWWWWWW MMMMMMMMMMMMM 📚', [0, 1, 2, 3, 4, 6], 10, 9.75);
  await app.loadSampleData({}, { schedules: [{ ...schedule, appSelectionToken: '[]' }] });
  await captureScreen('schedules-longest-home');
  await app.openTab('Schedules');
  await captureScreen('schedules-longest');
});
