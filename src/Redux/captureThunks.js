import { createPhoto } from '../Controller/PhotoController';
import { getValueAt } from '../Domain/Form/paths';
import { showErrorToast, showToast } from '../Utils/toast';
import { handleError } from './handleError';
import { selectForm } from './openSurveySlice';
import { changeField } from './openSurveyThunks';

/**
 * Sets the value at path to update(value), and returns true. It returns false if surveyId is no
 * longer open for editing, since an import or an Undo can outlast the screen that started it.
 */
const updateFieldOf =
  (surveyId, path, update, attachments) => (dispatch, getState) => {
    const form = selectForm(getState());
    if (form?.survey.id !== surveyId || !form.isEditable) {
      return false;
    }
    const value = update(getValueAt(form.values, path));
    dispatch(changeField(path, value, attachments));
    return true;
  };

/** Changes a field of the open survey. If that replaces a value, it shows message with Undo. */
export const replaceFieldValue =
  ({ path, value, attachments, message }) =>
  (dispatch, getState) => {
    const { survey, values } = selectForm(getState());
    const previousValue = getValueAt(values, path);
    dispatch(changeField(path, value, attachments));
    if (previousValue) {
      showToast(message, {
        label: 'Undo',
        onPress: () =>
          dispatch(updateFieldOf(survey.id, path, () => previousValue)),
      });
    }
  };

export const changePhoto = (path, id, changes) => (dispatch, getState) =>
  dispatch(
    changeField(path, getValueAt(selectForm(getState()).values, path), [
      { type: 'photo', id, ...changes },
    ]),
  );

const VALUE_UPDATERS = {
  photo: id => ids => [...(ids ?? []), id],
  drawing: photoId => () => ({ photoId }),
};

/**
 * Adds the files that getFiles resolves to, from the camera or the library, to the field at path.
 * kind is 'photo' or 'drawing'. Resolves to { photoIds, errors }; a bad file stops no other.
 */
export const addPhotos =
  ({ path, kind, getFiles, details }) =>
  async (dispatch, getState, { session, device }) => {
    const { survey } = selectForm(getState());
    const photoIds = [];
    const errors = new Set();
    const recordError = error => {
      errors.add(handleError(device, error).message);
    };

    const addFile = async file => {
      const photo = await createPhoto(session, { survey, kind, file, details });
      const update = VALUE_UPDATERS[kind](photo.id);
      if (dispatch(updateFieldOf(survey.id, path, update, [photo]))) {
        photoIds.push(photo.id);
      } else {
        showErrorToast(`${survey.name} closed before a photo was added to it.`);
      }
    };

    for (const file of (await getFiles().catch(recordError)) ?? []) {
      await addFile(file).catch(recordError);
    }
    return { photoIds, errors: [...errors] };
  };
