import { createSlice } from '@reduxjs/toolkit';

/** Maps the id of each layer imported since the app started to { isRunning, fraction, detail }. */
export const layerImportSlice = createSlice({
  name: 'layerImport',
  initialState: {},
  reducers: {
    importStarted: (state, { payload: layerId }) => {
      state[layerId] = { isRunning: true, fraction: 0, detail: 'Starting' };
    },
    importProgressed: (state, { payload: { layerId, fraction, detail } }) => {
      // axios can report a download's progress after the next step has begun.
      if (fraction >= state[layerId]?.fraction) {
        Object.assign(state[layerId], { fraction, detail });
      }
    },
    importFinished: (state, { payload: layerId }) => {
      state[layerId] = { isRunning: false };
    },
    importInterrupted: (state, { payload: layerId }) => {
      delete state[layerId];
    },
  },
});

export const {
  importStarted,
  importProgressed,
  importFinished,
  importInterrupted,
} = layerImportSlice.actions;

export const selectLayerImport = (state, layerId) => state.layerImport[layerId];
