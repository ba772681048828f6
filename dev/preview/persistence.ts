import type { IsoDateTime } from '@/domain/records';
import type { NotificationPermission, ScheduledNotification } from '@/services/notifications';

import type { BillingState } from '../billing.fake';
import { createFakeServicesWithClock, type FakeServices } from '../fakeServices';
import type { PermissionAnswer } from '../notifications.fake';
import type { ScreenTimeState } from '../screenTime.fake';
import { type Faults, getFaults, setFaults } from './faults';
import { RealTimeClock } from './realTimeClock';

const LOCAL_STORAGE_KEY = 'thrice-preview';

interface SavedServices {
  realTimeMs: number;
  previewTimeMs: number;
  storageEntries: [string, string][];
  screenTime: ScreenTimeState;
  billing: BillingState;
  notificationPermission: NotificationPermission;
  notificationAnswer: PermissionAnswer;
  scheduledNotifications: (Omit<ScheduledNotification, 'deliverAt'> & { deliverAt: IsoDateTime })[];
  hasScreenReader: boolean;
  faults: Faults;
}

/** Saves everything that an iPhone keeps while the app is closed. */
export function saveServices(services: FakeServices): void {
  const { clock, storage, screenTime, billing, notifications, device } = services;
  const saved: SavedServices = {
    realTimeMs: Date.now(),
    previewTimeMs: clock.getNow().getTime(),
    storageEntries: [...storage.values],
    screenTime: screenTime.getState(),
    billing: billing.getState(),
    notificationPermission: notifications.permission,
    notificationAnswer: notifications.permissionAnswer,
    scheduledNotifications: notifications.scheduled.map((notification) => ({
      ...notification,
      deliverAt: notification.deliverAt.toISOString(),
    })),
    hasScreenReader: device.hasScreenReader,
    faults: getFaults(services),
  };
  localStorage.setItem(LOCAL_STORAGE_KEY, JSON.stringify(saved));
}

/** Creates the preview's services, in their saved state if there is one. */
export async function loadServices(): Promise<FakeServices> {
  const json = localStorage.getItem(LOCAL_STORAGE_KEY);
  if (json === null) return createFakeServicesWithClock(new RealTimeClock(new Date()));

  const saved = JSON.parse(json) as SavedServices;
  const services = createFakeServicesWithClock(new RealTimeClock(new Date(saved.previewTimeMs)));
  const { clock, storage, screenTime, billing, notifications, device } = services;
  for (const [key, value] of saved.storageEntries) storage.values.set(key, value);
  screenTime.setState(saved.screenTime);
  billing.setState(saved.billing);
  notifications.setPermission(saved.notificationPermission);
  notifications.setPermissionAnswer(saved.notificationAnswer);
  await notifications.replaceScheduled(
    saved.scheduledNotifications.map((notification) => ({
      ...notification,
      deliverAt: new Date(notification.deliverAt),
    })),
  );
  device.setScreenReaderEnabled(saved.hasScreenReader);
  setFaults(services, saved.faults);

  // Delivers the monitor callbacks and notifications that were due while the page was closed.
  clock.advance(Math.max(0, Date.now() - saved.realTimeMs));
  return services;
}
