import { createTestOrg } from '../../test/createTestOrg';
import { buildPhoto } from '../../test/factories';
import {
  listSyncWarnings,
  validateSurveyCount,
} from '../Domain/Report/selection';
import { cleanUpMedia } from './MediaCleanupController';
import {
  createExport,
  createReport,
  deleteReport,
  listReports,
  loadReportSources,
  shareReport,
} from './ReportController';
import { createSurvey, reviewSurveys } from './SurveyController';
import { syncRecords } from './SyncController';

const createFixture = async orgOptions => {
  const org = createTestOrg(orgOptions);
  const { project } = org;
  const survey = org.addSurvey({ status: 'submitted' });
  const session = await org.createSession(org.manager);
  const request = { projectId: project.id, surveyIds: [survey.id] };
  const loadSelection = async (surveyIds = request.surveyIds) =>
    (await loadReportSources(session, { ...request, surveyIds })).selection;
  const addReport = options =>
    createReport(session, { ...request, title: 'Delineation', ...options });
  return { org, survey, session, request, loadSelection, addReport };
};

test('leaves out a survey that is only on this phone, with a warning', async () => {
  const { org, survey, session, loadSelection } = await createFixture();
  const draft = await createSurvey(session, {
    projectId: org.project.id,
    templateId: org.template.id,
  });

  const selection = await loadSelection([survey.id, draft.id]);

  expect(selection.serverSurveyIds).toEqual([survey.id]);
  expect(listSyncWarnings(selection)).toEqual([
    '1 survey is only on this phone and will be left out.',
  ]);
});

test('warns of an approval that has not reached the server', async () => {
  const { survey, session, loadSelection } = await createFixture();
  await reviewSurveys(session, { surveyIds: [survey.id], status: 'approved' });

  expect(listSyncWarnings(await loadSelection())).toEqual([
    '1 survey has unsynced changes that will be left out.',
  ]);
});

test('counts only the listed photos whose file the server lacks', async () => {
  const { org, survey, session, loadSelection } = await createFixture();
  const listed = [
    buildPhoto({ survey }),
    buildPhoto({ survey, remotePath: 'photo.jpg' }),
  ];
  const values = { photos: listed.map(photo => photo.id) };
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  org.addRecords(
    { ...survey, values, updatedAt },
    ...listed,
    buildPhoto({ survey }),
  );
  await syncRecords(session);

  expect((await loadSelection()).pendingPhotoCount).toBe(1);
});

test('warns of a logo that has not been uploaded', async () => {
  const { loadSelection } = await createFixture();
  const profile = { syncState: 'synced', mediaId: 'logo', remotePath: null };

  expect(listSyncWarnings(await loadSelection(), profile)).toEqual([
    'The latest branding changes have not reached the server.',
  ]);
});

test.each([
  [500, null],
  [501, 'A report holds at most 500 surveys. Uncheck 1 to continue.'],
])('validates a selection of %i surveys', (surveyCount, expected) => {
  expect(validateSurveyCount(surveyCount)).toBe(expected);
});

const NEST_COLUMN = {
  key: 'nest',
  label: 'Nest',
  type: 'point',
  isConfidential: true,
};

test.each([
  ['an ordinary form', {}, false],
  ['a confidential form', { properties: { isConfidential: true } }, true],
  [
    'a confidential column',
    {
      fields: [
        { key: 'nests', label: 'Nests', type: 'table', columns: [NEST_COLUMN] },
      ],
    },
    true,
  ],
])('detects confidential locations in %s', async (_, template, expected) => {
  const { loadSelection } = await createFixture({ template });

  expect((await loadSelection()).hasConfidentialForms).toBe(expected);
});

test('lists a new report before the next sync', async () => {
  const { org, session, addReport } = await createFixture();

  await addReport();

  expect(await listReports(session, org.project.id)).toMatchObject([
    {
      title: 'Delineation',
      authorName: org.manager.displayName,
      isDownloaded: false,
    },
  ]);
});

test('keeps a downloaded report through cleanup, and shares it without the server', async () => {
  const { org, session, addReport } = await createFixture();
  const report = await addReport();
  await shareReport(session, report);
  await cleanUpMedia(session);
  delete org.server.routes['GET /reports/*'];

  await shareReport(session, report);

  expect(session.device.sharing.sharedFiles[1]).toMatchObject({
    name: 'Laguna Creek Delineation - Delineation.pdf',
    mime: 'application/pdf',
  });
});

test('removes the file of a deleted report from the phone', async () => {
  const { session, addReport } = await createFixture();
  const report = await addReport();
  await shareReport(session, report);

  await deleteReport(session, report.id);
  await cleanUpMedia(session);

  expect(session.device.files.listPaths()).toEqual([]);
});

test('names an export with confidential locations as such', async () => {
  const { session, request } = await createFixture();

  const file = await createExport(session, {
    ...request,
    format: 'kml',
    includesConfidentialLocations: true,
  });

  expect(file.name).toBe('CONFIDENTIAL Laguna Creek Delineation.kml');
});
