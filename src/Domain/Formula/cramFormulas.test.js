import {
  calculateCramAquaticAreaRating,
  calculateCramBufferPercentRating,
  calculateCramBufferWidthRating,
  calculateCramStreamCorridorRating,
} from './cramLandscape';
import { calculateCramScores } from './cramScores';
import {
  calculateCramEntrenchmentRating,
  calculateCramPatchRichnessRating,
  calculateCramPlantCommunityRatings,
} from './cramStructure';

describe('cramScores', () => {
  const RATINGS = {
    landscapeContext: 'A',
    bufferPercent: 'B',
    bufferWidth: 'C',
    bufferCondition: 'B',
    waterSource: 'C',
    hydroperiodOrChannelStability: 'B',
    hydrologicConnectivity: 'A',
    patchRichness: 'D',
    topographicComplexity: 'C',
    plantLayers: 'A',
    codominantSpecies: 'C',
    percentInvasion: 'D',
    horizontalInterspersion: 'B',
    verticalStructure: 'C',
  };

  test('scores the four attributes and the index', () => {
    expect(calculateCramScores(RATINGS)).toEqual({
      bufferScore: 8.13,
      bufferLandscapeScore: 83.88,
      hydrologyScore: 75,
      physicalStructureScore: 37.5,
      plantCommunityScore: 7,
      bioticStructureScore: 61.11,
      indexScore: 64,
    });
  });

  test('leaves only the scores that need a missing letter undetermined', () => {
    expect(
      calculateCramScores({ ...RATINGS, bufferWidth: undefined }),
    ).toMatchObject({
      bufferScore: null,
      bufferLandscapeScore: null,
      indexScore: null,
      hydrologyScore: 75,
    });
  });
});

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

test.each([
  ['riverineNonConfined', 22.4, 'B'],
  ['riverineNonConfined', 22.5, 'A'],
  ['riverineNonConfined', 14.4, 'D'],
  ['riverineConfined', 18, 'B'],
  ['riverineConfined', 12, 'C'],
])(
  'rates a %s channel 10 m wide with a flood-prone width of %s m as %s',
  (wetlandType, floodProneWidthM, expected) => {
    const crossSections = [{ bankfullWidthM: 10, floodProneWidthM }];

    expect(
      calculateCramEntrenchmentRating({ wetlandType, crossSections }).rating,
    ).toBe(expected);
  },
);

test.each([
  ['riverineNonConfined', 11, 'B'],
  ['riverineConfined', 8, 'A'],
  ['depressional', 3, 'D'],
  ['estuarineNonSaline', 3, 'C'],
])(
  'rates a %s wetland with %s patch types as %s',
  (wetlandType, patchCount, expected) => {
    expect(
      calculateCramPatchRichnessRating({ wetlandType, patchCount }).rating,
    ).toBe(expected);
  },
);

describe('cramPlantCommunityRatings', () => {
  const rateLayers = (shortSpecies, tallSpecies) =>
    calculateCramPlantCommunityRatings({
      wetlandType: 'riverineConfined',
      layers: [
        { layer: 'short', species: shortSpecies },
        { layer: 'tall', species: tallSpecies },
      ],
    });

  test('counts a species once, as invasive if any layer says so', () => {
    const result = rateLayers(
      [
        { speciesId: 'arundo', isInvasive: false },
        { speciesId: 'salix', isInvasive: false },
      ],
      [{ speciesId: 'arundo', isInvasive: true }],
    );

    expect(result).toMatchObject({
      codominantCount: 2,
      invasionPct: 50,
      percentInvasion: 'D',
    });
  });

  test('counts a layer without co-dominants and rates its invasion D', () => {
    expect(rateLayers([], [])).toMatchObject({
      plantLayers: 'C',
      invasionPct: null,
      percentInvasion: 'D',
    });
  });

  test('does not rate invasion while a species is unanswered', () => {
    expect(rateLayers([{ speciesId: 'salix' }], []).percentInvasion).toBeNull();
  });
});
