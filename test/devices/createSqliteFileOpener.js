import { Buffer } from 'buffer';
import { executeSql } from '../sqlJs';

/** Android's driver returns a BLOB as base64 with a line break after each 76 characters. */
const encodeLikeAndroid = value =>
  ArrayBuffer.isView(value)
    ? Buffer.from(value)
        .toString('base64')
        .replace(/.{1,76}/g, '$&\n')
    : value;

const encodeRow = row =>
  Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      encodeLikeAndroid(value),
    ]),
  );

/** Returns an openSqliteFile for files, on the sql.js module that loadSqlJs resolves to. */
export const createSqliteFileOpener = (files, loadSqlJs) => async path => {
  const { Database } = await loadSqlJs();
  const database = new Database(await files.readBytes(path));
  return {
    execute: async (sql, parameters) =>
      executeSql(database, sql, parameters).map(encodeRow),
    close: async () => database.close(),
  };
};
