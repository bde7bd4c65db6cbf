import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionStarted, sessionWiped } from './lifecycle';

type ConnectionState = {
  /** Follows the phone's network state and the outcome of the latest request. */
  isOnline: boolean;
  hasSyncFailed: boolean;
  /** Server time of the last complete download. */
  lastSyncedAt: number | null;
};

const initialState: ConnectionState = { isOnline: true, hasSyncFailed: false, lastSyncedAt: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      // A sync that failed for lack of a connection is no failure once the connection is back.
      if (payload && !state.isOnline) state.hasSyncFailed = false;
      state.isOnline = payload;
    },
    downloadCompleted(state, { payload }: PayloadAction<number>) {
      state.lastSyncedAt = payload;
    },
    syncFinished(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSyncFailed = payload.hasFailed;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state.hasSyncFailed = false;
        state.lastSyncedAt = payload.lastSyncedAt;
      })
      .addCase(sessionWiped, (state) => ({ ...initialState, isOnline: state.isOnline })),
});

export const { connectivityChanged, downloadCompleted, syncFinished } = connectionSlice.actions;
