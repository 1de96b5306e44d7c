import { createRecordTable } from './recordTable';
import { executeForIds } from './sql';

/**
 * Sets isListed on each point whose idColumn, 'id' or 'surveyId', is in ids: whether its survey's
 * values hold its id. They do not for a conflict's losing version, or before the survey has synced.
 */
export const markListedPoints = (transaction, idColumn, ids) =>
  executeForIds(
    transaction,
    ids,
    placeholders =>
      `UPDATE point SET isListed = (
         SELECT instr(CAST(survey.data AS BLOB), CAST(point.id AS BLOB)) > 0
         FROM survey WHERE survey.id = point.surveyId
       ) WHERE ${idColumn} IN (${placeholders})`,
  );

export const pointTable = createRecordTable({
  type: 'point',
  columns: ['surveyId', 'lat', 'lon'],
  afterPut: (transaction, points) =>
    markListedPoints(
      transaction,
      'id',
      points.map(point => point.id),
    ),
});
