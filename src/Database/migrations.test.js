import { createTestDevice } from '../../test/devices/createTestDevice';
import { buildPoint } from '../../test/factories';
import { openUserDatabase } from './database';
import { readValue, writeValue } from './keyValueTable';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { pointTable } from './pointTable';
import { selectSurveyPoints } from './surveyLocations';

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

describe('a database of schema 1', () => {
  const SURVEY = { id: 'survey-1', projectId: 'project-1' };
  const POINTS = ['listed-point', 'other-point'].map(id =>
    buildPoint({ survey: SURVEY, id }),
  );

  const openMigratedDatabase = async () => {
    const device = createTestDevice({});
    const connection = await device.openDatabase('tussock-user-1.db');
    for (const statement of [...MIGRATIONS[0], 'PRAGMA user_version = 1']) {
      await connection.execute(statement);
    }
    await connection.execute(
      `INSERT INTO survey (id, projectId, templateId, name, status, updatedAt, deleted, syncState, data)
       VALUES (?, ?, 'template-1', 'SP-01', 'draft', '2027-01-04', 0, 'local', ?)`,
      [SURVEY.id, SURVEY.projectId, '{"values":{"location":"listed-point"}}'],
    );
    for (const point of POINTS) {
      await connection.execute(
        `INSERT INTO point (id, projectId, surveyId, lat, lon, updatedAt, deleted, syncState, data)
         VALUES (?, ?, ?, 38.5, -121.25, '2027-01-04', 0, 'local', ?)`,
        [point.id, SURVEY.projectId, SURVEY.id, JSON.stringify(point)],
      );
    }
    return openUserDatabase(device, 'user-1');
  };

  test('keeps every point', async () => {
    const database = await openMigratedDatabase();

    const points = await pointTable.selectRecords(
      database,
      "syncState = 'local' ORDER BY id",
    );

    expect(points).toMatchObject([
      { id: 'listed-point', accuracyM: 2.4 },
      { id: 'other-point', accuracyM: 2.4 },
    ]);
  });

  test('maps the points that their surveys list', async () => {
    const database = await openMigratedDatabase();

    expect(await selectSurveyPoints(database, SURVEY.projectId)).toMatchObject([
      { id: 'listed-point', lat: 38.5, lon: -121.25, name: 'SP-01' },
    ]);
  });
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
