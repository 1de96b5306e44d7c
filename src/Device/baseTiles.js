import { getTileKey } from '../Domain/Map/tiles';

const OPEN_SEA_TILE = { paths: {}, labels: [] };

// Required on first use, so that the app starts without it. scripts/buildMapData.js writes it.
const loadData = () => require('./data/baseTiles.json');

/** The bundled base map. */
export const baseTiles = {
  getMaxZoom: () => loadData().maxZoom,

  /**
   * Returns { paths, labels }. paths maps each part of the map to path data in the form of
   * buildTilePaths, and a label is { text, kind, lat, lon, minZoom, maxZoom }.
   */
  getTile: tile => loadData().tiles[getTileKey(tile)] ?? OPEN_SEA_TILE,

  getStateBounds: stateCode => loadData().stateBounds[stateCode] ?? null,
};
