import { millisecondsInMinute } from 'date-fns/constants';

import type { Unsubscribe } from '@/services/subscription';

import type { FakeClock } from '../clock.fake';
import { getMonitoredSchedules, type LockSnapshot } from './lockSnapshot';

export const MIDNIGHT_MIN = 0;

/** The delays of the primary and the backup relock callback after the unlock's end. */
const RELOCK_DELAYS_MS = [0, millisecondsInMinute];

/** Returns the first instant after `now` at which the wall clock reads `minuteOfDay`. */
export function getNextDailyTime(minuteOfDay: number, now: Date): Date {
  const [year, month, day] = [now.getFullYear(), now.getMonth(), now.getDate()];
  const time = new Date(year, month, day, 0, minuteOfDay);
  return time > now ? time : new Date(year, month, day + 1, 0, minuteOfDay);
}

/** The Device Activity monitor: it runs `callback` at each boundary of a monitored activity. */
export class FakeActivityMonitor {
  shouldDropNextRelock = false;
  shouldDropNextCallback = false;

  private snapshot: LockSnapshot | null = null;
  private droppedRelockEndsAt: number | null = null;
  private cancelRelockTimers: Unsubscribe[] = [];
  private cancelDailyTimer: Unsubscribe | null = null;

  constructor(
    private readonly clock: FakeClock,
    private readonly callback: () => void,
  ) {
    clock.onJump(() => this.setActivities(this.snapshot));
  }

  /** Monitors the activities that `snapshot` needs, or none when it is null. */
  setActivities(snapshot: LockSnapshot | null): void {
    this.snapshot = snapshot;
    this.setRelockTimers();
    this.setDailyTimer();
  }

  clearFaults(): void {
    this.shouldDropNextRelock = false;
    this.shouldDropNextCallback = false;
    this.droppedRelockEndsAt = null;
  }

  private setRelockTimers(): void {
    for (const cancelTimer of this.cancelRelockTimers) cancelTimer();
    if (!this.snapshot?.unlock) return;

    const { endsAt } = this.snapshot.unlock;
    this.cancelRelockTimers = RELOCK_DELAYS_MS.map((delayMs) => new Date(endsAt + delayMs))
      .filter((deadline) => deadline > this.clock.getNow())
      .map((deadline) => this.clock.setSystemTimer(deadline, () => this.deliverRelock(endsAt)));
  }

  private setDailyTimer(): void {
    this.cancelDailyTimer?.();
    if (!this.snapshot) return;

    const now = this.clock.getNow();
    const deadlinesMs = getMonitoredSchedules(this.snapshot)
      .flatMap((schedule) => [schedule.startMin, schedule.endMin])
      .concat(MIDNIGHT_MIN)
      .map((minuteOfDay) => getNextDailyTime(minuteOfDay, now).getTime());
    this.cancelDailyTimer = this.clock.setSystemTimer(new Date(Math.min(...deadlinesMs)), () => {
      this.setDailyTimer();
      this.deliverCallback();
    });
  }

  private deliverRelock(endsAt: number): void {
    if (this.shouldDropNextRelock) {
      this.shouldDropNextRelock = false;
      this.droppedRelockEndsAt = endsAt;
    }
    if (endsAt !== this.droppedRelockEndsAt) this.deliverCallback();
  }

  private deliverCallback(): void {
    if (this.shouldDropNextCallback) {
      this.shouldDropNextCallback = false;
    } else {
      this.callback();
    }
  }
}
