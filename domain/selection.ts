import { addMinutes } from 'date-fns/addMinutes';

import { assertAuthorized } from './authorization';
import { getDateKey } from './dateKey';
import { assertPlatformLimits } from './platformLimits';
import type { Collections, LockedEntry, LockedSelection, Token } from './records';
import { findRestriction, hasRestrictionBegunSince } from './restriction';
import { RuleError } from './ruleError';
import { countTokens, encodeTokens } from './tokens';

export const UNDO_PERIOD_MIN = 15;

export function isPendingRemoval(entry: LockedEntry): boolean {
  return entry.deselectedDate !== null;
}

/** Returns the selected tokens and the pending removals. */
export function getLockedTokens(selection: LockedSelection): Token[] {
  return selection.entries.map((entry) => entry.token);
}

export function createSelection(entries: LockedEntry[], now: Date): LockedSelection {
  const tokens = entries.filter((entry) => !isPendingRemoval(entry)).map((entry) => entry.token);
  return {
    id: 'default',
    selectionToken: encodeTokens(tokens),
    appCount: countTokens(tokens).appCount,
    updatedAt: now.toISOString(),
    entries,
  };
}

/**
 * Returns the entries after the user picks `tokens`. A deselected entry stays locked as a pending
 * removal, or editing would be a free unlock.
 */
function getEntriesAfterPick(collections: Collections, tokens: Token[], now: Date): LockedEntry[] {
  const retainedEntries = collections.selection.entries
    .filter((entry) => tokens.includes(entry.token) || !canUndoAddition(collections, entry, now))
    .map((entry) => ({
      ...entry,
      deselectedDate: tokens.includes(entry.token)
        ? null
        : (entry.deselectedDate ?? getDateKey(now)),
    }));
  const lockedTokens = getLockedTokens(collections.selection);
  const addedEntries = [...new Set(tokens)]
    .filter((token) => !lockedTokens.includes(token))
    .map((token) => ({ token, addedAt: now.toISOString(), deselectedDate: null }));
  return [...retainedEntries, ...addedEntries];
}

function canUndoAddition(collections: Collections, entry: LockedEntry, now: Date): boolean {
  const addedAt = new Date(entry.addedAt);
  const isRecent = addedAt <= now && now < addMinutes(addedAt, UNDO_PERIOD_MIN);
  return isRecent && !hasRestrictionBegunSince(collections, addedAt, now);
}

export function applyPick(collections: Collections, tokens: Token[], now: Date): LockedSelection {
  assertAuthorized(collections.settings);
  const selection = createSelection(getEntriesAfterPick(collections, tokens, now), now);
  if (selection.appCount === 0) throw new RuleError({ code: 'emptySelection' });
  assertPlatformLimits(selection, collections.schedules);
  return selection;
}

/** Removes the entries that were deselected before today, unless a restriction is active. */
export function applyPendingRemovals(collections: Collections, now: Date): LockedSelection {
  const { selection } = collections;
  const currentDate = getDateKey(now);
  const entries = selection.entries.filter(
    (entry) => entry.deselectedDate === null || entry.deselectedDate >= currentDate,
  );
  const isUnchanged = entries.length === selection.entries.length;
  return isUnchanged || findRestriction(collections, now)
    ? selection
    : createSelection(entries, now);
}
