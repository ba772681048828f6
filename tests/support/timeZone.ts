import * as fc from 'fast-check';

const MINUTE_MS = 60_000;
const DAY_MS = 1440 * MINUTE_MS;

const YEAR_START_MS = Date.UTC(2026, 0, 1);
const YEAR_END_MS = Date.UTC(2027, 0, 1);

/** Returns the instants in 2026 at which the UTC offset of the current zone changes. */
export function findOffsetChanges() {
  const stepMs = 15 * MINUTE_MS;
  const getOffset = (timeMs: number) => new Date(timeMs).getTimezoneOffset();
  const changes = [];
  for (let timeMs = YEAR_START_MS; timeMs < YEAR_END_MS; timeMs += stepMs) {
    if (getOffset(timeMs) !== getOffset(timeMs - stepMs)) changes.push(new Date(timeMs));
  }
  return changes;
}

/** Generates instants within 2 days of the new year or of an offset change of the current zone. */
export function generateCriticalTimes() {
  const anchorsMs = [YEAR_START_MS, ...findOffsetChanges().map((change) => change.getTime())];
  return fc
    .tuple(fc.constantFrom(...anchorsMs), fc.integer({ min: -2 * DAY_MS, max: 2 * DAY_MS }))
    .map(([anchorMs, offsetMs]) => new Date(anchorMs + offsetMs));
}

/** Scans `dayCount` days minute by minute, and returns the first change of `getValue`, or null. */
export function scanForChange(from: Date, dayCount: number, getValue: (time: Date) => unknown) {
  const limitMs = new Date(from).setDate(from.getDate() + dayCount);
  const initialValue = getValue(from);
  const firstMinuteMs = (Math.floor(from.getTime() / MINUTE_MS) + 1) * MINUTE_MS;
  for (let timeMs = firstMinuteMs; timeMs <= limitMs; timeMs += MINUTE_MS) {
    if (getValue(new Date(timeMs)) !== initialValue) return new Date(timeMs);
  }
  return null;
}

declare global {
  /** Defined in files with the docblock `@jest-environment ./tests/support/timeZoneEnvironment.js`. */
  function setTimeZone(timeZone: string): void;
}
