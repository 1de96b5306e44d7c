import { startService } from './processes';
import { waitForBundle } from './waitForUrl';

/** Serves dev/<entry>.js in the browser, and resolves to its URL once the bundle is built. */
export const startPreview = async ({
  entry,
  port,
  mode = 'development',
  apiUrl = '',
}) => {
  const metroArguments = [
    'serve',
    '--config',
    'dev/metro.config.js',
    '--host',
    '127.0.0.1',
    '--port',
    String(port),
  ];
  startService('node_modules/.bin/metro', metroArguments, {
    PREVIEW_ENTRY: entry,
    PREVIEW_MODE: mode,
    API_URL: apiUrl,
  });
  const url = `http://127.0.0.1:${port}`;
  await waitForBundle(url);
  return url;
};
