import type { AppThunk } from '../createAppStore';
import { selectActiveUnlock, selectSelection, selectStatus } from '../selectors';

export interface LockReport {
  /** Null when the count could not be read. */
  shieldedCount: number | null;
  /** The locked apps without the unlocked one. An active schedule can add to them. */
  minExpectedCount: number;
  hasSyncFailed: boolean;
}

/** Waits for any running sync, so that the report never compares a half-applied change. */
export function inspectLocks(): AppThunk<LockReport> {
  return (_dispatch, getState, { screenTime, writeMutex }) =>
    writeMutex.runExclusive(async () => ({
      shieldedCount: await screenTime.getShieldedCount().catch(() => null),
      minExpectedCount:
        selectSelection(getState()).entries.length - (selectActiveUnlock(getState()) ? 1 : 0),
      hasSyncFailed: selectStatus(getState()).hasSyncFailed,
    }));
}
