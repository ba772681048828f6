import { reconcileCollections } from '@/domain/reconcile';
import type { CollectionName, Collections } from '@/domain/records';

import type { AppThunk, RootState } from './createAppStore';
import { setData } from './dataSlice';
import { selectCollections, selectData, selectIsLoaded, selectIsUnreadable } from './selectors';
import { markCollectionsResolved, updateStatus } from './statusSlice';
import { syncNotifications } from './syncNotifications';
import { syncScreenTime } from './syncScreenTime';

/** While one of these is unreadable its key stays absent, so a relaunch keeps its native locks. */
const LOCK_COLLECTIONS: CollectionName[] = ['selection', 'schedules'];

/**
 * The write path of every user action. An action replaces exactly one collection, so its single
 * write is the commit point; reconciling derives the effects on the others. It rejects, with
 * nothing changed, when `getNextValue` throws or the write fails.
 */
export function updateCollection<Name extends CollectionName>(
  name: Name,
  getNextValue: (
    collections: Collections,
    now: Date,
  ) => Collections[Name] | Promise<Collections[Name]>,
): AppThunk {
  return (dispatch, getState, { writeMutex, repository }) =>
    writeMutex.runExclusive(async () => {
      await dispatch(setReconciledData(selectCollections(getState())));
      try {
        await repository.saveCollections(selectWritableCollections(getState()));

        const { collections, nowMs } = selectData(getState());
        const now = new Date(nowMs);
        const change: Partial<Collections> = { [name]: await getNextValue(collections, now) };
        await repository.saveCollections(change);

        const { authorizationStatus } = collections.settings;
        const changed = { ...collections, ...change };
        dispatch(
          setData({ collections: reconcileCollections(changed, authorizationStatus, now), nowMs }),
        );
        if (LOCK_COLLECTIONS.includes(name)) dispatch(markCollectionsResolved([name]));
      } finally {
        await dispatch(propagateState());
      }
    });
}

/** Brings the state, the storage and the locks up to the current time. It never rejects. */
export function reconcileState(): AppThunk {
  return (dispatch, getState, { writeMutex }) =>
    writeMutex.runExclusive(async () => {
      if (!selectIsLoaded(getState())) return;
      await dispatch(setReconciledData(selectCollections(getState())));
      await dispatch(propagateState());
    });
}

/** Puts the reconciled `collections` in Redux. The caller holds `writeMutex`. */
export function setReconciledData(collections: Collections): AppThunk {
  return async (dispatch, _getState, { screenTime, clock }) => {
    const status = await screenTime.getAuthorizationStatus().catch(() => 'notDetermined' as const);
    const now = clock.getNow();
    dispatch(
      setData({
        collections: reconcileCollections(collections, status, now),
        nowMs: now.getTime(),
      }),
    );
  };
}

/**
 * Saves derived changes, then syncs the locks and notifications. Failures go to the status, which
 * shows them and triggers a retry. The caller holds `writeMutex`.
 */
export function propagateState(): AppThunk {
  return async (dispatch, getState, { repository, screenTime }) => {
    let hasSaveFailed = false;
    try {
      // After a first launch or a reset, the storage stays empty until an action commits.
      if (repository.hasCollections()) {
        await repository.saveCollections(selectWritableCollections(getState()));
      }
    } catch {
      hasSaveFailed = true;
    }
    const isSynced = await syncScreenTime(getState(), screenTime);
    dispatch(updateStatus({ hasSaveFailed, hasSyncFailed: !isSynced }));
    await dispatch(syncNotifications());
  };
}

function selectWritableCollections(state: RootState): Partial<Collections> {
  const collections: Partial<Collections> = { ...selectCollections(state) };
  for (const name of LOCK_COLLECTIONS) {
    if (selectIsUnreadable(state, name)) delete collections[name];
  }
  return collections;
}
