import proj4 from 'proj4';
import { UserError } from '../../Utils/errors';
import projections from './data/projections.json';

// WGS 84 and the realizations of NAD83, which agree within about 2 m.
const GEOGRAPHIC_CODES = [
  '83',
  '84',
  '4326',
  '4979',
  '4269',
  '4152',
  '4759',
  '6318',
  '6322',
  '6325',
];
const WEB_MERCATOR_ALIASES = ['3785', '900913', '102100', '102113'];
// Seven decimals of a degree are about 1 cm.
const DEGREE_PRECISION = 1e7;
// Exports of the whole world overshoot the antimeridian by a rounding error.
const MAX_LONGITUDE = 180.0001;
const EXPORT_ADVICE = 'Export the layer in WGS 84 (EPSG:4326).';

const isLonLat = (x, y) => Math.abs(x) <= MAX_LONGITUDE && Math.abs(y) <= 90;

const readLonLat = (x, y) => {
  if (isLonLat(x, y)) {
    return [x, y];
  }
  const advice = isLonLat(y, x) ? 'Longitude must come first.' : EXPORT_ADVICE;
  throw new UserError(
    `The coordinates ${x}, ${y} are not longitude and latitude. ${advice}`,
  );
};

const roundDegrees = degrees =>
  Math.round(degrees * DEGREE_PRECISION) / DEGREE_PRECISION;

const createReprojection = (crsName, definition) => {
  const converter = proj4(definition, 'WGS84');
  let isFirstPosition = true;
  return (x, y) => {
    const { x: lon, y: lat } = converter.forward({ x, y }) ?? {};
    // Some tools convert a layer to degrees and leave its old crs in the file.
    if (!isLonLat(lon, lat) || (isFirstPosition && isLonLat(x, y))) {
      throw new UserError(
        `The coordinates ${x}, ${y} do not fit the declared coordinate system, ${crsName}. ${EXPORT_ADVICE}`,
      );
    }
    isFirstPosition = false;
    return [roundDegrees(lon), roundDegrees(lat)];
  };
};

/** Returns the name that a GeoJSON crs member declares, in any of the forms that tools write. */
const getCrsName = crs =>
  String(
    typeof crs === 'string'
      ? crs
      : crs.properties?.name ??
          crs.properties?.code ??
          crs.properties?.href ??
          JSON.stringify(crs),
  );

/** Returns toLonLat(x, y) for a GeoJSON crs member, which may be absent. Both throw UserError. */
export const createPositionConverter = crs => {
  if (!crs) {
    return readLonLat;
  }
  const crsName = getCrsName(crs);
  const code = /(\d+)\D*$/.exec(crsName)?.[1];
  if (GEOGRAPHIC_CODES.includes(code)) {
    return readLonLat;
  }
  const definition =
    projections[WEB_MERCATOR_ALIASES.includes(code) ? '3857' : code];
  if (!definition) {
    throw new UserError(
      `The coordinate system ${crsName} is not supported. ${EXPORT_ADVICE}`,
    );
  }
  return createReprojection(crsName, definition);
};
