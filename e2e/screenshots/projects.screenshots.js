import { buildSurvey } from '../../test/factories';
import { expect, test } from '../fixtures';
import { captureScreen } from './captureScreen';

const HOUR_MS = 60 * 60 * 1000;

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(phone.getTextBox('E-mail')).toBeVisible();
  await captureScreen(phone, 'sign-in');
  await phone.setConditions({ isOffline: true });
  await phone.enterText('E-mail', 'jordan@example.com');
  await phone.page.getByLabel('Password', { exact: true }).fill('password');
  await phone.pressButton('Sign in');
  await captureScreen(phone, 'sign-in-unreachable');
  await phone.pressButton(/^Server/);
  await captureScreen(phone, 'sign-in-server');
});

test('first project', async ({ org, openPhone }) => {
  const phone = await openPhone(org.admin);
  await captureScreen(phone, 'projects-empty');
  await phone.pressButton('Settings');
  await captureScreen(phone, 'settings');
  await phone.pressButton('Back');
  await phone.pressButton('New project');
  await phone.pressButton('Save project');
  await captureScreen(phone, 'project-editor-errors');
  await phone.enterText(
    'Name',
    'Lower Cosumnes River Floodplain Reconnection and Levee Setback, Phase 2',
  );
  await phone.chooseOption('Discipline', 'Wetland delineation');
  await phone.page.getByLabel('State', { exact: true }).click();
  await captureScreen(phone, 'project-editor-dropdown');
  await phone.page.getByLabel('California').click();
  await phone.scrollTo(phone.getByRole('heading', 'Forms'));
  await captureScreen(phone, 'project-editor-members');
  await phone.pressButton('Close');
  await captureScreen(phone, 'project-editor-discard');
  await phone.pressButton('Keep editing');
  await phone.pressButton('Save project');
  await captureScreen(phone, 'surveys-empty');
  await phone.pressButton('New survey');
  await captureScreen(phone, 'template-picker');
});

test('projects with surveys', async ({ org, openPhone }) => {
  const { project, template } = await org.addProject();
  await org.addProject({
    name: 'Route 99 Interchange',
    client: 'Valley Constructors',
    discipline: 'stormwater',
  });
  await org.addProject({
    name: 'Antelope Flat Solar',
    client: 'Basin Renewables',
    discipline: 'cultural',
    state: 'NV',
  });
  await org.addProject({
    name: 'Willow Slough Bank',
    client: 'Slough Land Trust',
    discipline: 'mitigation',
    status: 'archived',
  });
  const surveys = Array.from({ length: 1200 }, (_, index) =>
    buildSurvey({
      project,
      template,
      author: org.technician,
      name: `SV-JM-${1200 - index}`,
      status: index % 2 ? 'submitted' : 'draft',
      createdAt: new Date(Date.now() - index * 9 * HOUR_MS).toISOString(),
    }),
  );
  await (await org.connectAs(org.technician)).pushRecords(surveys);
  const phone = await openPhone(org.manager);
  await captureScreen(phone, 'projects');
  await phone.enterText('Search projects or clients', 'quarry');
  await captureScreen(phone, 'projects-no-results');
  await phone.pressButton('Show all');
  await phone.setConditions({ isOffline: true });
  await phone.openProject(project.name);
  await phone.startSurvey('Site visit');
  await phone.pressButton('Back');
  await captureScreen(phone, 'surveys-offline');
  await phone.enterText('Search by name, form or author', 'quarry');
  await captureScreen(phone, 'surveys-no-results');
  await phone.pressButton('Show all');
  await phone.pressButton('Project menu');
  await captureScreen(phone, 'project-menu');
  await phone.pressButton('Delete project');
  await expect(phone.getByRole('button', 'Cancel')).toBeVisible();
  await captureScreen(phone, 'project-delete');
});
