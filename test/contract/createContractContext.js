import { createId } from '../../src/Utils/ids';
import { buildProject, buildSurvey, buildTemplate } from '../factories';

/** A delayMs for editRecord that makes an edit newer than any with the default delay. */
export const LATER_MS = 60000;

/** Returns the version that results from editing record delayMs later. */
export const editRecord = (record, changes, delayMs = 1000) => ({
  ...record,
  updatedAt: new Date(Date.parse(record.updatedAt) + delayMs).toISOString(),
  baseUpdatedAt: record.updatedAt,
  ...changes,
});

/** Returns a phone that calls the sync routes through client, a signed-in axios instance. */
const createCaller = ({ client, user }, projectId) => {
  const deviceId = createId();
  const pushRecords = async (records, params) =>
    (await client.post('/sync/push', { deviceId, records }, { params })).data
      .results;
  const pullPage = async params =>
    (await client.get('/sync/pull', { params })).data;

  return {
    id: user.id,
    pushRecords,
    pullPage,
    pushRecord: async record => (await pushRecords([record]))[0],

    /** Pushes records that must apply, and returns the first. */
    saveRecords: async (...records) => {
      const failure = (await pushRecords(records)).find(
        result => result.status !== 'applied',
      );
      if (failure) {
        throw new Error(`Push result is ${JSON.stringify(failure)}`);
      }
      return records[0];
    },

    /** Returns the project's records of type. */
    listRecords: async (type, params) =>
      (await pullPage({ projectId, ...params })).records.filter(
        record => record.type === type,
      ),

    readCursor: async () => (await pullPage({ projectId })).nextSince,
  };
};

/**
 * Creates a project of everyone but nonMember, and returns the argument of a contract case.
 * connections has a { client, user } for each key of dev/logins.json.
 */
export const createContractContext = async (connections, expect) => {
  const template = buildTemplate();
  const project = buildProject({
    memberIds: [connections.manager.user.id, connections.technician.user.id],
    templateIds: [template.familyId],
  });
  const admin = createCaller(connections.admin, project.id);
  const author = createCaller(connections.technician, project.id);
  await admin.saveRecords(template, project);
  return {
    expect,
    template,
    project,
    admin,
    author,
    authorTablet: createCaller(connections.technician, project.id),
    manager: createCaller(connections.manager, project.id),
    nonMember: createCaller(connections.secondTechnician, project.id),
    buildDraft: overrides =>
      buildSurvey({ project, template, author, ...overrides }),
  };
};
