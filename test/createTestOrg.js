import {
  openSession,
  requestCredentials,
} from '../src/Controller/SessionController';
import { syncRecords } from '../src/Controller/SyncController';
import { createId } from '../src/Utils/ids';
import logins from '../dev/logins.json';
import { createTestDevice } from './devices/createTestDevice';
import {
  buildMember,
  buildProject,
  buildSurvey,
  buildTemplate,
} from './factories';
import { createFakeServer } from './fakeServer/createFakeServer';

/** Returns a fake server that has a user of each role, one template, and one project of them all. */
export const createTestOrg = ({
  template: templateOverrides,
  project: projectOverrides,
} = {}) => {
  const orgId = createId();
  const server = createFakeServer({ password: logins.password });
  const users = Object.fromEntries(
    Object.entries(logins.users).map(([key, login]) => [
      key,
      buildMember({ ...login, orgId }),
    ]),
  );
  const template = buildTemplate(templateOverrides);
  const project = buildProject({
    memberIds: Object.values(users).map(user => user.id),
    templateIds: [template.familyId],
    ...projectOverrides,
  });
  const addRecords = (...records) =>
    records.forEach(record => server.store.putRecord(record));
  addRecords(...Object.values(users), template, project);

  /** Adds a survey by the technician to the server's project, and returns it. */
  const addSurvey = overrides => {
    const survey = buildSurvey({
      project,
      template,
      author: users.technician,
      ...overrides,
    });
    addRecords(survey);
    return survey;
  };

  /** Returns a new phone on which user has signed in. */
  const createPhone = async user => {
    const device = createTestDevice(server);
    await requestCredentials(device, {
      serverUrl: device.defaultServerUrl,
      email: user.email,
      password: logins.password,
    });
    return device;
  };

  /** Returns user's session on a new phone, after its first sync. */
  const createSession = async user => {
    const device = await createPhone(user);
    const session = await openSession(
      device,
      await device.keychain.readCredentials(),
      () => {},
    );
    await syncRecords(session);
    return session;
  };

  return {
    server,
    ...users,
    template,
    project,
    addRecords,
    addSurvey,
    createPhone,
    createSession,
  };
};
