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
  PNG_BYTES,
  SAMPLE_KML,
} from '../../test/layerFixtures';
import { createId } from '../Utils/ids';
import {
  createLayer,
  importLayer,
  pickLayerFile,
} from './LayerImportController';
import { listLayers, setLayerVisibility } from './MapLayerController';
import {
  downloadForOffline,
  getMediaPath,
  listMissingMedia,
} from './MediaController';
import { syncRecords } from './SyncController';
import { processUploads } from './UploadController';

const HOST = 'https://gis.example.com';
const FILE_URL = `${HOST}/Study_area.geojson`;
const ARCGIS_URL = `${HOST}/rest/services/County/FeatureServer/0`;
const GATE = buildFeature('Point', [-121.4, 38.5]);
const VISIBLE_BOUNDS = [-121.5, 38.4, -121.2, 38.6];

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

const importArcGis = options => {
  serveLayer(createFakeArcGis(options));
  return addLayer({ url: ARCGIS_URL });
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

    await addLayer({ url: ARCGIS_URL }, cancelOnProgress());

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
});

describe('a file', () => {
  test('counts a feature without a geometry as skipped', async () => {
    const content = buildGeoJson([GATE, { type: 'Feature', geometry: null }]);

    expect(await importFile('gate.geojson', content)).toMatchObject({
      featureCount: 1,
      properties: { skippedCount: 1 },
    });
  });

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

test('imagery becomes ready with the bounds of its tiles', async () => {
  const content = await buildMbtiles([{ z: 2, x: 0, y: 1, bytes: PNG_BYTES }]);

  expect(await importFile('aerial.mbtiles', content, 'imagery')).toMatchObject({
    status: 'ready',
    properties: { bounds: [-180, 0, -90, expect.closeTo(66.51)] },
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
