import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { useServices } from '@/context/ServicesContext';
import type { Unsubscribe } from '@/services/subscription';

/**
 * Returns the time in milliseconds, rounded down to a multiple of `stepMs` from `originMs`. The
 * calling component renders once per step, and only while its screen is focused.
 */
export function useCurrentTime(stepMs: number, originMs = 0): number {
  const { clock } = useServices();
  const store = useStore();
  const isFocused = useIsFocused();

  function getRoundedTime(): number {
    return originMs + Math.floor((clock.getNow().getTime() - originMs) / stepMs) * stepMs;
  }

  function subscribeToTicks(onTick: () => void): Unsubscribe {
    if (!isFocused) return () => {};
    let cancelTimer: Unsubscribe | undefined;
    const restartTimer = (): void => {
      cancelTimer?.();
      cancelTimer = clock.setTimer(new Date(getRoundedTime() + stepMs), restartTimer);
      onTick();
    };
    restartTimer();
    // The store updates after a clock change or a return from the background.
    const unsubscribe = store.subscribe(restartTimer);
    return () => {
      unsubscribe();
      cancelTimer?.();
    };
  }

  return useSyncExternalStore(subscribeToTicks, getRoundedTime);
}
