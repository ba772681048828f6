import type { AppThunk } from '../createAppStore';
import { StorageError } from '../persistence/storageError';
import { selectStatus } from '../selectors';
import { reconcileState } from '../writePath';

export function requestAuthorization(): AppThunk {
  return async (dispatch, getState, { screenTime }) => {
    // Only the stored `denied` status tells a later launch that the stored tokens are void.
    await dispatch(reconcileState());
    if (selectStatus(getState()).hasSaveFailed) {
      throw new StorageError('writeFailed', 'Failed to save authorizationStatus before a request');
    }
    await screenTime.requestAuthorization();
    await dispatch(reconcileState());
  };
}

export function requestNotificationPermission(): AppThunk {
  return async (dispatch, _getState, { notifications }) => {
    await notifications.requestPermission();
    await dispatch(reconcileState());
  };
}
