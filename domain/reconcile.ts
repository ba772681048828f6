import { addDaysToDateKey, getDateKey } from './dateKey';
import { openDay, recordSpentLife } from './dayRecord';
import { evaluateFocusFire } from './focusFire';
import { reconcileFocusSessions } from './focusSession';
import type { AuthorizationStatus, Collections, Settings } from './records';
import { getOwnTokens } from './schedule';
import { applyPendingRemovals, createSelection } from './selection';
import { encodeTokens } from './tokens';
import { reconcileUnlocks } from './unlock';

/**
 * Derives everything that follows from the stored records, the time and the authorization. It is
 * idempotent, and an unchanged collection keeps its identity, so only changed ones are written.
 */
export function reconcileCollections(
  previous: Collections,
  reportedStatus: AuthorizationStatus,
  now: Date,
): Collections {
  const isGrantedAgain =
    previous.settings.authorizationStatus === 'denied' && reportedStatus === 'approved';
  const next = isGrantedAgain ? discardVoidTokens(previous, now) : { ...previous };
  next.settings = reconcileSettings(next, reportedStatus, now);
  if (!next.settings.onboarded) return next;

  next.focusSessions = reconcileFocusSessions(next.focusSessions, now);
  next.selection = applyPendingRemovals(next, now);
  next.unlocks = reconcileUnlocks(next, now);

  const currentDate = getDateKey(now);
  const lastUnlock = next.unlocks.at(-1);
  if (lastUnlock) next.dayRecords = recordSpentLife(next.dayRecords, lastUnlock);
  next.dayRecords = openDay(next.dayRecords, currentDate);
  if (next.focusFire.lastEvaluatedDate !== addDaysToDateKey(currentDate, -1)) {
    next.focusFire = evaluateFocusFire(next.dayRecords, next.settings.startDate, currentDate);
  }
  return next;
}

/** iOS voids every token on revocation. The active unlock expires with its token. */
function discardVoidTokens(collections: Collections, now: Date): Collections {
  const next = { ...collections };
  if (next.selection.entries.length > 0) next.selection = createSelection([], now);
  if (next.schedules.flatMap(getOwnTokens).length > 0) {
    next.schedules = next.schedules.map((schedule) =>
      schedule.appSelectionToken === null
        ? schedule
        : { ...schedule, appSelectionToken: encodeTokens([]) },
    );
  }
  return next;
}

function reconcileSettings(
  { settings, selection, unlocks }: Collections,
  reportedStatus: AuthorizationStatus,
  now: Date,
): Settings {
  const onboarded = settings.onboarded || selection.entries.length > 0;
  const next: Settings = {
    ...settings,
    onboarded,
    startDate: onboarded ? settings.startDate : getDateKey(now),
    // Every process starts at `notDetermined`, so that value is no evidence of a change.
    authorizationStatus:
      reportedStatus === 'notDetermined' ? settings.authorizationStatus : reportedStatus,
    defaultUnlockMin: unlocks.at(-1)?.durationMin ?? settings.defaultUnlockMin,
  };
  return JSON.stringify(next) === JSON.stringify(settings) ? settings : next;
}
