import type { Unsubscribe } from './subscription';

export interface Clock {
  /** Returns the device's date and time, which the user can change. */
  getNow(): Date;
  /** Returns milliseconds from an arbitrary origin, unaffected by changes to the device's time. */
  getMonotonicMs(): number;
  /** Calls `callback` once, asynchronously, when `getNow` reaches `deadline`. */
  setTimer(deadline: Date, callback: () => void): Unsubscribe;
}
