import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useDevice } from '../../Context/DeviceContext';
import { getValueAt } from '../../Domain/Form/paths';
import { useFormSelector } from '../../Hooks/useOpenForm';
import { addPhotos } from '../../Redux/captureThunks';

const NO_PHOTOS = [];

/** Returns the photos of the photo or drawing field at path, in order. */
export const useFieldPhotos = path =>
  useFormSelector(({ values, context }) => {
    const value = getValueAt(values, path);
    const ids = Array.isArray(value) ? value : [value?.photoId];
    return ids.map(id => context.photos?.[id]).filter(Boolean);
  }) ?? NO_PHOTOS;

/** importPhotos(getFiles, details) resolves to the new ids. errors lasts until the next import. */
export const usePhotoImport = (path, kind) => {
  const dispatch = useDispatch();
  const [isImporting, setIsImporting] = useState(false);
  const [errors, setErrors] = useState([]);

  const importPhotos = async (getFiles, details) => {
    setIsImporting(true);
    const result = await dispatch(addPhotos({ path, kind, getFiles, details }));
    setIsImporting(false);
    setErrors(result.errors);
    return result.photoIds;
  };

  return { importPhotos, isImporting, errors };
};

/** pickPhotos adds any number of library photos, or one for the kind 'drawing'. */
export const useLibraryImport = (path, kind) => {
  const { imagePicker } = useDevice();
  const { importPhotos, isImporting, errors } = usePhotoImport(path, kind);
  const [isDenied, setIsDenied] = useState(false);

  const pickFiles = async () => {
    const result = await imagePicker.pickImages({
      maxCount: kind === 'drawing' ? 1 : 0,
    });
    setIsDenied(result.isDenied);
    return result.files;
  };

  return {
    pickPhotos: () => importPhotos(pickFiles),
    isImporting,
    isDenied,
    errors,
  };
};
