import { calculateCramScores } from './cramScores';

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
