import { seedSamples } from '../../dev/samples/seedSamples';
import { buildSurvey } from '../../test/factories';
import { buildFilledSurvey } from '../../test/fillTemplate';
import { API_URL } from '../environment';
import { expect, test } from '../fixtures';
import { Reports } from '../pages/Reports';
import { chooseOrgLogo } from '../reportSupport';
import { captureScreen } from './captureScreen';

test('report', async ({ org, openPhone }) => {
  await seedSamples(API_URL, org);
  const phone = await openPhone(org.manager);
  const reports = new Reports(phone);
  await phone.openProject('Laguna Creek');
  await reports.openList();
  await captureScreen(phone, 'reports-empty');
  await phone.pressButton('New report');
  await phone.getByRole('checkbox', 'Select all approved').click();
  await captureScreen(phone, 'report-surveys');
  await phone.pressButton(/^Continue with/);
  await captureScreen(phone, 'report-options');

  const routePromise = new Promise(resolve =>
    phone.page.route(`${API_URL}/reports`, resolve, { times: 1 }),
  );
  await phone.pressButton('Make report');
  await captureScreen(phone, 'report-progress');
  await (await routePromise).abort();
  await captureScreen(phone, 'report-failed');
  await phone.pressButton('Try again');
  await reports.waitUntilReady();
  await phone.page.locator('canvas').nth(1).waitFor();
  await captureScreen(phone, 'report-preview');
  await phone.pressButton('Back');
  await captureScreen(phone, 'reports');
});

test('more surveys than a report holds', async ({ org, openPhone }) => {
  const { project, template } = await org.addProject();
  const surveys = Array.from({ length: 501 }, (_, index) =>
    buildSurvey({
      project,
      template,
      author: org.technician,
      name: `CV-JM-${index + 1}`,
    }),
  );
  await (await org.connectAs(org.technician)).pushRecords(surveys);
  const phone = await openPhone(org.manager);
  await phone.openProject(project.name);
  await new Reports(phone).openList();
  await phone.pressButton('New report');
  await expect(phone.getByText(/^A report holds at most/)).toBeVisible();
  await captureScreen(phone, 'report-surveys-limit');
});

test('confidential export', async ({ org, openPhone }) => {
  const { project, template } = await org.addProject({
    libraryKeys: ['isolateRecord'],
    name: 'Antelope Flat Solar',
    discipline: 'cultural',
  });
  const { survey, points, photos } = buildFilledSurvey({
    project,
    template,
    author: org.technician,
  });
  await (
    await org.connectAs(org.technician)
  ).pushRecords([survey, ...points, ...photos]);
  const phone = await openPhone(org.manager);
  const reports = new Reports(phone);
  await phone.openProject(project.name);
  await reports.openList();
  await reports.chooseSurveys(survey.name);
  await phone.setConditions({ isOffline: true });
  await captureScreen(phone, 'report-offline');
  await phone.setConditions({ isOffline: false });
  await phone.getByRole('radio', 'Data export').click();
  await phone.getByRole('checkbox', 'Include confidential locations').click();
  await phone.scrollTo(phone.getByText(/will be marked confidential/));
  await captureScreen(phone, 'export-options');
  await phone.pressButton('Make export');
  await captureScreen(phone, 'export-warning');
  await phone.pressButton('Make export anyway');
  await reports.waitUntilReady();
  await captureScreen(phone, 'export-ready');
});

test('branding', async ({ org, openPhone, browser }) => {
  const phone = await openPhone(org.admin);
  await chooseOrgLogo(phone, browser);
  await phone.getByRole('radio', 'Navy').click();
  await phone.enterText('Header text', '1200 Levee Road, Sacramento, CA');
  await phone.scrollTo(phone.getByText('Report title'));
  await captureScreen(phone, 'branding-editor');
  await phone.pressButton('Save branding');
  await phone.pressButton('New profile');
  await phone.getByRole('radio', 'Gold').click();
  await phone.pressButton('Save branding');
  await captureScreen(phone, 'branding-error');
  await phone.enterText('Name on reports', 'Basin Joint Venture');
  await phone.pressButton('Save branding');
  await captureScreen(phone, 'branding');
});
