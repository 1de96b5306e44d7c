import { screen } from '@testing-library/react-native';
import { createTestOrg } from '../../../test/createTestOrg';
import { buildSurvey } from '../../../test/factories';
import { HttpError } from '../../../test/fakeServer/httpAdapter';
import {
  enterText,
  pressButton,
  pressByRole,
  renderApp,
  renderProject,
} from '../../../test/renderApp';

const openSurveyPicker = async ({ statuses, template }) => {
  const org = createTestOrg({ template });
  const surveys = statuses.map((status, index) =>
    buildSurvey({
      project: org.project,
      template: org.template,
      author: org.technician,
      status,
      createdAt: new Date(Date.UTC(2026, 5, 1, 0, index)).toISOString(),
    }),
  );
  org.addRecords(...surveys);
  const postReport = jest.spyOn(org.server.routes, 'POST /reports');
  await renderProject(org, org.manager);
  await pressButton('Project menu');
  await pressButton(/^Reports/);
  await pressButton('New report');
  await pressByRole('checkbox', 'Select all approved');
  return { surveys, postReport };
};

test('reports only the approved surveys, without confidential locations by default', async () => {
  const { surveys, postReport } = await openSurveyPicker({
    statuses: ['approved', 'draft'],
    template: { properties: { isConfidential: true } },
  });

  await pressButton('Continue with 1 survey');
  await pressButton('Make report');

  await screen.findByTestId('pdf');
  expect(postReport.mock.calls[0][0].body).toMatchObject({
    surveyIds: [surveys[0].id],
    includesConfidentialLocations: false,
  });
});

test('selects an approved survey that is past the first page of the list', async () => {
  await openSurveyPicker({
    statuses: ['approved', ...Array(501).fill('draft')],
  });

  expect(await screen.findByText('Continue with 1 survey')).toBeOnTheScreen();
});

test('shows the cause of a failure and keeps the options for the next attempt', async () => {
  const { postReport } = await openSurveyPicker({ statuses: ['approved'] });
  postReport.mockRejectedValueOnce(new HttpError(409, 'Sync and try again.'));
  await pressButton('Continue with 1 survey');
  await enterText('Title', 'Spring visit');

  await pressButton('Make report');
  await screen.findByText(/Sync and try again/);
  await pressButton('Try again');

  expect(
    await screen.findByRole('heading', { name: 'Spring visit' }),
  ).toBeOnTheScreen();
});

test('saves a branding profile only once its color is valid', async () => {
  const org = createTestOrg();
  await renderApp(await org.createPhone(org.admin));
  await pressButton('Settings');
  await pressButton('Report branding');
  await pressButton('New profile');
  await enterText('Name on reports', 'Basin Consulting');

  await enterText('Hex code', 'navy');
  await pressButton('Save branding');
  await screen.findByText(/Enter a six-digit hex code/);
  await pressByRole('radio', 'Navy');
  await pressButton('Save branding');

  expect(
    await screen.findByRole('button', { name: 'Basin Consulting' }),
  ).toBeOnTheScreen();
});
