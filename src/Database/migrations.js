import { UserError } from '../Utils/errors';

/**
 * Returns the statements that create a synced table. data holds the whole record as JSON, and
 * columns repeat the keys that queries filter or sort by. data comes last so that SQLite can read
 * the other columns without its overflow pages.
 */
const buildRecordTable = (name, columns) => [
  `CREATE TABLE ${name} (
    id TEXT PRIMARY KEY NOT NULL,
    projectId TEXT,
    ${columns},
    updatedAt TEXT NOT NULL,
    baseUpdatedAt TEXT,
    deleted INTEGER NOT NULL,
    syncState TEXT NOT NULL,
    syncError TEXT,
    receipt TEXT,
    serverFields TEXT,
    data TEXT NOT NULL
  )`,
  `CREATE INDEX ${name}Project ON ${name} (projectId, deleted)`,
  `CREATE INDEX ${name}Local ON ${name} (syncState, id) WHERE syncState = 'local'`,
];

// Append a migration for each change and never edit a released one. Android 7 has SQLite 3.9.
export const MIGRATIONS = [
  [
    ...buildRecordTable('member', 'displayName TEXT'),
    ...buildRecordTable(
      'brandingProfile',
      'name TEXT, mediaId TEXT, remotePath TEXT',
    ),
    ...buildRecordTable('favorite', 'speciesId TEXT'),
    ...buildRecordTable('plantList', 'edition TEXT'),
    `CREATE TABLE species (
      plantListId TEXT NOT NULL,
      id TEXT NOT NULL,
      data TEXT NOT NULL,
      PRIMARY KEY (plantListId, id)
    )`,
    ...buildRecordTable(
      'template',
      'familyId TEXT, name TEXT, discipline TEXT, version INTEGER, builtIn INTEGER, isRetired INTEGER, description TEXT',
    ),
    ...buildRecordTable('project', 'name TEXT, status TEXT'),
    ...buildRecordTable('document', 'name TEXT, mediaId TEXT, remotePath TEXT'),
    ...buildRecordTable('mapLayer', 'name TEXT, mediaId TEXT, remotePath TEXT'),
    ...buildRecordTable(
      'survey',
      'templateId TEXT, authorId TEXT, name TEXT, status TEXT, summary TEXT, reviewComment TEXT, createdAt TEXT',
    ),
    ...buildRecordTable('point', 'surveyId TEXT, lat REAL, lon REAL'),
    ...buildRecordTable(
      'photo',
      'surveyId TEXT, mediaId TEXT, remotePath TEXT',
    ),
    ...buildRecordTable('surveyConflict', 'surveyId TEXT'),
    ...buildRecordTable('report', 'createdAt TEXT'),
    'CREATE INDEX surveyCreated ON survey (projectId, deleted, createdAt)',
    'CREATE INDEX surveyStatus ON survey (projectId, deleted, status, createdAt)',
    'CREATE INDEX surveyName ON survey (projectId, deleted, name COLLATE NOCASE)',
    'CREATE INDEX pointSurvey ON point (surveyId)',
    'CREATE INDEX photoSurvey ON photo (surveyId, deleted)',
    'CREATE INDEX photoMedia ON photo (mediaId)',
    'CREATE INDEX surveyConflictSurvey ON surveyConflict (surveyId)',
    `CREATE TABLE media (
      id TEXT PRIMARY KEY NOT NULL,
      kind TEXT NOT NULL,
      name TEXT NOT NULL,
      path TEXT NOT NULL,
      sizeBytes INTEGER NOT NULL,
      uploadState TEXT NOT NULL,
      retryCount INTEGER NOT NULL DEFAULT 0,
      nextAttemptAt INTEGER NOT NULL DEFAULT 0,
      error TEXT,
      transferredAt INTEGER,
      orphanedAt INTEGER
    )`,
    'CREATE INDEX mediaUploadState ON media (uploadState)',
    'CREATE INDEX documentMedia ON document (mediaId)',
    'CREATE INDEX mapLayerMedia ON mapLayer (mediaId)',
    'CREATE TABLE keyValue (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
    `CREATE TABLE templateDraft (
      familyId TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      data TEXT NOT NULL
    )`,
    `CREATE TABLE projectAccess (
      projectId TEXT PRIMARY KEY NOT NULL,
      backfillSince TEXT,
      isLost INTEGER NOT NULL DEFAULT 0
    )`,
  ],
  [
    'ALTER TABLE point ADD COLUMN isListed INTEGER',
    `UPDATE point SET isListed = (
      SELECT instr(CAST(survey.data AS BLOB), CAST(point.id AS BLOB)) > 0
      FROM survey WHERE survey.id = point.surveyId
    )`,
  ],
];

export const migrateDatabase = (database, migrations = MIGRATIONS) =>
  database.transact(async transaction => {
    const [{ user_version: version }] = await transaction.execute(
      'PRAGMA user_version',
    );
    if (version > migrations.length) {
      throw new UserError(
        'A newer version of Tussock saved your data. Update the app to open it.',
      );
    }
    if (version < migrations.length) {
      for (const statement of migrations.slice(version).flat()) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
    }
  });

export const TABLE_NAMES = MIGRATIONS.flat()
  .map(statement => /^CREATE TABLE (\w+)/.exec(statement)?.[1])
  .filter(Boolean);
