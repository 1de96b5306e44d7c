import { createTestDevice } from '../../test/devices/createTestDevice';
import { buildMbtiles, PNG_BYTES } from '../../test/layerFixtures';
import { inspectImagery, readImageryTiles } from './ImageryController';

const PATH = 'temporary/aerial.mbtiles';

const createDeviceWithFile = async content => {
  const device = createTestDevice({});
  await device.files.writeBytes(PATH, content);
  return device;
};

test('returns a tile by its row from the north, as a data URI', async () => {
  const device = await createDeviceWithFile(
    await buildMbtiles([1, 2].map(y => ({ z: 3, x: 1, y, bytes: PNG_BYTES }))),
  );

  const tiles = await readImageryTiles(
    { device },
    { path: PATH, range: { z: 3, minX: 0, maxX: 7, minY: 2, maxY: 7 } },
  );

  expect(tiles).toEqual([
    { z: 3, x: 1, y: 2, uri: `data:image/png;base64,iVBORw${'A'.repeat(126)}` },
  ]);
});

test.each([
  ['It is not an MBTiles file.', async () => 'II*\0 a GeoTIFF'],
  ['It holds no tiles.', () => buildMbtiles([])],
  [
    'It holds vector tiles',
    () =>
      buildMbtiles([
        { z: 0, x: 0, y: 0, bytes: Uint8Array.from([0x1f, 0x8b, 8]) },
      ]),
  ],
  ['It is damaged', async () => (await buildMbtiles([])).slice(0, 200)],
])('rejects a file with "%s"', async (cause, buildContent) => {
  const device = await createDeviceWithFile(await buildContent());

  await expect(inspectImagery(device, PATH)).rejects.toThrow(cause);
});
