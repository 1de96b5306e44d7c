import { createServerEnv, DATABASE_URL } from './environment';
import { startPreview } from './startPreview';
import { startServer } from './startServer';

const { API_PORT = 8000, PREVIEW_PORT = 8082 } = process.env;

const startDevelopment = async () => {
  const env = createServerEnv(DATABASE_URL, 'dev');
  const apiUrl = await startServer({
    env,
    port: API_PORT,
    previewPort: PREVIEW_PORT,
    preparation: 'seed',
  });
  const previewUrl = await startPreview({
    entry: 'main',
    port: PREVIEW_PORT,
    apiUrl,
  });
  console.log(
    `\nPreview: ${previewUrl}\nAPI: ${apiUrl}\nTest logins: dev/logins.json\n`,
  );
};

startDevelopment();
