import { splitIntoChunks } from '../Utils/collections';

// SQLite before 3.32 binds at most 999 parameters.
const MAX_PARAMETER_COUNT = 999;

export const buildPlaceholders = values => values.map(() => '?').join(', ');

/** Runs the statement that buildSql(placeholders) returns for each chunk of ids. Returns all rows. */
export const executeForIds = async (executor, ids, buildSql) => {
  const rows = [];
  for (const chunk of splitIntoChunks(ids, MAX_PARAMETER_COUNT)) {
    rows.push(
      ...(await executor.execute(buildSql(buildPlaceholders(chunk)), chunk)),
    );
  }
  return rows;
};

/** Inserts or replaces rows, each an array of values in the order of columnNames. */
export const replaceRows = async (transaction, table, columnNames, rows) => {
  const rowSql = `(${buildPlaceholders(columnNames)})`;
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / columnNames.length);
  for (const chunk of splitIntoChunks(rows, chunkSize)) {
    await transaction.execute(
      `INSERT OR REPLACE INTO ${table} (${columnNames.join(', ')})
       VALUES ${chunk.map(() => rowSql).join(', ')}`,
      chunk.flat(),
    );
    transaction.markChanged(table);
  }
};
