import { createSlice } from '@reduxjs/toolkit';
import { sessionStarted } from './sessionSlice';

const initialState = {
  // While the queue is busy: { current: { id, kind }, uploadedCount }.
  run: null,
  // By mediaId, the completed fraction of each upload or download that is in progress.
  progressById: {},
};

export const uploadSlice = createSlice({
  name: 'upload',
  initialState,
  reducers: {
    uploadRunChanged: (state, { payload: run }) => {
      state.run = run;
    },
    transferProgressed: (state, { payload: { mediaId, fraction } }) => {
      if (fraction === null) {
        delete state.progressById[mediaId];
      } else {
        state.progressById[mediaId] = fraction;
      }
    },
  },
  extraReducers: builder => builder.addCase(sessionStarted, () => initialState),
});

export const { uploadRunChanged, transferProgressed } = uploadSlice.actions;

export const selectUploadRun = state => state.upload.run;
export const selectProgressById = state => state.upload.progressById;

/** Returns a fraction from 0 to 1, or null if the file is not being transferred. */
export const selectTransferProgress = (state, mediaId) =>
  selectProgressById(state)[mediaId] ?? null;
