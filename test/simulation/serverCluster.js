import { execFileSync, spawn } from 'child_process';
import { once } from 'events';
import fs from 'fs';
import path from 'path';
import { findFreePort } from '../../benchmarks/support/server';
import {
  createServerEnv,
  getScratchDatabaseUrl,
  PROJECT_ROOT,
  PYTHON_PATH,
} from '../../dev/environment';
import { waitForUrl } from '../../dev/waitForUrl';

const DATABASE_URL = getScratchDatabaseUrl('simulation');
const BACKUP_URL = getScratchDatabaseUrl('simulation_backup');
export const SERVER_ENV = createServerEnv(DATABASE_URL, 'simulation');
export const LOG_PATH = path.join(PROJECT_ROOT, 'out/simulation.log');

const PROCESS_OPTIONS = { cwd: PROJECT_ROOT, env: SERVER_ENV };

const runPython = (...pythonArguments) =>
  execFileSync(PYTHON_PATH, pythonArguments, PROCESS_OPTIONS);

const startServerProcess = async logFile => {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  let child;
  const launchProcess = () => {
    child = spawn(PYTHON_PATH, ['-m', 'tussock', 'serve', '--port', port], {
      ...PROCESS_OPTIONS,
      stdio: ['ignore', logFile, logFile],
    });
    return waitForUrl(`${url}/health`);
  };
  process.on('exit', () => child.kill('SIGKILL'));
  await launchProcess();
  return {
    url,
    killAndRestart: async () => {
      child.kill('SIGKILL');
      await once(child, 'exit');
      await launchProcess();
    },
  };
};

/** Starts two server processes on one empty database. They end with this process. */
export const startServerCluster = async () => {
  runPython('dev/prepare_database.py', 'reset');
  fs.mkdirSync(path.dirname(LOG_PATH), { recursive: true });
  const logFile = fs.openSync(LOG_PATH, 'w');
  const copyDatabase = (...urls) =>
    runPython('test/simulation/copy_database.py', ...urls);
  return {
    servers: await Promise.all([
      startServerProcess(logFile),
      startServerProcess(logFile),
    ]),
    createBackup: () => copyDatabase(DATABASE_URL, BACKUP_URL),
    restoreBackup: () => copyDatabase(BACKUP_URL, DATABASE_URL),
  };
};
