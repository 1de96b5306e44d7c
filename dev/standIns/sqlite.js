import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import { executeSql } from '../../test/sqlJs';
import { getConditions } from '../conditions';

export const sqlJsPromise = initSqlJs({
  locateFile: () => '/assets/node_modules/sql.js/dist/sql-wasm-browser.wasm',
});

let pendingSave = null;

/**
 * Resolves once no commit is on its way to IndexedDB, which is far slower than a phone's SQLite.
 * A test calls it before a reload.
 */
export const waitForStorage = async () => {
  let awaitedSave;
  while (awaitedSave !== pendingSave) {
    awaitedSave = pendingSave;
    await awaitedSave;
    await new Promise(resolve => setTimeout(resolve));
  }
};

/** Opens SQLite in WebAssembly. Each commit writes the whole file to IndexedDB. */
export const openDatabase = async name => {
  const [{ Database }, bytes] = await Promise.all([sqlJsPromise, get(name)]);
  const database = new Database(bytes);
  let hasUnsavedWrites = false;
  return {
    execute: async (sql, parameters) => {
      const isWrite = /^(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP)/.test(sql);
      if (isWrite && getConditions().isStorageFull) {
        throw new Error('database or disk is full');
      }
      hasUnsavedWrites ||= isWrite;
      const rows = executeSql(database, sql, parameters);
      if (sql === 'COMMIT' && hasUnsavedWrites) {
        hasUnsavedWrites = false;
        pendingSave = set(name, database.export());
        await pendingSave;
      }
      return rows;
    },
    close: async () => database.close(),
  };
};
