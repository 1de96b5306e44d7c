import fs from 'fs';
import { NativeModules } from 'react-native';
import { containsPosition } from '../Domain/Map/bounds';
import { projectPosition } from '../Domain/Map/camera';
import { createMarkerIndex } from '../Domain/Map/markerIndex';
import { buildScene } from '../Domain/Map/scene';
import { createMapAdapters } from './createMapAdapters';

const { baseTiles, openSqliteFile } = createMapAdapters();

describe('bundled base tiles', () => {
  test.each([
    ['Anchorage', 'AK', 61.22, -149.9],
    ['Sacramento', 'CA', 38.58, -121.49],
    ['Savannah', 'GA', 32.08, -81.1],
    ['San Juan', 'PR', 18.47, -66.11],
    ['Charlotte Amalie', 'VI', 18.34, -64.93],
    ['Asheville', 'NC', 35.6, -82.55],
    ['Wichita', 'KS', 37.69, -97.34],
    ['Honolulu', 'HI', 21.31, -157.86],
    ['Saipan', 'MP', 15.21, 145.75],
    ['Pago Pago', 'AS', -14.28, -170.7],
    ['Des Moines', 'IA', 41.6, -93.61],
    ['Bangor', 'ME', 44.8, -68.77],
    ['Missoula', 'MT', 46.87, -113.99],
  ])('show land and a label at %s, %s', (name, stateCode, lat, lon) => {
    const scene = buildScene(
      { ...projectPosition({ lat, lon }), zoom: 9, width: 400, height: 700 },
      { baseTiles, overlays: [], markerIndex: createMarkerIndex([]) },
    );

    expect(scene.baseDrawing.paths).toHaveProperty('land');
    expect(scene.labels.map(label => label.text)).toContain(name);
    expect(
      containsPosition(baseTiles.getStateBounds(stateCode), { lat, lon }),
    ).toBe(true);
  });

  test('take at most 5 MB', () => {
    expect(
      fs.statSync(require.resolve('./data/baseTiles.json')).size,
    ).toBeLessThanOrEqual(5e6);
  });
});

describe('openSqliteFile', () => {
  let openedOptions;

  beforeEach(() => {
    openedOptions = [];
    NativeModules.SQLite = {
      open: (options, onSuccess) => {
        openedOptions.push(options);
        setImmediate(onSuccess);
      },
    };
  });

  test('opens the file in place instead of copying it', async () => {
    await openSqliteFile('media/aerial.mbtiles');

    expect(openedOptions).toMatchObject([
      { assetFilename: 'media/aerial.mbtiles', readOnly: true },
    ]);
  });

  test('gives each reader of a file a connection of its own', async () => {
    await openSqliteFile('media/aerial.mbtiles');
    await openSqliteFile('media/aerial.mbtiles');

    expect(openedOptions).toHaveLength(2);
  });
});
