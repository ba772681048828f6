import { getDateKey } from '@/domain/dateKey';
import { LIVES_PER_DAY } from '@/domain/dayRecord';
import type { DateKey, Token } from '@/domain/records';
import { countTokens, MAX_TOKENS_PER_KIND } from '@/domain/tokens';
import { findFirstTimeOutside, isWithinRanges } from '@/domain/weekRanges';
import { type PublishedSchedule, ScreenTimeError } from '@/services/screenTime';

/** iOS can deliver a monitor callback this long before its deadline. */
const CALLBACK_TOLERANCE_MS = 2000;

/** iOS allows 20 activities; midnight and the relock reserve the others. */
const MAX_SCHEDULE_ACTIVITIES = 16;

interface SnapshotUnlock {
  token: Token;
  startedAt: number;
  endsAt: number;
  isLifted: boolean;
}

/** The data that the app shares with its extensions. Instants are epoch milliseconds. */
export interface LockSnapshot {
  lockedTokens: Token[];
  unlock: SnapshotUnlock | null;
  focusSessionEndsAt: number | null;
  schedules: PublishedSchedule[];
  lives: { date: DateKey | null; livesUsed: number; livesTotal: number };
}

export type ShieldContent =
  | { kind: 'restriction'; name: string }
  | { kind: 'livesRemaining'; remainingLives: number }
  | { kind: 'noLives' };

export const EMPTY_SNAPSHOT: LockSnapshot = {
  lockedTokens: [],
  unlock: null,
  focusSessionEndsAt: null,
  schedules: [],
  lives: { date: null, livesUsed: 0, livesTotal: LIVES_PER_DAY },
};

export function getShieldedTokens(snapshot: LockSnapshot, now: Date): Token[] {
  const scheduleTokens = getActiveSchedules(snapshot, now).flatMap((schedule) => schedule.tokens);
  const unlockedToken = getUnlockedToken(snapshot, now);
  return Array.from(new Set(snapshot.lockedTokens.concat(scheduleTokens))).filter(
    (token) => token !== unlockedToken,
  );
}

export function getShieldContent(snapshot: LockSnapshot, now: Date): ShieldContent {
  const name = getRestrictionName(snapshot, now);
  if (name !== null) return { kind: 'restriction', name };

  const { date, livesUsed, livesTotal } = snapshot.lives;
  const remainingLives = date === getDateKey(now) ? livesTotal - livesUsed : livesTotal;
  return remainingLives > 0 ? { kind: 'livesRemaining', remainingLives } : { kind: 'noLives' };
}

/** Returns the schedules that change shields, and so need a monitored activity. */
export function getMonitoredSchedules(snapshot: LockSnapshot): PublishedSchedule[] {
  return snapshot.schedules.filter((schedule) => schedule.tokens.length > 0);
}

export function assertWithinLimits(snapshot: LockSnapshot): void {
  const schedules = getMonitoredSchedules(snapshot);
  const { appCount, websiteCount } = countTokens(
    snapshot.lockedTokens.concat(schedules.flatMap((schedule) => schedule.tokens)),
  );
  if (Math.max(appCount, websiteCount) > MAX_TOKENS_PER_KIND) {
    throw new ScreenTimeError(
      'tokenLimitExceeded',
      `appCount and websiteCount must be at most ${MAX_TOKENS_PER_KIND}; received ${appCount} and ${websiteCount}`,
    );
  }

  const rangeCount = new Set(schedules.map(({ startMin, endMin }) => `${startMin}-${endMin}`)).size;
  if (rangeCount > MAX_SCHEDULE_ACTIVITIES) {
    throw new ScreenTimeError(
      'activityLimitExceeded',
      `rangeCount must be at most ${MAX_SCHEDULE_ACTIVITIES}; received ${rangeCount}`,
    );
  }
}

function getEffectiveTime(now: Date): Date {
  return new Date(now.getTime() + CALLBACK_TOLERANCE_MS);
}

function getActiveSchedules(snapshot: LockSnapshot, now: Date): PublishedSchedule[] {
  const effectiveTime = getEffectiveTime(now);
  return snapshot.schedules.filter((schedule) => isWithinRanges(schedule.ranges, effectiveTime));
}

function isFocusSessionRunning({ focusSessionEndsAt }: LockSnapshot, now: Date): boolean {
  return focusSessionEndsAt !== null && getEffectiveTime(now).getTime() < focusSessionEndsAt;
}

function getUnlockedToken(snapshot: LockSnapshot, now: Date): Token | null {
  const { unlock } = snapshot;
  if (!unlock?.isLifted) return null;
  const isRunning =
    unlock.startedAt <= now.getTime() && getEffectiveTime(now).getTime() < unlock.endsAt;
  const isRestricted =
    isFocusSessionRunning(snapshot, now) || getActiveSchedules(snapshot, now).length > 0;
  return isRunning && !isRestricted ? unlock.token : null;
}

function getRestrictionName(snapshot: LockSnapshot, now: Date): string | null {
  if (isFocusSessionRunning(snapshot, now)) return 'Focus session';

  const schedules = getActiveSchedules(snapshot, now);
  const endTimesMs = schedules.map(
    ({ ranges }) => findFirstTimeOutside(ranges, getEffectiveTime(now))?.getTime() ?? Infinity,
  );
  return schedules[endTimesMs.indexOf(Math.max(...endTimesMs))]?.name ?? null;
}
