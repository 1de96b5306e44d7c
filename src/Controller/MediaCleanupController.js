import {
  deleteMedia,
  markOrphanedMedia,
  selectUsedMediaIds,
} from '../Database/mediaTable';
import {
  getThumbnailMediaId,
  getThumbnailDirectory,
  TEMPORARY_DIRECTORY,
} from '../Domain/Media/paths';

export const ORPHAN_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

// Files of the other kinds were imported, so their source still exists.
const IRREPLACEABLE_KINDS = ['photo', 'drawing'];

/**
 * A file that never uploaded stays for ORPHAN_RETENTION_MS, since a conflict copy that lists it may
 * yet arrive. A photo that nobody deleted, as in a project that the user was removed from, stays.
 */
const canDeleteOrphan = (
  { kind, uploadState, orphanedAt, hasTombstone },
  now,
) => {
  if (uploadState === 'done') {
    return true;
  }
  const isExpendable = hasTombstone || !IRREPLACEABLE_KINDS.includes(kind);
  return isExpendable && now - orphanedAt > ORPHAN_RETENTION_MS;
};

/** A downloaded thumbnail has no row of its own, so the directory is compared with the records. */
const deleteUnusedThumbnails = async ({
  database,
  device: { files },
  user,
}) => {
  const paths = await files.listDirectory(getThumbnailDirectory(user));
  const usedIds = new Set(
    await selectUsedMediaIds(database, paths.map(getThumbnailMediaId)),
  );
  for (const path of paths) {
    if (!usedIds.has(getThumbnailMediaId(path))) {
      await files.deleteFile(path);
    }
  }
};

/**
 * Deletes temporary files and the files that no record needs. It must run only at the start of a
 * session, when no Undo is on offer.
 */
export const cleanUpMedia = async session => {
  const { database } = session;
  const { files } = session.device;
  await files.deleteFile(TEMPORARY_DIRECTORY);
  const now = Date.now();
  const orphans = await database.transact(transaction =>
    markOrphanedMedia(transaction, now),
  );
  for (const media of orphans.filter(orphan => canDeleteOrphan(orphan, now))) {
    await files.deleteFile(media.path);
    await database.transact(transaction => deleteMedia(transaction, media.id));
  }
  await deleteUnusedThumbnails(session);
};
