/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['PushRequest']} body
 * @returns {Promise<Schemas['PushResponse']>}
 */
export const postPush = async (client, body) =>
  (await client.post('/sync/push', body)).data;

/**
 * @param {import('./schema').operations['pull_changes']['parameters']['query']} params
 * @returns {Promise<Schemas['PullResponse']>}
 */
export const getPullPage = async (client, params) =>
  (await client.get('/sync/pull', { params })).data;
