import { createTestOrg } from '../../test/createTestOrg';
import { buildSurvey } from '../../test/factories';
import { HttpError } from '../../test/fakeServer/httpAdapter';
import {
  createDraft,
  interceptOnce,
  listPhoneRecords,
  listServerValues,
  saveValues,
  setClock,
  syncInOrder,
} from '../../test/syncSupport';
import { surveyTable } from '../Database/surveyTable';
import { isClockWrong } from '../Domain/Sync/timestamps';
import { openSession } from './SessionController';
import {
  loadSurveyForm,
  saveSurveyForm,
  submitSurveyForm,
} from './SurveyFormController';
import { countUnsyncedRecords, syncRecords } from './SyncController';

const EAST = { site: 'East' };
const WEST = { site: 'West' };

let org;
let phone;
let survey;

const interceptPush = handleResponse =>
  interceptOnce(org.server, 'POST /sync/push', handleResponse);

beforeEach(async () => {
  org = createTestOrg();
  phone = await org.createSession(org.technician);
  survey = await createDraft(org, phone);
});

afterEach(() => jest.restoreAllMocks());

test('stores the history that the server assigns, without pulling the survey back', async () => {
  await submitSurveyForm(phone, await loadSurveyForm(phone, survey.id));
  const onProgress = jest.fn();

  await syncRecords(phone, onProgress);

  expect(await listPhoneRecords(phone, 'survey')).toMatchObject([
    { syncState: 'synced', history: [{ status: 'submitted' }] },
  ]);
  expect(onProgress).toHaveBeenLastCalledWith({
    pushedCount: 1,
    pulledCount: 0,
  });
});

test('sends an edit that was made while its survey was in flight', async () => {
  interceptPush(async response => {
    await saveValues(phone, survey, EAST);
    return response;
  });

  await syncInOrder(phone, phone);

  expect(listServerValues(org, 'survey')).toEqual([EAST]);
  expect(listServerValues(org, 'surveyConflict')).toEqual([]);
});

test('makes no conflict of an edit after a lost response', async () => {
  interceptPush(() => {
    throw new HttpError(502, 'Bad gateway');
  });
  await expect(syncRecords(phone)).rejects.toThrow('Bad gateway');
  await saveValues(phone, survey, EAST);

  await syncRecords(phone);

  expect(listServerValues(org, 'survey')).toEqual([EAST]);
  expect(listServerValues(org, 'surveyConflict')).toEqual([]);
});

test('keeps the 1 of 9 surveys that is rejected, with its reason, through later pulls', async () => {
  await syncRecords(phone);
  await saveValues(phone, survey, { site: 'a\0' });
  for (let index = 0; index < 8; index += 1) {
    await createDraft(org, phone);
  }
  org.addRecords({ ...survey, values: WEST });

  await syncInOrder(phone, phone);

  expect(await countUnsyncedRecords(phone)).toEqual({
    unsyncedCount: 1,
    rejectedCount: 1,
  });
  expect(await surveyTable.findRecord(phone.database, survey.id)).toMatchObject(
    {
      values: { site: 'a\0' },
      syncError: 'It holds a null character. Retype any pasted text.',
    },
  );
});

test('pushes the other surveys when one is too large to send', async () => {
  const draft = await createDraft(org, phone);
  const values = { site: 'a'.repeat(2e6) };
  await phone.database.transact(transaction =>
    surveyTable.saveEdit(transaction, { ...draft, values }),
  );

  await syncRecords(phone);

  expect(await countUnsyncedRecords(phone)).toEqual({
    unsyncedCount: 1,
    rejectedCount: 1,
  });
});

test.each([
  ['text/html', '<html>Sign in to Wi-Fi</html>'],
  ['application/json', '{"success":true}'],
])(
  'keeps everything local when a Wi-Fi portal answers 200 %s',
  async (contentType, data) => {
    const httpAdapter = async config => ({
      status: 200,
      headers: { 'content-type': contentType },
      data,
      config,
    });
    const credentials = await phone.device.keychain.readCredentials();
    const session = await openSession(
      { ...phone.device, httpAdapter },
      credentials,
      () => {},
    );

    await expect(syncRecords(session)).rejects.toThrow(
      "Can't reach the server",
    );

    expect(await countUnsyncedRecords(session)).toEqual({
      unsyncedCount: 1,
      rejectedCount: 0,
    });
  },
);

test.each([
  ['ten minutes slow', Date.now() - 600000],
  ['in 2017', Date.UTC(2017, 0)],
  ['in 2035', Date.UTC(2035, 0)],
])(
  'delivers an edit from a clock that is %s, and a later edit too',
  async (description, time) => {
    await syncRecords(phone);
    const clock = setClock(time);
    await saveValues(phone, survey, EAST);
    clock.mockRestore();
    await syncRecords(phone);
    const tablet = await org.createSession(org.technician);
    const [{ values }] = await listPhoneRecords(tablet, 'survey');

    await saveValues(tablet, survey, { ...values, slope: 3 });
    await syncRecords(tablet);

    expect(listServerValues(org, 'survey')).toEqual([
      { site: 'East', slope: 3 },
    ]);
  },
);

test('reports a clock that is years from the server’s', async () => {
  setClock(Date.UTC(2017, 0));

  const { clockOffsetMs } = await syncRecords(phone);

  expect(isClockWrong(clockOffsetMs)).toBe(true);
});

test('keeps a pulled edit that an open form then overwrites', async () => {
  await syncRecords(phone);
  const staleForm = await loadSurveyForm(phone, survey.id);
  const tablet = await org.createSession(org.technician);
  await saveValues(tablet, survey, WEST);
  await syncInOrder(tablet, phone);

  await saveSurveyForm(phone, { ...staleForm, values: EAST });
  await syncRecords(phone);

  expect(listServerValues(org, 'surveyConflict')).toEqual([WEST]);
});

test('keeps the edit of another phone whose slow clock gave it the same updatedAt', async () => {
  await syncRecords(phone);
  const tablet = await org.createSession(org.technician);
  setClock(Date.UTC(2017, 0));
  await saveValues(tablet, survey, WEST);
  await saveValues(phone, survey, EAST);
  const staleForm = await loadSurveyForm(phone, survey.id);
  await syncInOrder(tablet, phone);

  await saveSurveyForm(phone, { ...staleForm, values: { ...EAST, slope: 3 } });
  await syncRecords(phone);

  expect(listServerValues(org, 'surveyConflict')).toContainEqual(WEST);
});

test('pushes again what the server accepted after the backup that it was restored from', async () => {
  const [inBackup, lost] = [
    '2026-06-01T00:00:00.000Z/a',
    '2026-06-01T00:00:00.001Z/a',
  ].map(receipt =>
    buildSurvey({
      project: org.project,
      template: org.template,
      author: org.manager,
      receipt,
    }),
  );
  org.addRecords(inBackup, lost);
  await syncRecords(phone);
  interceptOnce(org.server, 'GET /sync/pull', () => ({
    restoredTo: '2026-06-01T00:00:00.000Z',
  }));
  const pushRecords = jest.spyOn(org.server.store, 'pushRecords');

  await syncRecords(phone);

  const [[, body]] = pushRecords.mock.calls;
  expect(body.records).toMatchObject([lost]);
});
