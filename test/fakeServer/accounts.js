import { canManage, isAdmin } from '../../src/Domain/Account/roles';
import { HttpError } from './httpAdapter';

export const normalizeEmail = email => email.trim().toLowerCase();

/** The passwords and tokens of the member records in store. */
export const createAccounts = (store, initialPassword) => {
  const changedPasswords = new Map();
  const tokenVersions = { access: 0, refresh: 0 };

  const buildToken = (kind, user) =>
    `${kind}:${tokenVersions[kind]}:${user.id}`;
  const issueTokens = user => ({
    accessToken: buildToken('access', user),
    refreshToken: buildToken('refresh', user),
    user,
  });
  const hasPassword = (user, password) =>
    password.trim() === (changedPasswords.get(user.id) ?? initialPassword);

  const requireUser = (isMatch, detail) => {
    const user = store
      .listRecords('member')
      .find(member => member.isActive && isMatch(member));
    if (!user) {
      throw new HttpError(401, detail);
    }
    return user;
  };
  const requireTokenUser = (kind, token) =>
    requireUser(member => buildToken(kind, member) === token, 'Sign in again.');

  return {
    publicRoutes: {
      'POST /auth/login': ({ body: { email, password } }) =>
        issueTokens(
          requireUser(
            member =>
              member.email === normalizeEmail(email) &&
              hasPassword(member, password),
            'Wrong e-mail or password.',
          ),
        ),
      'POST /auth/refresh': ({ body }) =>
        issueTokens(requireTokenUser('refresh', body.refreshToken)),
      'POST /auth/logout': () => null,
    },
    requireTokenUser,
    hasPassword,
    setPassword: (user, password) =>
      changedPasswords.set(user.id, password.trim()),
    revokeTokens: kind => {
      tokenVersions[kind] += 1;
    },
  };
};

/** Returns a wrapper for route handlers that answers 403 with detail unless isAllowed(user). */
const createRoleGuard = (isAllowed, detail) => handler => request => {
  if (!isAllowed(request.user)) {
    throw new HttpError(403, detail);
  }
  return handler(request);
};

export const restrictToManager = createRoleGuard(
  canManage,
  'Only a manager can do this.',
);

export const restrictToAdmin = createRoleGuard(
  isAdmin,
  'Only an admin can do this.',
);
