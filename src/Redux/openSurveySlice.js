import { createSlice, freeze, original } from '@reduxjs/toolkit';
import { sessionStarted } from './sessionSlice';

const initialState = {
  surveyId: null,
  // The result of loadSurveyForm merged with that of evaluateForm.
  form: null,
  loadError: null,
  // Each edit increments revision. Edits are unsaved while savedRevision is lower.
  revision: 0,
  savedRevision: 0,
  unsavedAttachments: [],
  saveError: null,
  wasSubmitAttempted: false,
};

export const openSurveySlice = createSlice({
  name: 'openSurvey',
  initialState,
  reducers: {
    surveyRequested: (state, { payload: surveyId }) => ({
      ...initialState,
      surveyId,
    }),
    formLoaded: (state, { payload: form }) => {
      state.form = freeze(form);
      state.loadError = null;
    },
    formLoadFailed: (state, { payload: error }) => {
      state.loadError = error;
    },
    formEdited: (state, { payload: { form, attachments = [] } }) => {
      // Immer does not traverse a frozen object, which it would otherwise do on each keystroke.
      state.form = freeze(form);
      state.revision += 1;
      state.unsavedAttachments.push(...attachments);
    },
    formSaved: (state, { payload: { survey, revision, attachmentCount } }) => {
      const form = original(state.form);
      // The name may have been edited while this save was in progress.
      state.form = freeze({
        ...form,
        survey: { ...survey, name: form.survey.name },
      });
      state.savedRevision = revision;
      state.unsavedAttachments.splice(0, attachmentCount);
      state.saveError = null;
    },
    formSaveFailed: (state, { payload: error }) => {
      state.saveError = error;
    },
    submitAttempted: state => {
      state.wasSubmitAttempted = true;
    },
  },
  extraReducers: builder => builder.addCase(sessionStarted, () => initialState),
});

export const {
  surveyRequested,
  formLoaded,
  formLoadFailed,
  formEdited,
  formSaved,
  formSaveFailed,
  submitAttempted,
} = openSurveySlice.actions;

export const selectOpenSurvey = state => state.openSurvey;
export const selectForm = state => state.openSurvey.form;
export const selectHasUnsavedEdits = ({ openSurvey }) =>
  openSurvey.revision !== openSurvey.savedRevision;
