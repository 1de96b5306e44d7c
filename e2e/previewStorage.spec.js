import initSqlJs from 'sql.js';
import { createProject } from '../src/Controller/ProjectController';
import { openUserDatabase } from '../src/Database/database';
import { buildProject } from '../test/factories';
import { executeSql } from '../test/sqlJs';
import { expect, test } from './fixtures';

/** Returns the name and bytes of user's database, with one unsynced project. */
const buildDatabaseFile = async (user, project) => {
  const { Database } = await initSqlJs();
  const file = new Database();
  const openDatabase = () => ({
    execute: async (sql, parameters) => executeSql(file, sql, parameters),
  });
  const database = await openUserDatabase({ openDatabase }, user.id);
  await createProject({ database, user }, project);
  return { name: `tussock-${user.id}.db`, bytes: file.export() };
};

const putInIndexedDb = ({ name, bytes }) =>
  new Promise(resolve => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () =>
      request.result.createObjectStore('keyval').put(bytes, name);
    request.onsuccess = () => resolve();
  });

test('opens the database that version 0.1 of the preview stored', async ({
  org,
  openPhone,
}) => {
  const project = buildProject({ name: 'Unsynced marsh' });
  const phone = await openPhone();
  await phone.page.evaluate(
    putInIndexedDb,
    await buildDatabaseFile(org.admin, project),
  );

  await phone.signIn(org.admin);

  await expect(phone.getByText('Unsynced marsh')).toBeVisible();
});
