import type { Services } from '@/services/services';

/**
 * Hermes caches the time zone for the life of its runtime, and React Native never resets that
 * cache. Without a reload, days and schedules in JavaScript would disagree with the native shields.
 */
export function reloadOnTimeZoneChange(
  { device, screenTime }: Services,
  getTimeZone: () => string | null,
  reloadApp: () => Promise<void>,
): void {
  let timeZone = getTimeZone();

  function checkTimeZone(): void {
    if (getTimeZone() === timeZone) return;
    timeZone = getTimeZone();
    void reloadApp();
  }

  screenTime.onDayEnd(checkTimeZone);
  device.onForegroundChange(checkTimeZone);
}
