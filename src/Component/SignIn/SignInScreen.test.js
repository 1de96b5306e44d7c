import { act, screen, waitFor } from '@testing-library/react-native';
import logins from '../../../dev/logins.json';
import { createTestOrg } from '../../../test/createTestOrg';
import { createTestDevice } from '../../../test/devices/createTestDevice';
import { buildProject, buildSurvey } from '../../../test/factories';
import {
  enterText,
  pressButton,
  pressByRole,
  renderApp,
  renderSurvey,
} from '../../../test/renderApp';

let org;

beforeEach(() => {
  org = createTestOrg();
});

const signIn = async ({ email }, password = logins.password) => {
  await enterText('E-mail', email);
  await enterText('Password', password);
  await pressButton('Sign in');
};

const setOnline = (device, isOnline) =>
  act(async () => device.network.setOnline(isOnline));

const readServerSite = () =>
  org.server.store.listRecords('survey')[0].values.site;

/** Leaves the technician offline on Projects, with an edit that has not synced. */
const editOffline = async () => {
  const { project, template, technician } = org;
  const device = await renderSurvey(
    org,
    technician,
    buildSurvey({ project, template, author: technician }),
  );
  await setOnline(device, false);
  await enterText('Site', 'South swale');
  await pressButton('Back');
  await pressButton('Back');
  return device;
};

const signOutAnyway = async () => {
  await pressButton('Settings');
  await pressButton('Sign out');
  await screen.findByText(/^1 change not synced\.\s*$/);
  await pressButton('Sign out anyway');
  await screen.findByRole('button', { name: 'Sign in' });
};

describe('sign-in', () => {
  test('keeps the typed e-mail after a wrong password', async () => {
    await renderApp(createTestDevice(org.server));

    await signIn(org.technician, 'wrong password');

    expect(
      await screen.findByText('Wrong e-mail or password.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'technician@example.com',
    );
  });

  test('asks for the server address if none is set', async () => {
    await renderApp(createTestDevice({ ...org.server, serverUrl: null }));

    await signIn(org.technician);

    expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
  });
});

describe('session', () => {
  test('opens offline from the cached session', async () => {
    const { device } = await org.createSession(org.technician);
    device.network.setOnline(false);

    await renderApp(device);

    expect(await screen.findByText(org.project.name)).toBeOnTheScreen();
  });

  test('refreshes an expired access token once and syncs when the network returns', async () => {
    const device = await org.createPhone(org.technician);
    device.network.setOnline(false);
    org.server.revokeTokens('access');
    await renderApp(device);
    await screen.findByText('No projects yet');

    await setOnline(device, true);

    expect(await screen.findByText(org.project.name)).toBeOnTheScreen();
    expect(
      org.server.requests.filter(name => name === 'POST /auth/refresh'),
    ).toHaveLength(1);
  });

  test('keeps unsynced work after a 401 on refresh, and syncs it at the next sign-in', async () => {
    const device = await editOffline();
    org.server.revokeTokens('access');
    org.server.revokeTokens('refresh');

    await setOnline(device, true);
    await screen.findByText(/Your unsynced work is safe on this phone/);
    await signIn(org.technician);

    await waitFor(() => expect(readServerSite()).toBe('South swale'));
  });

  test('keeps unsynced work through a sign-out, and syncs it at the next sign-in', async () => {
    const device = await editOffline();
    await signOutAnyway();
    await setOnline(device, true);

    await signIn(org.technician);

    await waitFor(() => expect(readServerSite()).toBe('South swale'));
  });

  test('neither shows nor pushes the data of the previous user of the phone', async () => {
    org.addRecords(
      buildProject({ name: 'Private site', memberIds: [org.technician.id] }),
    );
    const device = await editOffline();
    await screen.findByText('Private site');
    await signOutAnyway();
    await setOnline(device, true);

    await signIn(org.secondTechnician);

    await screen.findByText('Synced just now');
    await screen.findByText(org.project.name);
    expect(screen.queryByText(/Private site|unsynced/)).toBeNull();
    expect(readServerSite()).toBe('North swale');
  });

  test('adopts a role change without a new sign-in', async () => {
    const device = await org.createPhone(org.technician);
    org.addRecords({ ...org.technician, role: 'manager' });

    await renderApp(device);

    expect(
      await screen.findByRole('button', { name: 'New project' }),
    ).toBeOnTheScreen();
  });
});

describe('account settings', () => {
  const openSettingsRow = async (user, name) => {
    const device = await org.createPhone(user);
    await renderApp(device);
    await pressButton('Settings');
    await pressButton(name);
    return device;
  };

  test('names a wrong current password and keeps the new one', async () => {
    await openSettingsRow(org.technician, /Change password/);
    await enterText('Current password', 'wrong password');
    await enterText('New password', 'sedges have edges');
    await enterText('New password again', 'sedges have edges');

    await pressButton('Save password');

    expect(
      await screen.findByText('That is not your current password.'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(
      'sedges have edges',
    );
  });

  test('lists a member with their new role after a save', async () => {
    await openSettingsRow(org.admin, /Team/);
    await pressButton(/Sam Okafor/);
    await pressByRole('radio', /Project manager/);

    await pressButton('Save member');

    expect(
      await screen.findByRole('button', {
        name: /Sam Okafor/,
      }),
    ).toHaveTextContent(/Project manager/);
  });

  test('keeps the form of a new member when the server is unreachable', async () => {
    const device = await openSettingsRow(org.admin, /Team/);
    await pressButton('Add member');
    await enterText('Name', 'Noa Kealoha');
    await enterText('E-mail', 'noa@example.com');
    await setOnline(device, false);

    await pressButton('Add to team');

    expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Noa Kealoha');
  });
});
