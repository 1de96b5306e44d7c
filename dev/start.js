import { createServerEnv, DATABASE_URL } from './environment';
import logins from './logins.json';
import { seedSamples } from './samples/seedSamples';
import { startPreview } from './startPreview';
import { startServer } from './startServer';

const { API_PORT = 8000, PREVIEW_PORT = 8082 } = process.env;

const getLogin = key => ({ ...logins.users[key], password: logins.password });

const startDevelopment = async () => {
  const env = createServerEnv(DATABASE_URL, 'dev');
  const apiUrl = await startServer({
    env,
    port: API_PORT,
    previewPort: PREVIEW_PORT,
    preparation: 'seed',
  });
  // Seeding signs in, which fails once a developer has changed a test password.
  await seedSamples(apiUrl, {
    admin: getLogin('admin'),
    technician: getLogin('technician'),
  }).catch(error =>
    console.warn(`Sample projects were not added: ${error.message}`),
  );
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
