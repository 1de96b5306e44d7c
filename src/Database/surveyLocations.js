import { surveyTable } from './surveyTable';

/** Returns { point, survey } for each point of the project that its survey's values list. */
export const selectSurveyPoints = async (executor, projectId) => {
  const rows = await executor.execute(
    `SELECT point.data, survey.id, survey.name, survey.status, survey.summary
     FROM point JOIN survey ON survey.id = point.surveyId
     WHERE point.projectId = ? AND point.deleted = 0 AND survey.deleted = 0
       AND instr(survey.data, point.id) > 0
     ORDER BY survey.name, point.id`,
    [projectId],
  );
  return rows.map(({ data, ...survey }) => ({
    point: JSON.parse(data),
    survey,
  }));
};

/** Returns the project's surveys whose template has a geometry field. */
export const selectBoundarySurveys = (executor, projectId) =>
  surveyTable.selectRecords(
    executor,
    `projectId = ? AND deleted = 0
     AND templateId IN (SELECT id FROM template WHERE instr(template.data, '"type":"geometry"') > 0)
     ORDER BY name`,
    [projectId],
  );
