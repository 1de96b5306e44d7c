import { createId } from '../../Utils/ids';
import { truncateText } from '../../Utils/text';

// Every path is relative to the app's documents directory, which moves when iOS updates the app.

/** Emptied at each launch. */
export const TEMPORARY_DIRECTORY = 'temporary';

export const getExtension = fileName =>
  /\.(\w{1,10})$/.exec(fileName)?.[1].toLowerCase() ?? 'bin';

export const createTemporaryPath = extension =>
  `${TEMPORARY_DIRECTORY}/${createId()}.${extension}`;

/** Each user of a phone has a directory, as each has a database. */
export const buildMediaPath = (user, mediaId, extension) =>
  `media/${user.id}/${mediaId}.${extension}`;

export const getThumbnailDirectory = user => `media/${user.id}/thumbnails`;

export const buildThumbnailPath = (user, mediaId) =>
  `${getThumbnailDirectory(user)}/${mediaId}.jpg`;

export const getThumbnailMediaId = path =>
  path
    .split('/')
    .at(-1)
    .replace(/\.jpg$/, '');

const MAX_FILE_STEM_LENGTH = 80;

/** Returns fileName without the characters that a file system or a file URL would misread. */
export const sanitizeFileName = fileName => {
  const stem = fileName
    .replace(/\.\w{1,10}$/, '')
    .replace(/[^\p{L}\p{M}\p{N} ._()-]+/gu, '_');
  const shortStem = truncateText(stem, MAX_FILE_STEM_LENGTH);
  return `${shortStem}.${getExtension(fileName)}`;
};
