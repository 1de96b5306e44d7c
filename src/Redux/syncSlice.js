import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const initialState = {
  isOnline: true,
  isSyncing: false,
  progress: null,
  error: null,
  lastSyncedAt: null,
  clockOffsetMs: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectionChanged: (state, { payload: isOnline }) => ({
      ...state,
      isOnline,
    }),
    lastSyncTimeLoaded: (state, { payload: lastSyncedAt }) => ({
      ...state,
      lastSyncedAt,
    }),
    syncStarted: state => ({ ...state, isSyncing: true, progress: null }),
    syncProgressed: (state, { payload: progress }) => ({ ...state, progress }),
    syncSucceeded: (state, { payload }) => ({
      ...state,
      ...payload,
      isSyncing: false,
      error: null,
    }),
    syncFailed: (state, { payload: error }) => ({
      ...state,
      isSyncing: false,
      error,
    }),
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, ({ isOnline }) => ({
      ...initialState,
      isOnline,
    })),
});

export const {
  connectionChanged,
  lastSyncTimeLoaded,
  syncStarted,
  syncProgressed,
  syncSucceeded,
  syncFailed,
} = syncSlice.actions;

export const selectSync = state => state.sync;
export const selectIsOnline = state => state.sync.isOnline;
