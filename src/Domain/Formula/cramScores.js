import { calculateMean, toNumber } from './arithmetic';
import { describeRating } from './cramRatings';
import { roundOutput } from './rounding';

const POINTS_BY_RATING = { A: 12, B: 9, C: 6, D: 3 };

const METRIC_LABELS = {
  landscapeContext: 'Stream corridor continuity or aquatic area abundance',
  bufferPercent: 'Percent with buffer',
  bufferWidth: 'Average buffer width',
  bufferCondition: 'Buffer condition',
  waterSource: 'Water source',
  hydroperiodOrChannelStability: 'Hydroperiod or channel stability',
  hydrologicConnectivity: 'Hydrologic connectivity',
  patchRichness: 'Structural patch richness',
  topographicComplexity: 'Topographic complexity',
  plantLayers: 'Number of plant layers',
  codominantSpecies: 'Number of co-dominant species',
  percentInvasion: 'Percent invasion',
  horizontalInterspersion: 'Horizontal interspersion',
  verticalStructure: 'Vertical biotic structure',
};

/** Returns metricPoints as a percentage of the points possible. */
const calculateAttributeScore = (...metricPoints) =>
  roundOutput((calculateMean(metricPoints) / POINTS_BY_RATING.A) * 100, 2);

export const calculateCramScores = ratings => {
  const getPoints = metric => toNumber(POINTS_BY_RATING[ratings[metric]]);
  // The state database rounds bufferScore before it enters the attribute score.
  const bufferScore = roundOutput(
    Math.sqrt(
      getPoints('bufferCondition') *
        Math.sqrt(getPoints('bufferPercent') * getPoints('bufferWidth')),
    ),
    2,
  );
  const plantCommunityScore = roundOutput(
    calculateMean(
      ['plantLayers', 'codominantSpecies', 'percentInvasion'].map(getPoints),
    ),
    2,
  );
  const attributeScores = {
    bufferLandscapeScore: calculateAttributeScore(
      getPoints('landscapeContext'),
      bufferScore,
    ),
    hydrologyScore: calculateAttributeScore(
      getPoints('waterSource'),
      getPoints('hydroperiodOrChannelStability'),
      getPoints('hydrologicConnectivity'),
    ),
    physicalStructureScore: calculateAttributeScore(
      getPoints('patchRichness'),
      getPoints('topographicComplexity'),
    ),
    bioticStructureScore: calculateAttributeScore(
      plantCommunityScore,
      getPoints('horizontalInterspersion'),
      getPoints('verticalStructure'),
    ),
  };
  return {
    indexScore: roundOutput(calculateMean(Object.values(attributeScores))),
    ...attributeScores,
    bufferScore,
    plantCommunityScore,
  };
};

const describeScore = (key, label) => ({
  key,
  label,
  type: 'number',
  decimals: 2,
});

export const CRAM_SCORE_FORMULAS = {
  cramScores: {
    label: 'CRAM scores',
    inputs: Object.entries(METRIC_LABELS).map(([key, label]) =>
      describeRating(key, label),
    ),
    outputs: [
      { key: 'indexScore', label: 'Index score', type: 'number' },
      describeScore('bufferLandscapeScore', 'Buffer and landscape context'),
      describeScore('hydrologyScore', 'Hydrology'),
      describeScore('physicalStructureScore', 'Physical structure'),
      describeScore('bioticStructureScore', 'Biotic structure'),
      describeScore('bufferScore', 'Buffer metric'),
      describeScore('plantCommunityScore', 'Plant community metric'),
    ],
    calculate: calculateCramScores,
  },
};
