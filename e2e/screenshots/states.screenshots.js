import { buildSurvey } from '../../test/factories';
import { CULVERT_TEMPLATE } from '../../test/sampleTemplate';
import { expect, test } from '../fixtures';
import { pushEdit } from '../serverEdits';
import { captureScreen } from './captureScreen';

const SQLITE_MODULE_URL = '**/sqlite3.wasm';

test('startup', async ({ org, openPhone }) => {
  const phone = await openPhone(org.technician);
  await phone.page.route(SQLITE_MODULE_URL, () => {}, { times: 1 });
  await phone.relaunch();
  await captureScreen(phone, 'startup');
  await phone.setConditions({ isDatabaseFailing: true });
  await phone.relaunch();
  await expect(phone.getByText('Tussock could not start')).toBeVisible();
  await captureScreen(phone, 'startup-error');
});

test('first sync', async ({ org, openPhone }) => {
  const phone = await openPhone();
  await phone.page.route('**/sync/**', () => {});
  await phone.submitCredentials(org.technician);
  await expect(phone.getByRole('progressbar', 'Loading')).toBeVisible();
  await captureScreen(phone, 'projects-loading');
});

test('failed query', async ({ org, openPhone }) => {
  const phone = await openPhone(org.admin);
  await phone.pressButton('Settings');
  await phone.setConditions({ isDatabaseFailing: true });
  await phone.pressButton('Report branding');
  await expect(phone.getByText('This could not be loaded')).toBeVisible();
  await captureScreen(phone, 'list-error');
});

test('failed render', async ({ org, openPhone }) => {
  await org.addProject();
  const phone = await openPhone(org.technician);
  // The project search normalizes its text while the list renders.
  await phone.page.evaluate(() => {
    // eslint-disable-next-line no-extend-native
    String.prototype.normalize = () => {
      throw new Error('simulated render error');
    };
  });
  await phone.enterText('Search projects or clients', 'creek');
  await expect(phone.getByText('Something went wrong')).toBeVisible();
  await captureScreen(phone, 'render-error');
});

test('project deleted while it is open', async ({ org, openPhone }) => {
  const { project } = await org.addProject();
  const phone = await openPhone(org.technician);
  await phone.openProject(project.name);
  await pushEdit(await org.connectAs(org.admin), project, { deleted: true });
  await phone.setConditions({ isOffline: true });
  await phone.setConditions({ isOffline: false });
  await expect(phone.getByText('Project not available')).toBeVisible();
  await captureScreen(phone, 'project-unavailable');
});

test('very long text', async ({ org, openPhone }) => {
  const { project, template } = await org.addProject({
    name: 'Lower Cosumnes River Floodplain Reconnection and Levee Setback, Phase 2',
    client: 'Sacramento–San Joaquin Delta Regional Flood Protection Authority',
    template: {
      ...CULVERT_TEMPLATE,
      name: 'Post-construction culvert and fish passage condition inspection',
    },
  });
  const survey = buildSurvey({
    project,
    template,
    author: org.technician,
    name: 'Twin Cities Road crossing of the unnamed tributary, upstream barrel after the storm',
  });
  await (await org.connectAs(org.technician)).pushRecords([survey]);
  const phone = await openPhone(org.technician);
  await captureScreen(phone, 'long-text-projects');
  await phone.openProject('Lower Cosumnes');
  await captureScreen(phone, 'long-text-surveys');
  await phone.startSurvey(template.name);
  await phone.pressButton('Previous visit');
  await captureScreen(phone, 'long-text-link-list');
  await phone.getSurveyRow('Twin Cities').click();
  await captureScreen(phone, 'long-text-form');
  await phone.pressButton('Back');
  await phone.openSurvey('Twin Cities');
  await phone.pressButton('Survey menu');
  await captureScreen(phone, 'long-text-menu');
  await phone.pressButton('Delete draft');
  await expect(phone.getByRole('button', 'Cancel')).toBeVisible();
  await captureScreen(phone, 'long-text-delete');
});
