import { documentTable } from './documentTable';
import { mapLayerTable } from './mapLayerTable';
import { photoTable } from './photoTable';
import { projectTable } from './projectTable';
import { surveyTable } from './surveyTable';
import { ATTACHMENT_TABLES, SYNCED_TABLES } from './syncedTables';

const CHILD_TABLES = SYNCED_TABLES.filter(table => table !== projectTable);
const MEDIA_OWNER_TABLES = [documentTable, mapLayerTable, photoTable];

/** Returns the condition for a row of table that, or whose file, is only on this phone. */
const buildUnsyncedCondition = table =>
  MEDIA_OWNER_TABLES.includes(table)
    ? `(syncState = 'local' OR (deleted = 0 AND remotePath IS NULL AND EXISTS (
         SELECT 1 FROM media WHERE media.id = mediaId
       )))`
    : "(syncState = 'local')";

/** Returns whether a project holds any record or file that is only on this phone. */
export const hasLocalChildren = async (executor, projectId) => {
  const queries = CHILD_TABLES.map(
    table =>
      `SELECT 1 FROM ${
        table.type
      } WHERE projectId = ? AND ${buildUnsyncedCondition(table)}`,
  );
  const rows = await executor.execute(
    `${queries.join(' UNION ALL ')} LIMIT 1`,
    queries.map(() => projectId),
  );
  return rows.length > 0;
};

/** Removes a project from this phone, with its unsynced records. */
export const purgeProjectRows = async (transaction, projectId) => {
  for (const table of SYNCED_TABLES) {
    await table.purgeRecords(transaction, 'projectId = ?', [projectId]);
  }
};

/** Returns the conditions for a row of table that no unsynced work needs. */
const listPurgeConditions = table => {
  const conditions = ['projectId = ?', `NOT ${buildUnsyncedCondition(table)}`];
  if (table === surveyTable) {
    for (const attachmentTable of ATTACHMENT_TABLES) {
      conditions.push(
        `id NOT IN (SELECT surveyId FROM ${
          attachmentTable.type
        } WHERE ${buildUnsyncedCondition(attachmentTable)})`,
      );
    }
  }
  if (ATTACHMENT_TABLES.includes(table)) {
    conditions.push('surveyId NOT IN (SELECT id FROM survey)');
  }
  return conditions;
};

/**
 * Removes a project's synced rows from this phone. A survey stays whole, with its points and
 * photos, if any part of it is unsynced, and the project stays while it holds unsynced work.
 */
export const purgeSyncedProjectRows = async (transaction, projectId) => {
  for (const table of CHILD_TABLES) {
    await table.purgeRecords(
      transaction,
      listPurgeConditions(table).join(' AND '),
      [projectId],
    );
  }
  if (!(await hasLocalChildren(transaction, projectId))) {
    await projectTable.purgeRecords(transaction, 'id = ?', [projectId]);
  }
};
