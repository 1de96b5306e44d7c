import { createTestOrg } from '../../test/createTestOrg';
import { buildSurvey } from '../../test/factories';
import { HttpError } from '../../test/fakeServer/httpAdapter';
import {
  createDraft,
  delaySecondRequest,
  interceptOnce,
  listPhoneRecords,
  savePointAndPhoto,
  setMembers,
  syncInOrder,
} from '../../test/syncSupport';
import { writeValue } from '../Database/keyValueTable';
import { readPullCursor } from '../Database/syncState';
import {
  createProject,
  deleteProject,
  listProjects,
} from './ProjectController';
import { openSession } from './SessionController';
import { deleteSurvey } from './SurveyController';
import { countUnsyncedRecords, syncRecords } from './SyncController';

let org;
let phone;

const addSurveys = count => {
  const { project, template, manager: author } = org;
  const surveys = Array.from({ length: count }, () =>
    buildSurvey({ project, template, author }),
  );
  org.addRecords(...surveys);
  return surveys;
};

/** Runs a sync in which the write of record fails. */
const syncWithFailedWrite = async record => {
  phone.device.faults.beforeStatement = (sql, parameters) => {
    if (sql.startsWith('INSERT') && parameters.includes(record.id)) {
      throw new Error('disk I/O error');
    }
  };
  await expect(syncRecords(phone)).rejects.toThrow('disk I/O error');
  phone.device.faults.beforeStatement = null;
};

beforeEach(async () => {
  org = createTestOrg();
  phone = await org.createSession(org.technician);
});

test('makes one request and changes no table when nothing has changed', async () => {
  org.server.requests.length = 0;
  const onChange = jest.fn();
  phone.database.subscribe(onChange);

  await syncRecords(phone);

  expect(org.server.requests).toEqual(['GET /sync/pull']);
  expect(onChange).not.toHaveBeenCalled();
});

test('rolls back a page of 50 and its cursor when the write of record 30 fails', async () => {
  const cursor = await readPullCursor(phone.database);

  await syncWithFailedWrite(addSurveys(50)[29]);

  expect(await listPhoneRecords(phone, 'survey')).toEqual([]);
  expect(await readPullCursor(phone.database)).toBe(cursor);
});

test('brings all 50 records in the sync after a failed write', async () => {
  await syncWithFailedWrite(addSurveys(50)[29]);

  await syncRecords(phone);

  expect(await listPhoneRecords(phone, 'survey')).toHaveLength(50);
});

test('presents the checkpoint that version 0.1 stored', async () => {
  const checkpoint = '2026-06-01T00:00:00.000Z';
  await phone.database.transact(transaction =>
    writeValue(transaction, 'checkpoint', checkpoint),
  );
  const pullRecords = jest.spyOn(org.server.store, 'pullRecords');

  await syncRecords(phone);

  const [[, params]] = pullRecords.mock.calls;
  expect(params.checkpoint).toEqual([checkpoint]);
});

test('stores the values from a server that ignores the format parameter', async () => {
  addSurveys(1);
  org.server.routes['GET /sync/pull'] = ({ user, params }) =>
    org.server.store.pullRecords(user, { ...params, format: 'json' });

  await syncRecords(phone);

  expect(await listPhoneRecords(phone, 'survey')).toMatchObject([
    { values: { site: 'North swale' } },
  ]);
});

test.each([
  ['its end', text => text.slice(0, -1)],
  ['a line', text => text.slice(text.indexOf('\n') + 1)],
])(
  'stores nothing of a page that lacks %s',
  async (description, damagePage) => {
    addSurveys(2);
    interceptOnce(org.server, 'GET /sync/pull', damagePage);

    await expect(syncRecords(phone)).rejects.toThrow("Can't reach the server");

    expect(await listPhoneRecords(phone, 'survey')).toEqual([]);
  },
);

describe('with concurrent pages', () => {
  const SURVEY_COUNT = 1300;
  const SECOND_PAGE_SURVEY_INDEX = 300;

  const delaySecondPage = onResume =>
    delaySecondRequest(org.server, 'GET /sync/pull', onResume);

  // A stopped clock makes every request fast enough for concurrency.
  beforeEach(() => {
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());
  });

  afterEach(() => jest.restoreAllMocks());

  test('skips no page when one fails after a later one has arrived', async () => {
    addSurveys(SURVEY_COUNT);
    delaySecondPage(() => {
      throw new HttpError(502, 'Bad gateway');
    });
    await expect(syncRecords(phone)).rejects.toThrow('Bad gateway');
    expect(org.server.routes['GET /sync/pull']).toHaveBeenCalledTimes(3);

    await syncRecords(phone);

    expect(await listPhoneRecords(phone, 'survey')).toHaveLength(SURVEY_COUNT);
  });

  test('brings a survey that is edited before its page is read', async () => {
    const survey = addSurveys(SURVEY_COUNT)[SECOND_PAGE_SURVEY_INDEX];
    delaySecondPage(() => org.addRecords({ ...survey, name: 'Renamed' }));

    await syncRecords(phone);

    expect(await listPhoneRecords(phone, 'survey')).toHaveLength(SURVEY_COUNT);
  });
});

