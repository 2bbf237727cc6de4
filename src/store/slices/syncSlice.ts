import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {ErrorPayload} from '@domain/AppError';
import type {SyncProgress} from '@domain/sync/syncState';

interface SyncActivity {
  isSyncing: boolean;
  progress: SyncProgress | null;
  /** Why the latest sync failed. It stays during a retry, so that its notice does not flicker. */
  error: ErrorPayload | null;
}

const initialState: SyncActivity = {isSyncing: false, progress: null, error: null};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncProgressed(state, {payload}: PayloadAction<SyncProgress>) {
      state.progress = payload;
    },
    syncStopped: (_state, {payload}: PayloadAction<ErrorPayload | null>) => ({
      ...initialState,
      error: payload,
    }),
  },
});

export const {syncProgressed, syncStarted, syncStopped} = syncSlice.actions;
