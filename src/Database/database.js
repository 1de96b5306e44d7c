import { migrateDatabase } from './migrations';

/**
 * Wraps a device's SQLite connection. One queue serializes all access, so a read never runs
 * inside another caller's transaction. Both the database and a transaction are executors:
 * they have execute(sql, parameters), which resolves to the result rows.
 */
const createDatabase = connection => {
  const listeners = new Set();
  let queue = Promise.resolve();

  const enqueueTask = task => {
    const result = queue.then(task);
    queue = result.catch(() => {});
    return result;
  };

  const runTransaction = async operation => {
    const change = { tables: new Set(), hasLocalEdit: false };
    const transaction = {
      execute: connection.execute,
      markChanged: table => change.tables.add(table),
      markLocalEdit: () => {
        change.hasLocalEdit = true;
      },
    };
    let result;
    await connection.execute('BEGIN');
    try {
      result = await operation(transaction);
      await connection.execute('COMMIT');
    } catch (error) {
      // After a full disk SQLite has already rolled back, and ROLLBACK itself fails.
      await connection.execute('ROLLBACK').catch(() => {});
      throw error;
    }
    if (change.tables.size > 0) {
      listeners.forEach(listener => listener(change));
    }
    return result;
  };

  return {
    execute: (sql, parameters) =>
      enqueueTask(() => connection.execute(sql, parameters)),

    /** Runs operation(transaction) atomically. Using the database inside it would deadlock. */
    transact: operation => enqueueTask(() => runTransaction(operation)),

    /** Calls listener with { tables, hasLocalEdit } after each commit that changed a table. */
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => enqueueTask(() => connection.close()),
  };
};

/** Opens the database of userId and migrates it. Each user of a phone has their own. */
export const openUserDatabase = async (device, userId) => {
  const database = createDatabase(
    await device.openDatabase(`tussock-${userId}.db`),
  );
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
};
