import {
  calculateCramAquaticAreaRating,
  calculateCramBufferPercentRating,
  calculateCramBufferWidthRating,
  calculateCramStreamCorridorRating,
} from './cramLandscape';

test.each([
  [[99], [9, 9, 95], false, 'A'],
  [[33.3, 33.3, 33.4], [], false, 'B'],
  [[100], [200], false, 'C'],
  [[], [120, 81], false, 'D'],
  [[101], [], true, 'D'],
  [[null], [], false, null],
])(
  'rates the corridor %j, %j with isOneSided %s as %s',
  (upstreamLengthsM, downstreamLengthsM, isOneSided, expected) => {
    expect(
      calculateCramStreamCorridorRating({
        upstreamLengthsM,
        downstreamLengthsM,
        isOneSided,
      }).rating,
    ).toBe(expected);
  },
);

test.each([
  ['estuarineSaline', [75, 76, 75, 76], 'A'],
  ['estuarineNonSaline', [50, 50, 50, 51], 'C'],
  ['depressional', [31, 31, 31, 31], 'B'],
  ['depressional', [90, 90, 90, undefined], null],
])(
  'rates the aquatic area of %s lines %j as %s',
  (wetlandType, transectPcts, expected) => {
    expect(
      calculateCramAquaticAreaRating({ wetlandType, transectPcts }).rating,
    ).toBe(expected);
  },
);

test.each([
  [74.5, 'A'],
  [50, 'B'],
  [25, 'C'],
  [24.4, 'D'],
])(
  'rates a buffer along %s%% of the perimeter as %s',
  (bufferPct, expected) => {
    expect(calculateCramBufferPercentRating({ bufferPct }).rating).toBe(
      expected,
    );
  },
);

describe('cramBufferWidthRating', () => {
  const widthsM = [
    900,
    100,
    100,
    70,
    undefined,
    undefined,
    undefined,
    undefined,
  ];

  test('averages the four lines of a one-sided area, each capped at 250 m', () => {
    expect(
      calculateCramBufferWidthRating({ widthsM, isOneSided: true }),
    ).toEqual({ meanWidthM: 130, rating: 'B' });
  });

  test('has no rating while a line is missing', () => {
    expect(calculateCramBufferWidthRating({ widthsM }).rating).toBeNull();
  });
});
