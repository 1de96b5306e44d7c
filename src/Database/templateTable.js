import { createRecordTable } from './recordTable';

export const templateTable = createRecordTable({
  type: 'template',
  columns: [
    'familyId',
    'name',
    'discipline',
    'version',
    'builtIn',
    'isRetired',
    'description',
  ],
  getColumnValues: template => ({
    ...template,
    builtIn: template.builtIn ? 1 : 0,
    isRetired: template.properties.isRetired ? 1 : 0,
    description: template.properties.description,
  }),
});

// A version that has not reached the server has no number yet and counts as the latest.
const NEWEST_FIRST = 'version IS NULL DESC, version DESC, updatedAt DESC';

/** Returns a summary of the latest version of each template family, by name. */
export const selectLatestTemplates = async executor => {
  const rows = await executor.execute(
    `SELECT id, familyId, name, discipline, version, builtIn, isRetired, description, syncState, syncError
     FROM template
     WHERE id = (
       SELECT id FROM template AS candidate
       WHERE candidate.familyId = template.familyId AND candidate.deleted = 0
       ORDER BY ${NEWEST_FIRST} LIMIT 1
     )
     ORDER BY name COLLATE NOCASE`,
  );
  return rows.map(row => ({
    ...row,
    builtIn: row.builtIn === 1,
    isRetired: row.isRetired === 1,
  }));
};

/** Returns a summary of each version of a template family, newest first. */
export const selectTemplateVersions = (executor, familyId) =>
  executor.execute(
    `SELECT id, name, version, updatedAt FROM template
     WHERE familyId = ? AND deleted = 0 ORDER BY ${NEWEST_FIRST}`,
    [familyId],
  );
