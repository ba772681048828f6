import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/services/notifications';
import type { Unsubscribe } from '@/services/subscription';

import type { FakeClock } from './clock.fake';
import { Emitter } from './emitter';

export type PermissionAnswer = Exclude<NotificationPermission, 'undetermined'>;

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt, which iOS shows only once. */
  permissionAnswer: PermissionAnswer = 'granted';
  scheduled: ScheduledNotification[] = [];
  /** In delivery order. A notification replaces an earlier one with the same id. */
  delivered: ScheduledNotification[] = [];

  private hasLaunchNotification = false;
  private cancelTimers: Unsubscribe[] = [];
  private readonly opens = new Emitter();
  private readonly deliveries = new Emitter<ScheduledNotification>();
  private readonly changes = new Emitter();

  readonly onDeliver = this.deliveries.subscribe;
  readonly onChange = this.changes.subscribe;

  constructor(private readonly clock: FakeClock) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.setPermission(this.permissionAnswer);
    return this.permission;
  }

  async replaceScheduled(notifications: ScheduledNotification[]): Promise<void> {
    for (const cancelTimer of this.cancelTimers) cancelTimer();
    this.scheduled = notifications;
    this.cancelTimers = notifications.map((notification) =>
      this.clock.setSystemTimer(notification.deliverAt, () =>
        this.deliverNotification(notification),
      ),
    );
    this.changes.emit();
  }

  onOpen(listener: () => void): Unsubscribe {
    if (this.hasLaunchNotification) {
      this.hasLaunchNotification = false;
      void Promise.resolve().then(() => this.opens.emit());
    }
    return this.opens.subscribe(listener);
  }

  // The methods below control the fake and are not part of `Notifications`.

  /** Changes the permission, as the user can in Settings. */
  setPermission(permission: NotificationPermission): void {
    this.permission = permission;
    this.changes.emit();
  }

  setPermissionAnswer(answer: PermissionAnswer): void {
    this.permissionAnswer = answer;
    this.changes.emit();
  }

  /** Posts the notification that the shield's button sends. */
  postShieldNotification(): void {
    this.deliverNotification({
      id: 'shield',
      title: 'Open Thrice to unlock',
      body: 'Tap here, then choose the app you need.',
      deliverAt: this.clock.getNow(),
    });
  }

  /** Taps a notification. If the app is closed, its next `onOpen` listener receives the tap. */
  openNotification(): void {
    this.hasLaunchNotification = !this.opens.hasListeners();
    this.opens.emit();
  }

  removeAppListeners(): void {
    this.opens.removeListeners();
  }

  private deliverNotification(notification: ScheduledNotification): void {
    this.scheduled = this.scheduled.filter(({ id }) => id !== notification.id);
    if (this.permission === 'granted') {
      this.delivered = [...this.delivered.filter(({ id }) => id !== notification.id), notification];
      this.deliveries.emit(notification);
    }
    this.changes.emit();
  }
}
