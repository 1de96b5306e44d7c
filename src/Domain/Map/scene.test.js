import { fakeBaseTiles } from '../../../dev/standIns/map/fakeBaseTiles';
import { buildFeature, buildRectangle } from '../../../test/layerFixtures';
import { chooseSiteBounds } from './bounds';
import {
  fitCamera,
  locatePosition,
  projectPosition,
  unprojectPosition,
  zoomCamera,
} from './camera';
import { calculateScaleBars, describeCourse } from './distances';
import { createFeatureIndex } from './featureIndex';
import { chooseImageryRange } from './imageryTiles';
import { createMarkerIndex } from './markerIndex';
import { buildScene, findTapTargets } from './scene';
import { buildTilePaths, TILE_FEATURE_TYPES } from './tilePaths';

const SIZE = { width: 400, height: 700 };
const CENTER = { lat: 38.5, lon: -121.4 };

const buildViewport = (zoom, center = CENTER) => ({
  ...projectPosition(center),
  zoom,
  ...SIZE,
});

const buildIndex = features => {
  const index = createFeatureIndex();
  index.addFeatures(features);
  return index;
};

const buildTestScene = (viewport, { features = [], markers = [] }) =>
  buildScene(viewport, {
    baseTiles: fakeBaseTiles,
    overlays: [{ index: buildIndex(features) }],
    markerIndex: createMarkerIndex(markers),
  });

describe('camera', () => {
  test('returns a projected position to within 1 mm', () => {
    expect(unprojectPosition(projectPosition(CENTER))).toEqual({
      lat: expect.closeTo(38.5, 8),
      lon: expect.closeTo(-121.4, 8),
    });
  });

  test('keeps the position under a pinch where it is', () => {
    const viewport = buildViewport(15);
    const position = { lat: 38.503, lon: -121.396 };
    const { x, y } = locatePosition(viewport, position);

    const camera = zoomCamera(viewport, 1.5, x - 200, y - 350);

    expect(locatePosition({ ...camera, ...SIZE }, position)).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  });

  test('fits bounds between uneven padding', () => {
    const padding = { top: 0, right: 80, bottom: 0, left: 20 };

    const camera = fitCamera([-121.5, 38.5, -121.4, 38.5], SIZE, {
      padding,
      maxZoom: 18,
    });

    const edges = [-121.5, -121.4].map(lon =>
      Math.round(locatePosition({ ...camera, ...SIZE }, { lat: 38.5, lon }).x),
    );
    expect(edges).toEqual([20, 320]);
  });

  test('fits a project to its study area but not to a countywide layer', () => {
    const studyArea = [-121.402, 38.498, -121.398, 38.502];

    expect(
      chooseSiteBounds(
        [-121.4, 38.5, -121.4, 38.5],
        [studyArea, [-122, 38, -121, 39]],
      ),
    ).toEqual(studyArea);
  });
});

describe('layers', () => {
  const POND = buildFeature(
    'MultiPolygon',
    [
      [
        buildRectangle(-121.403, 38.497, -121.397, 38.503),
        buildRectangle(-121.401, 38.499, -121.399, 38.501),
      ],
    ],
    { name: 'Pond' },
  );
  const DITCH = buildFeature(
    'LineString',
    [
      [-121.41, 38.502],
      [-121.39, 38.502],
    ],
    { name: 'Ditch' },
  );

  test.each([
    ['in a polygon', { lat: 38.498, lon: -121.4 }, ['Pond']],
    ['in its hole', CENTER, []],
    ['beside a line over it', { lat: 38.5021, lon: -121.4 }, ['Ditch', 'Pond']],
  ])('finds the features under a tap %s', (_, position, expectedNames) => {
    const viewport = buildViewport(16);
    const scene = buildTestScene(viewport, { features: [DITCH, POND] });

    const { features } = findTapTargets(
      scene,
      locatePosition(viewport, position),
    );

    expect(features.map(feature => feature.properties.name)).toEqual(
      expectedNames,
    );
  });

  test('winds a hole against its outer ring, so that the fill leaves it open', () => {
    const index = buildIndex([
      buildFeature('Polygon', [
        buildRectangle(-90, -45, 90, 45),
        buildRectangle(-45, -20, 45, 20),
      ]),
    ]);

    expect(index.prepareTile({ z: 0, x: 0, y: 0 }).fill).toBe(
      'm512 1311l0 -574 1024 0 0 574 -1024 0zm256 -171l512 0 0 -232 -512 0 0 232z',
    );
  });

  test('does not outline the edge along which a polygon was clipped', () => {
    const feature = {
      type: TILE_FEATURE_TYPES.polygon,
      geometry: [[0, 10, 50, 20, 0, 30, 0, 10]],
    };

    expect(buildTilePaths([feature]).outline).toBe('m0 10l50 10l-50 10m0 -20');
  });
});

describe('markers', () => {
  const MARKERS = [
    { id: 'west', name: 'SP-01', ...CENTER },
    { id: 'east', name: 'SP-02', lat: 38.5, lon: -121.3998 },
  ];

  test('clusters points that would overlap', () => {
    expect(
      buildTestScene(buildViewport(14), { markers: MARKERS }).symbols,
    ).toMatchObject([{ count: 2 }]);
  });

  test('puts a label on the left when a neighbor is on the right', () => {
    expect(
      buildTestScene(buildViewport(18), { markers: MARKERS }).labels,
    ).toMatchObject([
      { text: 'SP-01', anchor: 'end' },
      { text: 'SP-02', anchor: 'start' },
    ]);
  });

  test('puts a label on the left at the right edge of the screen', () => {
    const markers = [{ id: 'edge', name: 'SP-03', lat: 38.5, lon: -121.3991 }];

    expect(buildTestScene(buildViewport(18), { markers }).labels).toMatchObject(
      [{ text: 'SP-03', anchor: 'end' }],
    );
  });

  test.each([
    [{ lat: 38.501, lon: -121.4 }, '111 m away · 0° N'],
    [{ lat: 38.5, lon: -121.45 }, '4.4 km away · 270° W'],
    [CENTER, 'At your position'],
  ])('describes the course to %j', (destination, text) => {
    expect(describeCourse(CENTER, destination)).toBe(text);
  });
});

test('rounds the scale bars down to 1, 2 or 5', () => {
  expect(calculateScaleBars(0.5)).toEqual([
    { label: '50 m', width: 100 },
    { label: '100 ft', width: 60.96 },
  ]);
});

describe('imagery', () => {
  const LEVELS = [
    { z: 16, minX: 10600, maxX: 10700, minY: 25100, maxY: 25200 },
  ];

  test('enlarges its last level past that zoom', () => {
    expect(chooseImageryRange(LEVELS, buildViewport(21)).z).toBe(16);
  });

  test('draws nothing when its first level needs too many tiles', () => {
    expect(chooseImageryRange(LEVELS, buildViewport(9))).toBeNull();
  });
});
