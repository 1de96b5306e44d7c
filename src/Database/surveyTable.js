import { markListedPoints } from './pointTable';
import { createRecordTable } from './recordTable';

export const surveyTable = createRecordTable({
  type: 'survey',
  columns: [
    'templateId',
    'authorId',
    'name',
    'status',
    'summary',
    'reviewComment',
    'createdAt',
  ],
  afterPut: (transaction, surveys) =>
    markListedPoints(
      transaction,
      'surveyId',
      surveys.map(survey => survey.id),
    ),
});

const IS_IN_FAMILY =
  'templateId IN (SELECT id FROM template WHERE familyId = ?)';
const HAS_CONFLICT =
  'survey.id IN (SELECT surveyId FROM surveyConflict WHERE deleted = 0)';

const escapeLikePattern = text => text.replace(/[\\%_]/g, '\\$&');

const buildListFilter = ({ projectId, filter = 'all', query = '' }) => {
  const conditions = ['survey.projectId = ?', 'survey.deleted = 0'];
  const parameters = [projectId];
  if (filter === 'conflict') {
    conditions.push(HAS_CONFLICT);
  } else if (filter !== 'all') {
    conditions.push('survey.status = ?');
    parameters.push(filter);
  }
  for (const word of query.split(/\s+/).filter(Boolean)) {
    conditions.push(
      `survey.name || ' ' || IFNULL(template.name, '') || ' ' || IFNULL(member.displayName, '')
       LIKE ? ESCAPE '\\'`,
    );
    parameters.push(`%${escapeLikePattern(word)}%`);
  }
  return { where: conditions.join(' AND '), parameters };
};

/**
 * Returns list rows, newest first, without reading any survey's values. filter is 'all',
 * 'conflict' or a status; query matches the names of the survey, its template and its author.
 */
export const selectSurveyRows = (executor, { limit = -1, ...criteria }) => {
  const { where, parameters } = buildListFilter(criteria);
  return executor.execute(
    `SELECT survey.id, survey.name, survey.status, survey.summary, survey.reviewComment,
       survey.authorId, survey.createdAt, survey.syncError,
       CASE WHEN ${HAS_CONFLICT} THEN 'conflict' ELSE survey.syncState END AS syncState,
       template.name AS templateName, template.familyId AS templateFamilyId,
       member.displayName AS authorName,
       (SELECT COUNT(*) FROM photo WHERE surveyId = survey.id AND photo.deleted = 0) AS photoCount
     FROM survey
     LEFT JOIN template ON template.id = survey.templateId
     LEFT JOIN member ON member.id = survey.authorId
     WHERE ${where}
     ORDER BY survey.createdAt DESC LIMIT CAST(? AS INTEGER)`,
    [...parameters, limit],
  );
};

/** Returns the project's survey count for each filter of selectSurveyRows that matches any. */
export const countSurveysByFilter = async (executor, projectId) => {
  const rows = await executor.execute(
    `SELECT status AS name, COUNT(*) AS count FROM survey
       WHERE projectId = ? AND deleted = 0 GROUP BY status
     UNION ALL SELECT 'all', COUNT(*) FROM survey WHERE projectId = ? AND deleted = 0
     UNION ALL SELECT 'conflict', COUNT(DISTINCT surveyId) FROM surveyConflict
       WHERE projectId = ? AND deleted = 0
       AND EXISTS (SELECT 1 FROM survey WHERE survey.id = surveyId AND survey.deleted = 0)`,
    [projectId, projectId, projectId],
  );
  return Object.fromEntries(rows.map(row => [row.name, row.count]));
};

export const countSurveysByProject = async executor => {
  const rows = await executor.execute(
    'SELECT projectId, COUNT(*) AS count FROM survey WHERE deleted = 0 GROUP BY projectId',
  );
  return Object.fromEntries(rows.map(row => [row.projectId, row.count]));
};

/** Returns the names in the project that start with prefix, ignoring case. */
export const selectSurveyNames = async (executor, projectId, prefix) => {
  const rows = await executor.execute(
    "SELECT name FROM survey WHERE projectId = ? AND deleted = 0 AND name LIKE ? ESCAPE '\\'",
    [projectId, `${escapeLikePattern(prefix)}%`],
  );
  return rows.map(row => row.name);
};

/** Returns whether two surveys of the project have name, ignoring case. */
export const hasDuplicateName = async (executor, { projectId, name }) => {
  const rows = await executor.execute(
    'SELECT 1 FROM survey WHERE projectId = ? AND deleted = 0 AND name = ? COLLATE NOCASE',
    [projectId, name],
  );
  return rows.length > 1;
};

/** Returns the project's surveys of any version of a template, newest first. */
export const selectFamilySurveys = (
  executor,
  { projectId, familyId, limit = -1 },
) =>
  surveyTable.selectRecords(
    executor,
    `projectId = ? AND deleted = 0 AND ${IS_IN_FAMILY} ORDER BY createdAt DESC LIMIT CAST(? AS INTEGER)`,
    [projectId, familyId, limit],
  );
