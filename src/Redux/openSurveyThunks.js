import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import {
  loadSurveyForm,
  saveSurveyForm,
  submitSurveyForm,
} from '../Controller/SurveyFormController';
import { editForm, prepareForm } from '../Domain/Form/formState';
import { handleError } from './handleError';
import {
  formEdited,
  formLoaded,
  formLoadFailed,
  formSaved,
  formSaveFailed,
  selectForm,
  selectHasUnsavedEdits,
  selectOpenSurvey,
  surveyRequested,
} from './openSurveySlice';

const FORM_TABLES = [
  'survey',
  'project',
  'point',
  'photo',
  'template',
  'keyValue',
];

const saveEdits =
  () =>
  async (dispatch, getState, { session, device }) => {
    if (!selectHasUnsavedEdits(getState())) {
      return;
    }
    const {
      form,
      revision,
      unsavedAttachments: attachments,
    } = selectOpenSurvey(getState());
    try {
      const survey = form.isPreview
        ? form.survey
        : await saveSurveyForm(session, { ...form, attachments });
      dispatch(
        formSaved({ survey, revision, attachmentCount: attachments.length }),
      );
    } catch (error) {
      dispatch(formSaveFailed(handleError(device, error)));
    }
  };

/** Writes any unsaved edits. It never rejects; a failure is in saveError. */
export const flushOpenSurvey = () => (dispatch, getState, services) =>
  services.saveRunner.request(() => dispatch(saveEdits()));

/** Reads the open survey from the database again, unless that would discard an edit. */
export const reloadOpenSurvey =
  () =>
  async (dispatch, getState, { session, device }) => {
    const { surveyId, revision, form } = selectOpenSurvey(getState());
    if (!surveyId || form?.isPreview || selectHasUnsavedEdits(getState())) {
      return;
    }
    const isCurrent = () => {
      const state = selectOpenSurvey(getState());
      return state.surveyId === surveyId && state.revision === revision;
    };
    try {
      const loadedForm = prepareForm(await loadSurveyForm(session, surveyId));
      if (isCurrent()) {
        dispatch(
          formLoaded(
            copyWithStructuralSharing(selectForm(getState()), loadedForm),
          ),
        );
      }
    } catch (error) {
      if (isCurrent()) {
        dispatch(formLoadFailed(handleError(device, error)));
      }
    }
  };

export const refreshOpenSurvey = changedTables => dispatch =>
  FORM_TABLES.some(table => changedTables.has(table)) &&
  dispatch(reloadOpenSurvey());

export const openSurvey = surveyId => async (dispatch, getState) => {
  await dispatch(flushOpenSurvey());
  if (selectOpenSurvey(getState()).surveyId !== surveyId) {
    dispatch(surveyRequested(surveyId));
  }
  await dispatch(reloadOpenSurvey());
};

/** Opens form, shaped like loadSurveyForm's result, for trying out. Its edits are not stored. */
export const openPreview = form => async dispatch => {
  await dispatch(flushOpenSurvey());
  dispatch(surveyRequested(form.survey.id));
  dispatch(formLoaded(prepareForm({ ...form, isPreview: true })));
};

/**
 * Sets the value at path and autosaves. attachments are the points and photos to save with it,
 * each { type, id } and its new or changed keys.
 */
export const changeField =
  (path, value, attachments = []) =>
  (dispatch, getState) => {
    const form = selectForm(getState());
    if (form?.isEditable) {
      dispatch(
        formEdited({
          form: editForm(form, { path, value, attachments }),
          attachments,
        }),
      );
    }
    return dispatch(flushOpenSurvey());
  };

export const renameOpenSurvey = name => (dispatch, getState) => {
  const form = selectForm(getState());
  dispatch(formEdited({ form: { ...form, survey: { ...form.survey, name } } }));
  return dispatch(flushOpenSurvey());
};

/** Resolves to { error }, which is null on success. */
export const submitOpenSurvey =
  () =>
  async (dispatch, getState, { session, device }) => {
    await dispatch(flushOpenSurvey());
    const { form, saveError } = selectOpenSurvey(getState());
    if (saveError) {
      return { error: saveError };
    }
    // Lock the form first, so that no later autosave can turn the survey back into a draft.
    dispatch(formLoaded({ ...form, isEditable: false }));
    try {
      await submitSurveyForm(session, form);
      return { error: null };
    } catch (error) {
      return { error: handleError(device, error) };
    } finally {
      await dispatch(reloadOpenSurvey());
    }
  };
