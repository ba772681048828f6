import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CollectionName } from '@/domain/records';
import type { NotificationPermission } from '@/services/notifications';

/** What the running process has observed. None of it is stored. */
export interface Status {
  loadError: 'readFailed' | 'newerVersion' | null;
  /** Collections that were missing or malformed at launch, until the user resolves them. */
  unreadableCollections: CollectionName[];
  hasSaveFailed: boolean;
  hasSyncFailed: boolean;
  hasNotificationFailed: boolean;
  /** Null until the first sync has read it. */
  notificationPermission: NotificationPermission | null;
}

const initialState: Status = {
  loadError: null,
  unreadableCollections: [],
  hasSaveFailed: false,
  hasSyncFailed: false,
  hasNotificationFailed: false,
  notificationPermission: null,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    updateStatus: (state, action: PayloadAction<Partial<Status>>) => {
      Object.assign(state, action.payload);
    },
    markCollectionsResolved: (state, action: PayloadAction<CollectionName[]>) => {
      for (const name of action.payload) {
        const index = state.unreadableCollections.indexOf(name);
        if (index !== -1) state.unreadableCollections.splice(index, 1);
      }
    },
  },
});

export const { updateStatus, markCollectionsResolved } = statusSlice.actions;
