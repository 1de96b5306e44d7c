import { wrap } from 'comlink';
import { del, get } from 'idb-keyval';
import { bindLikeAndroid } from '../../test/sqlJs';
import { getConditions } from '../conditions';

let lastStatement = null;

/** Resolves once no statement is running or about to. A test calls it before a reload. */
export const waitForStorage = async () => {
  let awaitedStatement;
  while (awaitedStatement !== lastStatement) {
    awaitedStatement = lastStatement;
    await Promise.allSettled([awaitedStatement]);
    await new Promise(resolve => setTimeout(resolve));
  }
};

/** Moves the database name out of IndexedDB, where version 0.1 stored it. */
const importIndexedDatabase = async (sqlite, name) => {
  const bytes = await get(name);
  if (bytes) {
    await sqlite.importFile(name, bytes);
    await del(name);
  }
};

/** Opens a SQLite file. As on a phone, another thread runs its statements. index.html starts that worker. */
export const openDatabase = async name => {
  const sqlite = wrap(window.sqliteWorker);
  await importIndexedDatabase(sqlite, name);
  await sqlite.open(name);
  return {
    execute: async (sql, parameters = []) => {
      const { isDatabaseFailing, isStorageFull } = getConditions();
      if (isDatabaseFailing) {
        throw new Error('simulated disk I/O error');
      }
      const isWrite = /^(INSERT|UPDATE|DELETE|CREATE|ALTER|DROP)/.test(sql);
      if (isWrite && isStorageFull) {
        throw new Error('database or disk is full');
      }
      lastStatement = sqlite.execute(
        name,
        sql,
        bindLikeAndroid(sql, parameters),
      );
      return lastStatement;
    },
    close: () => sqlite.close(name),
  };
};
