import fs from 'fs';
import initSqlJs from 'sql.js';
import { executeSql } from '../sqlJs';

const loggedStatements = new Set();

/** Appends each distinct statement to SQL_LOG_PATH, if set, for scripts/checkSql.js. */
const logStatement = sql => {
  if (process.env.SQL_LOG_PATH && !loggedStatements.has(sql)) {
    loggedStatements.add(sql);
    fs.appendFileSync(process.env.SQL_LOG_PATH, `${JSON.stringify(sql)}\n`);
  }
};

/** Returns an openDatabase whose databases outlive their connections, as files do. */
export const createMemoryDatabases = beforeStatement => {
  const databases = new Map();
  return async name => {
    const { Database } = await initSqlJs();
    if (!databases.has(name)) {
      databases.set(name, new Database());
    }
    return {
      execute: async (sql, parameters) => {
        beforeStatement(sql, parameters);
        logStatement(sql);
        return executeSql(databases.get(name), sql, parameters);
      },
      close: async () => {},
    };
  };
};
