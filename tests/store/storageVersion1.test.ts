/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import { createFakeServices } from '@/dev/fakeServices';

// Never edit this fixture: it represents the data on users' phones. It shows a process
// that ended directly after a focus session started, so the last unlock is still active.
import fixture from '../fixtures/storageVersion1.json';
import { launchStore, type StoreHarness } from '../support/launchStore';
import { LOCKED_TOKENS, WEBSITE } from '../support/records';

let app: StoreHarness;

beforeEach(async () => {
  setTimeZone('America/New_York');
  const services = createFakeServices(new Date('2026-03-11T14:00Z'));
  await services.screenTime.requestAuthorization();
  for (const [key, value] of Object.entries(fixture)) {
    services.storage.values.set(key, JSON.stringify(value));
  }
  app = await launchStore(services);
});

test('opens version 1 without an error', () => {
  expect(app.status).toMatchObject({
    loadError: null,
    unreadableCollections: [],
    hasSaveFailed: false,
    hasSyncFailed: false,
  });
});

test.each([
  'selection',
  'schedules',
  'focusSessions',
  'dayRecords',
  'focusFire',
  'cookedChecks',
  'entitlement',
  'settings',
] as const)('keeps every field of %s', (name) => {
  expect(app.collections[name]).toMatchObject(fixture[`thrice.${name}`].data);
});

test('keeps every unlock and ends the one that the focus session overrides', () => {
  const expectedUnlocks = fixture['thrice.unlocks'].data.map((unlock) => ({
    ...unlock,
    state: 'expired',
  }));

  expect(app.collections.unlocks).toMatchObject(expectedUnlocks);
});

test('locks the selection and its pending removal', () => {
  expect(app.shieldedTokens).toEqual([...LOCKED_TOKENS, WEBSITE]);
});
