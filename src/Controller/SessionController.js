import { postLogin, postLogout, postRefresh } from '../API/AuthAPI';
import { createAuthorizedClient, createClient } from '../API/client';
import { openUserDatabase } from '../Database/database';
import { memberTable } from '../Database/memberTable';

export { TABLE_NAMES } from '../Database/migrations';

// The keys of a user that can change during a session.
const PROFILE_KEYS = ['role', 'displayName', 'email', 'hasTemporaryPassword'];

/** Shares one refresh among concurrent requests, and calls onExpired if the server refuses it. */
const createTokenSource = (client, credentials, onExpired) => {
  let { accessToken } = credentials;
  let pendingRefresh = null;

  const requestAccessToken = async () => {
    try {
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
  const abortController = new AbortController();
  const client = createClient(
    device,
    credentials.serverUrl,
    abortController.signal,
  );
  const tokenSource = createTokenSource(client, credentials, onExpired);
  return {
    device,
    abortController,
    tokenSource,
    user: credentials.user,
    serverUrl: credentials.serverUrl,
    client: createAuthorizedClient(client, tokenSource),
    database: await openUserDatabase(device, credentials.user.id),
  };
};

/** Adopts a pulled change of the user's profile, and returns the user. */
export const refreshUser = async session => {
  const { device, database, user, abortController } = session;
  const member = await memberTable.findRecord(database, user.id);
  if (!member || PROFILE_KEYS.every(key => member[key] === user[key])) {
    return user;
  }
  session.user = {
    ...user,
    ...Object.fromEntries(PROFILE_KEYS.map(key => [key, member[key]])),
  };
  const credentials = await device.keychain.readCredentials();
  if (!abortController.signal.aborted) {
    await device.keychain.writeCredentials({
      ...credentials,
      user: session.user,
    });
  }
  return session.user;
};

/** Removes the credentials. The user's database stays on the phone for their next sign-in. */
export const closeSession = async ({
  device,
  database,
  serverUrl,
  abortController,
}) => {
  // A request in flight would otherwise delay the next user's first sync until its timeout.
  abortController.abort();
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
