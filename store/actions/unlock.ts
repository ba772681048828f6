import { nanoid } from '@reduxjs/toolkit';

import { getDateKey } from '@/domain/dateKey';
import { recordCancelledUnlock } from '@/domain/dayRecord';
import { RuleError } from '@/domain/ruleError';
import { createUnlock, expireActiveUnlock, type UnlockRequest } from '@/domain/unlock';

import type { AppThunk } from '../createAppStore';
import { selectUnlockViolation } from '../selectors';
import { registerRelock } from '../syncScreenTime';
import { updateCollection } from '../writePath';

/** Registers the relock, then commits the unlock. The sync that follows lifts the lock. */
export function startUnlock(request: UnlockRequest): AppThunk {
  return (dispatch, getState, { screenTime }) =>
    dispatch(
      updateCollection('unlocks', async (collections, now) => {
        const violation = selectUnlockViolation(getState(), request.appToken);
        if (violation) throw new RuleError(violation);
        const unlock = createUnlock(collections, request, nanoid(), now);
        await registerRelock(unlock, screenTime);
        return [...expireActiveUnlock(collections.unlocks), unlock];
      }),
    );
}

export function endUnlock(): AppThunk {
  return updateCollection('unlocks', ({ unlocks }) => expireActiveUnlock(unlocks));
}

export function cancelUnlockAttempt(): AppThunk {
  return updateCollection('dayRecords', ({ dayRecords }, now) =>
    recordCancelledUnlock(dayRecords, getDateKey(now)),
  );
}
