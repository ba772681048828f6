import { buildDayRecord, buildSettings } from '../support/records';
import { advanceMinutes, launchOnboardedApp, readStoredCollection } from '../support/renderApp';
import { getButton, pressButtons } from '../support/userActions';

const MINUTES_UNTIL_MIDNIGHT = 14 * 60;

test('check 7: rises from level 2 to Blaze after a day with 1 life used', async () => {
  const services = await launchOnboardedApp({
    settings: buildSettings({ startDate: '2026-03-09', acknowledgedLevel: 2 }),
    focusFire: { level: 2, tierName: 'Flame', lastEvaluatedDate: '2026-03-10' },
    dayRecords: [buildDayRecord('2026-03-11', 1)],
  });

  await advanceMinutes(services, MINUTES_UNTIL_MIDNIGHT);
  await pressButtons('Continue');

  expect(getButton('Focus Fire: Blaze, level 3')).toBeOnTheScreen();
});

test('check 8: stays at Spark after a day with all 3 lives used', async () => {
  const services = await launchOnboardedApp({ dayRecords: [buildDayRecord('2026-03-11', 3)] });

  await advanceMinutes(services, MINUTES_UNTIL_MIDNIGHT);

  expect(getButton('Focus Fire: Spark, level 0')).toBeOnTheScreen();
  expect(readStoredCollection(services, 'focusFire').lastEvaluatedDate).toBe('2026-03-11');
});
