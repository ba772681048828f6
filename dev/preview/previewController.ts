import { millisecondsInSecond } from 'date-fns/constants';

import type { Collections } from '@/domain/records';

import { Emitter } from '../emitter';
import { type FakeServices, terminateApp, uninstallApp } from '../fakeServices';
import { type SampleDataOptions, writeSampleData } from '../sampleData';
import { type Faults, getFaults, setFaults } from './faults';
import { saveServices } from './persistence';
import {
  type ForegroundApp,
  getServicesState,
  type PreviewState,
  type ScreenState,
} from './previewState';

const CLOSED_APP_SCREEN: ScreenState = {
  launchId: null,
  foregroundApp: { kind: 'thrice' },
  pickerInitialIds: null,
  bannerNotification: null,
  areControlsOpen: false,
};

/** Simulates the iPhone around the app: its process, the foreground app and the system's views. */
export class PreviewController {
  private launchCount = 1;
  private screen: ScreenState = { ...CLOSED_APP_SCREEN, launchId: this.launchCount };
  private state: PreviewState;
  private resolvePicker: ((sampleAppIds: string[] | null) => void) | null = null;
  private saveTimeoutId = 0;
  private readonly changes = new Emitter();

  readonly subscribe = this.changes.subscribe;
  readonly getState = (): PreviewState => this.state;

  constructor(readonly services: FakeServices) {
    const { clock, storage, screenTime, billing, notifications, device } = services;
    this.state = { ...this.screen, ...getServicesState(services) };

    for (const service of [clock, storage, screenTime, billing, notifications]) {
      service.onChange(() => this.handleServicesChange());
    }
    notifications.onDeliver((bannerNotification) => this.updateScreen({ bannerNotification }));
    device.onOpenSettings(() => this.openSettings());
    screenTime.setPickerHandler((initialIds) => this.openPicker(initialIds));
    setInterval(() => this.refreshState(), millisecondsInSecond);
  }

  relaunchApp(): void {
    this.closeApp();
    this.launchApp();
  }

  /** Keeps the store's purchase, the clock and the answers to the system prompts. */
  async reinstallApp(): Promise<void> {
    this.closeApp();
    await uninstallApp(this.services);
    this.launchApp();
  }

  async loadSampleData(
    options: SampleDataOptions,
    overrides?: Partial<Collections>,
  ): Promise<void> {
    this.closeApp();
    await uninstallApp(this.services);
    await this.services.notifications.requestPermission();
    await writeSampleData(this.services, options, overrides);
    this.launchApp();
  }

  openSampleApp(sampleAppId: string): void {
    this.setForegroundApp({ kind: 'sampleApp', sampleAppId });
  }

  openSettings(): void {
    this.setForegroundApp({ kind: 'settings' });
  }

  openThrice(): void {
    this.setForegroundApp({ kind: 'thrice' });
  }

  /** A user can revoke access only in Settings, so the app leaves the foreground and returns. */
  revokeAuthorization(): void {
    this.openSettings();
    this.services.screenTime.revokeAuthorization();
    this.openThrice();
  }

  openNotification(): void {
    this.dismissBanner();
    this.openThrice();
    this.services.notifications.openNotification();
  }

  readonly dismissBanner = (): void => {
    this.updateScreen({ bannerNotification: null });
  };

  closePicker(sampleAppIds: string[] | null): void {
    this.updateScreen({ pickerInitialIds: null });
    this.resolvePicker?.(sampleAppIds);
  }

  setControlsOpen(areControlsOpen: boolean): void {
    this.updateScreen({ areControlsOpen });
  }

  updateFaults(changes: Partial<Faults>): void {
    setFaults(this.services, { ...getFaults(this.services), ...changes });
    this.handleServicesChange();
  }

  setScreenReaderEnabled(isEnabled: boolean): void {
    this.services.device.setScreenReaderEnabled(isEnabled);
    this.handleServicesChange();
  }

  private closeApp(): void {
    terminateApp(this.services);
    this.updateScreen(CLOSED_APP_SCREEN);
  }

  private launchApp(): void {
    this.launchCount += 1;
    this.services.clock.setAppSuspended(false);
    this.updateScreen({ launchId: this.launchCount });
  }

  private openPicker(pickerInitialIds: string[]): Promise<string[] | null> {
    this.updateScreen({ pickerInitialIds });
    return new Promise((resolve) => {
      this.resolvePicker = resolve;
    });
  }

  private setForegroundApp(foregroundApp: ForegroundApp): void {
    const wasForeground = this.screen.foregroundApp.kind === 'thrice';
    const isForeground = foregroundApp.kind === 'thrice';
    this.updateScreen({ foregroundApp, areControlsOpen: false });
    if (isForeground === wasForeground) return;
    this.services.clock.setAppSuspended(!isForeground);
    this.services.device.setForeground(isForeground);
  }

  private updateScreen(changes: Partial<ScreenState>): void {
    this.screen = { ...this.screen, ...changes };
    this.refreshState();
  }

  private handleServicesChange(): void {
    this.refreshState();
    // One user action changes the services many times; save once, after the last change.
    window.clearTimeout(this.saveTimeoutId);
    this.saveTimeoutId = window.setTimeout(() => saveServices(this.services));
  }

  private refreshState(): void {
    const state = { ...this.screen, ...getServicesState(this.services) };
    if (JSON.stringify(state) === JSON.stringify(this.state)) return;
    this.state = state;
    this.changes.emit();
  }
}
