import { pointTable } from '../Database/pointTable';
import {
  selectBoundarySurveys,
  selectSurveyPoints,
} from '../Database/surveyLocations';
import { surveyTable } from '../Database/surveyTable';
import {
  canHidePoint,
  findMarkerPosition,
  listVisibleValues,
} from '../Domain/Map/surveyMarkers';
import { formatIdentifier } from '../Domain/Survey/summary';
import { loadSurveyTemplates } from './TemplateController';

const listPointMarkers = async (database, projectId) => {
  const points = await selectSurveyPoints(database, projectId);
  const templates = await loadSurveyTemplates(database, points);
  // Parsing every survey of a large project would take seconds.
  const checkedTemplateIds = Object.values(templates)
    .filter(canHidePoint)
    .map(template => template.id);
  const needsCheck = point => checkedTemplateIds.includes(point.templateId);
  const surveys = await surveyTable.selectByIds(
    database,
    points.filter(needsCheck).map(point => point.surveyId),
  );
  const visibleIds = new Set(
    surveys.flatMap(({ templateId, values }) =>
      listVisibleValues(templates[templateId].fields, values, 'point'),
    ),
  );
  return points.filter(point => !needsCheck(point) || visibleIds.has(point.id));
};

const buildBoundaryMarkers = ({ id, name, status, values }, template) =>
  listVisibleValues(template.fields, values, 'geometry').map(
    (boundary, index) => ({
      id: `${id}/${index}`,
      boundary,
      ...findMarkerPosition(boundary),
      surveyId: id,
      name: formatIdentifier(template, values) || name,
      status,
    }),
  );

const listBoundaryMarkers = async (database, projectId) => {
  const surveys = await selectBoundarySurveys(database, projectId);
  const templates = await loadSurveyTemplates(database, surveys);
  return surveys.flatMap(survey =>
    buildBoundaryMarkers(survey, templates[survey.templateId]),
  );
};

/**
 * Returns a marker for each point and boundary of the project's surveys: { id, lat, lon, surveyId,
 * name, status }, with the survey's summary for a point, or with the boundary.
 */
export const listMarkers = async ({ database }, projectId) => [
  ...(await listPointMarkers(database, projectId)),
  ...(await listBoundaryMarkers(database, projectId)),
];

export const findPoint = ({ database }, pointId) =>
  pointTable.findRecord(database, pointId);
