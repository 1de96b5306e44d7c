/**
 * A world position is { x, y } in Web Mercator, from 0 to 1 eastward and southward. A camera is the
 * world position at the center of the screen and a zoom. A viewport is a camera with a width and a
 * height in points. Bounds are [west, south, east, north] in degrees.
 */
import { pointToTileFraction, tileToBBOX } from '@mapbox/tilebelt';
import { clampNumber } from '../../Utils/numbers';

export const TILE_SIZE = 256;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 22;

const MAX_LATITUDE = 85.05;
// tilebelt wraps longitude 180 to the west edge.
const MAX_LONGITUDE = 179.9999999;
const EQUATOR_LENGTH_M = 40075016.686;

/** Returns the width of the world in points. */
export const getWorldSize = zoom => {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
};

export const projectPosition = ({ lat, lon }) => {
  const [x, y] = pointToTileFraction(
    clampNumber(lon, -MAX_LONGITUDE, MAX_LONGITUDE),
    clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE),
    0,
  );
  return { x, y };
};

export const unprojectPosition = ({ x, y }) => {
  const [lon, , , lat] = tileToBBOX([
    clampNumber(x, 0, 1),
    clampNumber(y, 0, 1),
    0,
  ]);
  return { lat, lon };
};

export const toScreenPoint = (viewport, worldPosition) => {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (worldPosition.x - viewport.x) * worldSize + viewport.width / 2,
    y: (worldPosition.y - viewport.y) * worldSize + viewport.height / 2,
  };
};

export const toWorldPosition = (viewport, screenPoint) => {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: viewport.x + (screenPoint.x - viewport.width / 2) / worldSize,
    y: viewport.y + (screenPoint.y - viewport.height / 2) / worldSize,
  };
};

/** Returns the screen point of position, which is { lat, lon }. */
export const locatePosition = (viewport, position) =>
  toScreenPoint(viewport, projectPosition(position));

/** Returns the camera after the map is dragged by deltaX and deltaY points. */
export const panCamera = (camera, deltaX, deltaY) => {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: clampNumber(camera.x - deltaX / worldSize, 0, 1),
    y: clampNumber(camera.y - deltaY / worldSize, 0, 1),
    zoom: camera.zoom,
  };
};

/** Zooms around the screen point that is offsetX and offsetY from the center. */
export const zoomCamera = (camera, zoomChange, offsetX = 0, offsetY = 0) => {
  'worklet';
  const zoom = clampNumber(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  const shift = 1 - 2 ** (zoom - camera.zoom);
  return panCamera(
    { x: camera.x, y: camera.y, zoom },
    offsetX * shift,
    offsetY * shift,
  );
};

/** Returns the camera that shows bounds inside padding, which is { top, right, bottom, left }. */
export const fitCamera = (
  [west, south, east, north],
  size,
  { padding, maxZoom },
) => {
  const start = projectPosition({ lat: north, lon: west });
  const end = projectPosition({ lat: south, lon: east });
  const width = Math.max(1, size.width - padding.left - padding.right);
  const height = Math.max(1, size.height - padding.top - padding.bottom);
  const worldSize = Math.min(
    width / (end.x - start.x),
    height / (end.y - start.y),
  );
  return panCamera(
    {
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
      zoom: clampNumber(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, maxZoom),
    },
    (padding.left - padding.right) / 2,
    (padding.top - padding.bottom) / 2,
  );
};

export const expandViewport = (viewport, margin) => ({
  ...viewport,
  width: viewport.width + 2 * margin,
  height: viewport.height + 2 * margin,
});

/** Returns the world positions of the viewport's top left and bottom right corners. */
export const getCorners = viewport => [
  toWorldPosition(viewport, { x: 0, y: 0 }),
  toWorldPosition(viewport, { x: viewport.width, y: viewport.height }),
];

export const getVisibleBounds = viewport => {
  const [northwest, southeast] = getCorners(viewport).map(unprojectPosition);
  return [northwest.lon, southeast.lat, southeast.lon, northwest.lat];
};

export const getMetersPerPoint = camera =>
  (EQUATOR_LENGTH_M *
    Math.cos((unprojectPosition(camera).lat * Math.PI) / 180)) /
  getWorldSize(camera.zoom);
