import { isAdmin } from '../../src/Domain/Account/roles';
import { calculateUpdatedAt } from '../../src/Domain/Sync/timestamps';
import { createId } from '../../src/Utils/ids';
import { buildMember } from '../factories';
import { normalizeEmail, restrictToAdmin } from './accounts';
import { HttpError } from './httpAdapter';

export const createTeamRoutes = (store, accounts) => {
  const listOtherMembers = ({ id }) =>
    store.listRecords('member').filter(other => other.id !== id);

  const requireMember = path => {
    const member = store
      .listRecords('member')
      .find(({ id }) => path.startsWith(`/members/${id}`));
    if (!member) {
      throw new HttpError(404, 'This person is not on your team.');
    }
    return member;
  };

  const saveMember = fields => {
    const member = {
      ...fields,
      email: normalizeEmail(fields.email),
      displayName: fields.displayName.trim(),
      updatedAt: calculateUpdatedAt(fields.updatedAt),
    };
    const otherMembers = listOtherMembers(member);
    if (otherMembers.some(other => other.email === member.email)) {
      throw new HttpError(409, 'This e-mail address already has an account.');
    }
    if (
      ![member, ...otherMembers].some(user => user.isActive && isAdmin(user))
    ) {
      throw new HttpError(
        409,
        `${member.displayName} is the only admin. Make someone else an admin first.`,
      );
    }
    store.putRecord(member);
    return member;
  };

  const issueTemporaryPassword = member => {
    const user = saveMember({ ...member, hasTemporaryPassword: true });
    const temporaryPassword = createId().split('-').slice(1, 4).join('-');
    accounts.setPassword(user, temporaryPassword);
    return { user, temporaryPassword };
  };

  return {
    'POST /members': restrictToAdmin(({ user, body }) =>
      issueTemporaryPassword(buildMember({ ...body, orgId: user.orgId })),
    ),
    'POST /members/*': restrictToAdmin(({ path }) =>
      issueTemporaryPassword(requireMember(path)),
    ),
    'PATCH /members/*': restrictToAdmin(({ path, body }) => {
      saveMember({ ...requireMember(path), ...body });
      return null;
    }),
    'POST /auth/change-password': ({ user, body }) => {
      if (!accounts.hasPassword(user, body.currentPassword)) {
        throw new HttpError(403, 'That is not your current password.');
      }
      accounts.setPassword(user, body.newPassword);
      saveMember({ ...user, hasTemporaryPassword: false });
      return null;
    },
  };
};
