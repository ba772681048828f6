/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import {
  selectActiveUnlock,
  selectRestriction,
  selectRunningFocusSession,
} from '@/store/selectors';

import { launchOnboardedStore, type StoreHarness } from '../support/launchStore';
import { APP_A, LOCKED_TOKENS } from '../support/records';
import { saveDailySchedule, spendLives, startSession, unlockApp } from '../support/storeActions';

let app: StoreHarness;

// 14:00 in New York, 11:00 in Los Angeles, and 03:00 on the next date in Tokyo.
beforeEach(async () => {
  setTimeZone('America/New_York');
  app = await launchOnboardedStore('2026-03-11T18:00Z');
});

async function changeTimeZone(timeZone: string) {
  setTimeZone(timeZone);
  await app.enterForeground();
}

test('gives the lives of the new date in a zone that is past midnight', async () => {
  await app.dispatch(spendLives(3));

  await changeTimeZone('Asia/Tokyo');

  expect(app.remainingLives).toBe(3);
});

test('restores the lives and the level on returning to the earlier date', async () => {
  await app.dispatch(spendLives(2));
  await changeTimeZone('Asia/Tokyo');

  await changeTimeZone('America/New_York');

  expect(app.remainingLives).toBe(1);
  expect(app.collections.focusFire.level).toBe(0);
});

describe.each(['Asia/Tokyo', 'America/Los_Angeles'])('a change to %s', (timeZone) => {
  test('keeps the end of an unlock', async () => {
    await app.dispatch(unlockApp(APP_A, 5));

    await changeTimeZone(timeZone);

    expect(app.select(selectActiveUnlock)?.endsAt).toBe('2026-03-11T18:05:00.000Z');
  });

  test('keeps the end of a focus session', async () => {
    await app.dispatch(startSession(30));

    await changeTimeZone(timeZone);

    expect(app.select(selectRunningFocusSession)?.endsAt).toBe('2026-03-11T18:30:00.000Z');
  });
});

describe('a schedule from 09:00 to 12:00', () => {
  beforeEach(() => app.dispatch(saveDailySchedule('Morning', '09:00', '12:00')));

  test('follows the wall clock of the new zone', async () => {
    await changeTimeZone('America/Los_Angeles');

    expect(app.select(selectRestriction)?.endsAt).toBe('2026-03-11T19:00:00.000Z');
  });

  test('ends an unlock when the new zone makes it active', async () => {
    await app.dispatch(unlockApp());

    await changeTimeZone('America/Los_Angeles');

    expect(app.shieldedTokens).toEqual(LOCKED_TOKENS);
  });
});

test('refills the lives on a date that has no 00:00', async () => {
  await changeTimeZone('America/Santiago');
  await app.setClock('2026-09-05T23:59-04:00');
  await app.dispatch(spendLives(3));

  await app.advanceMinutes(1);

  expect(app.remainingLives).toBe(3);
});
