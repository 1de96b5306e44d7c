import { clampNumber } from '../../Utils/numbers';
import { getPointCoordinates, TILE_FEATURE_TYPES } from './tilePaths';

const listPoints = coordinates =>
  Array.from({ length: coordinates.length / 2 }, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
  }));

const listSegments = coordinates => {
  const points = listPoints(coordinates);
  return points.slice(1).map((end, index) => ({ start: points[index], end }));
};

export const measureDistance = (first, second) =>
  Math.hypot(first.x - second.x, first.y - second.y);

const measureSegmentDistance = (point, { start, end }) => {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct =
    (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = clampNumber(
    dotProduct / (deltaX ** 2 + deltaY ** 2 || 1),
    0,
    1,
  );
  return measureDistance(point, {
    x: start.x + fraction * deltaX,
    y: start.y + fraction * deltaY,
  });
};

/** Returns whether the segment crosses the ray that runs from point toward positive x. */
const crossesRay = (point, { start, end }) =>
  start.y > point.y !== end.y > point.y &&
  point.x <
    start.x + ((point.y - start.y) * (end.x - start.x)) / (end.y - start.y);

/** Returns whether point is inside a raw tile's polygon, or within tolerance of a line or point. */
export const isFeatureHit = (feature, point, tolerance) => {
  if (feature.type === TILE_FEATURE_TYPES.polygon) {
    const crossedSegments = feature.geometry
      .flatMap(listSegments)
      .filter(segment => crossesRay(point, segment));
    return crossedSegments.length % 2 === 1;
  }
  if (feature.type === TILE_FEATURE_TYPES.line) {
    return feature.geometry
      .flatMap(listSegments)
      .some(segment => measureSegmentDistance(point, segment) <= tolerance);
  }
  return listPoints(getPointCoordinates(feature)).some(
    vertex => measureDistance(point, vertex) <= tolerance,
  );
};
