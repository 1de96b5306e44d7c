import { TILE_EXTENT } from '../../../src/Domain/Map/tiles';

const LAND_TILE = {
  paths: { land: `h${TILE_EXTENT}v${TILE_EXTENT}h-${TILE_EXTENT}z` },
  labels: [],
};
const CALIFORNIA_BOUNDS = [-124.41, 32.53, -114.14, 42.01];

/** A base map for tests, in which all the world is land and every state is California. */
export const fakeBaseTiles = {
  getMaxZoom: () => 6,
  getTile: () => LAND_TILE,
  getStateBounds: () => CALIFORNIA_BOUNDS,
};
