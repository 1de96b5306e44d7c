import fs from 'fs';
import path from 'path';

export const PROJECT_ROOT = path.dirname(__dirname);
export const PYTHON_PATH = path.join(PROJECT_ROOT, 'server/.venv/bin/python');

const envFilePath = path.join(PROJECT_ROOT, '.env');
if (fs.existsSync(envFilePath)) {
  process.loadEnvFile(envFilePath);
}

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql:///tussock_dev';

/** Returns the URL of another database on the server of DATABASE_URL, named with suffix. */
export const getScratchDatabaseUrl = suffix =>
  DATABASE_URL.replace(/(\?|$)/, `_${suffix}$1`);

/** Returns the environment in which the server and the Python scripts of dev/ run. */
export const createServerEnv = (databaseUrl, name) => ({
  ...process.env,
  DATABASE_URL: databaseUrl,
  SECRET_KEY:
    process.env.SECRET_KEY ?? 'development-only-secret-key-0123456789',
  MEDIA_DIRECTORY: path.join(PROJECT_ROOT, 'out/media', name),
  PYTHONPATH: [path.join(PROJECT_ROOT, 'server'), __dirname].join(
    path.delimiter,
  ),
});
