import { spawn } from 'child_process';
import readline from 'readline';
import axios from 'axios';
import { PROJECT_ROOT, PYTHON_PATH } from '../dev/environment';
import { MAX_BATCH_RECORD_COUNT } from '../src/Domain/Sync/push';
import { splitIntoChunks } from '../src/Utils/collections';
import { createId } from '../src/Utils/ids';

/** Starts a process that creates organizations in the database of env, each with a user of each role. */
export const startTeamFactory = env => {
  const child = spawn(
    PYTHON_PATH,
    ['dev/prepare_database.py', 'create-teams'],
    { cwd: PROJECT_ROOT, env, stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const lines = readline
    .createInterface({ input: child.stdout })
    [Symbol.asyncIterator]();
  return {
    /** Resolves to { admin, manager, technician, secondTechnician }, each with its password. */
    createTeam: async () => {
      child.stdin.write('\n');
      return JSON.parse((await lines.next()).value);
    },
    stop: () => child.stdin.end(),
  };
};

/** Returns every record that changed after the cursor since, and the next cursor. */
export const pullAllPages = async (client, since) => {
  const records = [];
  let page = { nextSince: since, hasMore: true };
  while (page.hasMore) {
    const params = { since: page.nextSince };
    page = (await client.get('/sync/pull', { params })).data;
    records.push(...page.records);
  }
  return { records, nextSince: page.nextSince };
};

/** Signs user in to the server at serverUrl, to arrange and inspect records without a phone. */
export const connectAs = async (serverUrl, { email, password }) => {
  const client = axios.create({ baseURL: serverUrl, proxy: false });
  const { accessToken, user } = (
    await client.post('/auth/login', { email, password })
  ).data;
  client.defaults.headers.Authorization = `Bearer ${accessToken}`;
  const deviceId = createId();

  const pushRecords = async records => {
    for (const chunk of splitIntoChunks(records, MAX_BATCH_RECORD_COUNT)) {
      const { results } = (
        await client.post('/sync/push', { deviceId, records: chunk })
      ).data;
      const failure = results.find(result => result.status !== 'applied');
      if (failure) {
        throw new Error(
          `Push result is "${failure.status}": ${failure.reason}`,
        );
      }
    }
  };

  const listRecords = async type =>
    (await pullAllPages(client)).records.filter(record => record.type === type);

  return { client, user, pushRecords, listRecords };
};
