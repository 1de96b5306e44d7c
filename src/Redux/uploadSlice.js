import { createSlice } from '@reduxjs/toolkit';

export const uploadSlice = createSlice({
  name: 'upload',
  // By mediaId, the completed fraction of each upload or download that is in progress.
  initialState: { progressById: {} },
  reducers: {
    transferProgressed: (state, { payload: { mediaId, fraction } }) => {
      if (fraction === null) {
        delete state.progressById[mediaId];
      } else {
        state.progressById[mediaId] = fraction;
      }
    },
  },
});

export const { transferProgressed } = uploadSlice.actions;

export const selectProgressById = state => state.upload.progressById;

/** Returns a fraction from 0 to 1, or null if the file is not being transferred. */
export const selectTransferProgress = (state, mediaId) =>
  selectProgressById(state)[mediaId] ?? null;
