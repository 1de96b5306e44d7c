import { buildFlags, buildRectangle } from '../../../test/layerFixtures';
import { buildBoundary, formatBoundary, validateBoundary } from './boundary';

const FIELD = { label: 'Boundary' };
const [SOUTHWEST, SOUTHEAST, NORTHEAST, NORTHWEST] = buildRectangle(
  -121.4,
  38.5,
  -121.399,
  38.501,
);
const BOWTIE = [SOUTHWEST, NORTHEAST, SOUTHEAST, NORTHWEST];

const buildPolygon = positions =>
  buildBoundary('polygon', buildFlags(positions));

// The expected values are from GeographicLib's C implementation.
test.each([
  ['California', [-121.4, 38.5, -121.399, 38.501], 2.3927933, 1300.7751],
  ['arctic Alaska', [-156.8, 71.2, -156.7, 71.25], 4954.0729, 60187.012],
  [
    'Guam, 2 m wide,',
    [144.75, 13.45, 144.75002, 13.45002],
    0.0011841438,
    28.729704,
  ],
])(
  'measures a rectangle in %s within 0.001%',
  (_, bounds, areaAcres, lengthFt) => {
    const boundary = buildPolygon(buildRectangle(...bounds).slice(0, 4));

    expect(boundary.areaAcres / areaAcres).toBeCloseTo(1, 5);
    expect(boundary.lengthFt / lengthFt).toBeCloseTo(1, 5);
  },
);

test.each([
  ['walked clockwise', [SOUTHWEST, NORTHWEST, NORTHEAST, SOUTHEAST]],
  [
    'that ends on its first flag',
    [SOUTHWEST, SOUTHEAST, NORTHEAST, NORTHWEST, SOUTHWEST],
  ],
  [
    'with a flag recorded twice',
    [SOUTHWEST, SOUTHEAST, SOUTHEAST, NORTHEAST, NORTHWEST],
  ],
])('gives the same acreage for an area %s', (_, positions) => {
  expect(formatBoundary(buildPolygon(positions))).toBe('2.393 acres');
});

test('measures a line without a closing edge', () => {
  const line = buildBoundary(
    'line',
    buildFlags([SOUTHWEST, SOUTHEAST, NORTHEAST]),
  );

  expect(formatBoundary(line)).toBe('650.4 ft');
});

test('stores no acreage while two edges cross', () => {
  expect(buildPolygon(BOWTIE).areaAcres).toBeNull();
});

test.each([
  [
    'polygon',
    'An edge crosses another, so there is no acreage. Move or delete a flag.',
  ],
  ['line', 'The line crosses itself. Check the order of the flags.'],
])('warns when the edges of a %s cross', (shape, message) => {
  expect(
    validateBoundary(FIELD, buildBoundary(shape, buildFlags(BOWTIE))),
  ).toEqual([{ severity: 'warning', message }]);
});

test('blocks submission of an area with two distinct flags', () => {
  expect(
    validateBoundary(FIELD, buildPolygon([SOUTHWEST, SOUTHEAST, SOUTHWEST])),
  ).toMatchObject([
    {
      severity: 'error',
      message: 'Boundary needs at least 3 flags in different positions',
    },
  ]);
});

test('leaves the field unanswered without flags', () => {
  expect(buildPolygon([])).toBeNull();
});
