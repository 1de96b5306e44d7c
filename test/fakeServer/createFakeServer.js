import { createAccounts } from './accounts';
import { createHttpAdapter, HttpError } from './httpAdapter';
import { createMediaRoutes } from './mediaRoutes';
import { createPlantRoutes } from './plantRoutes';
import { createReportRoutes } from './reportRoutes';
import { createSyncStore } from './syncStore';
import { createTeamRoutes } from './teamRoutes';

/**
 * Returns an in-memory server whose users are its member records, at first all with password.
 * routes maps "METHOD /path" to a handler, and a test may replace any of them. A key that ends in
 * "/*" matches every longer path. requests logs each request's method and path.
 */
export const createFakeServer = ({ password, rows }) => {
  const store = createSyncStore(rows);
  const requests = [];
  const accounts = createAccounts(store, password);
  const { publicRoutes } = accounts;

  const routes = {
    ...publicRoutes,
    'POST /sync/push': ({ user, body, params }) =>
      store.pushRecords(user, body, params),
    'GET /sync/pull': ({ user, params }) => store.pullRecords(user, params),
    ...createMediaRoutes(store),
    ...createPlantRoutes(store),
    ...createReportRoutes(store),
    ...createTeamRoutes(store, accounts),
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
        : accounts.requireTokenUser('access', request.token);
    return routes[routeKey]({ ...request, user });
  };

  return {
    store,
    routes,
    requests,
    httpAdapter: createHttpAdapter(handleRequest),
    /** Invalidates every token of a kind, 'access' or 'refresh'. */
    revokeTokens: accounts.revokeTokens,
  };
};
