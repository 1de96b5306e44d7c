import { SQUARE_METERS_PER_ACRE } from '../../Utils/units';
import { calculateMean, calculateSum, toNumber } from './arithmetic';
import { roundOutput } from './rounding';

// The Daubenmire classes, indexed by class number.
const COVER_CLASSES = [
  { label: '0: absent', midpointPct: 0 },
  { label: '1: up to 5%', midpointPct: 2.5 },
  { label: '2: 5–25%', midpointPct: 15 },
  { label: '3: 25–50%', midpointPct: 37.5 },
  { label: '4: 50–75%', midpointPct: 62.5 },
  { label: '5: 75–95%', midpointPct: 85 },
  { label: '6: 95–100%', midpointPct: 97.5 },
];

const UNITS_PER_ACRE = { sqM: SQUARE_METERS_PER_ACRE, sqFt: 43560, acre: 1 };

const calculateCoverClassMean = ({ coverClasses = [] }) => {
  const midpoints = coverClasses.map(
    coverClass => COVER_CLASSES[coverClass]?.midpointPct,
  );
  const presences = midpoints.map(Math.sign);
  return {
    meanCoverPct: roundOutput(calculateMean(midpoints), 1),
    frequencyPct: roundOutput(calculateMean(presences) * 100, 1),
  };
};

const sumCover = entries => calculateSum(entries.map(entry => entry.coverPct));

/** The results by origin are null until every entry has its origin and cover. */
const calculateVegetationCoverSummary = ({ entries = [] }) => {
  const totalPct = sumCover(entries);
  const isComplete =
    Number.isFinite(totalPct) && entries.every(entry => entry.origin);
  const natives = entries.filter(
    entry => entry.origin === 'native' && entry.coverPct > 0,
  );
  const invasives = entries.filter(entry => entry.origin === 'invasive');
  const nativePct = isComplete ? sumCover(natives) : NaN;
  const invasivePct = isComplete ? sumCover(invasives) : NaN;
  return {
    totalCoverPct: roundOutput(totalPct, 1),
    nativeCoverPct: roundOutput(nativePct, 1),
    invasiveCoverPct: roundOutput(invasivePct, 1),
    relativeNativeCoverPct: roundOutput((nativePct / totalPct) * 100, 1),
    relativeInvasiveCoverPct: roundOutput((invasivePct / totalPct) * 100, 1),
    nativeRichness: isComplete
      ? new Set(natives.map(entry => entry.speciesId)).size
      : null,
  };
};

const calculateStemSummary = ({ plotArea, areaUnit, rows = [] }) => {
  const acres = toNumber(plotArea) / UNITS_PER_ACRE[areaUnit];
  const plantedCount = calculateSum(rows.map(row => row.plantedCount));
  const liveCount = calculateSum(rows.map(row => row.liveCount));
  const volunteerCount = calculateSum(rows.map(row => row.volunteerCount ?? 0));
  return {
    survivalPct: roundOutput((liveCount / plantedCount) * 100, 1),
    plantedStemsPerAcre: roundOutput(liveCount / acres),
    totalStemsPerAcre: roundOutput((liveCount + volunteerCount) / acres),
  };
};

const describePercent = (key, label) => ({
  key,
  label,
  type: 'number',
  unit: '%',
});

export const RESTORATION_FORMULAS = {
  coverClassMean: {
    label: 'Mean cover from quadrat classes',
    inputs: [
      {
        key: 'coverClasses',
        label: 'Cover class of each quadrat',
        type: 'choice',
        isList: true,
        options: COVER_CLASSES.map(({ label }, index) => ({
          value: String(index),
          label,
        })),
      },
    ],
    outputs: [
      describePercent('meanCoverPct', 'Mean cover'),
      describePercent('frequencyPct', 'Frequency'),
    ],
    calculate: calculateCoverClassMean,
  },
  vegetationCoverSummary: {
    label: 'Native and invasive cover',
    inputs: [
      {
        key: 'entries',
        label: 'Species',
        type: 'species',
        columns: [
          { key: 'speciesId', defaultBinding: '$row.speciesId' },
          describePercent('coverPct', 'Cover'),
          {
            key: 'origin',
            label: 'Origin',
            type: 'choice',
            options: [
              { value: 'native', label: 'Native' },
              { value: 'nonNative', label: 'Non-native' },
              { value: 'invasive', label: 'Invasive' },
              { value: 'unknown', label: 'Unknown' },
            ],
          },
        ],
      },
    ],
    outputs: [
      describePercent('nativeCoverPct', 'Native cover'),
      describePercent('invasiveCoverPct', 'Invasive cover'),
      describePercent('totalCoverPct', 'Total cover'),
      describePercent('relativeNativeCoverPct', 'Relative native cover'),
      describePercent('relativeInvasiveCoverPct', 'Relative invasive cover'),
      { key: 'nativeRichness', label: 'Native species', type: 'number' },
    ],
    calculate: calculateVegetationCoverSummary,
  },
  stemSummary: {
    label: 'Stem survival and density',
    inputs: [
      { key: 'plotArea', label: 'Plot area', type: 'number' },
      {
        key: 'areaUnit',
        label: 'Area unit',
        type: 'choice',
        options: [
          { value: 'sqM', label: 'Square meters' },
          { value: 'sqFt', label: 'Square feet' },
          { value: 'acre', label: 'Acres' },
        ],
      },
      {
        key: 'rows',
        label: 'Stem counts',
        type: 'table',
        columns: [
          { key: 'plantedCount', label: 'Planted', type: 'number' },
          { key: 'liveCount', label: 'Live planted', type: 'number' },
          {
            key: 'volunteerCount',
            label: 'Volunteers',
            type: 'number',
            isOptional: true,
          },
        ],
      },
    ],
    outputs: [
      describePercent('survivalPct', 'Survival'),
      {
        key: 'plantedStemsPerAcre',
        label: 'Planted stems per acre',
        type: 'number',
      },
      { key: 'totalStemsPerAcre', label: 'All stems per acre', type: 'number' },
    ],
    calculate: calculateStemSummary,
  },
};
