import { createTestDevice } from '../../test/devices/createTestDevice';
import { openUserDatabase } from './database';
import { readValue, writeValue } from './keyValueTable';
import { migrateDatabase, MIGRATIONS } from './migrations';

const ADD_COLUMN = 'ALTER TABLE keyValue ADD COLUMN note TEXT';

const openDatabase = () => openUserDatabase(createTestDevice({}), 'user-1');

test('a later migration keeps stored rows', async () => {
  const database = await openDatabase();
  await database.transact(transaction =>
    writeValue(transaction, 'key', 'stored'),
  );

  await migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN]]);

  expect(await readValue(database, 'key')).toBe('stored');
});

test('a failed migration leaves the schema version unchanged', async () => {
  const database = await openDatabase();

  await expect(
    migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN, ADD_COLUMN]]),
  ).rejects.toThrow('duplicate column');

  expect(await database.execute('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length },
  ]);
});

test('refuses a database that a newer app has migrated', async () => {
  const database = await openDatabase();
  await migrateDatabase(database, [...MIGRATIONS, [ADD_COLUMN]]);

  await expect(migrateDatabase(database)).rejects.toThrow('Update the app');
});
