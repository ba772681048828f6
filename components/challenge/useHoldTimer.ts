import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { HOLD_DURATION_SEC } from '@/domain/challenge';
import { playHaptic } from '@/utils/haptics';

const HOLD_DURATION_MS = HOLD_DURATION_SEC * millisecondsInSecond;

interface HoldTimer {
  isHolding: boolean;
  remainingSec: number;
  startHold: () => void;
  cancelHold: () => void;
}

/** Measures the hold on the monotonic clock, so changing the device's time cannot shorten it. */
export function useHoldTimer(onComplete: () => void): HoldTimer {
  const { clock, device } = useServices();
  const [hold, setHold] = useState<{ startMs: number; elapsedMs: number } | null>(null);
  const completeHold = useEffectEvent(onComplete);

  useEffect(() => device.onForegroundChange(() => setHold(null)), [device]);

  useEffect(() => {
    if (!hold || hold.elapsedMs >= HOLD_DURATION_MS) return;
    const delayMs = millisecondsInSecond - (hold.elapsedMs % millisecondsInSecond);
    return clock.setTimer(new Date(clock.getNow().getTime() + delayMs), () => {
      const elapsedMs = Math.min(clock.getMonotonicMs() - hold.startMs, HOLD_DURATION_MS);
      setHold({ ...hold, elapsedMs });
      if (elapsedMs === HOLD_DURATION_MS) completeHold();
      else playHaptic('tick');
    });
  }, [clock, hold]);

  return {
    isHolding: hold !== null,
    remainingSec: HOLD_DURATION_SEC - Math.floor((hold?.elapsedMs ?? 0) / millisecondsInSecond),
    startHold: () => setHold({ startMs: clock.getMonotonicMs(), elapsedMs: 0 }),
    cancelHold: () => setHold(null),
  };
}
