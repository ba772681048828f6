import type { Clock } from '@/services/clock';
import type { Unsubscribe } from '@/services/subscription';

import { Emitter } from './emitter';

interface Timer {
  deadlineMs: number;
  callback: () => void;
}

/** A clock that moves only through `advance` and `setTime`. */
export class FakeClock implements Clock {
  isAppSuspended = false;

  private timeMs: number;
  private monotonicMs = 0;
  private readonly appTimers = new Set<Timer>();
  private readonly systemTimers = new Set<Timer>();
  private readonly changes = new Emitter();
  private readonly jumps = new Emitter();

  /** Subscribes to every `advance` and `setTime`. */
  readonly onChange = this.changes.subscribe;
  /** Subscribes to `setTime` only. */
  readonly onJump = this.jumps.subscribe;

  constructor(initialTime: Date) {
    this.timeMs = initialTime.getTime();
  }

  getNow(): Date {
    return new Date(this.timeMs);
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  setTimer(deadline: Date, callback: () => void): Unsubscribe {
    return this.addTimer(this.appTimers, deadline, callback);
  }

  /** Sets a timer that belongs to iOS, so it also fires while the app is suspended or closed. */
  setSystemTimer(deadline: Date, callback: () => void): Unsubscribe {
    return this.addTimer(this.systemTimers, deadline, callback);
  }

  /** Lets `durationMs` elapse. Each due timer fires with the clock at its deadline. */
  advance(durationMs: number): void {
    if (!(durationMs >= 0)) {
      throw new RangeError(`durationMs must be 0 or more; received ${durationMs}`);
    }
    this.runTimers(durationMs);
    this.changes.emit();
  }

  /** Changes the device's time, as the user can in Settings. Due timers fire after the change. */
  setTime(time: Date): void {
    // A difference, because a subclass can add an offset in `getNow`.
    this.timeMs += time.getTime() - this.getNow().getTime();
    this.runTimers(0);
    this.jumps.emit();
    this.changes.emit();
  }

  /** Defers the app's timers while `isSuspended`, as iOS does for an app in the background. */
  setAppSuspended(isSuspended: boolean): void {
    this.isAppSuspended = isSuspended;
    this.runTimers(0);
  }

  /** Drops the app's timers, as the end of its process does. */
  clearTimers(): void {
    this.appTimers.clear();
  }

  protected runTimers(durationMs: number): void {
    let remainingMs = durationMs;
    for (let timer = this.findNextTimer(); timer; timer = this.findNextTimer()) {
      const delayMs = Math.max(0, timer.deadlineMs - this.getNow().getTime());
      if (delayMs > remainingMs) break;
      this.addElapsedTime(delayMs);
      remainingMs -= delayMs;
      this.appTimers.delete(timer);
      this.systemTimers.delete(timer);
      timer.callback();
    }
    this.addElapsedTime(remainingMs);
  }

  private addElapsedTime(durationMs: number): void {
    this.timeMs += durationMs;
    this.monotonicMs += durationMs;
  }

  private addTimer(timers: Set<Timer>, deadline: Date, callback: () => void): Unsubscribe {
    const timer = { deadlineMs: deadline.getTime(), callback };
    timers.add(timer);
    if (deadline <= this.getNow()) void Promise.resolve().then(() => this.runTimers(0));
    return () => {
      timers.delete(timer);
    };
  }

  /** For equal deadlines, system timers come first, then creation order. */
  private findNextTimer(): Timer | undefined {
    const timers = [...this.systemTimers, ...(this.isAppSuspended ? [] : this.appTimers)];
    return timers.sort((first, second) => first.deadlineMs - second.deadlineMs)[0];
  }
}
