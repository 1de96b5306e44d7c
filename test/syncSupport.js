import { setTimeout as sleep } from 'timers/promises';
import { createSurvey } from '../src/Controller/SurveyController';
import {
  loadSurveyForm,
  saveSurveyForm,
} from '../src/Controller/SurveyFormController';
import { syncRecords } from '../src/Controller/SyncController';
import { TABLES_BY_TYPE } from '../src/Database/syncedTables';
import { buildPhoto, buildPoint } from './factories';

/** Returns the phone's records of type, without tombstones. */
export const listPhoneRecords = ({ database }, type) =>
  TABLES_BY_TYPE[type].selectRecords(database, 'deleted = 0');

export const syncInOrder = async (...sessions) => {
  for (const session of sessions) {
    await syncRecords(session);
  }
};

export const createDraft = ({ project, template }, session) =>
  createSurvey(session, {
    projectId: project.id,
    templateId: template.id,
    initialValues: { site: 'North' },
  });

export const saveValues = async (session, survey, values, attachments) =>
  saveSurveyForm(session, {
    ...(await loadSurveyForm(session, survey.id)),
    values,
    attachments,
  });

export const savePointAndPhoto = async (session, survey) => {
  const point = buildPoint({ survey });
  const photo = buildPhoto({ survey });
  await saveValues(
    session,
    survey,
    { location: point.id, photos: [photo.id] },
    [point, photo],
  );
  return { point, photo };
};

export const setMembers = ({ addRecords, project }, users) =>
  addRecords({ ...project, memberIds: users.map(user => user.id) });

/** Answers the next request to a route with handleResponse(the server's own response). */
export const interceptOnce = ({ routes }, routeKey, handleResponse) => {
  const handleRequest = routes[routeKey];
  routes[routeKey] = request => {
    routes[routeKey] = handleRequest;
    return handleResponse(handleRequest(request));
  };
};

/** Lets concurrent requests to a route overtake its second one, and then calls onResume. */
export const delaySecondRequest = ({ routes }, routeKey, onResume) => {
  const handleRequest = routes[routeKey];
  routes[routeKey] = jest
    .fn(handleRequest)
    .mockImplementationOnce(handleRequest)
    .mockImplementationOnce(async request => {
      await sleep(0);
      onResume();
      return handleRequest(request);
    });
};

export const listServerValues = (org, type) =>
  org.server.store.listRecords(type).map(record => record.values);

/** Stops Date.now at time, and returns the mock. */
export const setClock = time => jest.spyOn(Date, 'now').mockReturnValue(time);
