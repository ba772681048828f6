import { launchOnboardedApp, readStoredCollection } from '../support/renderApp';
import { getHeading, pressButtons } from '../support/userActions';

test('check 12: four yes answers give the verdict "cooked" and save the check', async () => {
  const services = await launchOnboardedApp();

  await pressButtons(/Are You Cooked/, 'Yes', 'Yes', 'No', 'Yes', 'Yes');

  expect(getHeading('Cooked')).toBeOnTheScreen();
  expect(readStoredCollection(services, 'cookedChecks')).toMatchObject([
    { answers: [true, true, false, true, true], score: 4, verdict: 'cooked' },
  ]);
});
