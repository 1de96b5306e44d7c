import { NativeModules } from 'react-native';
import initSqlJs from 'sql.js';
import { executeSql } from '../../test/sqlJs';
import { openUserDatabase } from '../Database/database';
import { readValue, writeValue } from '../Database/keyValueTable';
import { createId } from '../Utils/ids';
import { openDatabase } from './sqlite';

// The library's JavaScript runs for real, over a native module that answers from sql.js.
beforeEach(async () => {
  const engine = new (await initSqlJs()).Database();
  const runStatement = ({ sql, params }) => {
    try {
      return {
        type: 'success',
        result: { rows: executeSql(engine, sql, params), rowsAffected: 0 },
      };
    } catch (error) {
      return { type: 'error', result: { message: error.message } };
    }
  };
  NativeModules.SQLite = {
    open: (options, onSuccess) => setImmediate(onSuccess),
    backgroundExecuteSqlBatch: ({ executes }, onSuccess) =>
      onSuccess(executes.map(runStatement)),
  };
});

test('commits statements that follow an await in a transaction', async () => {
  const database = await openUserDatabase({ openDatabase }, createId());

  await database.transact(async transaction => {
    await writeValue(transaction, 'count', 1);
    await writeValue(
      transaction,
      'count',
      (await readValue(transaction, 'count')) + 1,
    );
  });

  expect(await readValue(database, 'count')).toBe(2);
});

test('rolls back a transaction whose later statement fails', async () => {
  const database = await openUserDatabase({ openDatabase }, createId());

  const result = database.transact(async transaction => {
    await writeValue(transaction, 'count', 1);
    await transaction.execute('SELECT abs(-9223372036854775808)');
  });

  await expect(result).rejects.toThrow('integer overflow');
  expect(await readValue(database, 'count')).toBeNull();
});

test('rejects with an Error when the database cannot be opened', async () => {
  NativeModules.SQLite.open = (options, onSuccess, onError) =>
    setImmediate(() => onError("Can't open database"));

  await expect(openDatabase('corrupt.db')).rejects.toBeInstanceOf(Error);
});
