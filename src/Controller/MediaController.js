import { downloadToFile } from '../API/MediaAPI';
import {
  deleteMedia,
  insertMedia,
  markOrphanedMedia,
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
  TEMPORARY_DIRECTORY,
} from '../Domain/Media/paths';
import { UserError } from '../Utils/errors';
import { createId } from '../Utils/ids';

/** The tables on which a file's state depends. */
export const MEDIA_TABLE_NAMES = ['media', 'surveyConflict', ...OWNER_TYPES];

export const ORPHAN_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Moves file, { path, name }, into the media store and returns { mediaId, path, sizeBytes }.
 * It uploads once a saved record has that mediaId. A file never changes; new content is a new one.
 */
export const addMedia = async (
  { database, device: { files }, user },
  { kind, file: { path: sourcePath, name } },
) => {
  const sizeBytes = await files.getSize(sourcePath);
  checkFileSize(kind, { name, sizeBytes });
  const id = createId();
  const path = buildMediaPath(user, id, getExtension(sourcePath));
  // The row comes first, so that cleanUpMedia knows of every file in the store.
  await database.transact(transaction =>
    insertMedia(transaction, {
      id,
      kind,
      name,
      path,
      sizeBytes,
      uploadState: 'pending',
    }),
  );
  await files.moveFile(sourcePath, path);
  return { mediaId: id, path, sizeBytes };
};

/** Returns the path of the file on this phone, or null. It never uses the network. */
export const findMediaPath = async ({ database, device }, mediaId) => {
  const [media] = await selectMediaByIds(database, [mediaId]);
  return media && (await device.files.exists(media.path)) ? media.path : null;
};

const buildUrlPath = ({ remotePath }) => {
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

/**
 * Deletes temporary files and the files that no record needs. It must run only at the start of a
 * session, when no Undo is on offer. A file that the server never received is the only copy, so
 * it stays for ORPHAN_RETENTION_MS in case a conflict copy that lists it has yet to arrive.
 */
export const cleanUpMedia = async ({ database, device: { files }, user }) => {
  await files.deleteFile(TEMPORARY_DIRECTORY);
  const now = Date.now();
  const orphans = await database.transact(transaction =>
    markOrphanedMedia(transaction, now),
  );
  for (const { id, path, uploadState, orphanedAt } of orphans) {
    if (uploadState === 'done' || now - orphanedAt > ORPHAN_RETENTION_MS) {
      await files.deleteFile(path);
      await files.deleteFile(buildThumbnailPath(user, id));
      await database.transact(transaction => deleteMedia(transaction, id));
    }
  }
};
