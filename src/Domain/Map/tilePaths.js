/**
 * A tile is drawn from SVG path data that has only relative commands and starts at the tile's
 * corner. The data of neighboring tiles can therefore be cached and joined into one path, which
 * has no seams and is a single native view.
 */
import { getWorldSize, toScreenPoint } from './camera';
import { TILE_EXTENT } from './tiles';

/** The feature types of geojson-vt's raw tiles. */
export const TILE_FEATURE_TYPES = {
  multiPoint: 1,
  line: 2,
  polygon: 3,
  point: 4,
};

export const TILE_OPTIONS = { extent: TILE_EXTENT, buffer: 0, tolerance: 3 };

const isAlongTileEdge = (start, end) =>
  start === end && (start === 0 || start === TILE_EXTENT);

/** Returns the commands from the first to the last vertex of coordinates, a flat x, y array. */
const traceLine = coordinates => {
  const deltas = [];
  for (let index = 2; index < coordinates.length; index += 1) {
    deltas.push(coordinates[index] - coordinates[index - 2]);
  }
  return deltas.length > 0 ? `l${deltas.join(' ')}` : '';
};

/** Like traceLine, but moves over the segments that clipping added along the tile's edges. */
const traceClippedRing = ring => {
  const commands = [];
  for (let index = 2; index < ring.length; index += 2) {
    const isClipped =
      isAlongTileEdge(ring[index - 2], ring[index]) ||
      isAlongTileEdge(ring[index - 1], ring[index + 1]);
    commands.push(
      `${isClipped ? 'm' : 'l'}${ring[index] - ring[index - 2]} ${
        ring[index + 1] - ring[index - 1]
      }`,
    );
  }
  return commands.join('');
};

const createPathBuilder = () => {
  const subpaths = [];
  let penX = 0;
  let penY = 0;
  return {
    addSubpath: (startX, startY, commands, endX, endY) => {
      subpaths.push(`m${startX - penX} ${startY - penY}${commands}`);
      penX = endX;
      penY = endY;
    },
    getData: () => subpaths.join(''),
  };
};

const addTrace = (builder, coordinates, commands) =>
  builder.addSubpath(
    coordinates[0],
    coordinates[1],
    commands,
    coordinates[coordinates.length - 2],
    coordinates[coordinates.length - 1],
  );

/** Returns the flat x, y array of a point or multi-point feature. */
export const getPointCoordinates = feature =>
  feature.type === TILE_FEATURE_TYPES.point
    ? [feature.x, feature.y]
    : feature.geometry;

/** Returns the path data { fill, outline, line, dot } of a raw geojson-vt tile's features. */
export const buildTilePaths = features => {
  const fill = createPathBuilder();
  const outline = createPathBuilder();
  const line = createPathBuilder();
  const dot = createPathBuilder();

  const addRing = ring => {
    const commands = `${traceLine(ring)}z`;
    const touchesEdge = ring.includes(0) || ring.includes(TILE_EXTENT);
    addTrace(fill, ring, commands);
    addTrace(outline, ring, touchesEdge ? traceClippedRing(ring) : commands);
  };

  // A dot is the round cap of a stroke one unit long.
  const addDots = coordinates => {
    for (let index = 0; index < coordinates.length; index += 2) {
      const x = coordinates[index];
      const y = coordinates[index + 1];
      dot.addSubpath(x, y, 'h1', x + 1, y);
    }
  };

  features.forEach(feature => {
    if (feature.type === TILE_FEATURE_TYPES.polygon) {
      feature.geometry.forEach(addRing);
    } else if (feature.type === TILE_FEATURE_TYPES.line) {
      feature.geometry.forEach(part => addTrace(line, part, traceLine(part)));
    } else {
      addDots(getPointCoordinates(feature));
    }
  });
  return {
    fill: fill.getData(),
    outline: outline.getData(),
    line: line.getData(),
    dot: dot.getData(),
  };
};

/**
 * Joins the named paths that getPaths(tile) returns for tiles of one level. Returns { paths, origin,
 * scale }: the screen point and the scale at which to draw them.
 */
export const joinTilePaths = (viewport, tiles, getPaths) => {
  const [firstTile] = tiles;
  const tileCount = 2 ** firstTile.z;
  const paths = {};
  for (const tile of tiles) {
    const corner = `M${(tile.x - firstTile.x) * TILE_EXTENT} ${
      (tile.y - firstTile.y) * TILE_EXTENT
    }`;
    for (const [name, data] of Object.entries(getPaths(tile))) {
      if (data) {
        paths[name] = (paths[name] ?? '') + corner + data;
      }
    }
  }
  return {
    paths,
    origin: toScreenPoint(viewport, {
      x: firstTile.x / tileCount,
      y: firstTile.y / tileCount,
    }),
    scale: getWorldSize(viewport.zoom) / tileCount / TILE_EXTENT,
  };
};
