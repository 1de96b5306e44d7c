import {
  formatCoordinates,
  parseCoordinate,
  splitCoordinatePair,
} from './coordinates';
import {
  averageFixes,
  calculateFixAge,
  createFix,
  formatAccuracy,
  isAccuracyPoor,
} from './fixes';
import { checkDistanceFromState } from './plausibility';
import { getPhotoPosition } from './status';

const NOW = Date.parse('2026-06-30T17:00:00Z');
const HOUR_MS = 3600000;

const buildFix = (reading, options) =>
  createFix(
    {
      lat: 38.5,
      lon: -121.4,
      accuracyM: 2,
      altitudeM: null,
      timestamp: NOW,
      isFromReceiver: false,
      ...reading,
    },
    {
      receivedAt: NOW,
      gnssSource: 'device',
      gnssDatum: 'NAD83(2011)',
      ...options,
    },
  );

describe('parseCoordinate', () => {
  test.each([
    '-121.4',
    '−121.4',
    '121.4 W',
    '121°24\'00"W',
    '121° 24’ 00” w',
    '121º24′W',
    'W121 24.0',
    '121:24:00 West',
    '121-24-00W',
    '-121 24 0',
    ' -121,4 ',
    '-121,400',
    '-121.4° W',
  ])('reads the longitude %s as -121.4', text => {
    expect(parseCoordinate(text, 'lon')).toEqual({ value: -121.4 });
  });

  test.each([
    ['0', 0],
    ['-0 30', -0.5],
    ['14.3 S', -14.3],
    ['38.50000001', 38.50000001],
  ])('reads the latitude %s', (text, value) => {
    expect(parseCoordinate(text, 'lat')).toEqual({ value });
  });

  test.each([
    ['', 'Latitude is required'],
    ['-121.4', 'Latitude must be between -90 and 90'],
    ['38.5 W', 'Latitude is N or S, not W'],
    ['-38.5 N', '- and N disagree. Remove one'],
    ['38 60 00', 'Minutes and seconds must be under 60'],
  ])('refuses the latitude "%s"', (text, error) => {
    expect(parseCoordinate(text, 'lat')).toEqual({ error });
  });

  test.each(['38.5 30', '38..5', '38.5-', '38d 30m 0s', '1e1', 'N 38 S', '.'])(
    'does not guess at "%s"',
    text => {
      expect(parseCoordinate(text, 'lat').error).toMatch(/^Type decimal/);
    },
  );
});

test.each([
  ['38.5, -121.4', { lat: '38.5', lon: '-121.4' }],
  ['38°30\'00"N 121°24\'00"W', { lat: '38°30\'00"N', lon: '121°24\'00"W' }],
  ['38,5', null],
  ['38 30 00', null],
])('splitCoordinatePair(%s)', (text, expected) => {
  expect(splitCoordinatePair(text)).toEqual(expected);
});

test.each([
  ['external', '38.50000001, −121.40000001'],
  ['device', '38.500000, −121.400000'],
])('formats the coordinates of the source %s', (source, expected) => {
  expect(
    formatCoordinates({ lat: 38.50000001, lon: -121.40000001, source }),
  ).toBe(expected);
});

test.each([
  [0.02, '±0.02 m'],
  [4.80000019, '±4.8 m'],
  [1414.2, '±1,414 m'],
  [null, 'Accuracy unknown'],
])('formats the accuracy %s', (accuracyM, expected) => {
  expect(formatAccuracy(accuracyM)).toBe(expected);
});

test.each([
  [5, false],
  [5.1, true],
])('isAccuracyPoor at %d m is %s', (accuracyM, expected) => {
  expect(isAccuracyPoor({ accuracyM })).toBe(expected);
});

describe('checkDistanceFromState', () => {
  test.each([
    ['CA', 38.5, -121.4],
    ['CA', 42.3, -122],
    ['AK', 52.9, 173.2],
    ['GU', 13.4, 144.8],
  ])('accepts a point of a %s project at %d, %d', (state, lat, lon) => {
    expect(checkDistanceFromState({ lat, lon }, state)).toBeNull();
  });

  test.each([
    [121.4, -121.4],
    [-12.14, null],
  ])('warns of longitude %d in California', (lon, suggestedLon) => {
    expect(checkDistanceFromState({ lat: 38.5, lon }, 'CA')).toEqual({
      message: expect.stringContaining('far from the project'),
      suggestedLon,
    });
  });
});

test.each([
  [true, 'device', 'external', 'NAD83(2011)'],
  [false, 'external', 'device', 'WGS84'],
  [null, 'external', 'external', 'NAD83(2011)'],
  [null, 'device', 'device', 'WGS84'],
])(
  'isFromReceiver %s with the setting %s gives the source %s in %s',
  (isFromReceiver, gnssSource, source, datum) => {
    expect(buildFix({ isFromReceiver }, { gnssSource })).toMatchObject({
      source,
      datum,
    });
  },
);

describe('calculateFixAge', () => {
  const previousFix = buildFix({ timestamp: NOW - HOUR_MS - 1000 });

  test('is 0 for live fixes when the phone clock is an hour fast', () => {
    const receivedAt = NOW + 1000;
    const fix = buildFix(
      { timestamp: NOW - HOUR_MS },
      { previousFix, receivedAt },
    );

    expect(calculateFixAge(fix, receivedAt)).toBe(0);
  });

  test('is the true age for cached fixes that arrive together', () => {
    const fix = buildFix({ timestamp: NOW - HOUR_MS }, { previousFix });

    expect(calculateFixAge(fix, NOW)).toBe(HOUR_MS);
  });
});

describe('averageFixes', () => {
  test('weights each fix by its inverse variance', () => {
    const fixes = [
      buildFix({ lat: 38, accuracyM: 1 }),
      buildFix({ lat: 38.00005, accuracyM: 2 }),
    ];

    expect(averageFixes(fixes)).toMatchObject({
      lat: 38.00001,
      accuracyM: 1.2,
      fixCount: 2,
    });
  });

  test('reports no accuracy if any fix has none', () => {
    const fixes = [
      buildFix({ lat: 38, accuracyM: null }),
      buildFix({ lat: 38.00002 }),
    ];

    expect(averageFixes(fixes)).toMatchObject({
      lat: 38.00001,
      accuracyM: null,
    });
  });

  test('averages across the antimeridian', () => {
    const fixes = [buildFix({ lon: 179.99999 }), buildFix({ lon: -179.99997 })];

    expect(averageFixes(fixes).lon).toBe(-179.99999);
  });
});

test.each([
  ['stale', { fix: buildFix(), isStale: true }],
  ['1,400 m', { fix: buildFix({ accuracyM: 1400 }), isStale: false }],
])('gives a photo no position from a %s fix', (_, gnss) => {
  expect(getPhotoPosition(gnss)).toBeNull();
});
