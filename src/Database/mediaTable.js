/**
 * The files on this phone, and the upload queue. The table does not sync. A file's owners are the
 * records that have its id as their mediaId, and there may be several.
 */

import { brandingProfileTable } from './brandingProfileTable';
import { documentTable } from './documentTable';
import { mapLayerTable } from './mapLayerTable';
import { photoTable } from './photoTable';
import { executeForIds, replaceRows } from './sql';

const PROJECT_OWNER_TABLES = [documentTable, mapLayerTable, photoTable];

export const OWNER_TYPES = [...PROJECT_OWNER_TABLES, brandingProfileTable].map(
  table => table.type,
);

/** Returns a subquery of the projectId of each owner, report or conflict copy that matches condition. */
const buildOwnerQuery = condition =>
  [
    ...OWNER_TYPES.map(
      type =>
        `SELECT projectId FROM ${type} WHERE mediaId = media.id AND ${condition}`,
    ),
    `SELECT projectId FROM report WHERE id = media.id AND ${condition}`,
    `SELECT projectId FROM surveyConflict WHERE ${condition} AND instr(data, media.id) > 0`,
  ].join(' UNION ALL ');

const LIVE_OWNERS = buildOwnerQuery('deleted = 0');

// The server has said that it lacks this owner's file.
const IS_UNLINKED =
  "remotePath IS NULL AND deleted = 0 AND syncState = 'synced'";

const UNLINKED_OWNERS = OWNER_TYPES.map(
  type =>
    `SELECT projectId FROM ${type} WHERE mediaId = media.id AND ${IS_UNLINKED}`,
).join(' UNION ALL ');

export const insertMedia = (transaction, media) =>
  replaceRows(transaction, 'media', Object.keys(media), [Object.values(media)]);

export const updateMedia = async (transaction, id, changes) => {
  const assignments = Object.keys(changes).map(column => `${column} = ?`);
  await transaction.execute(
    `UPDATE media SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(changes), id],
  );
  transaction.markChanged('media');
};

export const deleteMedia = async (transaction, id) => {
  await transaction.execute('DELETE FROM media WHERE id = ?', [id]);
  transaction.markChanged('media');
};

export const selectMediaByIds = (executor, ids) =>
  executeForIds(
    executor,
    ids,
    placeholders => `SELECT * FROM media WHERE id IN (${placeholders})`,
  );

/**
 * Returns the pending and failed files that have an owner, oldest first, each with its projectId.
 * After a move a file has owners in two projects, and the project that lacks it comes first.
 */
export const selectUploads = executor =>
  executor.execute(
    `SELECT media.*, COALESCE((${UNLINKED_OWNERS}), (${LIVE_OWNERS})) AS projectId FROM media
     WHERE uploadState IN ('pending', 'failed') AND EXISTS (${LIVE_OWNERS})
     ORDER BY rowid`,
  );

/** Returns the ids of the projects that the server has not accepted yet. */
export const selectUnpushedProjectIds = async executor =>
  (
    await executor.execute('SELECT id FROM project WHERE baseUpdatedAt IS NULL')
  ).map(row => row.id);

/** Returns the files transferred before timestamp that a synced owner says the server lacks. */
export const selectUnlinkedMedia = (executor, timestamp) =>
  executor.execute(
    `SELECT * FROM media WHERE uploadState = 'done' AND transferredAt < CAST(? AS INTEGER)
       AND EXISTS (${UNLINKED_OWNERS})`,
    [String(timestamp)],
  );

/** Sets orphanedAt on each file whose owners are all gone or deleted on the server too, and returns those. */
export const markOrphanedMedia = async (transaction, now) => {
  const deletedOwners = buildOwnerQuery('deleted = 1');
  const owners = buildOwnerQuery("(deleted = 0 OR syncState = 'local')");
  await transaction.execute(
    `UPDATE media SET orphanedAt = NULL WHERE orphanedAt IS NOT NULL AND EXISTS (${owners})`,
  );
  await transaction.execute(
    `UPDATE media SET orphanedAt = ? WHERE orphanedAt IS NULL AND NOT EXISTS (${owners})`,
    [now],
  );
  return transaction.execute(
    `SELECT media.*, EXISTS (${deletedOwners}) AS hasTombstone
     FROM media WHERE orphanedAt IS NOT NULL`,
  );
};

/** Returns those of mediaIds whose file is on this phone or has an owner. */
export const selectUsedMediaIds = async (executor, mediaIds) => {
  let rows = await selectMediaByIds(executor, mediaIds);
  for (const type of OWNER_TYPES) {
    rows = rows.concat(
      await executeForIds(
        executor,
        mediaIds,
        placeholders =>
          `SELECT mediaId AS id FROM ${type} WHERE deleted = 0 AND mediaId IN (${placeholders})`,
      ),
    );
  }
  return rows.map(row => row.id);
};

/** Returns the project's records whose file is on the server and not on this phone. */
export const selectOwnersWithoutFile = async (executor, projectId) => {
  const owners = [];
  for (const table of PROJECT_OWNER_TABLES) {
    owners.push(
      ...(await table.selectRecords(
        executor,
        `projectId = ? AND deleted = 0 AND remotePath IS NOT NULL
         AND mediaId NOT IN (SELECT id FROM media)`,
        [projectId],
      )),
    );
  }
  return owners;
};
