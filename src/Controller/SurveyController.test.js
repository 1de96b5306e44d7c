import { createTestOrg } from '../../test/createTestOrg';
import { buildPhoto } from '../../test/factories';
import { selectAttachments } from '../Database/syncedTables';
import {
  createSurvey,
  deleteSurvey,
  duplicateSurvey,
  listSurveys,
  reviewSurveys,
} from './SurveyController';

let org;

beforeEach(() => {
  org = createTestOrg();
});

test('names a new survey after the author’s highest counter', async () => {
  org.addSurvey({ name: 'SV-JM-07' });
  org.addSurvey({ name: 'SV-SO-12', author: org.secondTechnician });
  const session = await org.createSession(org.technician);

  const survey = await createSurvey(session, {
    projectId: org.project.id,
    templateId: org.template.id,
  });

  expect(survey.name).toBe('SV-JM-08');
});

test('duplicates another user’s approved survey as the user’s own draft', async () => {
  const survey = org.addSurvey({ status: 'approved' });
  const session = await org.createSession(org.secondTechnician);

  const copy = await duplicateSurvey(session, survey.id);

  expect(copy).toMatchObject({
    status: 'draft',
    authorId: org.secondTechnician.id,
    values: { site: 'North swale' },
  });
});

test('deletes a draft’s photos with it', async () => {
  const survey = org.addSurvey();
  org.addRecords(buildPhoto({ survey }));
  const session = await org.createSession(org.technician);

  await deleteSurvey(session, survey.id);

  expect(await selectAttachments(session.database, survey.id)).toEqual([]);
});

test.each([
  ['technician', 'submitted'],
  ['manager', 'draft'],
])('the %s cannot delete the technician’s %s survey', async (role, status) => {
  const survey = org.addSurvey({ status });
  const session = await org.createSession(org[role]);

  await expect(deleteSurvey(session, survey.id)).rejects.toThrow(
    'Only its author can delete',
  );
});

test('reviews none of the surveys when one is not submitted', async () => {
  const surveyIds = [
    org.addSurvey({ status: 'submitted' }).id,
    org.addSurvey({ name: 'SV-JM-02' }).id,
  ];
  const session = await org.createSession(org.manager);

  await expect(
    reviewSurveys(session, { surveyIds, status: 'approved' }),
  ).rejects.toThrow('SV-JM-02 is not waiting for review');

  expect(
    (
      await listSurveys(session, {
        projectId: org.project.id,
        filter: 'approved',
      })
    ).rows,
  ).toEqual([]);
});

test.each([
  ['okafor', ['T-2']],
  ['100%', ['100% cover']],
  ["'; DROP", []],
])('a search for "%s" lists %j', async (query, expected) => {
  org.addSurvey({ name: '100% cover' });
  org.addSurvey({ name: '1000 ft' });
  org.addSurvey({ name: 'T-2', author: org.secondTechnician });
  const session = await org.createSession(org.manager);

  const { rows } = await listSurveys(session, {
    projectId: org.project.id,
    query,
  });

  expect(rows.map(row => row.name)).toEqual(expected);
});
