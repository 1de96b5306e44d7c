/** Writes the bundled base tiles and coordinate system definitions from the packages that hold them. */
import fs from 'fs';
import path from 'path';
import { formatBytes } from '../src/Utils/format';
import { buildBaseTiles } from './mapData/buildBaseTiles';
import { buildProjections } from './mapData/buildProjections';

const writeJson = (relativePath, value) => {
  const json = JSON.stringify(value);
  fs.writeFileSync(path.join(__dirname, '..', relativePath), json);
  console.log(`${relativePath}: ${formatBytes(Buffer.byteLength(json))}`);
};

writeJson('src/Device/data/baseTiles.json', buildBaseTiles());
writeJson('src/Domain/Map/data/projections.json', buildProjections());
