import { createRecordTable } from './recordTable';

export const templateTable = createRecordTable({
  type: 'template',
  columns: [
    'familyId',
    'name',
    'discipline',
    'version',
    'builtIn',
    'description',
  ],
  getColumnValues: template => ({
    ...template,
    builtIn: template.builtIn ? 1 : 0,
    description: template.properties.description,
  }),
});

/**
 * Returns a summary of the latest version of each template family, by name. A version that has
 * not reached the server has no number yet and counts as the latest.
 */
export const selectLatestTemplates = async executor => {
  const rows = await executor.execute(
    `SELECT id, familyId, name, discipline, version, builtIn, description, syncState
     FROM template
     WHERE id = (
       SELECT id FROM template AS candidate
       WHERE candidate.familyId = template.familyId AND candidate.deleted = 0
       ORDER BY version IS NULL DESC, version DESC, updatedAt DESC LIMIT 1
     )
     ORDER BY name COLLATE NOCASE`,
  );
  return rows.map(row => ({ ...row, builtIn: row.builtIn === 1 }));
};
