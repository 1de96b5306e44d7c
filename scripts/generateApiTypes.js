/** Writes server/openapi.json from the server's routes, then src/API/schema.d.ts from that. */

import { execFileSync } from 'child_process';
import fs from 'fs';
import { PYTHON_PATH } from '../dev/environment';

const OPENAPI_PATH = 'server/openapi.json';
const PRINT_OPENAPI =
  'import json; from tussock.main import create_api; print(json.dumps(create_api().openapi(), indent=2))';

fs.writeFileSync(
  OPENAPI_PATH,
  execFileSync(PYTHON_PATH, ['-c', PRINT_OPENAPI], { cwd: 'server' }),
);
execFileSync(
  'node_modules/.bin/openapi-typescript',
  [OPENAPI_PATH, '--output', 'src/API/schema.d.ts'],
  { stdio: 'inherit' },
);
