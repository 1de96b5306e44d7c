import { postLogin, postLogout, postRefresh } from '../API/AuthAPI';
import { createAuthorizedClient, createClient } from '../API/client';
import { openUserDatabase } from '../Database/database';
import { memberTable } from '../Database/memberTable';

export { TABLE_NAMES } from '../Database/migrations';

/** Shares one refresh among concurrent requests, and calls onExpired if the server refuses it. */
const createTokenSource = (device, credentials, onExpired) => {
  let { accessToken } = credentials;
  let pendingRefresh = null;

  const requestAccessToken = async () => {
    try {
      const client = createClient(device, credentials.serverUrl);
      ({ accessToken } = await postRefresh(client, credentials.refreshToken));
      return accessToken;
    } catch (error) {
      if (error.status === 401) {
        onExpired();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  };

  return {
    getAccessToken: () => accessToken,
    refreshAccessToken: async rejectedToken => {
      if (rejectedToken !== accessToken) {
        return accessToken;
      }
      pendingRefresh ??= requestAccessToken();
      return pendingRefresh;
    },
  };
};

/** Signs in and caches the credentials: { serverUrl, accessToken, refreshToken, user }. */
export const requestCredentials = async (
  device,
  { serverUrl, email, password },
) => {
  const tokens = await postLogin(createClient(device, serverUrl), {
    email,
    password,
  });
  const credentials = { ...tokens, serverUrl };
  await device.keychain.writeCredentials(credentials);
  return credentials;
};

/** Returns the session that every other controller takes as its first parameter. Works offline. */
export const openSession = async (device, credentials, onExpired) => {
  const tokenSource = createTokenSource(device, credentials, onExpired);
  return {
    device,
    tokenSource,
    user: credentials.user,
    serverUrl: credentials.serverUrl,
    client: createAuthorizedClient(device, credentials.serverUrl, tokenSource),
    database: await openUserDatabase(device, credentials.user.id),
  };
};

/** Adopts a pulled change of the user's role or name, and returns the user. */
export const refreshUser = async session => {
  const { device, database, user } = session;
  const member = await memberTable.findRecord(database, user.id);
  if (
    member &&
    (member.role !== user.role || member.displayName !== user.displayName)
  ) {
    session.user = {
      ...user,
      role: member.role,
      displayName: member.displayName,
    };
    const credentials = await device.keychain.readCredentials();
    if (credentials?.user.id === user.id) {
      await device.keychain.writeCredentials({
        ...credentials,
        user: session.user,
      });
    }
  }
  return session.user;
};

/** Removes the credentials. The user's database stays on the phone for their next sign-in. */
export const closeSession = async ({ device, database, serverUrl }) => {
  const credentials = await device.keychain.readCredentials();
  await device.keychain.clearCredentials();
  await database.close();
  if (credentials) {
    // Signing out works offline. The server's copy of the token then expires unused.
    postLogout(createClient(device, serverUrl), credentials.refreshToken).catch(
      () => {},
    );
  }
};
