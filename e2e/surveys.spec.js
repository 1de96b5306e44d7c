import { buildSurvey } from '../test/factories';
import { expect, test } from './fixtures';

test('acceptance 1: a new admin creates a project that has 0 surveys', async ({
  org,
  openPhone,
}) => {
  const phone = await openPhone(org.admin);
  await expect(phone.getByText('No projects yet')).toBeVisible();

  await phone.pressButton('New project');
  await phone.enterText('Name', 'Laguna Creek');
  await phone.chooseOption('Discipline', 'Wetland delineation');
  await phone.chooseOption('State', 'California');
  await phone.pressButton('Save project');
  await expect(phone.getByText('No surveys yet')).toBeVisible();
  await phone.pressButton('Back');

  await expect(phone.getByRole('button', /Laguna Creek/)).toContainText(
    '0 surveys',
  );
});

test('acceptance 2: an offline draft survives a relaunch and syncs on reconnection', async ({
  org,
  openPhone,
}) => {
  const { project } = await org.addProject();
  const phone = await openPhone(org.technician);
  await phone.setConditions({ isOffline: true });
  await phone.openProject(project.name);
  await phone.startSurvey('Site visit');
  await phone.chooseOption('Landform', 'Swale');
  await phone.enterText('Slope', '2.5');
  await phone.enterText('Site', 'North bank');

  await phone.relaunch();

  await phone.openProject(project.name);
  await expect(phone.getSurveyRow('SV-JM-01')).toContainText('Local');
  await phone.openSurvey('SV-JM-01');
  await expect(phone.getTextBox('Site')).toHaveValue('North bank');
  await expect(phone.getTextBox('Slope')).toHaveValue('2.5');
  await expect(phone.getByText('Swale')).toBeVisible();
  await phone.pressButton('Back');

  await phone.setConditions({ isOffline: false });

  await expect(phone.getSurveyRow('SV-JM-01')).not.toContainText('Local');
  const [survey] = await (
    await org.connectAs(org.manager)
  ).listRecords('survey');
  expect(survey.values).toEqual({
    site: 'North bank',
    slope: 2.5,
    landform: 'Swale',
  });
});

test('acceptance 3: an empty required field blocks submission and is highlighted', async ({
  org,
  openPhone,
}) => {
  const { project } = await org.addProject();
  const phone = await openPhone(org.technician);
  await phone.openProject(project.name);
  await phone.startSurvey('Site visit');

  await phone.pressButton('Submit');

  await expect(phone.getByText('Site is required')).toBeVisible();
  await expect(phone.getTextBox('Site')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await phone.pressButton('Back');
  await expect(phone.getSurveyRow('SV-JM-01')).toContainText('Draft');
});

test('acceptance 11: the technician sees an approved survey as read-only', async ({
  org,
  openPhone,
}) => {
  const { project, template } = await org.addProject();
  const survey = buildSurvey({
    project,
    template,
    author: org.technician,
    status: 'submitted',
  });
  await (await org.connectAs(org.technician)).pushRecords([survey]);
  const managerPhone = await openPhone(org.manager);
  await managerPhone.openProject(project.name);
  await managerPhone.openSurvey(survey.name);

  await managerPhone.approveSurvey();
  await expect(managerPhone.getSurveyRow(survey.name)).toHaveText(/Approved$/);

  const phone = await openPhone(org.technician);
  await phone.openProject(project.name);
  await phone.openSurvey(survey.name);
  await expect(
    phone.getByText('Read-only. An approved survey never changes.'),
  ).toBeVisible();
  await expect(phone.getByText('North swale')).toBeVisible();
  await expect(phone.page.getByRole('textbox')).toHaveCount(0);
});
