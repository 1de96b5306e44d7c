import { containsPosition } from './bounds';
import {
  expandViewport,
  getVisibleBounds,
  locatePosition,
  MAX_ZOOM,
} from './camera';
import { measureDistance } from './hitTest';
import { layOutLabels } from './labels';
import { joinTilePaths, TILE_FEATURE_TYPES } from './tilePaths';
import { listVisibleTiles, TILE_EXTENT } from './tiles';

/** How far a scene extends past each edge of the screen, so that a drag uncovers drawn content. */
export const SCENE_MARGIN = 160;

// The base data is off by hundreds of meters, so at site scale it would mislead.
export const SITE_SCALE_ZOOM = 13;
const SYMBOL_TAP_RADIUS = 24;

const GRID_LINE_COUNT = 4;
const GRID_SPACING = TILE_EXTENT / GRID_LINE_COUNT;
// The vertical lines end at the tile's top right corner, where the horizontal ones start.
const GRID_PATHS = {
  grid:
    `v${TILE_EXTENT}m${GRID_SPACING} -${TILE_EXTENT}`.repeat(GRID_LINE_COUNT) +
    `h-${TILE_EXTENT}m${TILE_EXTENT} ${GRID_SPACING}`.repeat(GRID_LINE_COUNT),
};

const buildGrid = viewport => ({
  drawing: joinTilePaths(
    viewport,
    listVisibleTiles(viewport, MAX_ZOOM),
    () => GRID_PATHS,
  ),
  labels: [],
});

const buildBase = (viewport, baseTiles) => {
  const tiles = listVisibleTiles(viewport, baseTiles.getMaxZoom());
  const bounds = getVisibleBounds(viewport);
  return {
    drawing: joinTilePaths(
      viewport,
      tiles,
      tile => baseTiles.getTile(tile).paths,
    ),
    labels: tiles
      .flatMap(tile =>
        baseTiles
          .getTile(tile)
          .labels.filter(
            label =>
              viewport.zoom >= label.minZoom &&
              viewport.zoom < (label.maxZoom ?? Infinity) &&
              containsPosition(bounds, label),
          ),
      )
      .sort((first, second) => first.minZoom - second.minZoom)
      .map(label => ({
        key: `${label.text}/${label.lat}/${label.lon}`,
        text: label.text,
        kind: label.kind,
        anchor: 'middle',
        ...locatePosition(viewport, label),
      })),
  };
};

/**
 * Returns everything that the map draws for screenViewport. Each of overlays has an index, from
 * createFeatureIndex, and gains a drawing. The scene's points are relative to its own viewport.
 */
export const buildScene = (
  screenViewport,
  { baseTiles, overlays, markerIndex },
) => {
  const viewport = expandViewport(screenViewport, SCENE_MARGIN);
  const isSiteScale = viewport.zoom >= SITE_SCALE_ZOOM;
  const base = isSiteScale
    ? buildGrid(viewport)
    : buildBase(viewport, baseTiles);
  const symbols = markerIndex.listSymbols(viewport);
  return {
    viewport,
    isSiteScale,
    baseDrawing: base.drawing,
    overlays: overlays.map(overlay => ({
      ...overlay,
      drawing: overlay.index.getDrawing(viewport),
    })),
    symbols,
    labels: layOutLabels(symbols, base.labels, {
      left: SCENE_MARGIN,
      right: SCENE_MARGIN + screenViewport.width,
      top: SCENE_MARGIN,
      bottom: SCENE_MARGIN + screenViewport.height,
    }),
  };
};

/** Returns the nearest of symbols, each with x and y, that a tap at point reaches, if any. */
export const findNearestSymbol = (symbols, point) =>
  symbols
    .filter(symbol => measureDistance(symbol, point) <= SYMBOL_TAP_RADIUS)
    .sort(
      (first, second) =>
        measureDistance(first, point) - measureDistance(second, point),
    )[0];

const isPolygonHit = hit => Number(hit.type === TILE_FEATURE_TYPES.polygon);

/**
 * Returns what a tap at screenPoint touches: the nearest symbol, if any, and each feature as
 * { overlay, properties }. Points and lines precede polygons, and upper overlays precede lower ones.
 */
export const findTapTargets = (scene, screenPoint) => {
  const point = {
    x: screenPoint.x + SCENE_MARGIN,
    y: screenPoint.y + SCENE_MARGIN,
  };
  const hits = scene.overlays
    .flatMap(overlay =>
      overlay.index
        .findFeatures(scene.viewport, point)
        .map(({ type, tags }) => ({ type, overlay, properties: tags })),
    )
    .reverse()
    .sort((first, second) => isPolygonHit(first) - isPolygonHit(second));
  return {
    symbol: findNearestSymbol(scene.symbols, point),
    // A feature is hit once in each tile and each part that the tap touches.
    features: [...new Map(hits.map(hit => [hit.properties, hit])).values()],
  };
};
