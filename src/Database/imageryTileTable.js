/** Queries of an MBTiles file. It numbers rows from the south, and the map from the north. */

const flipRow = (z, row) => 2 ** z - 1 - row;

/** Returns the file's tile range { z, minX, minY, maxX, maxY } at each zoom, in ascending order. */
export const selectImageryLevels = async connection => {
  const rows = await connection.execute(
    `SELECT zoom_level AS z, MIN(tile_column) AS minX, MAX(tile_column) AS maxX,
       MIN(tile_row) AS minRow, MAX(tile_row) AS maxRow
     FROM tiles GROUP BY zoom_level ORDER BY zoom_level`,
  );
  return rows.map(({ z, minX, maxX, minRow, maxRow }) => ({
    z,
    minX,
    maxX,
    minY: flipRow(z, maxRow),
    maxY: flipRow(z, minRow),
  }));
};

/** Returns the base64 content of any one tile, or undefined if there is none. */
export const selectSampleTile = async connection =>
  (await connection.execute('SELECT tile_data AS base64 FROM tiles LIMIT 1'))[0]
    ?.base64;

/** Returns { z, x, y, base64 } for each tile in the range. */
export const selectImageryTiles = async (
  connection,
  { z, minX, minY, maxX, maxY },
) => {
  const rows = await connection.execute(
    `SELECT tile_column AS x, tile_row AS tileRow, tile_data AS base64 FROM tiles
     WHERE zoom_level = CAST(? AS INTEGER)
       AND tile_column BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)
       AND tile_row BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)`,
    [z, minX, maxX, flipRow(z, maxY), flipRow(z, minY)],
  );
  return rows.map(({ x, tileRow, base64 }) => ({
    z,
    x,
    y: flipRow(z, tileRow),
    base64,
  }));
};
