import { clampNumber } from '../../Utils/numbers';
import { getCorners } from './camera';

/** The width of a vector tile in its own coordinates. */
export const TILE_EXTENT = 2048;

export const getTileKey = ({ z, x, y }) => `${z}/${x}/${y}`;

/** Returns { z, minX, minY, maxX, maxY }: the tiles of level z that cover viewport. */
export const getTileRange = (viewport, z) => {
  const tileCount = 2 ** z;
  const toTileIndex = coordinate =>
    clampNumber(Math.floor(coordinate * tileCount), 0, tileCount - 1);
  const [start, end] = getCorners(viewport);
  return {
    z,
    minX: toTileIndex(start.x),
    minY: toTileIndex(start.y),
    maxX: toTileIndex(end.x),
    maxY: toTileIndex(end.y),
  };
};

export const listTiles = ({ z, minX, minY, maxX, maxY }) => {
  const tiles = [];
  for (let y = minY; y <= maxY; y += 1) {
    for (let x = minX; x <= maxX; x += 1) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
};

/** Returns the vector tiles that cover viewport, from a source whose last level is maxZoom. */
export const listVisibleTiles = (viewport, maxZoom) =>
  listTiles(
    getTileRange(viewport, Math.min(Math.floor(viewport.zoom), maxZoom)),
  );
