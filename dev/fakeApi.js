import axios from 'axios';
import { get, set } from 'idb-keyval';
import { createId } from '../src/Utils/ids';
import { buildMember, buildTemplate } from '../test/factories';
import { createFakeServer } from '../test/fakeServer/createFakeServer';
import logins from './logins.json';
import { buildSampleRecords } from './samples/buildSampleRecords';

const STORAGE_KEY = 'fakeApiRows';

const loadTemplates = () => {
  const library = require.context('../server/tussock/templates/library');
  return library.keys().map(fileName =>
    buildTemplate({
      ...library(fileName),
      libraryKey: /(\w+)\.json$/.exec(fileName)[1],
      builtIn: true,
    }),
  );
};

const buildInitialRecords = () => {
  const orgId = createId();
  const admin = buildMember({ ...logins.users.admin, orgId });
  const technician = buildMember({ ...logins.users.technician, orgId });
  const branding = {
    type: 'brandingProfile',
    id: orgId,
    name: logins.orgName,
    brandColor: '#14523F',
    headerText: '',
    updatedAt: admin.updatedAt,
    deleted: false,
  };
  const templates = loadTemplates();
  const { projects, fieldRecords, reviews } = buildSampleRecords({
    templates,
    technician,
    memberIds: [admin.id, technician.id],
  });
  return [
    admin,
    technician,
    branding,
    ...templates,
    ...projects,
    ...fieldRecords,
    ...reviews,
  ];
};

const openServer = async () => {
  const rows = await get(STORAGE_KEY);
  const server = createFakeServer({ password: logins.password, rows });
  if (!rows) {
    buildInitialRecords().forEach(record => server.store.putRecord(record));
  }
  return server;
};

/** Returns an axios adapter for a two-user API that runs in the page and keeps its records in IndexedDB. */
export const createFakeApiAdapter = () => {
  const serverPromise = openServer();
  return async config => {
    // A request without a base URL is for a map layer.
    if (!config.baseURL) {
      return axios.getAdapter('xhr')(config);
    }
    const server = await serverPromise;
    const response = await server.httpAdapter(config);
    await set(STORAGE_KEY, server.store.rows);
    return response;
  };
};
