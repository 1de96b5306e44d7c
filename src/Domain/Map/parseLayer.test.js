import {
  buildFeature,
  buildGeoJson,
  buildRectangle,
} from '../../../test/layerFixtures';
import { parseLayer } from './parseLayer';

const MERCATOR_POSITION = [-13514186.18, 4650301.84];
const GATE = buildFeature('Point', [-121.4, 38.5]);

const convertText = text => parseLayer(text).features;

const buildPointText = (position, crsName) =>
  buildGeoJson([buildFeature('Point', position)], {
    crs: crsName && { properties: { name: crsName } },
  });

test.each([
  ['urn:ogc:def:crs:EPSG::3857', MERCATOR_POSITION],
  ['EPSG:102100', MERCATOR_POSITION],
  ['EPSG:32610', [639520.72, 4262506.31]],
  ['EPSG:26910', [639520.72, 4262506.31]],
  ['EPSG:2226', [6733377.347, 1944477.959]],
  ['urn:ogc:def:crs:OGC:1.3:CRS84', [-121.4, 38.5]],
  ['EPSG:4269', [-121.4, 38.5]],
])('converts a point in %s to 38.5, -121.4', (crsName, position) => {
  expect(convertText(buildPointText(position, crsName))).toEqual([GATE]);
});

test.each([
  ['a byte-order mark', `\uFEFF${buildGeoJson([GATE])}\r\n`],
  ['a single feature', JSON.stringify(GATE)],
  ['a bare geometry', JSON.stringify(GATE.geometry)],
  ['null properties', buildGeoJson([{ ...GATE, properties: null }])],
  ['a position with Z', buildPointText([-121.4, 38.5, 12])],
  ['coordinates as strings', buildPointText(['-121.4', '38.5'])],
])('reads %s', (_, text) => {
  expect(convertText(text)).toEqual([GATE]);
});

test('keeps the hole of a MultiPolygon', () => {
  const pond = buildFeature('MultiPolygon', [
    [buildRectangle(0, 0, 3, 3), buildRectangle(1, 1, 2, 2)],
  ]);

  expect(convertText(buildGeoJson([pond]))).toEqual([pond]);
});

test('closes an open ring', () => {
  const ring = buildRectangle(0, 0, 1, 1);

  const features = convertText(
    buildGeoJson([buildFeature('Polygon', [ring.slice(0, -1)])]),
  );

  expect(features[0].geometry.coordinates).toEqual([ring]);
});

test.each([
  ['null', null],
  ['a null geometry', { type: 'Feature', geometry: null }],
  ['a point of nulls', buildFeature('Point', [null, null])],
  ['a point of empty strings', buildFeature('Point', ['', ''])],
  ['a line of one vertex', buildFeature('LineString', [[0, 0]])],
  ['an unknown type', buildFeature('constructor', [0, 0])],
])('skips %s', (_, feature) => {
  expect(convertText(buildGeoJson([GATE, feature]))).toEqual([GATE]);
});

test.each([
  ['are not longitude and latitude', buildPointText(MERCATOR_POSITION)],
  ['Longitude must come first', buildPointText([38.5, -121.4])],
  [
    'EPSG:26710 is not supported',
    buildPointText([639500, 4262500], 'EPSG:26710'),
  ],
  [
    'do not fit the declared coordinate system',
    buildPointText([-121.4, 38.5], 'EPSG:3857'),
  ],
  ['It is a web page', '<!DOCTYPE html><html></html>'],
  ['damaged or cut short', buildGeoJson([GATE]).slice(0, 50)],
  ['It is empty', ' '],
  ['It is JSON, but not GeoJSON', 'null'],
  ['It is Esri JSON', '{"geometryType":"esriGeometryPoint","features":[]}'],
  ['the limit is 100,000', buildGeoJson(Array(100001).fill(null))],
])('throws "%s"', (cause, text) => {
  expect(() => convertText(text)).toThrow(cause);
});

test('counts a feature without a geometry as skipped', () => {
  const text = buildGeoJson([GATE, { type: 'Feature', geometry: null }]);

  expect(parseLayer(text).skippedCount).toBe(1);
});
