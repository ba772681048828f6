import { MAX_FOCUS_MIN, MIN_FOCUS_MIN, roundFocusDuration } from '@/domain/focusSession';

/** A position relative to the center of the dial; `y` grows downward. */
export interface DialPoint {
  x: number;
  y: number;
}

const FULL_TURN = 2 * Math.PI;

/** One clockwise turn from the top covers 0 to the longest duration. */
export function getDialDuration({ x, y }: DialPoint): number {
  const angle = (Math.atan2(x, -y) + FULL_TURN) % FULL_TURN;
  return roundFocusDuration((angle / FULL_TURN) * MAX_FOCUS_MIN);
}

/** Stops at the limit when a drag crosses the top, instead of wrapping to the other limit. */
export function getDraggedDuration(point: DialPoint, previousMin: number): number {
  const durationMin = getDialDuration(point);
  if (Math.abs(durationMin - previousMin) <= MAX_FOCUS_MIN / 2) return durationMin;
  return previousMin > durationMin ? MAX_FOCUS_MIN : MIN_FOCUS_MIN;
}

export function getDialPoint(durationMin: number, radius: number): DialPoint {
  const angle = (durationMin / MAX_FOCUS_MIN) * FULL_TURN;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}
