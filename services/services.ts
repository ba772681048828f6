import type { ComponentType } from 'react';

import type { RandomSource } from '@/domain/random';

import type { AppIconProps, AppNameProps } from './appLabel';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Device } from './device';
import type { Notifications } from './notifications';
import type { ScreenTime } from './screenTime';
import type { KeyValueStorage } from './storage';

/** Everything that the app needs from the platform. Each entry point builds one. */
export interface Services {
  screenTime: ScreenTime;
  billing: Billing;
  notifications: Notifications;
  storage: KeyValueStorage;
  clock: Clock;
  device: Device;
  getRandomNumber: RandomSource;
  AppIcon: ComponentType<AppIconProps>;
  AppName: ComponentType<AppNameProps>;
}
