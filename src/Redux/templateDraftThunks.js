import { saveDraft } from '../Controller/TemplateController';
import { applyPendingKeys } from '../Domain/Template/editFields';
import { handleError } from './handleError';
import {
  draftEdited,
  draftWriteFinished,
  selectDraft,
} from './templateDraftSlice';

/** Writes the open draft, after any write in progress. It never rejects; a failure is in saveError. */
export const flushDraft =
  () =>
  (dispatch, getState, { draftRunner, session, device }) =>
    draftRunner.request(async () => {
      try {
        await saveDraft(session, selectDraft(getState()));
        dispatch(draftWriteFinished(null));
      } catch (error) {
        dispatch(draftWriteFinished(handleError(device, error)));
      }
    });

/** Replaces the open draft with edit(draft, ...editArguments) and autosaves. */
export const editDraft =
  (edit, ...editArguments) =>
  (dispatch, getState) => {
    dispatch(
      draftEdited(
        applyPendingKeys(edit(selectDraft(getState()), ...editArguments)),
      ),
    );
    return dispatch(flushDraft());
  };
