import type { IsoDateTime } from '@/domain/records';

import { useCurrentTime } from './useCurrentTime';

/** Returns the number of `unitMs` periods until `endsAt`, rounded up and never negative. */
export function useCountdown(endsAt: IsoDateTime, unitMs: number): number {
  const endMs = Date.parse(endsAt);
  return Math.max((endMs - useCurrentTime(unitMs, endMs)) / unitMs, 0);
}
