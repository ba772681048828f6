import type { Device, Region } from '@/services/device';
import type { Unsubscribe } from '@/services/subscription';

import { Emitter } from './emitter';

export class FakeDevice implements Device {
  region: Region = { locale: 'en-US', uses24HourClock: false, firstWeekday: 0 };
  hasScreenReader = false;
  openSettingsCount = 0;

  private readonly foregroundChanges = new Emitter<boolean>();
  private readonly settingsOpens = new Emitter();

  readonly onOpenSettings = this.settingsOpens.subscribe;

  getAppVersion(): string {
    return '1.0.0';
  }

  getRegion(): Region {
    return this.region;
  }

  async isScreenReaderEnabled(): Promise<boolean> {
    return this.hasScreenReader;
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
    this.settingsOpens.emit();
  }

  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.foregroundChanges.subscribe(listener);
  }

  // The methods below control the fake and are not part of `Device`.

  setScreenReaderEnabled(isEnabled: boolean): void {
    this.hasScreenReader = isEnabled;
  }

  setForeground(isForeground: boolean): void {
    this.foregroundChanges.emit(isForeground);
  }

  removeAppListeners(): void {
    this.foregroundChanges.removeListeners();
  }
}
