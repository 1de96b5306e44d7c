import { buildSurvey } from '../test/factories';
import { expect, test } from './fixtures';
import { createConflict, pushEdit } from './serverEdits';

const NEW_PASSWORD = 'sedges have edges';

test('sign-in gives up on a server that does not answer for 10 seconds', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.page.route('**/auth/login', () => {});
  await phone.enterText('E-mail', 'jordan@example.com');
  await phone.enterText('Password', NEW_PASSWORD);
  const startedAt = Date.now();

  await phone.pressButton('Sign in');

  await expect(phone.getByText("Can't reach the server")).toBeVisible({
    timeout: 25000,
  });
  expect(Date.now() - startedAt).toBeGreaterThanOrEqual(10000);
});

test('a new member signs in with a temporary password and replaces it', async ({
  org,
  openPhone,
}) => {
  const email = `noa.${org.admin.email}`;
  const phone = await openPhone(org.admin);
  await phone.pressButton('Settings');
  await phone.pressButton('Team');
  await phone.pressButton('Add member');
  await phone.enterText('Name', 'Noa Kealoha');
  await phone.enterText('E-mail', email);
  await phone.pressButton('Add to team');
  const password = await phone.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();

  const memberPhone = await openPhone({ email, password });
  await memberPhone.pressButton('Choose password');
  await memberPhone.enterText('Temporary password', password);
  await memberPhone.enterText('New password', NEW_PASSWORD);
  await memberPhone.enterText('New password again', NEW_PASSWORD);
  await memberPhone.pressButton('Save password');

  await expect(memberPhone.getByText('Password changed')).toBeVisible();
  const { user } = await org.connectAs({ email, password: NEW_PASSWORD });
  expect(user.hasTemporaryPassword).toBe(false);
});

test('a manager saves a conflicting copy as a new draft for its author', async ({
  org,
  openPhone,
}) => {
  const { project, template } = await org.addProject();
  const survey = buildSurvey({ project, template, author: org.technician });
  await createConflict(org, survey, { values: { site: 'South swale' } });
  const phone = await openPhone(org.manager);
  await phone.openProject(project.name);
  await phone.openSurvey(survey.name);
  await phone.pressButton(/Compare$/);
  await expect(phone.getByRole('group', 'Kept: North swale')).toBeVisible();

  await phone.pressButton('Save as draft');
  await phone.pressButton('Save as new draft');

  const api = await org.connectAs(org.technician);
  await expect
    .poll(async () =>
      (
        await api.listRecords('survey')
      ).find(({ status }) => status === 'draft'),
    )
    .toMatchObject({
      authorId: org.technician.id,
      values: { site: 'South swale' },
    });
});

test('a manager approves the surveys of one author at once, warned of a duplicate name', async ({
  org,
  openPhone,
}) => {
  const { project, template } = await org.addProject();
  for (const [author, name] of [
    [org.technician, 'SP-1'],
    [org.technician, 'SP-2'],
    [org.secondTechnician, 'sp-2'],
  ]) {
    await (
      await org.connectAs(author)
    ).pushRecords([
      buildSurvey({ project, template, author, name, status: 'submitted' }),
    ]);
  }
  const phone = await openPhone(org.manager);
  await phone.openProject(project.name);
  await phone.selectTab('To review');
  await phone.pressButton('Filter');
  await phone.getByRole('radio', 'Jordan Mendez').click();
  await phone.pressButton('Show surveys');
  await phone.getByRole('checkbox', 'Select all').click();

  await phone.pressButton('Approve 2 surveys');
  await expect(phone.getByText(/is named SP-2\./)).toBeVisible();
  await phone.pressButton('Approve anyway');

  await expect(phone.getByRole('tab', 'Approved 2')).toBeVisible();
  await expect(phone.getByRole('tab', 'To review 1')).toBeVisible();
});

test('unsynced work in a deleted project moves to another project and syncs', async ({
  org,
  openPhone,
}) => {
  const { project } = await org.addProject();
  const { project: target } = await org.addProject({
    name: 'Willow Slough Bank',
  });
  const api = await org.connectAs(org.manager);
  const phone = await openPhone(org.technician);
  await phone.setConditions({ isOffline: true });
  await phone.openProject(project.name);
  await phone.startSurvey('Site visit');
  await phone.enterText('Site', 'North bank');
  await phone.pressButton('Back');
  await pushEdit(api, project, { deleted: true });
  await phone.setConditions({ isOffline: false });

  await phone.pressButton('Move to another project');
  await phone.pressButton(/^Willow Slough Bank/);
  await phone.pressButton('Move work');

  await expect
    .poll(() => api.listRecords('survey'))
    .toMatchObject([{ projectId: target.id, values: { site: 'North bank' } }]);
});
