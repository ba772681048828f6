import { saveCookedCheck } from '@/store/actions/cookedCheck';
import { COLLECTION_NAMES } from '@/store/persistence/format';
import { selectIsLoaded } from '@/store/selectors';

import { launchOnboardedStore, type StoreHarness } from '../support/launchStore';
import { LOCKED_TOKENS, UNSELECTED_APP } from '../support/records';
import { buyPremium, saveDailySchedule, spendLives, startSession } from '../support/storeActions';

const EXPECTED_SHIELDS = [...LOCKED_TOKENS, UNSELECTED_APP];

let app: StoreHarness;
let values: Map<string, string>;

beforeEach(async () => {
  app = await launchOnboardedStore();
  values = app.services.storage.values;
  await app.advanceTo('2026-03-13T10:00');
  await app.dispatch(buyPremium());
  await app.dispatch(spendLives(2));
  await app.dispatch(saveCookedCheck([true, false, false, false, false]));
  await app.dispatch(startSession());
  await app.dispatch(saveDailySchedule('Work', '09:00', '17:00', [UNSELECTED_APP]));
});

describe.each(COLLECTION_NAMES)('%s', (name) => {
  const key = `thrice.${name}`;
  const malformedValues: [string, () => void][] = [
    ['truncated', () => values.set(key, String(values.get(key)).slice(0, -5))],
    ['wrongly shaped', () => values.set(key, '{"version":1,"data":[{"id":7}]}')],
  ];

  describe.each([['missing', () => values.delete(key)], ...malformedValues])(
    'when it is %s',
    (_description, corruptValue) => {
      test('is reported, and the other collections load unchanged', async () => {
        const expectedCollections = { ...app.collections, [name]: expect.anything() };
        corruptValue();

        await app.launch();

        expect(app.status).toMatchObject({ loadError: null, unreadableCollections: [name] });
        expect(app.collections).toEqual(expectedCollections);
      });

      test('overwrites no other key', async () => {
        const otherEntries = [...values].filter(([otherKey]) => otherKey !== key);
        corruptValue();

        await app.launch();

        expect([...values]).toEqual(expect.arrayContaining(otherEntries));
      });

      test('keeps the locks, the lives and the level through two launches', async () => {
        corruptValue();

        await app.launch();
        await app.launch();

        expect(app.shieldedTokens).toEqual(EXPECTED_SHIELDS);
        expect(app.remainingLives).toBe(1);
        expect(app.collections.focusFire.level).toBe(2);
      });
    },
  );

  test.each(malformedValues)(
    'is kept under a backup key when it is %s',
    async (_description, corruptValue) => {
      corruptValue();
      const malformedText = values.get(key);

      await app.launch();

      expect([...values]).toContainEqual([
        expect.stringContaining(`thrice.backup.${name}.`),
        malformedText,
      ]);
    },
  );

  describe.each([
    ['it has a newer version', 'newerVersion', () => values.set(key, '{"version":2,"data":{}}')],
    ['its read fails', 'readFailed', () => app.services.storage.failNextRead(key)],
  ])('when %s', (_description, expectedError, injectFault) => {
    test(`loads nothing and reports ${expectedError}`, async () => {
      injectFault();

      await app.launch();

      expect(app.status.loadError).toBe(expectedError);
      expect(app.select(selectIsLoaded)).toBe(false);
    });

    test('changes neither the storage nor the locks', async () => {
      injectFault();
      const expectedValues = new Map(values);

      await app.launch();

      expect(values).toEqual(expectedValues);
      expect(app.shieldedTokens).toEqual(EXPECTED_SHIELDS);
    });
  });
});

test('loads everything on the foreground after a failed read', async () => {
  const expectedCollections = app.collections;
  app.services.storage.failNextRead();
  await app.launch();

  await app.enterForeground();

  expect(app.status.loadError).toBeNull();
  expect(app.collections).toEqual(expectedCollections);
});

test.each([
  ['another key has a newer version', () => values.set('thrice.settings', '{"version":2}')],
  ['its backup cannot be written', () => app.services.storage.failNextWrite()],
])('leaves a malformed value under its key when %s', async (_description, injectFault) => {
  values.set('thrice.unlocks', '{');
  injectFault();

  await app.launch();

  expect(values.get('thrice.unlocks')).toBe('{');
});

test.each([
  '',
  'null',
  '7',
  '[]',
  '{"version":1}',
  '{"version":0,"data":[]}',
  '{"version":"1","data":[]}',
  '{"version":1,"data":[null]}',
])('reports the value %j as unreadable', async (text) => {
  values.set('thrice.unlocks', text);

  await app.launch();

  expect(app.status.unreadableCollections).toEqual(['unlocks']);
});

test.each([
  ['selection', '"token":"app:', '"token":"'],
  ['schedules', '"startMin":540', '"startMin":1440'],
  ['schedules', '"appSelectionToken":"[', '"appSelectionToken":"'],
  ['unlocks', '"endsAt":"2026-03', '"endsAt":"2026-13'],
  ['focusSessions', '"state":"running"', '"state":"paused"'],
  ['dayRecords', '"livesUsed":2', '"livesUsed":-1'],
  ['dayRecords', '"livesTotal":3', '"livesTotal":99'],
  ['focusFire', '"level":2', '"level":8'],
  ['cookedChecks', '"verdict":"fine"', '"verdict":null'],
  ['entitlement', '"premium":true', '"premium":"true"'],
  ['settings', '"defaultUnlockMin":5', '"defaultUnlockMin":500'],
])('reports %s as unreadable when %s becomes %s', async (name, validText, invalidText) => {
  const key = `thrice.${name}`;
  values.set(key, String(values.get(key)).replace(validText, invalidText));

  await app.launch();

  expect(app.status.unreadableCollections).toEqual([name]);
});

test('keeps one record per date and the spent lives when day records are out of order', async () => {
  const data = [...app.collections.dayRecords].reverse();
  values.set('thrice.dayRecords', JSON.stringify({ version: 1, data }));

  await app.launch();

  const currentRecords = app.collections.dayRecords.filter(({ date }) => date === '2026-03-13');
  expect(currentRecords).toMatchObject([{ livesUsed: 2 }]);
});
