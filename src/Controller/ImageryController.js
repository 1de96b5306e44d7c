import {
  selectImageryLevels,
  selectImageryTiles,
  selectSampleTile,
} from '../Database/imageryTileTable';
import { getRangeBounds, toImageUri } from '../Domain/Map/imageryTiles';
import { UserError } from '../Utils/errors';

const SQLITE_SIGNATURE = 'SQLite format 3';
const EXPORT_ADVICE = 'Export the imagery as raster MBTiles.';

const queryFile = async (device, path, runQueries) => {
  if (!(await device.files.exists(path))) {
    throw new UserError('The imagery file is no longer on this phone.');
  }
  const connection = await device.openSqliteFile(path);
  try {
    return await runQueries(connection);
  } finally {
    await connection.close();
  }
};

/** Returns the { levels, bounds } of the raster MBTiles file at path, or throws UserError. */
export const inspectImagery = async (device, path) => {
  const header = await device.files.readBytes(path, SQLITE_SIGNATURE.length);
  if (String.fromCharCode(...header) !== SQLITE_SIGNATURE) {
    throw new UserError(`It is not an MBTiles file. ${EXPORT_ADVICE}`);
  }
  const { levels, sampleTile } = await queryFile(
    device,
    path,
    async connection => ({
      levels: await selectImageryLevels(connection),
      sampleTile: await selectSampleTile(connection),
    }),
  ).catch(() => {
    throw new UserError(
      `It is damaged, or a database other than MBTiles. ${EXPORT_ADVICE}`,
    );
  });
  if (levels.length === 0) {
    throw new UserError('It holds no tiles.');
  }
  if (!toImageUri(sampleTile)) {
    throw new UserError(
      `It holds vector tiles, not pictures. ${EXPORT_ADVICE}`,
    );
  }
  return { levels, bounds: getRangeBounds(levels.at(-1)) };
};

/** Returns { z, x, y, uri } for each tile in range of the MBTiles file at path. */
export const readImageryTiles = async ({ device }, { path, range }) => {
  const tiles = await queryFile(device, path, connection =>
    selectImageryTiles(connection, range),
  );
  return tiles
    .map(({ base64, ...tile }) => ({ ...tile, uri: toImageUri(base64) }))
    .filter(tile => tile.uri);
};
