import { createSelector } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { validateTemplate } from '../../Domain/Template/validateTemplate';
import { selectDraft } from '../../Redux/templateDraftSlice';
import { editDraft } from '../../Redux/templateDraftThunks';

const selectIssues = createSelector([selectDraft], validateTemplate);

/** Returns the open draft and its issues. applyEdit(edit, ...editArguments) changes and autosaves it. */
export const useDraft = () => {
  const dispatch = useDispatch();
  return {
    draft: useSelector(selectDraft),
    issues: useSelector(selectIssues),
    applyEdit: (edit, ...editArguments) =>
      dispatch(editDraft(edit, ...editArguments)),
  };
};
