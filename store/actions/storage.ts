import { fillMissingCollections } from '@/domain/defaultCollections';
import { RuleError } from '@/domain/ruleError';

import type { AppThunk } from '../createAppStore';
import { clearData } from '../dataSlice';
import { COLLECTION_NAMES } from '../persistence/format';
import { StorageError } from '../persistence/storageError';
import { selectCollections, selectIsFocusRunning, selectIsLoaded } from '../selectors';
import { updateStatus } from '../statusSlice';
import { syncScreenTime } from '../syncScreenTime';
import { propagateState, setReconciledData } from '../writePath';
import { refreshEntitlement } from './premium';

/** Loads the storage unless it is loaded already. A failure is reported in `status.loadError`. */
export function loadState(): AppThunk {
  return (dispatch, getState, { writeMutex }) =>
    writeMutex.runExclusive(async () => {
      if (!selectIsLoaded(getState())) await dispatch(openStorage());
    });
}

export function resetAllData(): AppThunk {
  return (dispatch, getState, { writeMutex, repository }) =>
    writeMutex.runExclusive(async () => {
      await dispatch(setReconciledData(selectCollections(getState())));
      await dispatch(propagateState());
      if (selectIsFocusRunning(getState())) throw new RuleError({ code: 'focusSessionRunning' });
      await repository.markResetPending();
      dispatch(clearData());
      await dispatch(openStorage());
    });
}

/** Finishes a pending reset, then loads and reconciles. The caller holds `writeMutex`. */
function openStorage(): AppThunk {
  return async (dispatch, getState, dependencies) => {
    const { repository, screenTime, notifications, clock, getRandomNumber } = dependencies;
    try {
      if (await repository.isResetPending()) {
        await screenTime.clearAll();
        // A failure must not block the load; the sync below repeats the call and reports it.
        await notifications.replaceScheduled([]).catch(() => undefined);
        await repository.removeAllKeys();
      }
      const stored = await repository.loadCollections();
      const collections = fillMissingCollections(stored, clock.getNow(), getRandomNumber);
      // Every key is written before onboarding ends, so after it an absent key is lost data.
      const unreadableCollections = collections.settings.onboarded
        ? COLLECTION_NAMES.filter((name) => !stored[name])
        : [];
      dispatch(updateStatus({ loadError: null, unreadableCollections }));
      await dispatch(setReconciledData(collections));
    } catch (error) {
      const isNewerVersion = error instanceof StorageError && error.code === 'newerVersion';
      dispatch(updateStatus({ loadError: isNewerVersion ? 'newerVersion' : 'readFailed' }));
      await syncScreenTime(getState(), screenTime);
      return;
    }
    await dispatch(propagateState());
    // Not awaited: billing can hang, and saving its answer needs `writeMutex`.
    void dispatch(refreshEntitlement());
  };
}
