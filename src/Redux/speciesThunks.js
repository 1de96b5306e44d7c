import { getValueAt } from '../Domain/Form/paths';
import { selectForm } from './openSurveySlice';
import { changeField } from './openSurveyThunks';

/** Replaces the entries of the open survey's species field at path with update(entries). */
export const updateEntries = (path, update) => (dispatch, getState) => {
  const entries = getValueAt(selectForm(getState()).values, path) ?? [];
  dispatch(changeField(path, update(entries)));
};

/** Removes an entry. Returns undo(), which returns false once its survey or table row is gone. */
export const removeEntry = (path, entryId) => (dispatch, getState) => {
  const { survey, values } = selectForm(getState());
  const oldEntries = getValueAt(values, path);
  const index = oldEntries.findIndex(entry => entry.id === entryId);
  dispatch(
    updateEntries(path, entries =>
      entries.filter(entry => entry.id !== entryId),
    ),
  );

  return () => {
    const form = selectForm(getState());
    const canUndo =
      form?.survey.id === survey.id &&
      form.isEditable &&
      Boolean(getValueAt(form.values, path));
    if (canUndo) {
      dispatch(
        updateEntries(path, entries =>
          entries
            .filter(entry => entry.id !== entryId)
            .toSpliced(index, 0, oldEntries[index]),
        ),
      );
    }
    return canUndo;
  };
};
