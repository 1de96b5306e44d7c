import { createTestOrg } from '../../test/createTestOrg';
import { createSurvey } from './SurveyController';
import { loadSurveyForm } from './SurveyFormController';
import { syncRecords } from './SyncController';
import {
  listTemplates,
  listTemplateVersions,
  loadLibrary,
  loadVersionDraft,
  saveDraft,
  saveTemplateVersion,
  setTemplateRetired,
} from './TemplateController';

const loadRenamedDraft = async (session, { familyId, id }, name) => ({
  ...(await loadVersionDraft(session, { familyId, templateId: id })),
  name,
});

const saveRenamed = async (session, template, name) =>
  saveTemplateVersion(session, await loadRenamedDraft(session, template, name));

let org;
let session;

beforeEach(async () => {
  org = createTestOrg();
  session = await org.createSession(org.admin);
});

test('a version that has not synced is the one that new surveys use', async () => {
  await saveRenamed(session, org.template, 'Site walk');

  expect(await listTemplates(session)).toMatchObject([
    { name: 'Site walk', version: null },
  ]);
});

test('two phones that save from the same version keep both', async () => {
  const otherSession = await org.createSession(org.admin);
  await saveRenamed(session, org.template, 'First edit');
  await saveRenamed(otherSession, org.template, 'Second edit');

  await syncRecords(session);
  await syncRecords(otherSession);
  await syncRecords(session);

  const versions = await listTemplateVersions(session, org.template.familyId);
  expect(versions.map(({ name }) => name).sort()).toEqual([
    'First edit',
    'Second edit',
    'Site visit',
  ]);
});

test('a survey keeps the version that it was started with', async () => {
  const survey = await createSurvey(session, {
    projectId: org.project.id,
    templateId: org.template.id,
  });

  await saveRenamed(session, org.template, 'Site walk');

  expect((await loadSurveyForm(session, survey.id)).template.name).toBe(
    'Site visit',
  );
});

test('saving removes the unfinished edit', async () => {
  const draft = await loadRenamedDraft(session, org.template, 'Site walk');
  await saveDraft(session, draft);

  await saveTemplateVersion(session, draft);

  expect((await loadLibrary(session)).drafts).toEqual([]);
});

test('refuses an invalid draft', async () => {
  await expect(saveRenamed(session, org.template, ' ')).rejects.toThrow(
    'A name is required',
  );
});

test('refuses a version from a manager', async () => {
  const managerSession = await org.createSession(org.manager);

  await expect(
    saveRenamed(managerSession, org.template, 'Site walk'),
  ).rejects.toThrow('Only an admin can change a form.');
});

test('does not offer a retired form for new surveys', async () => {
  await setTemplateRetired(session, {
    templateId: org.template.id,
    isRetired: true,
  });

  expect(await listTemplates(session)).toEqual([]);
});
