const NAMED_TYPES = [
  'brandingProfile',
  'template',
  'project',
  'document',
  'mapLayer',
  'survey',
];
const SURVEY_NAME = '(SELECT name FROM survey WHERE survey.id = surveyId)';

const buildSelect = (type, ownerId, name) =>
  `SELECT '${type}' AS type, id, projectId, deleted, syncError, ${ownerId} AS ownerId, ${name} AS name
   FROM ${type} WHERE syncState = 'local'`;

/**
 * Returns a row for each record that is only on this phone, a survey before its attachments. The
 * rows that a user sees as one item, such as a survey and its photos, share an ownerId and a name.
 */
export const selectUnsyncedRows = executor =>
  executor.execute(
    [
      ...NAMED_TYPES.map(type => buildSelect(type, 'id', 'name')),
      buildSelect('point', 'surveyId', SURVEY_NAME),
      buildSelect('photo', 'surveyId', SURVEY_NAME),
      buildSelect('surveyConflict', 'id', SURVEY_NAME),
      buildSelect('favorite', "'favorite'", 'NULL'),
    ].join(' UNION ALL '),
  );
