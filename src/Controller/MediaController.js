import { downloadToFile } from '../API/MediaAPI';
import {
  insertMedia,
  OWNER_TYPES,
  selectMediaByIds,
  selectOwnersWithoutFile,
} from '../Database/mediaTable';
import {
  checkFileSize,
  getMediaKind,
  MEDIA_KINDS,
} from '../Domain/Media/kinds';
import {
  buildMediaPath,
  buildThumbnailPath,
  getExtension,
} from '../Domain/Media/paths';
import { UserError } from '../Utils/errors';
import { createId } from '../Utils/ids';

/** The tables on which a file's state depends. */
export const MEDIA_TABLE_NAMES = ['media', 'surveyConflict', ...OWNER_TYPES];

/**
 * Moves file, { path, name }, into the media store and returns { mediaId, path, sizeBytes }.
 * It uploads once a saved record has that mediaId. A file never changes; new content is a new one.
 * label names it in the list of uploads.
 */
export const addMedia = async (
  { database, device: { files }, user },
  { kind, file, label = file.name, extension = getExtension(file.path) },
) => {
  const sizeBytes = await files.getSize(file.path);
  checkFileSize(kind, { name: file.name, sizeBytes });
  const id = createId();
  const path = buildMediaPath(user, id, extension);
  const media = { id, kind, name: label, path, sizeBytes };
  await files.moveFile(file.path, path);
  try {
    await database.transact(transaction =>
      insertMedia(transaction, { ...media, uploadState: 'pending' }),
    );
  } catch (error) {
    await files.deleteFile(path);
    throw error;
  }
  return { mediaId: id, path, sizeBytes };
};

export const findMedia = async ({ database }, mediaId) =>
  (await selectMediaByIds(database, [mediaId]))[0];

/** Returns the path of the file on this phone, or null. It never uses the network. */
export const findMediaPath = async (session, mediaId) => {
  const path = (await findMedia(session, mediaId))?.path;
  return path && (await session.device.files.exists(path)) ? path : null;
};

const buildUrlPath = ({ remotePath, pdfPath }) => {
  if (pdfPath) {
    return `/${pdfPath}`;
  }
  if (!remotePath) {
    throw new UserError(
      'This file has not been uploaded from the phone that added it.',
    );
  }
  return `/media/${remotePath}`;
};

const downloadMedia = async (session, owner, onProgress) => {
  const { database, device, user } = session;
  const urlPath = buildUrlPath(owner);
  const path = buildMediaPath(user, owner.mediaId, getExtension(urlPath));
  onProgress?.(0);
  await downloadToFile(session, { urlPath, path, onProgress });
  const kind = getMediaKind(owner);
  const media = {
    id: owner.mediaId,
    kind,
    name: owner.name ?? MEDIA_KINDS[kind].label,
    path,
    sizeBytes: await device.files.getSize(path),
    uploadState: 'done',
    transferredAt: Date.now(),
  };
  await database.transact(transaction => insertMedia(transaction, media));
  return path;
};

/** Returns the path of the file of owner, a record with a mediaId. It downloads once and stays. */
export const getMediaPath = async (session, owner, onProgress) =>
  (await findMediaPath(session, owner.mediaId)) ??
  downloadMedia(session, owner, onProgress);

/** Returns getMediaPath's file as a URI for Image or PdfView. */
export const getMediaUri = async (session, owner, onProgress) =>
  session.device.files.getUri(await getMediaPath(session, owner, onProgress));

export const getThumbnailUri = async (session, owner) => {
  const { files } = session.device;
  const path = buildThumbnailPath(session.user, owner.mediaId);
  if (!(await files.exists(path))) {
    const urlPath = `${buildUrlPath(owner)}?rendition=thumbnail`;
    await downloadToFile(session, { urlPath, path });
  }
  return files.getUri(path);
};

/** Returns the project's documents, layers and photos whose file is only on the server. */
export const listMissingMedia = ({ database }, projectId) =>
  selectOwnersWithoutFile(database, projectId);

/** Downloads all that owner needs to open offline: its file and, for a photo, its thumbnail. */
export const downloadForOffline = async (session, owner, onProgress) => {
  if (owner.type === 'photo') {
    await getThumbnailUri(session, owner);
  }
  await getMediaPath(session, owner, onProgress);
};
