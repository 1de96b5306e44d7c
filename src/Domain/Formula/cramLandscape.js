import { calculateMean, calculateSum, toNumber } from './arithmetic';
import { describeRating, findRating, WETLAND_TYPE_INPUT } from './cramRatings';
import { roundOutput } from './rounding';

const MIN_SEGMENT_LENGTH_M = 10;
const MAX_BUFFER_WIDTH_M = 250;
const ONE_SIDED_LINE_COUNT = 4;

const AQUATIC_AREA_BOUNDS = {
  depressional: [46, 31, 16],
  estuarineSaline: [76, 51, 26],
  estuarineNonSaline: [76, 51, 26],
};
const BUFFER_PERCENT_BOUNDS = [75, 50, 25];
const BUFFER_WIDTH_BOUNDS = [190, 130, 65];

const sumSegments = lengthsM =>
  roundOutput(
    calculateSum(
      lengthsM
        .map(toNumber)
        .map(lengthM => (lengthM < MIN_SEGMENT_LENGTH_M ? 0 : lengthM)),
    ),
    2,
  );

const rateCorridor = (totalsM, isOneSided) => {
  const limitM = isOneSided ? 50 : 100;
  if (totalsM.includes(null)) {
    return null;
  }
  if (totalsM.some(totalM => totalM > 2 * limitM)) {
    return 'D';
  }
  if (totalsM.every(totalM => totalM >= limitM)) {
    return 'C';
  }
  return totalsM.every(totalM => totalM < limitM) ? 'A' : 'B';
};

export const calculateCramStreamCorridorRating = ({
  upstreamLengthsM = [],
  downstreamLengthsM = [],
  isOneSided,
}) => {
  const upstreamTotalM = sumSegments(upstreamLengthsM);
  const downstreamTotalM = sumSegments(downstreamLengthsM);
  return {
    upstreamTotalM,
    downstreamTotalM,
    rating: rateCorridor([upstreamTotalM, downstreamTotalM], isOneSided),
  };
};

export const calculateCramAquaticAreaRating = ({
  wetlandType,
  transectPcts = [],
}) => {
  const meanPct = roundOutput(calculateMean(transectPcts));
  return {
    meanPct,
    rating: findRating(meanPct, AQUATIC_AREA_BOUNDS[wetlandType]),
  };
};

export const calculateCramBufferPercentRating = ({ bufferPct }) => ({
  rating: findRating(roundOutput(bufferPct), BUFFER_PERCENT_BOUNDS),
});

export const calculateCramBufferWidthRating = ({
  widthsM = [],
  isOneSided,
}) => {
  const lineWidthsM = isOneSided
    ? widthsM.slice(0, ONE_SIDED_LINE_COUNT)
    : widthsM;
  const meanWidthM = roundOutput(
    calculateMean(
      lineWidthsM.map(widthM => Math.min(toNumber(widthM), MAX_BUFFER_WIDTH_M)),
    ),
  );
  return { meanWidthM, rating: findRating(meanWidthM, BUFFER_WIDTH_BOUNDS) };
};

const ONE_SIDED_INPUT = {
  key: 'isOneSided',
  label: 'One-sided assessment area',
  type: 'yesNo',
  isOptional: true,
};
const RATING_OUTPUT = describeRating('rating', 'Rating');

export const CRAM_LANDSCAPE_FORMULAS = {
  cramStreamCorridorRating: {
    label: 'CRAM stream corridor continuity',
    inputs: [
      {
        key: 'upstreamLengthsM',
        label: 'Upstream non-buffer lengths',
        type: 'number',
        unit: 'm',
        isList: true,
      },
      {
        key: 'downstreamLengthsM',
        label: 'Downstream non-buffer lengths',
        type: 'number',
        unit: 'm',
        isList: true,
      },
      ONE_SIDED_INPUT,
    ],
    outputs: [
      RATING_OUTPUT,
      { key: 'upstreamTotalM', label: 'Upstream', type: 'number', unit: 'm' },
      {
        key: 'downstreamTotalM',
        label: 'Downstream',
        type: 'number',
        unit: 'm',
      },
    ],
    calculate: calculateCramStreamCorridorRating,
  },
  cramAquaticAreaRating: {
    label: 'CRAM aquatic area abundance',
    inputs: [
      WETLAND_TYPE_INPUT,
      {
        key: 'transectPcts',
        label: 'Aquatic share of each line',
        type: 'number',
        unit: '%',
        isList: true,
      },
    ],
    outputs: [
      RATING_OUTPUT,
      { key: 'meanPct', label: 'Mean share', type: 'number', unit: '%' },
    ],
    calculate: calculateCramAquaticAreaRating,
  },
  cramBufferPercentRating: {
    label: 'CRAM percent with buffer',
    inputs: [
      {
        key: 'bufferPct',
        label: 'Perimeter with buffer',
        type: 'number',
        unit: '%',
      },
    ],
    outputs: [RATING_OUTPUT],
    calculate: calculateCramBufferPercentRating,
  },
  cramBufferWidthRating: {
    label: 'CRAM average buffer width',
    inputs: [
      {
        key: 'widthsM',
        label: 'Width of each line',
        type: 'number',
        unit: 'm',
        isList: true,
      },
      ONE_SIDED_INPUT,
    ],
    outputs: [
      RATING_OUTPUT,
      { key: 'meanWidthM', label: 'Mean width', type: 'number', unit: 'm' },
    ],
    calculate: calculateCramBufferWidthRating,
  },
};
