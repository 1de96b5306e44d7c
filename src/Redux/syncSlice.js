import { createSlice } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

const initialState = {
  isOnline: true,
  isSyncing: false,
  // True from launch, going offline or a failure until the next complete sync.
  wasInterrupted: true,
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
      wasInterrupted: state.wasInterrupted || !isOnline,
      // A failure from before a reconnection no longer applies.
      error: isOnline && !state.isOnline ? null : state.error,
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
      wasInterrupted: false,
      progress: null,
      error: null,
    }),
    syncFailed: (state, { payload: error }) => ({
      ...state,
      isSyncing: false,
      wasInterrupted: true,
      progress: null,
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