test('resumes an interrupted backfill of a project that was granted later', async () => {
  setMembers(org, []);
  const surveys = addSurveys(250);
  await syncRecords(phone);
  setMembers(org, [org.technician]);
  await syncWithFailedWrite(surveys[249]);

  await syncRecords(phone);

  expect(await listPhoneRecords(phone, 'survey')).toHaveLength(250);
});

test('removes a project and its surveys when membership is revoked', async () => {
  addSurveys(3);
  await syncRecords(phone);
  setMembers(org, []);

  await syncRecords(phone);

  expect(await listProjects(phone)).toEqual([]);
  expect(await listPhoneRecords(phone, 'survey')).toEqual([]);
});

test('keeps a deleted project visible while it holds unsynced work', async () => {
  await createDraft(org, phone);
  const managerPhone = await org.createSession(org.manager);
  await deleteProject(managerPhone, org.project.id);

  await syncInOrder(managerPhone, phone);

  expect(await listProjects(phone)).toMatchObject([
    { isAccessLost: true, unsyncedCount: 1 },
  ]);
});

test('pushes the work in a revoked project once membership returns', async () => {
  await createDraft(org, phone);
  setMembers(org, []);
  await syncRecords(phone);
  setMembers(org, [org.technician]);

  await syncRecords(phone);

  expect(await listProjects(phone)).toMatchObject([
    { isAccessLost: false, surveyCount: 1, unsyncedCount: 0 },
  ]);
});

test('leaves nothing unsynced of a project that was created and deleted offline', async () => {
  const managerPhone = await org.createSession(org.manager);
  await deleteProject(
    managerPhone,
    (
      await createProject(managerPhone, org.project)
    ).id,
  );

  await syncRecords(managerPhone);

  expect((await countUnsyncedRecords(managerPhone)).unsyncedCount).toBe(0);
  expect(await listProjects(managerPhone)).toMatchObject([
    { id: org.project.id },
  ]);
});

test('removes a new project whose creator is removed before the first pull', async () => {
  const managerPhone = await org.createSession(org.manager);
  const project = await createProject(managerPhone, org.project);
  interceptOnce(org.server, 'POST /sync/push', response => {
    org.addRecords({ ...project, memberIds: [] });
    return response;
  });

  await syncRecords(managerPhone);

  expect(await listProjects(managerPhone)).toMatchObject([
    { id: org.project.id },
  ]);
});

test('removes a deleted draft from another phone, with its point and photo', async () => {
  const survey = await createDraft(org, phone);
  await savePointAndPhoto(phone, survey);
  await syncRecords(phone);
  const managerPhone = await org.createSession(org.manager);
  await deleteSurvey(phone, survey.id);

  await syncInOrder(phone, managerPhone);

  for (const type of ['survey', 'point', 'photo']) {
    expect(await listPhoneRecords(managerPhone, type)).toEqual([]);
  }
});

test('gives a second user of a phone the older surveys and none of the first user’s work', async () => {
  const [survey] = addSurveys(1);
  await syncRecords(phone);
  await createDraft(org, phone);
  const credentials = await (
    await org.createPhone(org.secondTechnician)
  ).keychain.readCredentials();
  const secondSession = await openSession(phone.device, credentials, () => {});

  await syncRecords(secondSession);

  expect(await listPhoneRecords(secondSession, 'survey')).toMatchObject([
    { id: survey.id },
  ]);
  expect(org.server.store.listRecords('survey')).toHaveLength(1);
});

test('refreshes an expired token once and syncs when the network returns', async () => {
  await createDraft(org, phone);
  org.server.revokeTokens('access');
  phone.device.network.setOnline(false);
  await expect(syncRecords(phone)).rejects.toThrow("Can't reach the server");
  phone.device.network.setOnline(true);
  org.server.requests.length = 0;

  await syncRecords(phone);

  expect(org.server.requests).toEqual([
    'POST /sync/push',
    'POST /auth/refresh',
    'POST /sync/push',
    'GET /sync/pull',
  ]);
});
