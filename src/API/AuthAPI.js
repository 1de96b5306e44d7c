/** @typedef {import('./schema').components['schemas']} Schemas */

export const LOGIN_TIMEOUT_MS = 10000;

/**
 * @param {Schemas['LoginRequest']} credentials
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export const postLogin = async (client, credentials) =>
  (await client.post('/auth/login', credentials, { timeout: LOGIN_TIMEOUT_MS }))
    .data;

/** @returns {Promise<Schemas['TokenResponse']>} */
export const postRefresh = async (client, refreshToken) =>
  (await client.post('/auth/refresh', { refreshToken })).data;

export const postLogout = (client, refreshToken) =>
  client.post('/auth/logout', { refreshToken }, { timeout: LOGIN_TIMEOUT_MS });
