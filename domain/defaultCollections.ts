import { drawChallengeType } from './challenge';
import { getDateKey } from './dateKey';
import { recordSpentLife } from './dayRecord';
import { evaluateFocusFire } from './focusFire';
import type { RandomSource } from './random';
import type { Collections } from './records';
import { createSelection } from './selection';
import { DEFAULT_UNLOCK_MIN } from './unlock';

/**
 * Supplies each collection that `stored` lacks: rebuilt from the others where they imply it, else
 * empty. On a first launch that is all of them.
 */
export function fillMissingCollections(
  stored: Partial<Collections>,
  now: Date,
  getRandomNumber: RandomSource,
): Collections {
  const currentDate = getDateKey(now);
  const selection = stored.selection ?? createSelection([], now);
  const unlocks = stored.unlocks ?? [];
  const focusSessions = stored.focusSessions ?? [];
  const dayRecords = stored.dayRecords ?? unlocks.reduce(recordSpentLife, []);
  const startDate = stored.settings?.startDate ?? dayRecords[0]?.date ?? currentDate;
  const focusFire = stored.focusFire ?? evaluateFocusFire(dayRecords, startDate, currentDate);

  return {
    selection,
    schedules: stored.schedules ?? [],
    unlocks,
    focusSessions,
    dayRecords,
    focusFire,
    cookedChecks: stored.cookedChecks ?? [],
    entitlement: stored.entitlement ?? { premium: false, productId: null, verifiedAt: null },
    settings: stored.settings ?? {
      onboarded: dayRecords.length > 0 || selection.entries.length > 0,
      authorizationStatus: 'notDetermined',
      defaultUnlockMin: DEFAULT_UNLOCK_MIN,
      startDate,
      challengeType: drawChallengeType(getRandomNumber),
      acknowledgedLevel: focusFire.level,
      acknowledgedFocusSessionId:
        focusSessions.findLast((session) => session.state === 'completed')?.id ?? null,
      isNotificationPromptDismissed: false,
    },
  };
}
