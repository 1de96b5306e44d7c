import { createFakeArcGis } from '../../test/createFakeArcGis';
import { createTestOrg } from '../../test/createTestOrg';
import {
  createHttpAdapter,
  HttpError,
} from '../../test/fakeServer/httpAdapter';
import {
  buildArchive,
  buildFeature,
  buildGeoJson,
  buildMbtiles,
  SAMPLE_KML,
} from '../../test/layerFixtures';
import { createId } from '../Utils/ids';
import { readImageryTiles } from './ImageryController';
import {
  createLayer,
  importLayer,
  pickLayerFile,
} from './LayerImportController';
import {
  listLayers,
  openLayer,
  setLayerVisibility,
} from './MapLayerController';
import {
  downloadForOffline,
  getMediaPath,
  listMissingMedia,
} from './MediaController';
import { syncRecords } from './SyncController';
import { processUploads } from './UploadController';

const HOST = 'https://gis.example.com';
const FILE_URL = `${HOST}/Study_area.geojson`;
const SERVICE_URL = `${HOST}/rest/services/County/FeatureServer`;
const GATE = buildFeature('Point', [-121.4, 38.5]);
const VISIBLE_BOUNDS = [-121.5, 38.4, -121.2, 38.6];
const PNG_BYTES = Uint8Array.from([
  0x89,
  0x50,
  0x4e,
  0x47,
  ...Array(95).fill(0),
]);

let org;
let session;
let requests;

/** Answers the requests to HOST with handleRequest, and records them. */
const serveLayer = handleRequest => {
  const { httpAdapter } = session.device;
  const layerAdapter = createHttpAdapter(request => {
    requests.push(request);
    return handleRequest(request);
  });
  session.device.httpAdapter = config =>
    config.url.startsWith(HOST) ? layerAdapter(config) : httpAdapter(config);
};

/** Imports layer and returns it as it is then stored. */
const runImport = async (
  layer,
  { file, signal = new AbortController().signal, onProgress = () => {} } = {},
) => {
  await importLayer(
    session,
    { layer, file, visibleBounds: VISIBLE_BOUNDS },
    { signal, onProgress },
  );
  return (await listLayers(session, org.project.id)).find(
    ({ id }) => id === layer.id,
  );
};

const addLayer = async (fields, options) => {
  const layer = await createLayer(session, {
    id: createId(),
    projectId: org.project.id,
    kind: 'layer',
    color: '#C8611A',
    ...fields,
  });
  return runImport(layer, { file: fields.file, ...options });
};

const importFile = async (name, content, kind = 'layer') => {
  session.device.documentPicker.nextFile = { name, content };
  return addLayer({ kind, file: await pickLayerFile(session, kind) });
};

const importArcGis = (options, url = `${SERVICE_URL}/0`) => {
  serveLayer(createFakeArcGis(options));
  return addLayer({ url });
};

const readFeatures = async (readerSession, layer) =>
  JSON.parse(
    await readerSession.device.files.readText(
      await getMediaPath(readerSession, layer),
    ),
  ).features;

beforeEach(async () => {
  org = createTestOrg();
  session = await org.createSession(org.technician);
  requests = [];
});

describe('a link', () => {
  test('becomes a ready layer named after its file', async () => {
    serveLayer(() => GATE);

    expect(await addLayer({ url: FILE_URL })).toMatchObject({
      name: 'Study area',
      status: 'ready',
      featureCount: 1,
    });
  });

  test('is requested without the access token', async () => {
    serveLayer(() => GATE);

    await addLayer({ url: FILE_URL });

    expect(requests.map(request => request.token)).toEqual([undefined]);
  });

  test.each([
    ['gis.example.com/a.geojson', '/a.geojson'],
    ['HTTPS://GIS.example.com/Study area.geojson#map', '/Study%20area.geojson'],
  ])('typed as %s requests %s', async (url, path) => {
    serveLayer(() => GATE);

    await addLayer({ url });

    expect(requests.map(request => request.path)).toEqual([path]);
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
    serveLayer(() => {
      throw new HttpError(404, 'Not found');
    });

    expect(await addLayer({ url })).toMatchObject({
      status: 'failed',
      message: 'Layer could not be read',
      properties: { cause },
    });
  });

  test('keeps the earlier copy when a refresh gets an ArcGIS error body with HTTP 200', async () => {
    serveLayer(() => GATE);
    const layer = await addLayer({ url: FILE_URL });
    serveLayer(() => ({
      error: { code: 499, message: 'Token Required', details: [] },
    }));

    const refreshed = await runImport(layer);

    expect(refreshed).toMatchObject({
      message: 'Layer could not be read',
      properties: { cause: 'The server answered: Token Required (error 499).' },
    });
    expect(await readFeatures(session, refreshed)).toEqual([GATE]);
  });

  test('is marked partial when its GeoJSON has exceededTransferLimit', async () => {
    serveLayer(() => ({
      type: 'FeatureCollection',
      features: [GATE],
      exceededTransferLimit: true,
    }));

    expect((await addLayer({ url: FILE_URL })).properties.isPartial).toBe(true);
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
    serveLayer(() => GATE);

    await addLayer({ url: FILE_URL }, cancelOnProgress());

    expect(await listLayers(session, org.project.id)).toEqual([]);
  });

  test('leaves a refreshed layer as it was', async () => {
    serveLayer(() => GATE);
    const layer = await addLayer({ url: FILE_URL });

    expect(await runImport(layer, cancelOnProgress())).toEqual(layer);
  });

  test('requests no further ArcGIS page', async () => {
    serveLayer(createFakeArcGis({ featureCount: 4186 }));

    await addLayer({ url: `${SERVICE_URL}/0` }, cancelOnProgress());

    expect(requests.filter(request => request.params.outFields)).toHaveLength(
      1,
    );
  });
});

