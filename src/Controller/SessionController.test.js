import { AxiosError } from 'axios';
import { createTestOrg } from '../../test/createTestOrg';
import { HttpError } from '../../test/fakeServer/httpAdapter';
import {
  closeSession,
  openSession,
  refreshUser,
  requestCredentials,
} from './SessionController';
import { syncRecords } from './SyncController';

let org;
let device;
let onExpired;

beforeEach(async () => {
  org = createTestOrg();
  device = await org.createPhone(org.technician);
  onExpired = jest.fn();
});

const resumeSession = async (httpAdapter = device.httpAdapter) =>
  openSession(
    { ...device, httpAdapter },
    await device.keychain.readCredentials(),
    onExpired,
  );

const failRoute = (route, status) => {
  org.server.routes[route] = () => {
    throw new HttpError(status, 'Failed');
  };
};

const countRequests = route =>
  org.server.requests.filter(request => request === route).length;

test('concurrent requests share one refresh of an expired access token', async () => {
  const { client } = await resumeSession();
  org.server.revokeTokens('access');

  await Promise.all([
    client.get('/sync/pull'),
    client.get('/sync/pull'),
    client.get('/sync/pull'),
  ]);

  expect(countRequests('POST /auth/refresh')).toBe(1);
});

test.each([
  [401, 1],
  [503, 0],
])(
  'a %i on refresh calls onExpired %i times',
  async (status, expectedCount) => {
    const session = await resumeSession();
    org.server.revokeTokens('access');
    failRoute('POST /auth/refresh', status);

    await expect(syncRecords(session)).rejects.toMatchObject({ status });

    expect(onExpired).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a 401 from a proxy does not end the session', async () => {
  const session = await resumeSession(async config => {
    throw new AxiosError('', AxiosError.ERR_BAD_REQUEST, config, null, {
      status: 401,
      data: '<html>',
      headers: {},
    });
  });

  await expect(syncRecords(session)).rejects.toThrow("Can't reach the server");

  expect(onExpired).not.toHaveBeenCalled();
});

test('a 404 on login names the server address as the cause', async () => {
  failRoute('POST /auth/login', 404);

  await expect(org.createPhone(org.manager)).rejects.toThrow(
    'No Tussock server is at this address',
  );
});

test('a failed login keeps the cached session', async () => {
  device.network.setOnline(false);

  await expect(
    requestCredentials(device, {
      email: org.manager.email,
      password: 'password',
    }),
  ).rejects.toThrow("Can't reach the server");

  expect((await resumeSession()).user.id).toBe(org.technician.id);
});

test('a pulled role change is cached for the next launch', async () => {
  const session = await resumeSession();
  org.addRecords({ ...org.technician, role: 'manager' });
  await syncRecords(session);

  await refreshUser(session);

  expect((await resumeSession()).user.role).toBe('manager');
});

test('closeSession removes the credentials while offline', async () => {
  const session = await resumeSession();
  device.network.setOnline(false);

  await closeSession(session);

  expect(await device.keychain.readCredentials()).toBeNull();
});

test('closeSession revokes the refresh token', async () => {
  const { refreshToken } = await device.keychain.readCredentials();
  const logoutRequest = new Promise(resolve => {
    org.server.routes['POST /auth/logout'] = resolve;
  });

  await closeSession(await resumeSession());

  expect((await logoutRequest).body).toEqual({ refreshToken });
});

test('a closed session sends no further request', async () => {
  const session = await resumeSession();

  await closeSession(session);

  await expect(session.client.get('/sync/pull')).rejects.toThrow(
    'You are signed out',
  );
  expect(countRequests('GET /sync/pull')).toBe(0);
});
