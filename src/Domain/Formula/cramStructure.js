import { groupBy } from '../../Utils/collections';
import { calculateMean, toNumber } from './arithmetic';
import { describeRating, findRating, WETLAND_TYPE_INPUT } from './cramRatings';
import { roundOutput } from './rounding';

// The ratio is rounded to one decimal, so "above 2.2" starts at 2.3.
const ENTRENCHMENT_BOUNDS = {
  riverineConfined: [1.9, 1.6, 1.2],
  riverineNonConfined: [2.3, 1.9, 1.5],
};
const PATCH_BOUNDS = {
  riverineConfined: [8, 6, 4],
  riverineNonConfined: [12, 9, 6],
  depressional: [9, 7, 4],
  estuarineSaline: [9, 6, 3],
  estuarineNonSaline: [9, 6, 3],
};
const LAYER_BOUNDS = {
  riverineConfined: [4, 3, 2],
  riverineNonConfined: [4, 3, 2],
  depressional: [4, 3, 2],
  estuarineSaline: [4, 2, 1],
  estuarineNonSaline: [4, 3, 2],
};
const CODOMINANT_BOUNDS = {
  riverineConfined: [11, 8, 5],
  riverineNonConfined: [12, 9, 6],
  depressional: [9, 7, 5],
  estuarineSaline: [5, 4, 2],
  estuarineNonSaline: [7, 5, 3],
};
// Invasion of at most 15%, 30% and 45%.
const NON_INVASIVE_PCT_BOUNDS = [85, 70, 55];

export const calculateCramEntrenchmentRating = ({
  wetlandType,
  crossSections = [],
}) => {
  const ratios = crossSections.map(
    ({ floodProneWidthM, bankfullWidthM }) =>
      toNumber(floodProneWidthM) / toNumber(bankfullWidthM),
  );
  const meanRatio = roundOutput(calculateMean(ratios), 1);
  return {
    meanRatio,
    rating: findRating(meanRatio, ENTRENCHMENT_BOUNDS[wetlandType]),
  };
};

export const calculateCramPatchRichnessRating = ({
  wetlandType,
  patchCount,
}) => ({
  patchCount: roundOutput(patchCount),
  rating: findRating(patchCount, PATCH_BOUNDS[wetlandType]),
});

/** entriesBySpecies has, for each co-dominant, its entries from all layers. */
const rateInvasion = entriesBySpecies => {
  if (entriesBySpecies.length === 0) {
    return { invasionPct: null, percentInvasion: 'D' };
  }
  const invasiveCounts = entriesBySpecies.map(entries => {
    const answers = entries.map(entry => entry.isInvasive);
    if (answers.includes(true)) {
      return 1;
    }
    return answers.includes(false) ? 0 : null;
  });
  const invasionPct = roundOutput(calculateMean(invasiveCounts) * 100);
  return {
    invasionPct,
    percentInvasion: findRating(
      100 - toNumber(invasionPct),
      NON_INVASIVE_PCT_BOUNDS,
    ),
  };
};

export const calculateCramPlantCommunityRatings = ({
  wetlandType,
  layers = [],
}) => {
  const layerCount = new Set(layers.map(({ layer }) => layer)).size;
  const entries = layers.flatMap(({ species }) => species ?? []);
  const entriesBySpecies = [
    ...groupBy(entries, entry => entry.speciesId).values(),
  ];
  const codominantCount = entriesBySpecies.length;
  return {
    layerCount,
    codominantCount,
    plantLayers: findRating(layerCount, LAYER_BOUNDS[wetlandType]),
    codominantSpecies: findRating(
      codominantCount,
      CODOMINANT_BOUNDS[wetlandType],
    ),
    ...rateInvasion(entriesBySpecies),
  };
};

export const CRAM_STRUCTURE_FORMULAS = {
  cramEntrenchmentRating: {
    label: 'CRAM entrenchment ratio',
    inputs: [
      WETLAND_TYPE_INPUT,
      {
        key: 'crossSections',
        label: 'Cross sections',
        type: 'table',
        columns: [
          { key: 'bankfullWidthM', label: 'Bankfull width', type: 'number' },
          {
            key: 'floodProneWidthM',
            label: 'Flood-prone width',
            type: 'number',
          },
        ],
      },
    ],
    outputs: [
      describeRating('rating', 'Rating'),
      { key: 'meanRatio', label: 'Mean ratio', type: 'number', decimals: 1 },
    ],
    calculate: calculateCramEntrenchmentRating,
  },
  cramPatchRichnessRating: {
    label: 'CRAM structural patch richness',
    inputs: [
      WETLAND_TYPE_INPUT,
      { key: 'patchCount', label: 'Number of patch types', type: 'number' },
    ],
    outputs: [
      describeRating('rating', 'Rating'),
      { key: 'patchCount', label: 'Patch types', type: 'number' },
    ],
    calculate: calculateCramPatchRichnessRating,
  },
  cramPlantCommunityRatings: {
    label: 'CRAM plant community',
    inputs: [
      WETLAND_TYPE_INPUT,
      {
        key: 'layers',
        label: 'Plant layers',
        type: 'table',
        columns: [
          {
            key: 'layer',
            label: 'Layer',
            type: 'choice',
            defaultBinding: '$row.id',
          },
          {
            key: 'species',
            label: 'Co-dominant species',
            type: 'species',
            columns: [
              { key: 'speciesId', defaultBinding: '$row.speciesId' },
              { key: 'isInvasive', label: 'Invasive', type: 'yesNo' },
            ],
          },
        ],
      },
    ],
    outputs: [
      describeRating('plantLayers', 'Plant layers rating'),
      describeRating('codominantSpecies', 'Co-dominant species rating'),
      describeRating('percentInvasion', 'Percent invasion rating'),
      { key: 'layerCount', label: 'Layers', type: 'number' },
      { key: 'codominantCount', label: 'Co-dominant species', type: 'number' },
      { key: 'invasionPct', label: 'Invasion', type: 'number', unit: '%' },
    ],
    calculate: calculateCramPlantCommunityRatings,
  },
};
