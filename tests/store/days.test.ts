import { selectRunningFocusSession } from '@/store/selectors';

import { launchOnboardedStore, type StoreHarness } from '../support/launchStore';
import { APP_A, APP_B, APP_C, buildDayRecord, LOCKED_TOKENS } from '../support/records';
import { spendLives, startSession, unlockApp } from '../support/storeActions';

let app: StoreHarness;

beforeEach(async () => {
  app = await launchOnboardedStore();
});

describe('the day boundary', () => {
  test('keeps the lives spent until midnight', async () => {
    await app.dispatch(spendLives(3));
    await app.advanceTo('2026-03-11T23:59:59.999');

    await app.enterForeground();

    expect(app.remainingLives).toBe(0);
  });

  test('closes the day and opens a new one at midnight', async () => {
    await app.dispatch(spendLives(3));

    await app.advanceTo('2026-03-12T00:00');

    expect(app.collections.dayRecords).toEqual([
      buildDayRecord('2026-03-11', 3, { closed: true }),
      buildDayRecord('2026-03-12', 0),
    ]);
  });

  test.each([
    [1, 3, 'Blaze'],
    [2, 3, 'Blaze'],
    [3, 1, 'Ember'],
  ])(
    'after %i lives used, moves Focus Fire from level 2 to %i',
    async (lifeCount, level, tierName) => {
      await app.advanceTo('2026-03-13T10:00');
      await app.dispatch(spendLives(lifeCount));

      await app.advanceTo('2026-03-14T00:00');

      expect(app.collections.focusFire).toEqual({
        level,
        tierName,
        lastEvaluatedDate: '2026-03-13',
      });
    },
  );

  test('evaluates each missed day at the next launch', async () => {
    await app.dispatch(spendLives(3));
    app.terminate();
    await app.advanceTo('2026-03-16T09:00');

    await app.launch();

    expect(app.collections.focusFire.level).toBe(4);
  });

  test('writes nothing when the same day is evaluated again', async () => {
    await app.advanceTo('2026-03-12T09:00');
    const { writeCount } = app.services.storage;

    await app.enterForeground();
    await app.launch();

    expect(app.services.storage.writeCount).toBe(writeCount);
  });
});

describe('a 10 minute unlock at 23:55', () => {
  beforeEach(async () => {
    await app.advanceTo('2026-03-11T23:55');
    await app.dispatch(unlockApp(APP_A, 10));
    await app.advanceTo('2026-03-12T00:01');
  });

  test('keeps running after midnight', () => {
    expect(app.shieldedTokens).toEqual([APP_B, APP_C]);
  });

  test('counts for the date on which it started', () => {
    expect(app.collections.dayRecords.map((record) => record.livesUsed)).toEqual([1, 0]);
  });

  test('relocks at 00:05', async () => {
    await app.advanceTo('2026-03-12T00:05');

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });
});

describe('a clock change', () => {
  test('to before the start of an unlock ends it permanently', async () => {
    await app.dispatch(unlockApp(APP_A, 15));

    await app.setClock('2026-03-11T09:59');
    await app.setClock('2026-03-11T10:01');

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test('back into an expired unlock does not reopen it', async () => {
    await app.dispatch(unlockApp(APP_A, 5));
    await app.advanceMinutes(5);

    await app.setClock('2026-03-11T10:01');

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });

  test('back by a week leaves a focus session only its duration', async () => {
    await app.dispatch(startSession(30));
    await app.setClock('2026-03-04T10:00');

    await app.advanceMinutes(30);

    expect(app.select(selectRunningFocusSession)).toBeNull();
  });

  test('forward by a month and back gains no Focus Fire', async () => {
    await app.setClock('2026-04-11T10:00');

    await app.setClock('2026-03-11T10:00');

    expect(app.collections.focusFire.level).toBe(0);
  });

  test('keeps lives that were spent on a future date spent when it arrives', async () => {
    await app.setClock('2026-03-12T10:00');
    await app.dispatch(spendLives(2));
    await app.setClock('2026-03-11T10:00');

    await app.advanceTo('2026-03-12T08:00');

    expect(app.remainingLives).toBe(1);
  });
});
