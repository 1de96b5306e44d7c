import { wrap } from 'comlink';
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

/** Opens a SQLite file. As on a phone, another thread runs its statements. index.html starts that worker. */
export const openDatabase = async name => {
  const sqlite = wrap(window.sqliteWorker);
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
