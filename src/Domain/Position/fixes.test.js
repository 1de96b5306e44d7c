import {
  averageFixes,
  calculateFixAge,
  createFix,
  formatAccuracy,
  isAccuracyPoor,
} from './fixes';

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
