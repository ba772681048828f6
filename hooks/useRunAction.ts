import { useOverlay } from '@/context/OverlayContext';
import type { AppThunk } from '@/store/createAppStore';
import { getErrorMessage } from '@/utils/errorMessage';

import { useAppDispatch } from './useAppDispatch';

/** Returns a function that dispatches a thunk, shows its error as a toast and reports success. */
export function useRunAction(): (action: AppThunk) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { showToast } = useOverlay();

  return async (action) => {
    try {
      await dispatch(action);
      return true;
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
      return false;
    }
  };
}
