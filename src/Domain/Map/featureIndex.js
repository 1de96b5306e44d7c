import GeoJSONVT from 'geojson-vt';
import { groupBy } from '../../Utils/collections';
import { visitGeometry } from './bounds';
import { getWorldSize, projectPosition, toWorldPosition } from './camera';
import { isFeatureHit } from './hitTest';
import { buildTilePaths, joinTilePaths, TILE_OPTIONS } from './tilePaths';
import { getTileKey, listVisibleTiles, TILE_EXTENT } from './tiles';

// The last level at which geojson-vt stores 32-bit coordinates. They resolve 2 cm.
const MAX_TILE_ZOOM = 20;
const TAP_TOLERANCE = 14;
const VERTEX_SAMPLE_INTERVAL = 50;
const DENSE_TILE_VERTEX_COUNT = 400;

/** Returns the tiles, from level z down, that samples show to hold DENSE_TILE_VERTEX_COUNT. */
const findDenseTiles = (samples, z) => {
  if (z > MAX_TILE_ZOOM) {
    return [];
  }
  const getTile = ({ x, y }) => ({
    z,
    x: Math.floor(x * 2 ** z),
    y: Math.floor(y * 2 ** z),
  });
  return [...groupBy(samples, sample => getTileKey(getTile(sample))).values()]
    .filter(
      group => group.length * VERTEX_SAMPLE_INTERVAL >= DENSE_TILE_VERTEX_COUNT,
    )
    .flatMap(group => [getTile(group[0]), ...findDenseTiles(group, z + 1)]);
};

/**
 * Returns an empty index that cuts GeoJSON features into tiles. A large layer is added in batches
 * and its dense tiles are prepared in advance, so that no later call takes long.
 */
export const createFeatureIndex = () => {
  const batches = [];
  const samples = [];
  const pathsByTileKey = new Map();
  let vertexCount = 0;

  const sampleVertex = position => {
    vertexCount += 1;
    if (vertexCount % VERTEX_SAMPLE_INTERVAL === 0) {
      samples.push(projectPosition({ lat: position[1], lon: position[0] }));
    }
  };

  const listTileFeatures = ({ z, x, y }) =>
    batches.flatMap(batch => batch.getTileRaw(z, x, y)?.features ?? []);

  const prepareTile = tile => {
    const key = getTileKey(tile);
    if (!pathsByTileKey.has(key)) {
      pathsByTileKey.set(key, buildTilePaths(listTileFeatures(tile)));
    }
    return pathsByTileKey.get(key);
  };

  const findTileHits = (tile, tapArea) => {
    const tileCount = 2 ** tile.z;
    const point = {
      x: (tapArea.x * tileCount - tile.x) * TILE_EXTENT,
      y: (tapArea.y * tileCount - tile.y) * TILE_EXTENT,
    };
    const tolerance =
      (TAP_TOLERANCE * tileCount * TILE_EXTENT) / getWorldSize(tapArea.zoom);
    return listTileFeatures(tile).filter(feature =>
      isFeatureHit(feature, point, tolerance),
    );
  };

  return {
    addFeatures: features => {
      batches.push(
        new GeoJSONVT(
          { type: 'FeatureCollection', features },
          { ...TILE_OPTIONS, maxZoom: MAX_TILE_ZOOM },
        ),
      );
      features.forEach(feature =>
        visitGeometry(feature.geometry, sampleVertex),
      );
    },

    listDenseTiles: () => findDenseTiles(samples, 0),

    prepareTile,

    /** Returns the result of joinTilePaths for viewport. */
    getDrawing: viewport =>
      joinTilePaths(
        viewport,
        listVisibleTiles(viewport, MAX_TILE_ZOOM),
        prepareTile,
      ),

    /** Like getDrawing, for only the feature whose properties object is properties. */
    getFeatureDrawing: (viewport, properties) =>
      joinTilePaths(viewport, listVisibleTiles(viewport, MAX_TILE_ZOOM), tile =>
        buildTilePaths(
          listTileFeatures(tile).filter(feature => feature.tags === properties),
        ),
      ),

    /** Returns the raw tile features at screenPoint. Each has its GeoJSON properties as tags. */
    findFeatures: (viewport, screenPoint) => {
      const tapArea = {
        ...toWorldPosition(viewport, screenPoint),
        zoom: viewport.zoom,
        width: 2 * TAP_TOLERANCE,
        height: 2 * TAP_TOLERANCE,
      };
      return listVisibleTiles(tapArea, MAX_TILE_ZOOM).flatMap(tile =>
        findTileHits(tile, tapArea),
      );
    },
  };
};
