import type { Services } from '@/services/services';

import { AppIcon, AppName } from './appLabel.fake';
import { FakeBilling } from './billing.fake';
import { FakeClock } from './clock.fake';
import { FakeDevice } from './device.fake';
import { FakeNotifications } from './notifications.fake';
import { FakeRandom } from './random.fake';
import { FakeScreenTime } from './screenTime.fake';
import { FakeStorage } from './storage.fake';

export interface FakeServices extends Services {
  screenTime: FakeScreenTime;
  billing: FakeBilling;
  notifications: FakeNotifications;
  storage: FakeStorage;
  clock: FakeClock;
  device: FakeDevice;
  /** Controls `getRandomNumber`. */
  random: FakeRandom;
}

export function createFakeServices(initialTime: Date): FakeServices {
  return createFakeServicesWithClock(new FakeClock(initialTime));
}

export function createFakeServicesWithClock(clock: FakeClock): FakeServices {
  const random = new FakeRandom();
  return {
    screenTime: new FakeScreenTime(clock),
    billing: new FakeBilling(clock),
    notifications: new FakeNotifications(clock),
    storage: new FakeStorage(),
    clock,
    device: new FakeDevice(),
    random,
    getRandomNumber: () => random.getNumber(),
    AppIcon,
    AppName,
  };
}

/** Ends the app's process before a relaunch: its timers and listeners go, and iOS's state stays. */
export function terminateApp(services: FakeServices): void {
  services.clock.clearTimers();
  services.screenTime.removeAppListeners();
  services.billing.removeAppListeners();
  services.notifications.removeAppListeners();
  services.device.removeAppListeners();
}

/** Deletes the app's data, locks and permissions. The store keeps its purchase. */
export async function uninstallApp(services: FakeServices): Promise<void> {
  const { storage, screenTime, notifications } = services;
  terminateApp(services);
  storage.clearFaults();
  storage.values.clear();
  screenTime.clearFaults();
  screenTime.revokeAuthorization();
  screenTime.setState({ authorizationStatus: 'notDetermined' });
  await screenTime.clearAll();
  notifications.setPermission('undetermined');
  await notifications.replaceScheduled([]);
}
