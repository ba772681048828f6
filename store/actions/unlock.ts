import { nanoid } from '@reduxjs/toolkit';

import { getDateKey } from '@/domain/dateKey';
import { recordCancelledUnlock } from '@/domain/dayRecord';
import { RuleError } from '@/domain/ruleError';
import { createUnlock, expireActiveUnlock, type UnlockRequest } from '@/domain/unlock';

import type { AppThunk } from '../createAppStore';
import { selectIsUnreadable } from '../selectors';
import { registerRelock } from '../syncScreenTime';
import { updateCollection } from '../writePath';

/** Registers the relock, then commits the unlock. The sync that follows lifts the lock. */
export function startUnlock(request: UnlockRequest): AppThunk {
  return (dispatch, getState, { screenTime }) =>
    dispatch(
      updateCollection('unlocks', async (collections, now) => {
        // The native snapshot may hold an active schedule, which would void a paid unlock.
        if (selectIsUnreadable(getState(), 'schedules')) {
          throw new RuleError({ code: 'schedulesUnreadable' });
        }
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
