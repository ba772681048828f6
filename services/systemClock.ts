import type { Clock } from './clock';

/** `setTimeout` stores its delay in a signed 32-bit integer. */
const MAX_DELAY_MS = 2 ** 31 - 1;

export const systemClock: Clock = {
  getNow: () => new Date(),
  getMonotonicMs: () => performance.now(),
  setTimer: (deadline, callback) => {
    let timeoutId = startTimeout();

    function startTimeout(): ReturnType<typeof setTimeout> {
      const delayMs = Math.max(0, deadline.getTime() - Date.now());
      return setTimeout(handleTimeout, Math.min(delayMs, MAX_DELAY_MS));
    }

    // `setTimeout` measures elapsed time, so it fires early when the device's time moves back.
    function handleTimeout(): void {
      if (Date.now() < deadline.getTime()) {
        timeoutId = startTimeout();
      } else {
        callback();
      }
    }

    return () => clearTimeout(timeoutId);
  },
};
