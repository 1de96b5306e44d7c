import { ApiError } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const LOGIN_TIMEOUT_MS = 10000;

// The statuses with which another web server answers an unknown POST.
const UNKNOWN_ROUTE_STATUSES = [404, 405];

/**
 * @param {Schemas['LoginRequest']} credentials
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export const postLogin = async (client, credentials) => {
  try {
    return (
      await client.post('/auth/login', credentials, {
        timeout: LOGIN_TIMEOUT_MS,
      })
    ).data;
  } catch (error) {
    throw UNKNOWN_ROUTE_STATUSES.includes(error.status)
      ? new ApiError(
          'No Tussock server is at this address. Check the server address.',
          error.status,
        )
      : error;
  }
};

/** @returns {Promise<Schemas['TokenResponse']>} */
export const postRefresh = async (client, refreshToken) =>
  (await client.post('/auth/refresh', { refreshToken })).data;

export const postLogout = (client, refreshToken) =>
  client.post('/auth/logout', { refreshToken }, { timeout: LOGIN_TIMEOUT_MS });

/** @param {Schemas['PasswordChange']} passwords */
export const postPasswordChange = (client, passwords) =>
  client.post('/auth/change-password', passwords);
