import { calculateUpdatedAt } from '../Domain/Sync/timestamps';
import { executeForIds, replaceRows } from './sql';

const SYNC_COLUMNS = [
  'updatedAt',
  'baseUpdatedAt',
  'deleted',
  'syncState',
  'syncError',
  'data',
];

const parseRow = ({ data, ...syncColumns }) => ({
  ...JSON.parse(data),
  ...syncColumns,
});

/**
 * Returns the queries that every synced table has. The table's name is its record type.
 *
 * columns names the record's keys that the table repeats as columns; getColumnValues supplies
 * any that are not plain keys. A record that is read has the phone's own baseUpdatedAt,
 * syncState ('local' or 'synced') and syncError beside its synced keys.
 */
export const createRecordTable = ({
  type,
  columns,
  getColumnValues = record => record,
}) => {
  const indexedColumns = ['id', 'projectId', ...columns];

  const toRow = ({ baseUpdatedAt, syncState, syncError, ...record }) => {
    const columnValues = getColumnValues(record);
    return [
      ...indexedColumns.map(column => columnValues[column] ?? null),
      record.updatedAt,
      baseUpdatedAt,
      record.deleted ? 1 : 0,
      syncState,
      syncError ?? null,
      JSON.stringify(record),
    ];
  };

  /** Writes records exactly as given, with their sync keys. */
  const putRecords = (transaction, records) =>
    replaceRows(
      transaction,
      type,
      [...indexedColumns, ...SYNC_COLUMNS],
      records.map(toRow),
    );

  const selectSql = `SELECT baseUpdatedAt, syncState, syncError, data FROM ${type}`;

  /** Returns the records that match clause, the SQL after WHERE. Tombstones match too. */
  const selectRecords = async (executor, clause, parameters) =>
    (await executor.execute(`${selectSql} WHERE ${clause}`, parameters)).map(
      parseRow,
    );

  const selectByIds = async (executor, ids) =>
    (
      await executeForIds(
        executor,
        ids,
        placeholders => `${selectSql} WHERE id IN (${placeholders})`,
      )
    ).map(parseRow);

  /** Returns the record, or null if it is missing or deleted. */
  const findRecord = async (executor, id) => {
    const [record] = await selectRecords(executor, 'id = ? AND deleted = 0', [
      id,
    ]);
    return record ?? null;
  };

  const readVersions = async (transaction, record) => {
    const [stored] = await transaction.execute(
      `SELECT updatedAt, baseUpdatedAt, syncState FROM ${type} WHERE id = ?`,
      [record.id],
    );
    if (!stored) {
      return { baseUpdatedAt: null };
    }
    // If a pull replaced the row after record was read, the edit's base is the version that was
    // read. The server then keeps the pulled version as a conflict instead of losing it.
    const baseUpdatedAt =
      stored.syncState === 'local'
        ? stored.baseUpdatedAt
        : record.updatedAt ?? stored.updatedAt;
    return { baseUpdatedAt, storedUpdatedAt: stored.updatedAt };
  };

  /** Saves a user's edit of record, marked local, and returns the saved record. */
  const saveEdit = async (transaction, record) => {
    const { baseUpdatedAt, storedUpdatedAt } = await readVersions(
      transaction,
      record,
    );
    const savedRecord = {
      deleted: false,
      ...record,
      type,
      updatedAt: calculateUpdatedAt(storedUpdatedAt),
      baseUpdatedAt,
      syncState: 'local',
      syncError: null,
    };
    await putRecords(transaction, [savedRecord]);
    transaction.markLocalEdit();
    return savedRecord;
  };

  /** Removes rows from this phone only. A deletion that syncs is saveEdit with deleted: true. */
  const purgeRecords = async (transaction, clause, parameters) => {
    await transaction.execute(
      `DELETE FROM ${type} WHERE ${clause}`,
      parameters,
    );
    transaction.markChanged(type);
  };

  return {
    type,
    putRecords,
    selectRecords,
    selectByIds,
    findRecord,
    saveEdit,
    purgeRecords,
  };
};
