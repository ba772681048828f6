import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import type { ScreenTime } from '@/services/screenTime';

import type { Action } from './actions';
import { assertExactShields } from './invariants';
import { getMinuteOfDay, MINUTE_MS } from './model';
import { convertToModel } from './observation';
import type { Simulation } from './simulation';
import { waitForIdle } from '../support/launchStore';

/** One step. It changes the real system and the model alike. */
export type Command = (simulation: Simulation) => Promise<void>;

/** Resolves to the name of the error with which `request` rejects, or to null. */
function getErrorName(request: Promise<void>) {
  return request.then(
    () => null,
    (error: Error) => error.name,
  );
}

/** Dispatches `actions` without waiting between them. They must take effect in that order. */
export function performActions(...actions: Action[]): Command {
  return async (simulation) => {
    await simulation.openApp();
    const expectedErrorNames = [];
    const requests = [];
    for (const action of actions) {
      const { thunk, nextModel } = simulation.prepareAction(action);
      simulation.model = nextModel ?? simulation.model;
      expectedErrorNames.push(nextModel ? null : 'RuleError');
      requests.push(getErrorName(simulation.app.dispatch(thunk)));
    }
    assert.deepEqual(await Promise.all(requests), expectedErrorNames);
    await waitForIdle();
  };
}

/** An action that resolves has happened, and one that rejects has not. */
async function performWithFault(simulation: Simulation, action: Action, faultErrorName: string) {
  const { thunk, nextModel } = simulation.prepareAction(action);
  const errorName = await getErrorName(simulation.app.dispatch(thunk));
  await waitForIdle();
  if (errorName === faultErrorName) {
    simulation.recordEvent(`an action rejected with ${faultErrorName}`);
  } else {
    assert.equal(errorName, nextModel ? null : 'RuleError');
    simulation.model = nextModel ?? simulation.model;
    const { hasSaveFailed, hasSyncFailed } = simulation.app.status;
    if (hasSaveFailed) simulation.recordEvent('a failed write after the commit point');
    if (hasSyncFailed) simulation.recordEvent('a failed sync');
  }
  simulation.services.storage.clearFaults();
  simulation.services.screenTime.clearFaults();
}

export function failWrites(writeCount: number, action: Action, recover: Command): Command {
  return async (simulation) => {
    await simulation.openApp();
    simulation.services.storage.failWritesAfter(writeCount);
    await performWithFault(simulation, action, 'StorageError');
    await recover(simulation);
  };
}

export function failNativeCall(
  methodName: keyof ScreenTime,
  action: Action,
  recover: Command,
): Command {
  return async (simulation) => {
    await simulation.openApp();
    simulation.services.screenTime.failNextCall(methodName);
    await performWithFault(simulation, action, 'ScreenTimeError');
    await recover(simulation);
  };
}

/** After the relaunch, the state must equal the model from before or after `action`. */
export function interruptAction(effectCount: number, action: Action): Command {
  return async (simulation) => {
    await simulation.openApp();
    const { thunk, nextModel } = simulation.prepareAction(action);
    simulation.process.stopAfter(effectCount);
    void getErrorName(simulation.app.dispatch(thunk));
    await waitForIdle();
    await simulation.launchApp();

    if (!nextModel || isDeepStrictEqual(nextModel, simulation.model)) return;
    const isCommitted = isDeepStrictEqual(convertToModel(simulation.app.collections), nextModel);
    if (isCommitted) simulation.model = nextModel;
    simulation.recordEvent(`an interruption ${isCommitted ? 'after' : 'before'} the commit point`);
  };
}

export function interruptLaunch(effectCount: number): Command {
  return async (simulation) => {
    await simulation.launchApp(effectCount);
    await simulation.launchApp();
  };
}

export function failLaunchRead(): Command {
  return async (simulation) => {
    simulation.services.storage.failNextRead('thrice.unlocks');
    await simulation.launchApp();
    await simulation.app.enterForeground();
  };
}

export function relaunchApp(): Command {
  return (simulation) => simulation.launchApp();
}

export function enterForeground(): Command {
  return async (simulation) => {
    await simulation.app.enterForeground();
    await simulation.openApp();
  };
}

export function closeApp(): Command {
  return async (simulation) => simulation.closeApp();
}

export function advanceTime(durationSec: number): Command {
  return async (simulation) => {
    await simulation.app.advanceSeconds(durationSec);
    simulation.updateModelTime();
  };
}

export function advanceToMinuteOfDay(minuteOfDay: number): Command {
  return (simulation) => {
    const durationMin = (minuteOfDay - getMinuteOfDay(simulation.nowMs) + 1440) % 1440;
    return advanceTime(durationMin * 60)(simulation);
  };
}

/** A closed app cannot see the change, so the shields are due only at the next callback. */
export function moveClock(offsetMin: number): Command {
  return async (simulation) => {
    await simulation.app.setClock(simulation.nowMs + offsetMin * MINUTE_MS);
    simulation.updateModelTime();
    if (!simulation.isAppOpen) await deliverCallback()(simulation);
  };
}

export function deliverCallback(): Command {
  return async (simulation) => {
    simulation.services.screenTime.runMonitorCallback();
    assertExactShields(simulation);
  };
}

export function dropCallbacks(durationSec: number, recover: Command): Command {
  return async (simulation) => {
    const { screenTime } = simulation.services;
    simulation.closeApp();
    screenTime.dropNextRelock();
    screenTime.dropNextCallback();
    await simulation.app.advanceSeconds(durationSec);
    screenTime.clearFaults();

    const { unlock } = simulation.model;
    if (unlock && unlock.endMs <= simulation.nowMs && !screenTime.isShielded(unlock.token)) {
      simulation.recordEvent('a missed relock');
    }
    await recover(simulation);
  };
}

/** The user revokes in Settings, so an open app learns of it when it returns to the foreground. */
export function revokeAuthorization(): Command {
  return async (simulation) => {
    simulation.services.screenTime.revokeAuthorization();
    simulation.model = { ...simulation.model, isAuthorized: false };
    await simulation.app.enterForeground();
  };
}

export function purchasePremium(): Command {
  return async (simulation) => {
    simulation.services.billing.completePurchase();
    simulation.model = { ...simulation.model, isPremium: true };
    await waitForIdle();
  };
}

export function refundPremium(): Command {
  return async (simulation) => {
    simulation.services.billing.refund();
    simulation.model = { ...simulation.model, isPremium: false };
    await waitForIdle();
  };
}
