import * as fc from 'fast-check';

import * as actions from './actions';
import * as commands from './commands';
import { SYNC_METHOD_NAMES } from '../support/interruption';
import { EVERY_DAY } from '../support/records';

/** Generates results of `createStep`. A counterexample prints each as the call that created it. */
function generateCalls<Args extends unknown[], Step extends object>(
  createStep: (...args: Args) => Step,
  ...argumentArbitraries: { [Index in keyof Args]: fc.Arbitrary<Args[Index]> }
): fc.Arbitrary<Step> {
  return fc.tuple<Args>(...argumentArbitraries).map((args) =>
    Object.assign(createStep(...args), {
      [fc.toStringMethod]: () => `${createStep.name}(${args.map(fc.stringify).join(', ')})`,
    }),
  );
}

function chooseByWeight<Value>(...choices: [number, fc.Arbitrary<Value>][]) {
  return fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

const appIds = fc.subarray(['glimpse', 'loop', 'chirp', 'clips', 'news.example'], { minLength: 1 });
const scheduleId = fc.constantFrom('first', 'second', 'third');
const scheduleDraft = fc.record({
  days: fc.oneof(fc.constant(EVERY_DAY), fc.subarray(EVERY_DAY, { minLength: 1 })),
  startOffsetMin: fc.oneof(fc.integer({ min: -3, max: 12 }), fc.nat(1439)),
  durationMin: chooseByWeight<number>(
    [9, fc.constantFrom(1, 2, 5, 15, 60)],
    [1, fc.constantFrom(510, 1439)],
  ),
  appIds: fc.option(appIds, { freq: 2 }),
});
const difficulty = fc.constantFrom('easy', 'medium', 'deep');

// Multiples of 10 s stay clear of the 2 s by which the native side accepts an early callback.
const durationSec = chooseByWeight<number>(
  [6, fc.constantFrom(10, 50, 60, 120, 290, 300, 600, 890, 900)],
  [2, fc.integer({ min: 16, max: 300 }).map((durationMin) => durationMin * 60)],
  [1, fc.integer({ min: 6, max: 72 }).map((hourCount) => hourCount * 3600)],
);
const clockOffsetMin = fc.constantFrom(-1, -4, -20, -180, -1440, 4, 180, 1440);
const nativeMethodName = fc.constantFrom('getAuthorizationStatus', ...SYNC_METHOD_NAMES);

/** Actions that are one entry in the write queue. */
const queuedAction = chooseByWeight(
  [16, generateCalls(actions.unlockApp, fc.nat(4), fc.constantFrom(5, 10, 15))],
  [1, generateCalls(actions.cancelUnlockAttempt)],
  [2, generateCalls(actions.lockNow)],
  [3, generateCalls(actions.startFocusSession, difficulty, fc.constantFrom(15, 30, 240))],
  [3, generateCalls(actions.cancelFocusSession)],
  [5, generateCalls(actions.saveSchedule, scheduleId, scheduleDraft, fc.boolean())],
  [2, generateCalls(actions.toggleSchedule, scheduleId, fc.boolean(), fc.boolean())],
  [2, generateCalls(actions.deleteSchedule, scheduleId, fc.boolean())],
  [8, generateCalls(actions.pickApps, appIds)],
  [1, generateCalls(actions.skipPicker)],
);
const grant = generateCalls(actions.grantAuthorization);
const reset = generateCalls(actions.resetData);
const grantOrReset = chooseByWeight([5, grant], [1, reset]);
const grantOrResetMethodName = fc.constantFrom('requestAuthorization', 'clearAll', 'applyLocks');

const callback = generateCalls(commands.deliverCallback);
const singleAction = generateCalls(commands.performActions, queuedAction);
const reopen = fc.oneof(
  generateCalls(commands.enterForeground),
  generateCalls(commands.relaunchApp),
);
const reopenOrAction = fc.oneof(reopen, singleAction);

const command = chooseByWeight(
  [26, singleAction],
  [4, generateCalls(commands.performActions, grantOrReset)],
  [6, generateCalls(commands.performActions, queuedAction, queuedAction)],
  [7, generateCalls(commands.failWrites, fc.nat(2), queuedAction, reopenOrAction)],
  [2, generateCalls(commands.failWrites, fc.nat(11), grantOrReset, reopen)],
  [7, generateCalls(commands.failNativeCall, nativeMethodName, queuedAction, reopenOrAction)],
  [1, generateCalls(commands.failNativeCall, grantOrResetMethodName, grantOrReset, reopen)],
  [8, generateCalls(commands.interruptAction, fc.nat(10), queuedAction)],
  [3, generateCalls(commands.interruptAction, fc.nat(19), grantOrReset)],
  [2, generateCalls(commands.interruptLaunch, fc.nat(8))],
  [1, generateCalls(commands.failLaunchRead)],
  [2, reopen],
  [8, generateCalls(commands.closeApp)],
  [22, generateCalls(commands.advanceTime, durationSec)],
  [3, generateCalls(commands.advanceToMinuteOfDay, fc.constantFrom(1432, 1438, 1439, 0))],
  [6, generateCalls(commands.moveClock, clockOffsetMin)],
  [3, callback],
  [3, generateCalls(commands.dropCallbacks, durationSec, fc.oneof(callback, reopen))],
  [1, generateCalls(commands.revokeAuthorization)],
  [2, generateCalls(commands.purchasePremium)],
  [1, generateCalls(commands.refundPremium)],
);

export const commandSequence = fc.array(command, { maxLength: 150, size: 'max' });

/** An ordinary morning, a year's last evening, and the eves of New York's offset changes. */
export const startTime = fc.constantFrom(
  '2026-03-11T10:00',
  '2026-12-31T23:56',
  '2026-03-07T23:56',
  '2026-10-31T23:56',
);
