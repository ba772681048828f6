import { minutesInDay } from 'date-fns/constants';

import { CHALLENGE_TYPES } from '@/domain/challenge';
import { QUESTION_COUNT, VERDICTS } from '@/domain/cookedCheck';
import { LIVES_PER_DAY } from '@/domain/dayRecord';
import { MAX_LEVEL, TIER_NAMES } from '@/domain/focusFire';
import { DIFFICULTIES, MAX_FOCUS_MIN, MIN_FOCUS_MIN } from '@/domain/focusSession';
import type * as Records from '@/domain/records';
import { UNLOCK_DURATIONS_MIN } from '@/domain/unlock';

import {
  isBoolean,
  isString,
  matchArray,
  matchInteger,
  matchJson,
  matchNullable,
  matchObject,
  matchOneOf,
  matchPattern,
  matchSortedArray,
  type Validator,
} from './validators';

const DATE_PATTERN = '\\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\\d|3[01])';
const TIME_PATTERN = '(?:[01]\\d|2[0-3]):[0-5]\\d:[0-5]\\d\\.\\d{3}Z';

const isDateKey = matchPattern(new RegExp(`^${DATE_PATTERN}$`));
const isDateTime = matchPattern(new RegExp(`^${DATE_PATTERN}T${TIME_PATTERN}$`));
const isToken = matchPattern(/^(?:app|web):/);
const isSelectionToken = matchJson(matchArray(isToken));
const isCount = matchInteger(0, Infinity);
const isLevel = matchInteger(0, MAX_LEVEL);
const isMinuteOfDay = matchInteger(0, minutesInDay - 1);

/**
 * The key order is the write order. A collection precedes those that are derived from it, and
 * `settings` is last, so reconciling repeats whatever an interruption left unwritten.
 */
export const COLLECTION_VALIDATORS: Record<Records.CollectionName, Validator> = {
  selection: matchObject<Records.LockedSelection>({
    id: isString,
    selectionToken: isSelectionToken,
    appCount: isCount,
    updatedAt: isDateTime,
    entries: matchArray(
      matchObject<Records.LockedEntry>({
        token: isToken,
        addedAt: isDateTime,
        deselectedDate: matchNullable(isDateKey),
      }),
    ),
  }),
  schedules: matchArray(
    matchObject<Records.Schedule>({
      id: isString,
      name: isString,
      days: matchArray(matchInteger(0, 6)),
      startMin: isMinuteOfDay,
      endMin: isMinuteOfDay,
      appSelectionToken: matchNullable(isSelectionToken),
      enabled: isBoolean,
      createdAt: isDateTime,
      updatedAt: isDateTime,
    }),
  ),
  unlocks: matchArray(
    matchObject<Records.Unlock>({
      id: isString,
      date: isDateKey,
      appToken: isToken,
      durationMin: matchOneOf(UNLOCK_DURATIONS_MIN),
      startedAt: isDateTime,
      endsAt: isDateTime,
      state: matchOneOf(['active', 'expired']),
      challengeType: matchOneOf(CHALLENGE_TYPES),
      lifeNumber: matchInteger(1, LIVES_PER_DAY),
    }),
  ),
  focusSessions: matchArray(
    matchObject<Records.FocusSession>({
      id: isString,
      difficulty: matchOneOf(DIFFICULTIES),
      durationMin: matchInteger(MIN_FOCUS_MIN, MAX_FOCUS_MIN),
      startedAt: isDateTime,
      endsAt: isDateTime,
      state: matchOneOf(['running', 'completed', 'cancelled']),
      cancelledAt: matchNullable(isDateTime),
    }),
  ),
  dayRecords: matchSortedArray<Records.DayRecord>(
    matchObject<Records.DayRecord>({
      date: isDateKey,
      livesTotal: matchOneOf([LIVES_PER_DAY]),
      livesUsed: matchInteger(0, LIVES_PER_DAY),
      closed: isBoolean,
      cancelledUnlockCount: isCount,
    }),
    (record) => record.date,
  ),
  focusFire: matchObject<Records.FocusFire>({
    level: isLevel,
    tierName: matchOneOf(TIER_NAMES),
    lastEvaluatedDate: isDateKey,
  }),
  cookedChecks: matchArray(
    matchObject<Records.CookedCheck>({
      id: isString,
      date: isDateTime,
      answers: matchArray(isBoolean),
      score: matchInteger(0, QUESTION_COUNT),
      verdict: matchOneOf(VERDICTS),
    }),
  ),
  entitlement: matchObject<Records.Entitlement>({
    premium: isBoolean,
    productId: matchNullable(isString),
    verifiedAt: matchNullable(isString),
  }),
  settings: matchObject<Records.Settings>({
    onboarded: isBoolean,
    authorizationStatus: matchOneOf(['approved', 'denied', 'notDetermined']),
    defaultUnlockMin: matchOneOf(UNLOCK_DURATIONS_MIN),
    startDate: isDateKey,
    challengeType: matchOneOf(CHALLENGE_TYPES),
    acknowledgedLevel: isLevel,
    acknowledgedFocusSessionId: matchNullable(isString),
    isNotificationPromptDismissed: isBoolean,
  }),
};
