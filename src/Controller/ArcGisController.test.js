import { createFakeArcGis } from '../../test/createFakeArcGis';
import {
  createHttpAdapter,
  HttpError,
} from '../../test/fakeServer/httpAdapter';
import { parseLayerUrl } from '../Domain/Map/layerUrl';
import { downloadArcGisLayer } from './ArcGisController';

const SERVICE_URL = 'https://gis.example.com/rest/services/County/MapServer';

const downloadLayer = (
  url,
  handleRequest,
  visibleBounds = [-122, 38, -121.999, 39],
) =>
  downloadArcGisLayer(
    { httpAdapter: createHttpAdapter(handleRequest) },
    parseLayerUrl(url).arcGis,
    {
      visibleBounds,
      signal: new AbortController().signal,
      onProgress: () => {},
    },
  );

test.each(['where', 'WHERE'])(
  'keeps the %s and the token of a query link',
  async filterName => {
    const handleRequest = jest.fn(createFakeArcGis({ featureCount: 1 }));

    await downloadLayer(
      `${SERVICE_URL}/0/query?${filterName}=ACRES+%3E+5&token=abc&f=geojson`,
      handleRequest,
    );

    expect(handleRequest.mock.lastCall[0].params).toMatchObject({
      where: 'ACRES > 5',
      token: 'abc',
      outSR: 4326,
    });
  },
);

test('takes the only layer of a service', async () => {
  const source = await downloadLayer(
    SERVICE_URL,
    createFakeArcGis({ featureCount: 3 }),
  );

  expect(source.sourceFeatures).toHaveLength(3);
});

test('names the layers of a service that has several', async () => {
  const service = createFakeArcGis({
    featureCount: 3,
    layerNames: ['Parcels', 'Roads'],
  });

  await expect(downloadLayer(SERVICE_URL, service)).rejects.toThrow(
    '/0 for Parcels, /1 for Roads',
  );
});

test('bounds a layer whose server cannot count all of it', async () => {
  const service = createFakeArcGis({ featureCount: 30 });

  const source = await downloadLayer(`${SERVICE_URL}/0`, request => {
    if (request.params.returnCountOnly && !request.params.geometry) {
      throw new HttpError(504, 'Gateway timeout');
    }
    return service(request);
  });

  expect(source.sourceFeatures).toHaveLength(10);
});

test.each([
  ['no features in the visible area', [0, 0, 1, 1]],
  ['the limit is 100,000. Zoom the map in', [-180, -80, 180, 80]],
])('fails a large layer with "%s"', async (cause, visibleBounds) => {
  const service = createFakeArcGis({ featureCount: 100001 });

  await expect(
    downloadLayer(`${SERVICE_URL}/0`, service, visibleBounds),
  ).rejects.toThrow(cause);
});
