import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Collections } from '@/domain/records';

export interface ReconciledData {
  collections: Collections;
  /** The time for which `collections` were reconciled. No lock changes before the next one. */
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
