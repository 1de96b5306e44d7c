import { splitIntoChunks } from '../Utils/collections';
import { surveyTable } from './surveyTable';

// Points are concatenated into a few rows, because each value that crosses from native code is slow.
// Android limits a row to 2 MB.
const POINTS_PER_ROW = 500;
const SEPARATOR = '\x1f';
const SEPARATOR_SQL = 'char(31)';
const MAX_TEXT_LENGTH = 300;

// substr also ends the value at a null character, which would otherwise truncate the whole row.
const toTextColumn = name =>
  `replace(substr(IFNULL(${name}, ''), 1, ${MAX_TEXT_LENGTH}), ${SEPARATOR_SQL}, ' ')`;

const POINT_COLUMNS = [
  'point.id',
  'point.lat',
  'point.lon',
  'point.surveyId',
  toTextColumn('survey.name'),
  'survey.status',
  toTextColumn('survey.summary'),
  'survey.templateId',
];
const POINT_SQL = POINT_COLUMNS.join(` || ${SEPARATOR_SQL} || `);

const parsePoints = text =>
  splitIntoChunks(text.split(SEPARATOR), POINT_COLUMNS.length).map(
    ([id, lat, lon, surveyId, name, status, summary, templateId]) => ({
      id,
      lat: Number(lat),
      lon: Number(lon),
      surveyId,
      name,
      status,
      summary,
      templateId,
    }),
  );

/**
 * Returns each point of the project that its survey's values list, as { id, lat, lon, surveyId }
 * with that survey's name, status, summary and templateId.
 */
export const selectSurveyPoints = async (executor, projectId) => {
  const rows = await executor.execute(
    `SELECT group_concat(${POINT_SQL}, ${SEPARATOR_SQL}) AS text
     FROM point JOIN survey ON survey.id = point.surveyId
     WHERE point.projectId = ? AND point.deleted = 0 AND point.isListed AND survey.deleted = 0
     GROUP BY point.rowid / ${POINTS_PER_ROW}`,
    [projectId],
  );
  return rows.flatMap(row => parsePoints(row.text));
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
