import { MEDIA_KINDS } from '../Domain/Media/kinds';
import { addImage } from './ImageController';

/**
 * Stores file and returns the photo record to save with survey. Its time, position and direction
 * come from the file's EXIF; only the camera passes details, which replace them.
 */
export const createPhoto = async (session, { survey, kind, file, details }) => {
  const label = `${MEDIA_KINDS[kind].label} in ${survey.name}`;
  const { mediaId, exif } = await addImage(session, { kind, file, label });
  return {
    type: 'photo',
    id: mediaId,
    mediaId,
    kind,
    caption: '',
    ...exif,
    ...details,
  };
};
