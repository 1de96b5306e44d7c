import { startPreview } from './startPreview';

const { PREVIEW_PORT = 8083 } = process.env;

startPreview({ entry: 'fakeApiMain', port: PREVIEW_PORT }).then(previewUrl =>
  console.log(
    `\nPreview: ${previewUrl}\nTest logins: the admin and the technician in dev/logins.json\n`,
  ),
);
