import { getEditBase } from '../Domain/Sync/editBase';
import { joinJsonObjects } from '../Domain/Sync/json';
import { calculateUpdatedAt } from '../Domain/Sync/timestamps';
import { executeForIds, replaceRows, updateRows } from './sql';

const SYNC_COLUMNS = [
  'updatedAt',
  'baseUpdatedAt',
  'deleted',
  'syncState',
  'syncError',
  'receipt',
  'data',
];

const parseRow = ({ data, serverFields, ...syncColumns }) => ({
  ...JSON.parse(data),
  ...JSON.parse(serverFields ?? '{}'),
  ...syncColumns,
});

/** A pulled survey has its values as valuesJson, which is stored without being parsed. */
const serializeRecord = (record, valuesJson) =>
  valuesJson
    ? joinJsonObjects(JSON.stringify(record), `{"values":${valuesJson}}`)
    : JSON.stringify(record);

/**
 * Returns the queries that every synced table has. The table's name is its record type.
 *
 * columns names the record's keys that the table repeats as columns; getColumnValues supplies
 * any that are not plain keys. A record that is read has the phone's own baseUpdatedAt,
 * syncState ('local' or 'synced') and syncError beside its synced keys, and the server's receipt
 * for the version baseUpdatedAt. afterPut(transaction, records) updates what is derived from them.
 */
export const createRecordTable = ({
  type,
  columns,
  getColumnValues = record => record,
  afterPut,
}) => {
  const indexedColumns = ['id', 'projectId', ...columns];

  const toRow = ({
    baseUpdatedAt,
    syncState,
    syncError,
    receipt,
    valuesJson,
    ...record
  }) => {
    const columnValues = getColumnValues(record);
    return [
      ...indexedColumns.map(column => columnValues[column] ?? null),
      record.updatedAt,
      baseUpdatedAt,
      record.deleted ? 1 : 0,
      syncState,
      syncError ?? null,
      receipt ?? null,
      serializeRecord(record, valuesJson),
    ];
  };

  /** Writes records exactly as given, with their sync keys. */
  const putRecords = async (transaction, records) => {
    await replaceRows(
      transaction,
      type,
      [...indexedColumns, ...SYNC_COLUMNS],
      records.map(toRow),
    );
    await afterPut?.(transaction, records);
  };

  /**
   * Marks rows as synced. Each of versions is { id, serverFields }. serverFields gets a column of
   * its own so that a push never parses or serializes data.
   */
  const markSynced = (transaction, versions) =>
    updateRows(
      transaction,
      type,
      versions.map(({ id, serverFields: { receipt, ...fields } }) => ({
        id,
        receipt,
        serverFields: JSON.stringify(fields),
        ...Object.fromEntries(
          Object.entries(fields).filter(([key]) => columns.includes(key)),
        ),
      })),
      ['baseUpdatedAt = updatedAt', "syncState = 'synced'", 'syncError = NULL'],
    );

  const selectSql = `SELECT baseUpdatedAt, syncState, syncError, receipt, serverFields, data FROM ${type}`;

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

  /** Saves a user's edit of record, marked local, and returns the saved record. */
  const saveEdit = async (transaction, record) => {
    const [stored] = await transaction.execute(
      `SELECT updatedAt, baseUpdatedAt, syncState, receipt, serverFields IS NULL AS isPulled
       FROM ${type} WHERE id = ?`,
      [record.id],
    );
    const savedRecord = {
      deleted: false,
      ...record,
      type,
      updatedAt: calculateUpdatedAt(stored?.updatedAt),
      ...getEditBase(stored, record),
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
    markSynced,
    selectRecords,
    selectByIds,
    findRecord,
    saveEdit,
    purgeRecords,
  };
};
