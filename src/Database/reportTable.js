import { createRecordTable } from './recordTable';
import { executeForIds } from './sql';

export const reportTable = createRecordTable({
  type: 'report',
  columns: ['createdAt'],
});

export const selectReports = (executor, projectId) =>
  reportTable.selectRecords(
    executor,
    'projectId = ? AND deleted = 0 ORDER BY createdAt DESC',
    [projectId],
  );

/** Returns how much of each survey the server has, without reading its values into memory. */
export const selectSurveyReadiness = (executor, surveyIds) =>
  executeForIds(
    executor,
    surveyIds,
    // A photo belongs to a survey only while the survey's values list its id.
    placeholders => `SELECT id, templateId, status, syncState, baseUpdatedAt,
       (SELECT COUNT(*) FROM photo WHERE surveyId = survey.id AND photo.deleted = 0
         AND remotePath IS NULL AND INSTR(survey.data, photo.id) > 0) AS pendingPhotoCount
     FROM survey WHERE deleted = 0 AND id IN (${placeholders})`,
  );
