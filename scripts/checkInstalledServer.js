/** Usage: checkInstalledServer.js TUSSOCK_PATH. Has that command migrate, serve and print a report. */

import assert from 'assert';
import { execFileSync, spawn } from 'child_process';
import os from 'os';
import { findFreePort } from '../benchmarks/support/server';
import {
  createServerEnv,
  getScratchDatabaseUrl,
  PYTHON_PATH,
} from '../dev/environment';
import logins from '../dev/logins.json';
import { seedSamples } from '../dev/samples/seedSamples';
import { waitForUrl } from '../dev/waitForUrl';
import { createAndReadReport } from '../test/readPdf';
import { connectAs } from '../test/realServer';

const [commandPath] = process.argv.slice(2);
const admin = { ...logins.users.admin, password: logins.password };

const startInstalledServer = async () => {
  const env = createServerEnv(getScratchDatabaseUrl('install'), 'install');
  execFileSync(
    PYTHON_PATH,
    ['dev/prepare_database.py', 'reset', '--no-migrate'],
    { env },
  );
  const options = { cwd: os.tmpdir(), env: { ...env, PYTHONPATH: '' } };
  execFileSync(commandPath, ['migrate'], options);
  execFileSync(
    commandPath,
    [
      'create-org',
      `--name=${logins.orgName}`,
      `--admin-name=${admin.displayName}`,
      `--admin-email=${admin.email}`,
      `--password=${admin.password}`,
    ],
    options,
  );

  const port = await findFreePort();
  const server = spawn(commandPath, ['serve', `--port=${port}`], {
    ...options,
    stdio: 'ignore',
  });
  process.on('exit', () => server.kill());
  const url = `http://127.0.0.1:${port}`;
  await waitForUrl(url);
  return url;
};

const checkInstalledServer = async () => {
  const url = await startInstalledServer();
  await seedSamples(url, { admin, technician: admin });
  const api = await connectAs(url, admin);
  const survey = (await api.listRecords('survey')).find(
    ({ summary }) => summary === 'Wetland',
  );
  const { text, pages } = await createAndReadReport(api, {
    projectId: survey.projectId,
    surveyIds: [survey.id],
  });
  assert.match(text, /Juncus balticus/);
  console.log(
    `The installed server printed a report of ${pages.length} pages.`,
  );
  process.exit();
};

checkInstalledServer();
