import { createTestOrg } from '../../test/createTestOrg';
import {
  createProject,
  deleteProject,
  listProjects,
} from './ProjectController';
import { createSurvey } from './SurveyController';

let org;

beforeEach(() => {
  org = createTestOrg();
});

const startSurvey = session =>
  createSurvey(session, {
    projectId: org.project.id,
    templateId: org.template.id,
  });

test('makes its creator a member of a new project', async () => {
  const session = await org.createSession(org.manager);

  const project = await createProject(session, {
    name: 'Quarry',
    memberIds: [],
  });

  expect(project.memberIds).toEqual([org.manager.id]);
});

test('counts a project’s surveys and unsynced records', async () => {
  org.addSurvey();
  const session = await org.createSession(org.technician);
  await startSurvey(session);

  expect(await listProjects(session)).toMatchObject([
    { surveyCount: 2, unsyncedCount: 1 },
  ]);
});

test('refuses to delete a project that has an approved survey', async () => {
  org.addSurvey({ status: 'approved' });
  const session = await org.createSession(org.manager);

  await expect(deleteProject(session, org.project.id)).rejects.toThrow(
    'Archive it instead',
  );
});

test('refuses to delete a project that has unsynced work', async () => {
  const session = await org.createSession(org.manager);
  await startSurvey(session);

  await expect(deleteProject(session, org.project.id)).rejects.toThrow(
    'only on this phone',
  );
});
