import { brandingProfileTable } from './brandingProfileTable';
import { documentTable } from './documentTable';
import { favoriteTable } from './favoriteTable';
import { mapLayerTable } from './mapLayerTable';
import { memberTable } from './memberTable';
import { photoTable } from './photoTable';
import { plantListTable } from './plantListTable';
import { pointTable } from './pointTable';
import { projectTable } from './projectTable';
import { reportTable } from './reportTable';
import { executeForIds } from './sql';
import { surveyConflictTable } from './surveyConflictTable';
import { surveyTable } from './surveyTable';
import { templateTable } from './templateTable';

export const ATTACHMENT_TABLES = [pointTable, photoTable];

/** In push order: a record's parent precedes it. */
export const SYNCED_TABLES = [
  memberTable,
  brandingProfileTable,
  favoriteTable,
  plantListTable,
  templateTable,
  projectTable,
  documentTable,
  mapLayerTable,
  surveyTable,
  ...ATTACHMENT_TABLES,
  surveyConflictTable,
  reportTable,
];

export const TABLES_BY_TYPE = Object.fromEntries(
  SYNCED_TABLES.map(table => [table.type, table]),
);

/** Returns [{ type, projectId, count, rejectedCount }] for the records that are only on this phone. */
export const countLocalRecords = executor =>
  executor.execute(
    SYNCED_TABLES.map(
      // The unary plus keeps SQLite on the small partial index of local rows.
      ({ type }) =>
        `SELECT '${type}' AS type, projectId, COUNT(*) AS count, COUNT(syncError) AS rejectedCount
         FROM ${type} WHERE syncState = 'local' GROUP BY +projectId`,
    ).join(' UNION ALL '),
  );

/** Returns the Set of those ids whose row has an unsynced edit. */
export const selectLocalIds = async (executor, table, ids) => {
  const rows = await executeForIds(
    executor,
    ids,
    placeholders =>
      `SELECT id FROM ${table.type} WHERE syncState = 'local' AND id IN (${placeholders})`,
  );
  return new Set(rows.map(row => row.id));
};

/** Returns a survey's points and photos, without tombstones. */
export const selectAttachments = async (executor, surveyId) => {
  const attachments = [];
  for (const table of ATTACHMENT_TABLES) {
    attachments.push(
      ...(await table.selectRecords(executor, 'surveyId = ? AND deleted = 0', [
        surveyId,
      ])),
    );
  }
  return attachments;
};

/** Returns [{ type, id, deleted }] for a survey's points and photos, with tombstones. */
export const selectAttachmentStates = (executor, surveyId) =>
  executor.execute(
    `SELECT 'point' AS type, id, deleted FROM point WHERE surveyId = ?
     UNION ALL SELECT 'photo', id, deleted FROM photo WHERE surveyId = ?`,
    [surveyId, surveyId],
  );
