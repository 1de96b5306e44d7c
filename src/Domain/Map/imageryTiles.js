import { tileToBBOX } from '@mapbox/tilebelt';
import { clampNumber } from '../../Utils/numbers';
import { expandViewport } from './camera';
import { getTileRange } from './tiles';

const VIEWPORT_MARGIN = 64;
const MAX_VISIBLE_TILE_COUNT = 120;
// The base64 text that the signature of each image format encodes to.
const MIME_TYPES_BY_PREFIX = {
  iVBOR: 'image/png',
  '/9j/': 'image/jpeg',
  UklGR: 'image/webp',
};

/** Returns the data URI of a tile, or null if it is not an image. Android's base64 has line breaks. */
export const toImageUri = base64 => {
  const prefix = Object.keys(MIME_TYPES_BY_PREFIX).find(candidate =>
    base64?.startsWith(candidate),
  );
  return prefix
    ? `data:${MIME_TYPES_BY_PREFIX[prefix]};base64,${base64.replaceAll(
        '\n',
        '',
      )}`
    : null;
};

export const getRangeBounds = ({ z, minX, minY, maxX, maxY }) => {
  const [west, , , north] = tileToBBOX([minX, minY, z]);
  const [, south, east] = tileToBBOX([maxX, maxY, z]);
  return [west, south, east, north];
};

/**
 * Returns the range of tiles to draw in viewport. levels is the file's tile range at each zoom, in
 * ascending order. Returns null if even the first level would need more than MAX_VISIBLE_TILE_COUNT.
 */
export const chooseImageryRange = (levels, viewport) => {
  const zoom = clampNumber(viewport.zoom, levels[0].z, levels.at(-1).z);
  const level = levels.find(({ z }) => z >= zoom);
  const visible = getTileRange(
    expandViewport(viewport, VIEWPORT_MARGIN),
    level.z,
  );
  const range = {
    z: level.z,
    minX: Math.max(level.minX, visible.minX),
    minY: Math.max(level.minY, visible.minY),
    maxX: Math.min(level.maxX, visible.maxX),
    maxY: Math.min(level.maxY, visible.maxY),
  };
  const tileCount =
    Math.max(0, range.maxX - range.minX + 1) *
    Math.max(0, range.maxY - range.minY + 1);
  return tileCount > MAX_VISIBLE_TILE_COUNT ? null : range;
};
