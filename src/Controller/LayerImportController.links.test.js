import { createFakeArcGis } from '../../test/createFakeArcGis';
import {
  createLayerFixture,
  LAYER_HOST,
  readFeatures,
  VISIBLE_BOUNDS,
} from '../../test/createLayerFixture';
import { HttpError } from '../../test/fakeServer/httpAdapter';
import { buildFeature } from '../../test/layerFixtures';
import { listLayers } from './MapLayerController';

const FILE_URL = `${LAYER_HOST}/Study_area.geojson`;
const ARCGIS_URL = `${LAYER_HOST}/rest/services/County/FeatureServer/0`;
const GATE = buildFeature('Point', [-121.4, 38.5]);

let fixture;

beforeEach(async () => {
  fixture = await createLayerFixture();
});

describe('a link', () => {
  test('becomes a ready layer named after its file', async () => {
    fixture.serveLayer(() => GATE);

    expect(await fixture.addLayer({ url: FILE_URL })).toMatchObject({
      name: 'Study area',
      status: 'ready',
      featureCount: 1,
    });
  });

  test('is requested without the access token', async () => {
    fixture.serveLayer(() => GATE);

    await fixture.addLayer({ url: FILE_URL });

    expect(fixture.requests.map(request => request.token)).toEqual([undefined]);
  });

  test.each([
    ['gis.example.com/a.geojson', '/a.geojson'],
    ['HTTPS://GIS.example.com/Study area.geojson#map', '/Study%20area.geojson'],
  ])('typed as %s requests %s', async (url, path) => {
    fixture.serveLayer(() => GATE);

    await fixture.addLayer({ url });

    expect(fixture.requests.map(request => request.path)).toEqual([path]);
  });

  test.each([
    [
      'not a url',
      'The link is not a web address. It should start with https://.',
    ],
    [
      'file:///layer.geojson',
      'The link is not a web address. It should start with https://.',
    ],
    [FILE_URL, 'gis.example.com has nothing at this link (error 404).'],
  ])('%s fails with its cause', async (url, cause) => {
    fixture.serveLayer(() => {
      throw new HttpError(404, 'Not found');
    });

    expect(await fixture.addLayer({ url })).toMatchObject({
      status: 'failed',
      message: 'Layer could not be read',
      properties: { cause },
    });
  });

  test('keeps the earlier copy when a refresh gets an ArcGIS error body with HTTP 200', async () => {
    fixture.serveLayer(() => GATE);
    const layer = await fixture.addLayer({ url: FILE_URL });
    fixture.serveLayer(() => ({
      error: { code: 499, message: 'Token Required', details: [] },
    }));

    const refreshed = await fixture.runImport(layer);

    expect(refreshed).toMatchObject({
      message: 'Layer could not be read',
      properties: { cause: 'The server answered: Token Required (error 499).' },
    });
    expect(await readFeatures(fixture.session, refreshed)).toEqual([GATE]);
  });

  test('is marked partial when its GeoJSON has exceededTransferLimit', async () => {
    fixture.serveLayer(() => ({
      type: 'FeatureCollection',
      features: [GATE],
      exceededTransferLimit: true,
    }));

    expect(
      (await fixture.addLayer({ url: FILE_URL })).properties.isPartial,
    ).toBe(true);
  });
});

describe('canceling', () => {
  const cancelOnProgress = () => {
    const abortController = new AbortController();
    return {
      signal: abortController.signal,
      onProgress: () => abortController.abort(),
    };
  };

  test('removes a new layer', async () => {
    fixture.serveLayer(() => GATE);

    await fixture.addLayer({ url: FILE_URL }, cancelOnProgress());

    expect(await listLayers(fixture.session, fixture.org.project.id)).toEqual(
      [],
    );
  });

  test('leaves a refreshed layer as it was', async () => {
    fixture.serveLayer(() => GATE);
    const layer = await fixture.addLayer({ url: FILE_URL });

    expect(await fixture.runImport(layer, cancelOnProgress())).toEqual(layer);
  });

  test('requests no further ArcGIS page', async () => {
    fixture.serveLayer(createFakeArcGis({ featureCount: 4186 }));

    await fixture.addLayer({ url: ARCGIS_URL }, cancelOnProgress());

    expect(
      fixture.requests.filter(request => request.params.outFields),
    ).toHaveLength(1);
  });
});

describe('an ArcGIS layer', () => {
  const importArcGis = options => {
    fixture.serveLayer(createFakeArcGis(options));
    return fixture.addLayer({ url: ARCGIS_URL });
  };

  test.each([
    ['sends 2,000 a page', {}],
    ['offers no GeoJSON', { supportsGeoJson: false }],
    ['cannot page', { supportsPaging: false }],
    ['ignores resultOffset', { ignoresOffset: true }],
  ])('has all 4,186 features when the server %s', async (_, options) => {
    const layer = await importArcGis({ featureCount: 4186, ...options });

    const ids = (await readFeatures(fixture.session, layer)).map(
      feature => feature.properties.OBJECTID,
    );
    expect(layer).toMatchObject({
      name: 'Parcels',
      status: 'ready',
      featureCount: 4186,
    });
    expect(new Set(ids).size).toBe(4186);
  });

  test('fails when the server sends only its first page', async () => {
    const layer = await importArcGis({
      featureCount: 4186,
      ignoresOffset: true,
      ignoresObjectIds: true,
    });

    expect(layer).toMatchObject({
      status: 'failed',
      properties: {
        cause: 'The server sent only 2,000 of its 4,186 features.',
      },
    });
  });

  test.each([false, true])(
    'is bounded to the visible area when large, with filtersAfterPaging %s',
    async filtersAfterPaging => {
      const layer = await importArcGis({
        featureCount: 12000,
        filtersAfterPaging,
        ignoresObjectIds: true,
      });

      expect(layer).toMatchObject({
        status: 'ready',
        featureCount: 3000,
        properties: { area: VISIBLE_BOUNDS },
      });
    },
  );
});
