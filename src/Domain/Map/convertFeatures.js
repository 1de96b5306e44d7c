/**
 * Each converter takes GeoJSON coordinates and toLonLat(x, y). It returns two-dimensional
 * coordinates in longitude and latitude, or null if there is nothing valid to draw.
 */

// Spreadsheet converters write coordinates as strings.
const readOrdinate = value =>
  typeof value === 'string' && value.trim() ? Number(value) : value;

const convertPosition = (position, toLonLat) => {
  if (!Array.isArray(position)) {
    return null;
  }
  const x = readOrdinate(position[0]);
  const y = readOrdinate(position[1]);
  return Number.isFinite(x) && Number.isFinite(y) ? toLonLat(x, y) : null;
};

/** Returns a converter of an array. One invalid item makes it invalid, so no shape is drawn in part. */
const createArrayConverter = (convertItem, minLength) => (items, toLonLat) => {
  if (!Array.isArray(items) || items.length < minLength) {
    return null;
  }
  const convertedItems = items.map(item => convertItem(item, toLonLat));
  return convertedItems.includes(null) ? null : convertedItems;
};

const convertLine = createArrayConverter(convertPosition, 2);
const convertOpenRing = createArrayConverter(convertPosition, 3);

const convertRing = (positions, toLonLat) => {
  const ring = convertOpenRing(positions, toLonLat);
  if (!ring) {
    return null;
  }
  const first = ring[0];
  const last = ring[ring.length - 1];
  return first[0] === last[0] && first[1] === last[1] ? ring : [...ring, first];
};

const convertPolygon = createArrayConverter(convertRing, 1);

const CONVERTERS_BY_TYPE = new Map([
  ['Point', convertPosition],
  ['MultiPoint', createArrayConverter(convertPosition, 1)],
  ['LineString', convertLine],
  ['MultiLineString', createArrayConverter(convertLine, 1)],
  ['Polygon', convertPolygon],
  ['MultiPolygon', createArrayConverter(convertPolygon, 1)],
]);

export const isGeometryType = type =>
  type === 'GeometryCollection' || CONVERTERS_BY_TYPE.has(type);

const convertGeometry = (geometry, toLonLat) => {
  const type = geometry?.type;
  if (type === 'GeometryCollection') {
    const geometries = convertGeometries(geometry.geometries, toLonLat);
    return geometries && { type, geometries };
  }
  const coordinates = CONVERTERS_BY_TYPE.get(type)?.(
    geometry.coordinates,
    toLonLat,
  );
  return coordinates ? { type, coordinates } : null;
};

const convertGeometries = createArrayConverter(convertGeometry, 1);

/** Returns those of sourceFeatures that have a valid geometry, in longitude and latitude. */
export const convertFeatures = (sourceFeatures, toLonLat) =>
  sourceFeatures
    .map(feature => ({
      type: 'Feature',
      properties: feature?.properties ?? {},
      geometry: convertGeometry(feature?.geometry, toLonLat),
    }))
    .filter(feature => feature.geometry);
