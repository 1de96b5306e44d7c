import { surveyTable } from './surveyTable';

/**
 * Returns each point of the project that its survey's values list, as { id, lat, lon, surveyId }
 * with that survey's name, status, summary and templateId.
 */
export const selectSurveyPoints = (executor, projectId) =>
  executor.execute(
    `SELECT point.id, point.lat, point.lon, point.surveyId,
       survey.name, survey.status, survey.summary, survey.templateId
     FROM point JOIN survey ON survey.id = point.surveyId
     WHERE point.projectId = ? AND point.deleted = 0 AND survey.deleted = 0
       AND instr(CAST(survey.data AS BLOB), CAST(point.id AS BLOB)) > 0
     ORDER BY survey.name, point.id`,
    [projectId],
  );

/** Returns the project's surveys whose template has a geometry field. */
export const selectBoundarySurveys = (executor, projectId) =>
  surveyTable.selectRecords(
    executor,
    `projectId = ? AND deleted = 0
     AND templateId IN (SELECT id FROM template WHERE instr(template.data, '"type":"geometry"') > 0)
     ORDER BY name`,
    [projectId],
  );
