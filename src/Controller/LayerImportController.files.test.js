import {
  createLayerFixture,
  readFeatures,
} from '../../test/createLayerFixture';
import {
  buildArchive,
  buildFeature,
  buildGeoJson,
  buildMbtiles,
  PNG_BYTES,
  SAMPLE_KML,
} from '../../test/layerFixtures';
import { listLayers, setLayerVisibility } from './MapLayerController';
import { downloadForOffline, listMissingMedia } from './MediaController';
import { syncRecords } from './SyncController';
import { processUploads } from './UploadController';

const GATE = buildFeature('Point', [-121.4, 38.5]);
const KML_POINT = '<Point><coordinates>-121.4,38.5</coordinates></Point>';

let fixture;

beforeEach(async () => {
  fixture = await createLayerFixture();
});

describe('a file', () => {
  test('counts a feature without a geometry as skipped', async () => {
    const content = buildGeoJson([GATE, { type: 'Feature', geometry: null }]);

    expect(await fixture.importFile('gate.geojson', content)).toMatchObject({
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
    const layer = await fixture.importFile(name, content);

    expect(await readFeatures(fixture.session, layer)).toEqual([
      { ...GATE, properties: { name: 'Kāneʻohe gate' } },
    ]);
  });

  const importPlacemarks = async (...contents) => {
    const placemarks = contents.map(text => `<Placemark>${text}</Placemark>`);
    const layer = await fixture.importFile(
      'site.kml',
      `<kml>${placemarks.join('')}</kml>`,
    );
    return readFeatures(fixture.session, layer);
  };

  test('reads KML coordinates that have spaces around their commas', async () => {
    const [{ geometry }] = await importPlacemarks(
      '<LineString><coordinates>1,2,0 3, 4,0\n5 , 6</coordinates></LineString>',
    );

    expect(geometry.coordinates).toEqual([
      [1, 2],
      [3, 4],
      [5, 6],
    ]);
  });

  test('keeps KML data that has the name of a style', async () => {
    const [{ properties }] = await importPlacemarks(
      `<visibility>1</visibility>${KML_POINT}
       <ExtendedData>
         <Data name="visibility"><value>Poor</value></Data>
         <Data name="fill"><value>Gravel</value></Data>
       </ExtendedData>`,
    );

    expect(properties).toEqual({ Visibility: 'Poor', fill: 'Gravel' });
  });

  test('does not start a KML comment inside CDATA', async () => {
    const features = await importPlacemarks(
      `<name><![CDATA[<!-- West]]></name>${KML_POINT}`,
      `<name><![CDATA[East -->]]></name>${KML_POINT}`,
    );

    expect(features.map(({ properties }) => properties.name)).toEqual([
      '<!-- West',
      'East -->',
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
    expect(
      (await fixture.importFile(name, content)).properties.cause,
    ).toContain(cause);
  });
});

test('imagery becomes ready with the bounds of its tiles', async () => {
  const content = await buildMbtiles([{ z: 2, x: 0, y: 1, bytes: PNG_BYTES }]);

  expect(
    await fixture.importFile('aerial.mbtiles', content, 'imagery'),
  ).toMatchObject({
    status: 'ready',
    properties: { bounds: [-180, 0, -90, expect.closeTo(66.51)] },
  });
});

describe('another member', () => {
  const shareLayers = async () => {
    await syncRecords(fixture.session);
    await processUploads(fixture.session);
    return fixture.org.createSession(fixture.org.manager);
  };

  test('reads a layer offline after Download for offline', async () => {
    await fixture.importFile('gate.geojson', buildGeoJson([GATE]));
    const managerSession = await shareLayers();
    const [layer] = await listMissingMedia(
      managerSession,
      fixture.org.project.id,
    );

    await downloadForOffline(managerSession, layer);
    managerSession.device.network.setOnline(false);

    expect(await readFeatures(managerSession, layer)).toEqual([GATE]);
  });

  test('still sees a layer that its author hid', async () => {
    const { id } = await fixture.importFile(
      'gate.geojson',
      buildGeoJson([GATE]),
    );
    await setLayerVisibility(fixture.session, { id, isVisible: false });

    const layers = await listLayers(
      await shareLayers(),
      fixture.org.project.id,
    );

    expect(layers.map(layer => layer.isVisible)).toEqual([true]);
  });
});
