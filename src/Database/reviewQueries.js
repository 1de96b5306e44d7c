/** Returns a project's open conflicts, newest first. Their surveys may have been deleted. */
export const selectConflictRows = async (executor, projectId) => {
  const rows = await executor.execute(
    `SELECT surveyConflict.id, surveyConflict.surveyId, surveyConflict.updatedAt AS detectedAt,
       survey.name, survey.deleted AS isSurveyDeleted, member.displayName AS authorName
     FROM surveyConflict
     JOIN survey ON survey.id = surveyConflict.surveyId
     LEFT JOIN member ON member.id = survey.authorId
     WHERE surveyConflict.projectId = ? AND surveyConflict.deleted = 0
     ORDER BY surveyConflict.updatedAt DESC`,
    [projectId],
  );
  return rows.map(row => ({
    ...row,
    isSurveyDeleted: row.isSurveyDeleted === 1,
  }));
};

/** Returns the id of a survey's newest open conflict, or null. */
export const selectNewestConflictId = async (executor, surveyId) => {
  const [row] = await executor.execute(
    'SELECT id FROM surveyConflict WHERE surveyId = ? AND deleted = 0 ORDER BY updatedAt DESC LIMIT 1',
    [surveyId],
  );
  return row?.id ?? null;
};

/** Returns the ids of a project's surveys that share their name with another, ignoring case. */
export const selectDuplicateNameIds = async (executor, projectId) => {
  const rows = await executor.execute(
    `SELECT id FROM survey WHERE projectId = ? AND deleted = 0 AND LOWER(name) IN (
       SELECT LOWER(name) FROM survey WHERE projectId = ? AND deleted = 0
       GROUP BY LOWER(name) HAVING COUNT(*) > 1
     )`,
    [projectId, projectId],
  );
  return rows.map(row => row.id);
};
