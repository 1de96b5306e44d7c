import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createMediaFixture } from '../../../test/createMediaFixture';
import { createTestOrg } from '../../../test/createTestOrg';
import { buildSurvey } from '../../../test/factories';
import { HttpError } from '../../../test/fakeServer/httpAdapter';
import {
  enterText,
  pressButton,
  renderApp,
  renderProject,
  renderSurvey,
} from '../../../test/renderApp';
import { updateProject } from '../../Controller/ProjectController';

const buildDraft = ({ project, template, technician }) =>
  buildSurvey({ project, template, author: technician });

const setAppState = state =>
  act(async () => {
    AppState.currentState = state;
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    );
  });

/** Makes route fail, and returns a function that restores it. */
const failRoute = ({ server: { routes } }, route, status, detail) => {
  const handler = routes[route];
  routes[route] = () => {
    throw new HttpError(status, detail);
  };
  return () => {
    routes[route] = handler;
  };
};

describe('sync triggers', () => {
  let org;
  let device;

  beforeEach(async () => {
    org = createTestOrg();
    device = await renderProject(org, org.technician);
    await screen.findByText('Synced just now');
    org.addRecords(buildDraft(org));
  });

  test('syncs on returning to the foreground', async () => {
    const restoreRoute = failRoute(
      org,
      'GET /sync/pull',
      503,
      'Down for maintenance.',
    );
    await setAppState('background');
    await screen.findByText(/Down for maintenance/);
    restoreRoute();

    await setAppState('active');

    expect(await screen.findByText('SV-JM-01')).toBeOnTheScreen();
  });

  test('syncs on reconnection', async () => {
    await act(async () => device.network.setOnline(false));

    await act(async () => device.network.setOnline(true));

    expect(await screen.findByText('SV-JM-01')).toBeOnTheScreen();
  });

  test('syncs on Sync now', async () => {
    await pressButton(/Synced just now/);

    await pressButton('Sync now');

    await screen.findByText('Sync complete');
    await pressButton('Back');
    expect(await screen.findByText('SV-JM-01')).toBeOnTheScreen();
  });
});

test('syncs soon after an edit', async () => {
  const org = createTestOrg();
  await renderSurvey(org, org.technician, buildDraft(org));

  await enterText('Site', 'South swale');

  await waitFor(() =>
    expect(org.server.store.listRecords('survey')[0].values.site).toBe(
      'South swale',
    ),
  );
});

test('shows the cause of a failed sync, and syncs on Retry', async () => {
  const org = createTestOrg();
  await renderSurvey(org, org.technician, buildDraft(org));
  const restoreRoute = failRoute(
    org,
    'POST /sync/push',
    503,
    'Down for maintenance.',
  );
  await enterText('Site', 'South swale');
  await pressButton('Back');
  await pressButton(/Sync failed.*Down for maintenance/);
  await screen.findByText('Only on this phone');
  restoreRoute();

  await pressButton('Retry all');

  expect(await screen.findByText('All your work is synced')).toBeOnTheScreen();
});

test('brings back the version of the server when a rejected change is discarded', async () => {
  const org = createTestOrg();
  const session = await org.createSession(org.manager);
  await updateProject(session, { id: org.project.id, name: 'Renamed' });
  org.addRecords({ ...org.manager, role: 'technician' });
  await renderApp(session.device);
  await pressButton(/The server did not accept 1 change/);
  await screen.findByText('Only a manager can change a project.');

  await pressButton('Discard: Renamed');
  await pressButton('Discard change');

  await screen.findByText('All your work is synced');
  await pressButton('Back');
  expect(await screen.findByText(org.project.name)).toBeOnTheScreen();
});

test('shows the cause of a failed upload, and uploads on Retry', async () => {
  const { org, session, takePhoto } = await createMediaFixture();
  await takePhoto();
  const restoreRoute = failRoute(
    org,
    'POST /media',
    413,
    'This file is too large.',
  );
  await renderApp(session.device);
  await pressButton(/1 upload failed/);
  await screen.findByText('This file is too large.');
  restoreRoute();

  await pressButton(/^Retry: /);

  expect(await screen.findByText('All your work is synced')).toBeOnTheScreen();
});

test('counts pending uploads in the sign-out warning', async () => {
  const { session, takePhoto } = await createMediaFixture();
  await takePhoto();
  session.device.network.setOnline(false);
  await renderApp(session.device);
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(
    await screen.findByText('2 changes and 1 file not synced.'),
  ).toBeOnTheScreen();
});
