import { nanoid } from '@reduxjs/toolkit';

import {
  cancelRunningFocusSession,
  createFocusSession,
  type FocusSessionRequest,
} from '@/domain/focusSession';

import type { AppThunk } from '../createAppStore';
import { updateCollection } from '../writePath';

export function startFocusSession(request: FocusSessionRequest): AppThunk {
  return updateCollection('focusSessions', (collections, now) => [
    ...collections.focusSessions,
    createFocusSession(collections, request, nanoid(), now),
  ]);
}

export function cancelFocusSession(): AppThunk {
  return updateCollection('focusSessions', cancelRunningFocusSession);
}
