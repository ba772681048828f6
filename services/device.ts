import type { Unsubscribe } from './subscription';

export interface Region {
  /** A BCP 47 tag for English in the device's region, such as `en-GB`. */
  locale: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Device {
  getAppVersion(): string;
  getRegion(): Region;
  isScreenReaderEnabled(): Promise<boolean>;
  /** Opens the app's page in the system Settings. */
  openSettings(): Promise<void>;
  /** Calls `listener` with true when the app enters the foreground and false when it leaves. */
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
