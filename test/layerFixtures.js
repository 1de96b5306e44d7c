import { strToU8, zipSync } from 'fflate';
import initSqlJs from 'sql.js';

export const buildFeature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});

/** members are further top-level members, such as crs. */
export const buildGeoJson = (features, members) =>
  JSON.stringify({ type: 'FeatureCollection', features, ...members });

export const buildRectangle = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

/** Returns a GNSS flag for each [lon, lat] of positions. */
export const buildFlags = positions =>
  positions.map(([lon, lat], index) => ({
    id: `flag-${index}`,
    lat,
    lon,
    accuracyM: 0.4,
    source: 'external',
    datum: 'WGS84',
  }));

export const SAMPLE_KML = `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder>
  <Placemark>
    <name>Kāneʻohe gate</name>
    <Style><IconStyle><scale>1.1</scale></IconStyle></Style>
    <Point><coordinates>-121.4,38.5,12</coordinates></Point>
  </Placemark>
</Folder></Document></kml>`;

/** Returns a zip archive of textsByName. */
export const buildArchive = textsByName =>
  zipSync(
    Object.fromEntries(
      Object.entries(textsByName).map(([name, text]) => [name, strToU8(text)]),
    ),
  );

// A PNG signature, padded so that its base64 takes two lines on Android.
export const PNG_BYTES = Uint8Array.from([
  0x89,
  0x50,
  0x4e,
  0x47,
  ...Array(95).fill(0),
]);

/** Returns the bytes of an MBTiles file. Each of tiles is { z, x, y, bytes }, with y from the north. */
export const buildMbtiles = async tiles => {
  const { Database } = await initSqlJs();
  const database = new Database();
  database.run(
    'CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB)',
  );
  for (const { z, x, y, bytes } of tiles) {
    database.run('INSERT INTO tiles VALUES (?, ?, ?, ?)', [
      z,
      x,
      2 ** z - 1 - y,
      bytes,
    ]);
  }
  return database.export();
};
