import type { AuthorizationStatus, DateKey, Token } from '@/domain/records';
import type { MinuteRange } from '@/domain/weekRanges';

import type { Unsubscribe } from './subscription';

export const AUTHORIZATION_ERROR_CODES = [
  'refused',
  'noPasscode',
  'noAccount',
  'offline',
  'restricted',
] as const;

export const SCREEN_TIME_ERROR_CODES = [
  ...AUTHORIZATION_ERROR_CODES,
  'unauthorized',
  'tokenLimitExceeded',
  'activityLimitExceeded',
  'relockNotRegistered',
  'unknown',
] as const;

export type ScreenTimeErrorCode = (typeof SCREEN_TIME_ERROR_CODES)[number];

export class ScreenTimeError extends Error {
  override readonly name = 'ScreenTimeError';

  constructor(
    readonly code: ScreenTimeErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** An enabled schedule in the form that the extensions read. */
export interface PublishedSchedule {
  name: string;
  /** Local minute-of-week ranges. None wraps past the end of the week. */
  ranges: MinuteRange[];
  /** The schedule's own selection; empty when it uses the locked apps. */
  tokens: Token[];
  /** The daily time range, which is monitored when `tokens` is not empty. */
  startMin: number;
  endMin: number;
}

/**
 * The Screen Time bridge. A method that changes locks is idempotent: it sets one snapshot property,
 * then recomputes the shields and monitored activities. Methods reject with `ScreenTimeError`;
 * without authorization, `presentPicker`, `applyLocks`, `scheduleRelock` and `lift` reject with
 * `unauthorized`.
 */
export interface ScreenTime {
  /** Returns `denied` from a revocation until the next successful `requestAuthorization`. */
  getAuthorizationStatus(): Promise<AuthorizationStatus>;
  /** Resolves when access is granted. */
  requestAuthorization(): Promise<void>;
  /** Resolves to the picked tokens with categories expanded, or to null when cancelled. */
  presentPicker(initialTokens: Token[]): Promise<Token[] | null>;
  /** Replaces the locked tokens. A running unlock is preserved. */
  applyLocks(tokens: Token[]): Promise<void>;
  /**
   * Registers the relock of `token`. Unless the arguments equal the registered ones, the previous
   * unlock ends and `token` stays shielded until `lift`.
   */
  scheduleRelock(token: Token, endsAt: Date, startedAt: Date): Promise<void>;
  /** Unshields `token` until its relock. Rejects with `relockNotRegistered` when it has none. */
  lift(token: Token): Promise<void>;
  /** Removes the unlock, if any, and its monitored activities. */
  endUnlock(): Promise<void>;
  publishFocusSession(endsAt: Date | null): Promise<void>;
  publishSchedules(schedules: PublishedSchedule[]): Promise<void>;
  publishLives(date: DateKey, livesUsed: number, livesTotal: number): Promise<void>;
  /** Returns the number of apps and websites that the system's settings store holds. */
  getShieldedCount(): Promise<number>;
  /** Removes the snapshot, every shield and every monitored activity. Authorization is kept. */
  clearAll(): Promise<void>;
  /** Calls `listener` at midnight and when the clock or time zone changes, while the app runs. */
  onDayEnd(listener: () => void): Unsubscribe;
}
