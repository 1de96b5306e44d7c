import { createSlice } from '@reduxjs/toolkit';
import { sessionStarted } from './sessionSlice';

const IDLE_DOWNLOAD = {
  isRunning: false,
  progress: null,
  failures: [],
  error: null,
};

/** The state of "Download for offline" by project id. It outlives the screen that starts it. */
export const offlineDownloadSlice = createSlice({
  name: 'offlineDownload',
  initialState: {},
  reducers: {
    offlineDownloadChanged: (
      state,
      { payload: { projectId, ...download } },
    ) => {
      state[projectId] = { ...IDLE_DOWNLOAD, ...download };
    },
  },
  extraReducers: builder => builder.addCase(sessionStarted, () => ({})),
});

export const { offlineDownloadChanged } = offlineDownloadSlice.actions;

export const selectOfflineDownload = (state, projectId) =>
  state.offlineDownload[projectId] ?? IDLE_DOWNLOAD;
