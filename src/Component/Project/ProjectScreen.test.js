import { screen } from '@testing-library/react-native';
import { createTestOrg } from '../../../test/createTestOrg';
import { buildSurvey } from '../../../test/factories';
import {
  enterText,
  pressButton,
  renderApp,
  renderProject,
} from '../../../test/renderApp';

const chooseMenuItem = async label => {
  await pressButton('Project menu');
  await pressButton(label);
};

test('a technician has no New project button', async () => {
  const org = createTestOrg();

  await renderApp(await org.createPhone(org.technician));

  await screen.findByText(org.project.name);
  expect(screen.queryByRole('button', { name: 'New project' })).toBeNull();
});

test('search matches the client without regard to case or accents', async () => {
  const org = createTestOrg({ project: { client: 'Peña Ranch' } });
  await renderApp(await org.createPhone(org.technician));

  await enterText('Search projects or clients', 'PENA ');

  expect(await screen.findByText('Peña Ranch')).toBeOnTheScreen();
});

test('saving the editor returns to the renamed project', async () => {
  const org = createTestOrg();
  await renderProject(org, org.manager);
  await chooseMenuItem('Edit project');

  await enterText('Name', 'Morrison Creek');
  await pressButton('Save project');

  expect(
    await screen.findByRole('heading', { name: 'Morrison Creek' }),
  ).toBeOnTheScreen();
});

test('closing the editor with changes asks first', async () => {
  const org = createTestOrg();
  await renderProject(org, org.manager);
  await chooseMenuItem('Edit project');
  await enterText('Name', 'Morrison Creek');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('an archived project takes no new surveys', async () => {
  const org = createTestOrg();
  await renderProject(org, org.manager);

  await chooseMenuItem('Archive project');

  expect(
    await screen.findByText('This project takes no new surveys.'),
  ).toBeOnTheScreen();
});

test('deleting a project removes it from the list', async () => {
  const org = createTestOrg();
  await renderProject(org, org.manager);
  await chooseMenuItem('Delete project');
  await screen.findByText(`Delete ${org.project.name}?`);

  await pressButton('Delete project');

  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
});

test('deleting a project with an approved survey offers to archive it', async () => {
  const org = createTestOrg();
  org.addRecords(
    buildSurvey({
      project: org.project,
      template: org.template,
      author: org.technician,
      status: 'approved',
    }),
  );
  await renderProject(org, org.manager);

  await chooseMenuItem('Delete project');

  expect(
    await screen.findByRole('button', { name: 'Archive instead' }),
  ).toBeOnTheScreen();
});
