import { splitIntoChunks } from '../Utils/collections';

// SQLite before 3.32 binds at most 999 parameters.
const MAX_PARAMETER_COUNT = 999;
// The time to compile and run a statement of CASE expressions is quadratic in their length.
const MAX_CASE_PARAMETER_COUNT = 250;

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

/**
 * Updates rows, each { id } with the new values of the same columns. sharedAssignments is SQL that
 * applies to all of them. One statement updates many rows, because each is a call into native code.
 */
export const updateRows = async (
  transaction,
  table,
  rows,
  sharedAssignments = [],
) => {
  const columnNames = Object.keys(rows[0] ?? {}).filter(name => name !== 'id');
  const chunkSize = Math.floor(
    MAX_CASE_PARAMETER_COUNT / (2 * columnNames.length + 1),
  );
  for (const chunk of splitIntoChunks(rows, chunkSize)) {
    const caseSql = `CASE id ${'WHEN ? THEN ? '.repeat(chunk.length)}END`;
    const assignments = [
      ...sharedAssignments,
      ...columnNames.map(name => `${name} = ${caseSql}`),
    ];
    const caseParameters = columnNames.flatMap(name =>
      chunk.flatMap(row => [row.id, row[name] ?? null]),
    );
    await transaction.execute(
      `UPDATE ${table} SET ${assignments.join(
        ', ',
      )} WHERE id IN (${buildPlaceholders(chunk)})`,
      [...caseParameters, ...chunk.map(row => row.id)],
    );
    transaction.markChanged(table);
  }
};
