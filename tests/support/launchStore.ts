import { setImmediate } from 'node:timers/promises';

import { createFakeServices, terminateApp, type FakeServices } from '@/dev/fakeServices';
import { requestAuthorization } from '@/store/actions/permissions';
import { saveSelection } from '@/store/actions/selection';
import {
  createAppStore,
  type AppStore,
  type AppThunk,
  type RootState,
} from '@/store/createAppStore';
import { selectCollections, selectRemainingLives } from '@/store/selectors';
import { startStore } from '@/store/startStore';

import { createInterruptibleProcess } from './interruption';
import { LOCKED_TOKENS, NOW } from './records';

/** Resolves after every pending promise of the store; the fakes use no real timer. */
export function waitForIdle() {
  return setImmediate();
}

/** The real store on fake services, which outlive its process as the platform does. */
export class StoreHarness {
  private store!: AppStore;

  constructor(readonly services: FakeServices) {}

  get collections() {
    return this.select(selectCollections);
  }

  get remainingLives() {
    return this.select(selectRemainingLives);
  }

  get status() {
    return this.store.getState().status;
  }

  get shieldedTokens() {
    return this.services.screenTime.getShieldedTokens();
  }

  select<Result>(selector: (state: RootState) => Result) {
    return selector(this.store.getState());
  }

  dispatch<Result>(thunk: AppThunk<Result>) {
    return this.store.dispatch(thunk);
  }

  /** Starts a new process. `processServices` lets a test intercept its platform calls. */
  async launch(processServices = this.services) {
    this.terminate();
    this.services.clock.setAppSuspended(false);
    this.store = createAppStore(processServices);
    startStore(this.store, processServices);
    await waitForIdle();
  }

  terminate() {
    terminateApp(this.services);
  }

  /** Kills the process after `thunk` has made `effectCount` writes and native calls. */
  async interruptAction(thunk: AppThunk, effectCount: number) {
    const appProcess = createInterruptibleProcess(this.services);
    await this.launch(appProcess.services);
    appProcess.stopAfter(effectCount);
    void this.dispatch(thunk);
    await waitForIdle();
    this.terminate();
  }

  enterBackground() {
    this.services.device.setForeground(false);
    this.services.clock.setAppSuspended(true);
  }

  async enterForeground() {
    this.services.clock.setAppSuspended(false);
    this.services.device.setForeground(true);
    await waitForIdle();
  }

  async advanceSeconds(durationSec: number) {
    this.services.clock.advance(durationSec * 1000);
    await waitForIdle();
  }

  advanceMinutes(durationMin: number) {
    return this.advanceSeconds(durationMin * 60);
  }

  /** Lets time elapse until `localTime`, such as `2026-03-12T00:00`. */
  async advanceTo(localTime: string) {
    const { clock } = this.services;
    clock.advance(new Date(localTime).getTime() - clock.getNow().getTime());
    await waitForIdle();
  }

  /** Changes the device's time, as the user can in Settings. */
  async setClock(time: string | number) {
    this.services.clock.setTime(new Date(time));
    await waitForIdle();
  }
}

export async function launchStore(services = createFakeServices(NOW)) {
  const app = new StoreHarness(services);
  await app.launch();
  return app;
}

/** Launches a fresh install at `time`, grants authorization and locks `LOCKED_TOKENS`. */
export async function launchOnboardedStore(time: string | Date = NOW) {
  const app = await launchStore(createFakeServices(new Date(time)));
  await app.dispatch(requestAuthorization());
  await app.dispatch(saveSelection(LOCKED_TOKENS));
  return app;
}
