import { createHttpAdapter, HttpError } from './httpAdapter';
import { createMediaRoutes } from './mediaRoutes';
import { createPlantRoutes } from './plantRoutes';
import { createReportRoutes } from './reportRoutes';
import { createSyncStore } from './syncStore';
import { createTeamRoutes } from './teamRoutes';

/**
 * Returns an in-memory server whose users are its member records, all with one password.
 * routes maps "METHOD /path" to a handler, and a test may replace any of them. A key that ends in
 * "/*" matches every longer path. requests logs each request's method and path.
 */
export const createFakeServer = ({ password, rows }) => {
  const store = createSyncStore(rows);
  const requests = [];
  const tokenVersions = { access: 0, refresh: 0 };

  const buildToken = (kind, user) =>
    `${kind}:${tokenVersions[kind]}:${user.id}`;
  const issueTokens = user => ({
    accessToken: buildToken('access', user),
    refreshToken: buildToken('refresh', user),
    user,
  });

  const requireUser = (isMatch, detail = 'Sign in again.') => {
    const user = store
      .listRecords('member')
      .find(member => member.isActive && isMatch(member));
    if (!user) {
      throw new HttpError(401, detail);
    }
    return user;
  };

  const publicRoutes = {
    'POST /auth/login': ({ body }) =>
      issueTokens(
        requireUser(
          member =>
            member.email === body.email.trim().toLowerCase() &&
            body.password === password,
          'Wrong e-mail or password.',
        ),
      ),
    'POST /auth/refresh': ({ body }) =>
      issueTokens(
        requireUser(
          member => buildToken('refresh', member) === body.refreshToken,
        ),
      ),
    'POST /auth/logout': () => null,
  };

  const routes = {
    ...publicRoutes,
    'POST /sync/push': ({ user, body, params }) =>
      store.pushRecords(user, body, params),
    'GET /sync/pull': ({ user, params }) => store.pullRecords(user, params),
    ...createMediaRoutes(store),
    ...createPlantRoutes(store),
    ...createReportRoutes(store),
    ...createTeamRoutes(store),
  };

  const handleRequest = request => {
    const name = `${request.method} ${request.path}`;
    requests.push(name);
    const routeKey = Object.keys(routes).find(
      key =>
        key === name ||
        (key.endsWith('/*') && name.startsWith(key.slice(0, -1))),
    );
    if (!routeKey) {
      throw new HttpError(404, 'The fake API does not have this feature.');
    }
    const user =
      name in publicRoutes
        ? null
        : requireUser(member => buildToken('access', member) === request.token);
    return routes[routeKey]({ ...request, user });
  };

  return {
    store,
    routes,
    requests,
    httpAdapter: createHttpAdapter(handleRequest),
    /** Invalidates every token of a kind, 'access' or 'refresh'. */
    revokeTokens: kind => {
      tokenVersions[kind] += 1;
    },
  };
};
