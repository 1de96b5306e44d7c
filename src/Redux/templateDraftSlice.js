import { createSlice } from '@reduxjs/toolkit';
import { sessionStarted } from './sessionSlice';

const initialState = {
  // The template that the builder has open. Domain/Template/drafts.js describes it.
  draft: null,
  saveError: null,
};

export const templateDraftSlice = createSlice({
  name: 'templateDraft',
  initialState,
  reducers: {
    draftOpened: (state, { payload: draft }) => ({ ...initialState, draft }),
    draftEdited: (state, { payload: draft }) => {
      state.draft = draft;
    },
    draftWriteFinished: (state, { payload: error }) => {
      state.saveError = error;
    },
  },
  extraReducers: builder => builder.addCase(sessionStarted, () => initialState),
});

export const { draftOpened, draftEdited, draftWriteFinished } =
  templateDraftSlice.actions;

export const selectDraft = state => state.templateDraft.draft;
export const selectDraftSaveError = state => state.templateDraft.saveError;