describe('an ArcGIS layer', () => {
  test.each([
    ['sends 2,000 a page', {}],
    ['offers no GeoJSON', { supportsGeoJson: false }],
    ['cannot page', { supportsPaging: false }],
    ['ignores resultOffset', { ignoresOffset: true }],
  ])('has all 4,186 features when the server %s', async (_, options) => {
    const layer = await importArcGis({ featureCount: 4186, ...options });

    const ids = (await readFeatures(session, layer)).map(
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

  test('keeps the filter and the token of a query link', async () => {
    await importArcGis(
      { featureCount: 1 },
      `${SERVICE_URL}/0/query?where=ACRES+%3E+5&token=abc&f=geojson`,
    );

    expect(requests.at(-1).params).toMatchObject({
      where: 'ACRES > 5',
      token: 'abc',
      outSR: 4326,
    });
  });

  test('is found from the link of a service that has no other', async () => {
    expect(
      (await importArcGis({ featureCount: 3 }, SERVICE_URL)).featureCount,
    ).toBe(3);
  });

  test('must be chosen when the service has several', async () => {
    const layer = await importArcGis(
      { featureCount: 3, layerNames: ['Parcels', 'Roads'] },
      SERVICE_URL,
    );

    expect(layer.properties.cause).toContain('/0 for Parcels, /1 for Roads');
  });
});

describe('a file', () => {
  test.each([
    [
      'comment.kml',
      SAMPLE_KML.replace(
        '<Folder>',
        '<Folder><!-- <Placemark></Placemark> -->',
      ),
    ],
    [
      'undeclared-prefix.kml',
      SAMPLE_KML.replace('<Document>', '<Document xsi:schemaLocation="a">'),
    ],
    [
      'extension.kml',
      SAMPLE_KML.replace('<kml', '<kml xmlns:gx="urn:gx"').replace(
        '<Point>',
        '<Point><gx:drawOrder>1</gx:drawOrder>',
      ),
    ],
    ['gate.kml', `\uFEFF${SAMPLE_KML}`],
    [
      'gate.KMZ',
      buildArchive({ 'files/doc.kml': SAMPLE_KML, '__MACOSX/._doc.kml': '\0' }),
    ],
  ])('%s gives its placemarks without their style', async (name, content) => {
    const layer = await importFile(name, content);

    expect(await readFeatures(session, layer)).toEqual([
      { ...GATE, properties: { name: 'Kāneʻohe gate' } },
    ]);
  });

  test.each([
    [
      'tags.kml',
      SAMPLE_KML.replace('</Point>', ''),
      'Its KML is damaged or cut short.',
    ],
    ['cut.kml', SAMPLE_KML.slice(0, 200), 'Its KML is damaged or cut short.'],
    [
      'cut.kmz',
      buildArchive({ 'doc.kml': SAMPLE_KML }).slice(0, 100),
      'The archive is damaged or cut short.',
    ],
    ['parcels.zip', buildArchive({ 'parcels.shp': '' }), 'It holds no KML.'],
    [
      'empty.geojson',
      buildGeoJson([]),
      'It has no points, lines or areas to draw.',
    ],
  ])('%s fails with its cause', async (name, content, cause) => {
    expect((await importFile(name, content)).properties.cause).toContain(cause);
  });
});

describe('imagery', () => {
  test('returns a tile by its row from the north, as a data URI', async () => {
    const tiles = [1, 2].map(y => ({ z: 3, x: 1, y, bytes: PNG_BYTES }));
    const layer = await importFile(
      'aerial.mbtiles',
      await buildMbtiles(tiles),
      'imagery',
    );
    const { path } = await openLayer(session, layer);

    const result = await readImageryTiles(session, {
      path,
      range: { z: 3, minX: 0, maxX: 7, minY: 2, maxY: 7 },
    });

    expect(result).toEqual([
      {
        z: 3,
        x: 1,
        y: 2,
        uri: `data:image/png;base64,iVBORw${'A'.repeat(126)}`,
      },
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
  ])('fails with "%s"', async (cause, buildContent) => {
    const layer = await importFile(
      'aerial.mbtiles',
      await buildContent(),
      'imagery',
    );

    expect(layer.properties.cause).toContain(cause);
  });
});

describe('another member', () => {
  const shareLayers = async () => {
    await syncRecords(session);
    await processUploads(session);
    return org.createSession(org.manager);
  };

  test('reads a layer offline after Download for offline', async () => {
    await importFile('gate.geojson', buildGeoJson([GATE]));
    const managerSession = await shareLayers();
    const [layer] = await listMissingMedia(managerSession, org.project.id);

    await downloadForOffline(managerSession, layer);
    managerSession.device.network.setOnline(false);

    expect(await readFeatures(managerSession, layer)).toEqual([GATE]);
  });

  test('still sees a layer that its author hid', async () => {
    const { id } = await importFile('gate.geojson', buildGeoJson([GATE]));
    await setLayerVisibility(session, { id, isVisible: false });

    const layers = await listLayers(await shareLayers(), org.project.id);

    expect(layers.map(layer => layer.isVisible)).toEqual([true]);
  });
});
