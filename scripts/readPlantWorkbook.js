import { execFileSync } from 'child_process';
import fs from 'fs';
import os from 'os';
import path from 'path';
import { PROJECT_ROOT, PYTHON_PATH } from '../dev/environment';

/** Returns a plant list workbook in the app's format, as the server's importer reads it. */
export const readPlantWorkbook = workbookPath => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tussock-plants-'));
  const outputPath = path.join(directory, 'plantList.json');
  try {
    execFileSync(
      PYTHON_PATH,
      [
        '-m',
        'tussock',
        'import-plant-list',
        path.resolve(workbookPath),
        '--output',
        outputPath,
      ],
      {
        cwd: path.join(PROJECT_ROOT, 'server'),
        encoding: 'utf8',
        stdio: 'pipe',
      },
    );
    return JSON.parse(fs.readFileSync(outputPath, 'utf8'));
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
};
