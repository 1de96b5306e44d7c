import { buildPlaceholders, executeForIds, updateRows } from './sql';
import { ATTACHMENT_TABLES } from './syncedTables';

const KEY_PAGE_SIZE = 2000;

/**
 * Returns the next page of [{ id, updatedAt, byteCount }] for table's unsynced rows, by id.
 * It omits the points and photos of unsynced surveys, which are pushed with their survey.
 */
export const selectUnsyncedKeys = (executor, table, afterId) => {
  const surveyFilter = ATTACHMENT_TABLES.includes(table)
    ? "AND surveyId NOT IN (SELECT id FROM survey WHERE syncState = 'local')"
    : '';
  return executor.execute(
    `SELECT id, updatedAt, LENGTH(CAST(data AS BLOB)) AS byteCount FROM ${table.type}
     WHERE syncState = 'local' AND id > ? ${surveyFilter} ORDER BY id LIMIT ${KEY_PAGE_SIZE}`,
    [afterId],
  );
};

/**
 * Returns the unsynced rows whose column is one of values, with data and serverFields unparsed.
 * groupId is the row's value of column.
 */
export const selectUnsyncedRows = (executor, table, column, values) =>
  executor.execute(
    // The unary plus keeps SQLite on column's index.
    `SELECT '${
      table.type
    }' AS type, id, ${column} AS groupId, updatedAt, baseUpdatedAt, receipt,
       serverFields, data
     FROM ${
       table.type
     } WHERE +syncState = 'local' AND ${column} IN (${buildPlaceholders(
      values,
    )})`,
    values,
  );

/** Returns a Map from each of ids that has a row to that row's updatedAt. */
export const selectUpdatedAts = async (executor, table, ids) => {
  const rows = await executeForIds(
    executor,
    ids,
    placeholders =>
      `SELECT id, updatedAt FROM ${table.type} WHERE id IN (${placeholders})`,
  );
  return new Map(rows.map(row => [row.id, row.updatedAt]));
};

/** Stores why rows were not accepted. Each of rejections is { id, syncError }. */
export const markRejected = (transaction, table, rejections) =>
  updateRows(transaction, table.type, rejections);

/** Marks as unsynced the rows that the server accepted after checkpoint. */
export const markUnsyncedAfter = async (transaction, table, checkpoint) => {
  // A receipt starts with the checkpoint at which its version was accepted.
  await transaction.execute(
    `UPDATE ${table.type} SET syncState = 'local' WHERE SUBSTR(receipt, 1, ${checkpoint.length}) > ?`,
    [checkpoint],
  );
  transaction.markChanged(table.type);
};
