import { spawnSync } from 'child_process';
import fs from 'fs';
import { PROJECT_ROOT, PYTHON_PATH } from './environment';
import { startService } from './processes';
import { waitForUrl } from './waitForUrl';

/** Runs dev/prepare_database.py with preparation as its command, then serves the API. */
export const startServer = async ({ env, port, previewPort, preparation }) => {
  if (!fs.existsSync(PYTHON_PATH)) {
    console.error(
      'server/.venv is missing. Install the server’s packages as README.md describes.',
    );
    process.exit(1);
  }
  const { status } = spawnSync(
    PYTHON_PATH,
    ['dev/prepare_database.py', preparation],
    { cwd: PROJECT_ROOT, env, stdio: 'inherit' },
  );
  if (status !== 0) {
    process.exit(1);
  }
  const previewOrigins = ['127.0.0.1', 'localhost'].map(
    host => `http://${host}:${previewPort}`,
  );
  startService(
    PYTHON_PATH,
    ['-m', 'tussock', 'serve', '--port', String(port)],
    { ...env, CORS_ORIGINS: JSON.stringify(previewOrigins) },
  );
  const url = `http://127.0.0.1:${port}`;
  await waitForUrl(url);
  return url;
};
