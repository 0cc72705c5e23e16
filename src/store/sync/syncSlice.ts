import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ErrorCode} from '../../utils/errors';

interface SyncState {
  /** A sync was requested and has not started. */
  isRequested: boolean;
  isSyncing: boolean;
  /** The last sync's error; it stays set during a retry. */
  errorCode: ErrorCode | null;
  consecutiveFailureCount: number;
}

const initialState: SyncState = {
  isRequested: false,
  isSyncing: false,
  errorCode: null,
  consecutiveFailureCount: 0,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncRequested(state) {
      state.isRequested = true;
    },
    syncStarted(state) {
      state.isRequested = false;
      state.isSyncing = true;
    },
    syncSucceeded(state) {
      state.isSyncing = false;
      state.errorCode = null;
      state.consecutiveFailureCount = 0;
    },
    syncFailed(state, action: PayloadAction<ErrorCode>) {
      state.isSyncing = false;
      state.errorCode = action.payload;
      state.consecutiveFailureCount += 1;
    },
    syncAborted(state) {
      state.isSyncing = false;
    },
  },
});

export const syncReducer = syncSlice.reducer;
export const {
  syncRequested,
  syncStarted,
  syncSucceeded,
  syncFailed,
  syncAborted,
} = syncSlice.actions;
export const localChangeSaved = createAction('sync/localChangeSaved');
