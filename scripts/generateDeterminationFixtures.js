// Writes the values that the app stores for two sample points, for the server's tests to print.
// Run: node -r @babel/register scripts/generateDeterminationFixtures.js

import fs from 'fs';
import path from 'path';
import prettier from 'prettier';
import { evaluateSamplePoints } from '../test/determinations';

const OUTPUT_PATH = path.join(
  __dirname,
  '../server/tests/reports/corps/determinations.json',
);

fs.writeFileSync(
  OUTPUT_PATH,
  prettier.format(JSON.stringify(evaluateSamplePoints()), { parser: 'json' }),
);
