import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createCoalescingRunner } from '../Utils/coalescingRunner';
import { layerImportSlice } from './layerImportSlice';
import { localApi } from './localApi';
import { offlineDownloadSlice } from './offlineDownloadSlice';
import { openSurveySlice } from './openSurveySlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { syncSlice } from './syncSlice';
import { templateDraftSlice } from './templateDraftSlice';
import { uploadSlice } from './uploadSlice';

export const createStore = device => {
  // The third argument of every thunk: what is not serializable and so stays out of the state.
  const services = {
    device,
    session: null,
    syncTimer: null,
    syncRunner: createCoalescingRunner(),
    saveRunner: createCoalescingRunner(),
    draftRunner: createCoalescingRunner(),
    uploadRunner: createCoalescingRunner(),
    // The AbortController of each running layer import, by layer id.
    layerImports: new Map(),
  };
  return configureStore({
    reducer: combineSlices(
      layerImportSlice,
      localApi,
      offlineDownloadSlice,
      openSurveySlice,
      sessionSlice,
      settingsSlice,
      syncSlice,
      templateDraftSlice,
      uploadSlice,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks would walk the whole state on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localApi.middleware),
    // By default each query's result would wait for the next frame before a screen received it.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
};
