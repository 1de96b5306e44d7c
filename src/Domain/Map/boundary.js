/** The value of a geometry field: { shape, flags, lengthFt, areaAcres }. */
import { kinks } from '@turf/kinks';
import { Geodesic } from 'geographiclib-geodesic';
import { formatCount, formatNumber, joinDetails } from '../../Utils/format';
import { METERS_PER_FOOT, SQUARE_METERS_PER_ACRE } from '../../Utils/units';
import { toWarning } from '../Form/issues';

// Four significant digits keep a displayed measure within 0.05% of the stored one.
const MIN_SIGNIFICANT_DIGITS = 4;
const MAX_DECIMALS = 7;

const SHAPES = {
  polygon: { label: 'Area', minFlagCount: 3 },
  line: { label: 'Line', minFlagCount: 2 },
};

export const listFieldShapes = field =>
  field.shapes?.length > 0 ? field.shapes : Object.keys(SHAPES);

export const isSamePosition = (first, second) =>
  first.lat === second?.lat && first.lon === second?.lon;

/** Returns the flags without those that repeat a neighbor's position, and so add no edge. */
const listVertices = ({ shape, flags }) => {
  const vertices = flags.filter(
    (flag, index) => !isSamePosition(flag, flags[index - 1]),
  );
  const endsAtStart =
    vertices.length > 1 && isSamePosition(vertices[0], vertices.at(-1));
  return shape === 'polygon' && endsAtStart ? vertices.slice(0, -1) : vertices;
};

const isClosed = (shape, vertices) =>
  shape === 'polygon' && vertices.length >= SHAPES.polygon.minFlagCount;

/** Returns the GeoJSON geometry of boundary. An area with too few flags is a line or a point. */
export const toBoundaryGeometry = boundary => {
  const vertices = listVertices(boundary);
  const coordinates = vertices.map(({ lat, lon }) => [lon, lat]);
  if (isClosed(boundary.shape, vertices)) {
    return { type: 'Polygon', coordinates: [[...coordinates, coordinates[0]]] };
  }
  return vertices.length > 1
    ? { type: 'LineString', coordinates }
    : { type: 'Point', coordinates: coordinates[0] };
};

/** Returns the { lat, lon } of each position where one edge of boundary crosses another. */
export const findCrossings = boundary =>
  listVertices(boundary).length < 4
    ? []
    : kinks(toBoundaryGeometry(boundary)).features.map(({ geometry }) => ({
        lat: geometry.coordinates[1],
        lon: geometry.coordinates[0],
      }));

/**
 * Returns the value to store, measured on the WGS 84 ellipsoid, or null if flags is empty.
 * areaAcres is null while edges cross, because the lobes would be subtracted from each other.
 */
export const buildBoundary = (shape, flags) => {
  if (flags.length === 0) {
    return null;
  }
  const vertices = listVertices({ shape, flags });
  const isPolyline = !isClosed(shape, vertices);
  const polygon = Geodesic.WGS84.Polygon(isPolyline);
  vertices.forEach(({ lat, lon }) => polygon.AddPoint(lat, lon));
  const { perimeter, area } = polygon.Compute(false, true);
  const hasArea = !isPolyline && findCrossings({ shape, flags }).length === 0;
  return {
    shape,
    flags,
    lengthFt: perimeter / METERS_PER_FOOT,
    areaAcres: hasArea ? Math.abs(area) / SQUARE_METERS_PER_ACRE : null,
  };
};

export const describeCrossing = shape =>
  shape === 'polygon'
    ? 'An edge crosses another, so there is no acreage. Move or delete a flag.'
    : 'The line crosses itself. Check the order of the flags.';

/** Returns the issues of a geometry field's value, in the form of validateField's. */
export const validateBoundary = (field, boundary) => {
  const { minFlagCount } = SHAPES[boundary.shape];
  if (listVertices(boundary).length < minFlagCount) {
    const message = `${field.label} needs at least ${minFlagCount} flags in different positions`;
    return [{ severity: 'error', message, isDeferred: true }];
  }
  // A stored area proves that no edges cross, which saves the search on each edit of the form.
  return !boundary.areaAcres && findCrossings(boundary).length > 0
    ? [toWarning(describeCrossing(boundary.shape))]
    : [];
};

/** Returns a length or an area, without its unit, to at least minDecimals decimals. */
const formatMeasure = (number, minDecimals) => {
  const integerDigitCount = Math.floor(Math.log10(number)) + 1;
  const decimals = Math.max(
    minDecimals,
    MIN_SIGNIFICANT_DIGITS - integerDigitCount,
  );
  return formatNumber(Number(number.toFixed(Math.min(decimals, MAX_DECIMALS))));
};

export const formatFeet = lengthFt => `${formatMeasure(lengthFt, 0)} ft`;

export const formatAcres = areaAcres => {
  const text = formatMeasure(areaAcres, 2);
  return text === '1' ? '1 acre' : `${text} acres`;
};

/** Returns the headline measure, such as "1.243 acres" or "980.4 ft", or else the flag count. */
export const formatBoundary = ({ shape, flags, lengthFt, areaAcres }) => {
  if (areaAcres) {
    return formatAcres(areaAcres);
  }
  return shape === 'line' && lengthFt > 0
    ? formatFeet(lengthFt)
    : joinDetails(formatCount(flags.length, 'flag'), 'not measured');
};
