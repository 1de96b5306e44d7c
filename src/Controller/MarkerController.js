import {
  selectBoundarySurveys,
  selectSurveyPoints,
} from '../Database/surveyLocations';
import {
  findMarkerPosition,
  listBoundaries,
} from '../Domain/Map/surveyMarkers';
import { loadSurveyTemplates } from './TemplateController';

const describeSurvey = ({ id, name, status, summary }) => ({
  surveyId: id,
  name,
  status,
  summary,
});

const listPointMarkers = async (database, projectId) =>
  (await selectSurveyPoints(database, projectId)).map(
    ({ point: { id, lat, lon, accuracyM }, survey }) => ({
      id,
      lat,
      lon,
      accuracyM,
      ...describeSurvey(survey),
    }),
  );

const listBoundaryMarkers = async (database, projectId) => {
  const surveys = await selectBoundarySurveys(database, projectId);
  const templates = await loadSurveyTemplates(database, surveys);
  return surveys.flatMap(survey =>
    listBoundaries(templates[survey.templateId].fields, survey.values).map(
      (boundary, index) => ({
        id: `${survey.id}/${index}`,
        boundary,
        ...findMarkerPosition(boundary),
        ...describeSurvey(survey),
      }),
    ),
  );
};

/**
 * Returns a marker for each point and boundary of the project's surveys: { id, lat, lon, surveyId,
 * name, status, summary }, with a point's accuracyM or with the boundary.
 */
export const listMarkers = async ({ database }, projectId) => [
  ...(await listPointMarkers(database, projectId)),
  ...(await listBoundaryMarkers(database, projectId)),
];
