import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Collections } from '@/domain/records';

export interface ReconciledData {
  collections: Collections;
  /** The time of the last reconcile. Selectors can use it, because every lock change triggers one. */
  nowMs: number;
}

export const dataSlice = createSlice({
  name: 'data',
  /** Null until the storage is loaded. */
  initialState: null as ReconciledData | null,
  reducers: {
    // Immer deep-freezes a result unless it is frozen already, which would visit all of history.
    setData: (_state, action: PayloadAction<ReconciledData>) => Object.freeze(action.payload),
    clearData: () => null,
  },
});

export const { setData, clearData } = dataSlice.actions;
