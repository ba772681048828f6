import assert from 'node:assert/strict';

import type { FakeServices } from '@/dev/fakeServices';
import type { Unlock } from '@/domain/records';

import { getExpectedLevel, getExpectedShields, getUnlockedToken, isRestricted } from './model';
import { convertToModel } from './observation';
import type { Simulation } from './simulation';

function readStoredUnlocks({ storage }: FakeServices): Unlock[] {
  const text = storage.values.get('thrice.unlocks');
  return text ? JSON.parse(text).data : [];
}

function getUnshieldedTokens({ model, services }: Simulation) {
  const tokens = model.isAuthorized ? model.entries.map((entry) => entry.token) : [];
  return tokens.filter((token) => !services.screenTime.isShielded(token));
}

function assertUnlockLimits(simulation: Simulation) {
  const dates = readStoredUnlocks(simulation.services).map((unlock) => unlock.date);
  const unlockCount = dates.filter((date) => date === dates.at(-1)).length;
  assert.ok(unlockCount <= 3, `Invariant 1: ${unlockCount} unlocks started on ${dates.at(-1)}`);
  const tokens = getUnshieldedTokens(simulation);
  assert.ok(tokens.length <= 1, `Invariant 1: ${tokens} are unlocked at the same time`);
}

/**
 * Checks the order of register, save and lift at each effect, because it is not visible after the
 * step. The store catches what a fake throws, so violations are collected and asserted later.
 */
function watchUnlockOrder(services: FakeServices) {
  const violations: string[] = [];
  const getRelock = () => services.screenTime.getState().snapshot.unlock;
  let storedUnlocks: Unlock[] = [];

  function isRelockOfLastUnlock() {
    const [relock, unlock] = [getRelock(), storedUnlocks.at(-1)];
    if (!relock || !unlock) return false;
    return relock.token === unlock.appToken && relock.startedAt === Date.parse(unlock.startedAt);
  }

  services.storage.onChange(() => {
    const previousCount = storedUnlocks.length;
    storedUnlocks = readStoredUnlocks(services);
    if (storedUnlocks.length > previousCount && !isRelockOfLastUnlock()) {
      violations.push('an unlock was saved before its relock was registered');
    }
  });
  services.screenTime.onChange(() => {
    if (getRelock()?.isLifted && !isRelockOfLastUnlock()) {
      violations.push('a lock was lifted before its unlock was saved');
    }
  });
  return () => assert.ok(violations.length === 0, `Invariant 2: ${violations[0]}`);
}

function assertLockedDuringRestriction(simulation: Simulation) {
  if (!isRestricted(simulation.model, simulation.nowMs)) return;
  const tokens = getUnshieldedTokens(simulation);
  assert.ok(tokens.length === 0, `Invariant 3: ${tokens} is unlocked during a restriction`);
}

function assertRelocked(simulation: Simulation) {
  const unlockedToken = getUnlockedToken(simulation.model, simulation.nowMs);
  const tokens = getUnshieldedTokens(simulation).filter((token) => token !== unlockedToken);
  assert.ok(tokens.length === 0, `Invariant 4: ${tokens} is unshielded without an unlock`);
}

/** Holds directly after a reconcile or a monitor callback. */
export function assertExactShields({ model, nowMs, app }: Simulation) {
  if (!model.isAuthorized) return;
  assertEqual('Invariant 4: shields', app.shieldedTokens.sort(), getExpectedShields(model, nowMs));
}

function assertStateMatchesModel({ model, nowMs, app }: Simulation) {
  assertEqual('Invariant 5: state', convertToModel(app.collections), model);
  assertEqual('Focus Fire level', app.collections.focusFire.level, getExpectedLevel(model, nowMs));
}

function assertStorageMatchesState({ app, services }: Simulation) {
  // The storage is empty from a first launch or a reset until the next action.
  if (!app.collections.settings.onboarded && services.storage.values.size === 0) return;
  for (const [name, data] of Object.entries(app.collections)) {
    const text = services.storage.values.get(`thrice.${name}`);
    assertEqual(`Invariant 5: stored ${name}`, text, JSON.stringify({ version: 1, data }));
  }
}

/** Prefixes the diff with `label`; a `message` argument would replace the diff. */
function assertEqual(label: string, actual: unknown, expected: unknown) {
  try {
    assert.deepEqual(actual, expected);
  } catch (error) {
    throw new Error(`${label}: ${(error as Error).message}`);
  }
}

/** Returns the function that asserts the five invariants after a step. */
export function watchInvariants(simulation: Simulation) {
  const assertUnlockOrder = watchUnlockOrder(simulation.services);
  return () => {
    assertUnlockLimits(simulation);
    assertUnlockOrder();
    assertLockedDuringRestriction(simulation);
    assertRelocked(simulation);
    if (!simulation.isAppOpen) return;
    assertExactShields(simulation);
    assertStateMatchesModel(simulation);
    assertStorageMatchesState(simulation);
  };
}
