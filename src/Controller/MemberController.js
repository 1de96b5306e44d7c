import { postPasswordChange } from '../API/AuthAPI';
import { patchMember, postMember, postPasswordReset } from '../API/MemberAPI';
import { selectMembers } from '../Database/memberTable';

export const listMembers = ({ database }) => selectMembers(database);

// The functions below change the server only. The next pull updates the member on this phone.

/** Resolves to { user, temporaryPassword }. */
export const addMember = ({ client }, member) => postMember(client, member);

export const updateMember = async ({ client }, { id, ...changes }) => {
  await patchMember(client, id, changes);
};

/** Resolves to { user, temporaryPassword }. */
export const resetPassword = ({ client }, memberId) =>
  postPasswordReset(client, memberId);

export const changePassword = async (
  { client },
  { currentPassword, newPassword },
) => {
  await postPasswordChange(client, { currentPassword, newPassword });
};
