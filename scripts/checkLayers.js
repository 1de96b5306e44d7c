/** Prints the result of importing each GeoJSON, KML or KMZ file that is given as an argument. */
import fs from 'fs/promises';
import path from 'path';
import {
  convertSource,
  readSourceFile,
} from '../src/Controller/LayerSourceController';
import { LAYER_FAILURE_MESSAGE } from '../src/Domain/Map/layers';
import { UserError } from '../src/Utils/errors';
import { formatCount } from '../src/Utils/format';

const DEVICE = {
  files: {
    readText: filePath => fs.readFile(filePath, 'utf8'),
    readBytes: fs.readFile,
  },
};
const TASK = { onProgress: () => {} };

const describeImport = async filePath => {
  try {
    const source = await readSourceFile(
      DEVICE,
      {
        path: filePath,
        name: filePath,
      },
      TASK,
    );
    const { featureCount, skippedCount, bounds } = await convertSource(
      source,
      TASK,
    );
    const boundsText = bounds.map(degrees => degrees.toFixed(6)).join(' ');
    return `ready with ${formatCount(
      featureCount,
      'feature',
    )}, ${skippedCount} skipped, bounds ${boundsText}`;
  } catch (error) {
    if (!(error instanceof UserError)) {
      throw error;
    }
    return `failed. ${LAYER_FAILURE_MESSAGE}. ${error.message}`;
  }
};

const printImports = async filePaths => {
  for (const filePath of filePaths) {
    console.log(
      `${path.basename(filePath)}: ${await describeImport(filePath)}`,
    );
  }
};

if (process.argv.length > 2) {
  printImports(process.argv.slice(2));
} else {
  console.error('Usage: npm run check:layers -- FILE...');
  process.exitCode = 2;
}
