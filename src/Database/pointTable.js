import { createRecordTable } from './recordTable';
import { executeForIds } from './sql';

/**
 * Sets isListed on the points of surveyIds: whether the survey's values hold the point's id. A
 * point of a conflict's losing version is not listed, nor one that syncs before its survey.
 */
export const markListedPoints = (transaction, surveyIds) =>
  executeForIds(
    transaction,
    surveyIds,
    placeholders =>
      `UPDATE point SET isListed = (
         SELECT instr(CAST(survey.data AS BLOB), CAST(point.id AS BLOB)) > 0
         FROM survey WHERE survey.id = point.surveyId
       ) WHERE surveyId IN (${placeholders})`,
  );

export const pointTable = createRecordTable({
  type: 'point',
  columns: ['surveyId', 'lat', 'lon'],
  afterPut: (transaction, points) =>
    markListedPoints(
      transaction,
      points.map(point => point.surveyId),
    ),
});
