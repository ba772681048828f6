import type { Unsubscribe } from '@/services/subscription';

import type { FakeClock } from '../clock.fake';
import { Emitter } from '../emitter';
import { getNextDailyTime, MIDNIGHT_MIN } from './activityMonitor.fake';

/** Returns an emitter that fires at each midnight and clock jump, unless the app is suspended. */
export function createDayEndEmitter(clock: FakeClock): Emitter {
  const emitter = new Emitter();
  let cancelTimer: Unsubscribe;

  function setMidnightTimer(): void {
    cancelTimer = clock.setSystemTimer(getNextDailyTime(MIDNIGHT_MIN, clock.getNow()), emitDayEnd);
  }

  function emitDayEnd(): void {
    cancelTimer();
    setMidnightTimer();
    if (!clock.isAppSuspended) emitter.emit();
  }

  setMidnightTimer();
  clock.onJump(emitDayEnd);
  return emitter;
}
