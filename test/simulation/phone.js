import { AsyncLocalStorage } from 'async_hooks';
import {
  openSession,
  requestCredentials,
} from '../../src/Controller/SessionController';
import { syncRecords } from '../../src/Controller/SyncController';
import { UserError } from '../../src/Utils/errors';
import { createMemoryDatabases } from '../devices/createMemoryDatabases';

class ProcessKilledError extends Error {}

// All phones share this process, so Date.now answers with the clock of the phone that calls it.
const currentPhone = new AsyncLocalStorage();
const getRealTime = Date.now;
Date.now = () => getRealTime() + (currentPhone.getStore()?.clockOffsetMs ?? 0);

const ignoreExpectedError = error => {
  if (!(error instanceof UserError || error instanceof ProcessKilledError)) {
    throw error;
  }
};

/** Returns the device of one app process. Once killed, it runs no statement and sends no request. */
const createProcessDevice = ({ openDatabase, network }) => {
  const device = {
    remainingStatementCount: Infinity,
    isKilled: () => device.remainingStatementCount < 0,
    keychain: { writeCredentials: async () => {} },
    httpAdapter: config =>
      device.isKilled()
        ? Promise.reject(new ProcessKilledError())
        : network.sendRequest(config),
    openDatabase: async name => {
      const connection = await openDatabase(name);
      // SQLite rolls back the open transaction of a killed process. Without one, this fails.
      await connection.execute('ROLLBACK').catch(() => {});
      return {
        ...connection,
        execute: async (sql, parameters) => {
          device.remainingStatementCount -= 1;
          if (device.isKilled()) {
            throw new ProcessKilledError();
          }
          return connection.execute(sql, parameters);
        },
      };
    },
  };
  return device;
};

/** Returns a phone on which user has signed in. Its database outlives its app process. */
export const createPhone = async ({ user, network, serverUrl }) => {
  const hardware = { openDatabase: createMemoryDatabases(() => {}), network };
  const credentials = await requestCredentials(createProcessDevice(hardware), {
    ...user,
    serverUrl,
  });
  let runningSync = null;

  const launchApp = async () => {
    phone.session = await openSession(
      createProcessDevice(hardware),
      credentials,
      () => {},
    );
    phone.openForm = null;
  };

  const phone = {
    user,
    clockOffsetMs: 0,

    /** Runs action on this phone's clock, in a new app process if the last one was killed. */
    runAction: async action => {
      if (phone.session.device.isKilled()) {
        await launchApp();
      }
      await currentPhone.run(phone, action).catch(ignoreExpectedError);
    },

    /** Starts a sync after the running one. Later actions overlap it. */
    startSync: async () => {
      await runningSync;
      runningSync = syncRecords(phone.session).catch(ignoreExpectedError);
    },

    /** Waits for the running sync, and cancels a scheduled kill. */
    restartApp: async () => {
      await runningSync;
      await phone.session.database.close();
      phone.session.device.remainingStatementCount = -1;
      await launchApp();
    },
  };
  await launchApp();
  return phone;
};
