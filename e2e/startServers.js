import fs from 'fs';
import { startPreview } from '../dev/startPreview';
import { startServer } from '../dev/startServer';
import { API_PORT, PREVIEW_PORT, SERVER_ENV } from './environment';

const startServers = async () => {
  fs.rmSync(SERVER_ENV.MEDIA_DIRECTORY, { recursive: true, force: true });
  const apiUrl = await startServer({
    env: SERVER_ENV,
    port: API_PORT,
    previewPort: PREVIEW_PORT,
    preparation: 'reset',
  });
  await startPreview({
    entry: 'main',
    port: PREVIEW_PORT,
    mode: process.env.PREVIEW_MODE ?? 'production',
    apiUrl,
  });
};

startServers();
