import { readdirSync, readFileSync } from 'fs';
import path from 'path';
import { buildTemplate } from './factories';

const LIBRARY_DIRECTORY = path.join(
  __dirname,
  '../server/tussock/templates/library',
);

export const LIBRARY_KEYS = readdirSync(LIBRARY_DIRECTORY).map(fileName =>
  path.basename(fileName, '.json'),
);

/** Returns a built-in template as the record that a phone pulls. */
export const loadBuiltInTemplate = libraryKey =>
  buildTemplate({
    ...JSON.parse(
      readFileSync(path.join(LIBRARY_DIRECTORY, `${libraryKey}.json`), 'utf8'),
    ),
    libraryKey,
    builtIn: true,
  });
