import type { Unsubscribe } from './subscription';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  deliverAt: Date;
}

/** Local notifications. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Cancels every pending notification, then schedules `notifications`. */
  replaceScheduled(notifications: ScheduledNotification[]): Promise<void>;
  /** Calls `listener` when the user opens a notification, including one that launched the app. */
  onOpen(listener: () => void): Unsubscribe;
}
