/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['MemberCreate']} member
 * @returns {Promise<Schemas['TemporaryPasswordResponse']>}
 */
export const postMember = async (client, member) =>
  (await client.post('/members', member)).data;

/** @param {Schemas['MemberUpdate']} changes */
export const patchMember = (client, memberId, changes) =>
  client.request({
    method: 'patch',
    url: `/members/${memberId}`,
    data: changes,
  });

/** @returns {Promise<Schemas['TemporaryPasswordResponse']>} */
export const postPasswordReset = async (client, memberId) =>
  (await client.post(`/members/${memberId}/reset-password`)).data;
