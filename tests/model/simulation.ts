import { createFakeServices } from '@/dev/fakeServices';

import type { Action } from './actions';
import { EMPTY_MODEL, reconcileModel } from './model';
import { createInterruptibleProcess } from '../support/interruption';
import { StoreHarness } from '../support/launchStore';

/** The real store and the model that predicts it. */
export class Simulation {
  readonly services;
  readonly app;
  process;
  model = EMPTY_MODEL;
  isAppOpen = false;

  constructor(
    startTime: Date,
    readonly recordEvent: (eventName: string) => void,
  ) {
    this.services = createFakeServices(startTime);
    this.app = new StoreHarness(this.services);
    this.process = createInterruptibleProcess(this.services);
  }

  get nowMs() {
    return this.services.clock.getNow().getTime();
  }

  /** Starts a new process, which stops after `maxEffectCount` writes and native calls. */
  async launchApp(maxEffectCount = Infinity) {
    this.process = createInterruptibleProcess(this.services);
    this.process.stopAfter(maxEffectCount);
    await this.app.launch(this.process.services);
    this.isAppOpen = true;
    this.updateModelTime();
  }

  async openApp() {
    if (!this.isAppOpen) await this.launchApp();
  }

  closeApp() {
    this.app.terminate();
    this.isAppOpen = false;
  }

  updateModelTime() {
    if (this.isAppOpen) this.model = reconcileModel(this.model, this.nowMs);
  }

  /** Returns the thunk of `action` and its predicted result, without running it. */
  prepareAction(action: Action) {
    const getToken = (sampleAppId: string) => this.services.screenTime.getToken(sampleAppId);
    const { thunk, nextModel } = action(this.model, this.nowMs, getToken);
    return { thunk, nextModel: nextModel && reconcileModel(nextModel, this.nowMs) };
  }
}
