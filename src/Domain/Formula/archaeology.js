import { SQUARE_METERS_PER_ACRE } from '../../Utils/units';
import { toWarning } from '../Form/issues';
import { calculateSum, toNumber } from './arithmetic';
import { roundOutput } from './rounding';

const AREA_FACTORS = { ellipse: Math.PI / 4, rectangle: 1 };

const calculateSiteArea = ({ lengthM, widthM, shape }) => {
  const areaSqM = toNumber(lengthM) * toNumber(widthM) * AREA_FACTORS[shape];
  return {
    areaSqM: roundOutput(areaSqM),
    areaAcres: roundOutput(areaSqM / SQUARE_METERS_PER_ACRE, 2),
  };
};

/** A test is negative only once every level has a count of 0. */
const getShovelTestResult = artifactCounts => {
  if (artifactCounts.length === 0) {
    return 'notExcavated';
  }
  if (artifactCounts.some(count => count > 0)) {
    return 'positive';
  }
  return artifactCounts.every(count => count === 0) ? 'negative' : null;
};

/** Warns of each level that does not start where the one above it ends. */
const listLevelIssues = levels =>
  levels.slice(1).flatMap((level, index) => {
    const gapCm = toNumber(level.topCm) - toNumber(levels[index].bottomCm);
    if (!gapCm) {
      return [];
    }
    const problem = gapCm > 0 ? 'have a gap between them' : 'overlap';
    return [toWarning(`Levels ${index + 1} and ${index + 2} ${problem}.`)];
  });

const calculateShovelTestSummary = ({ levels = [] }) => {
  const artifactCounts = levels.map(level => level.artifactCount);
  const depthsCm = levels.map(level => toNumber(level.bottomCm));
  return {
    result: getShovelTestResult(artifactCounts),
    maxDepthCm: roundOutput(Math.max(...depthsCm), 2),
    artifactCount: roundOutput(calculateSum(artifactCounts)),
    issues: listLevelIssues(levels),
  };
};

export const ARCHAEOLOGY_FORMULAS = {
  siteArea: {
    label: 'Site area from length and width',
    inputs: [
      { key: 'lengthM', label: 'Length', type: 'number', unit: 'm' },
      { key: 'widthM', label: 'Width', type: 'number', unit: 'm' },
      {
        key: 'shape',
        label: 'Shape',
        type: 'choice',
        options: [
          { value: 'ellipse', label: 'Ellipse' },
          { value: 'rectangle', label: 'Rectangle' },
        ],
      },
    ],
    outputs: [
      { key: 'areaSqM', label: 'Area', type: 'number', unit: 'm²' },
      { key: 'areaAcres', label: 'Acres', type: 'number', decimals: 2 },
    ],
    calculate: calculateSiteArea,
  },
  shovelTestSummary: {
    label: 'Shovel test result',
    inputs: [
      {
        key: 'levels',
        label: 'Levels',
        type: 'table',
        columns: [
          {
            key: 'topCm',
            label: 'Top',
            type: 'number',
            unit: 'cm',
            isOptional: true,
          },
          { key: 'bottomCm', label: 'Bottom', type: 'number', unit: 'cm' },
          { key: 'artifactCount', label: 'Artifact count', type: 'number' },
        ],
      },
    ],
    outputs: [
      {
        key: 'result',
        label: 'Result',
        type: 'choice',
        options: [
          { value: 'positive', label: 'Positive' },
          { value: 'negative', label: 'Negative' },
          { value: 'notExcavated', label: 'Not excavated' },
        ],
      },
      { key: 'maxDepthCm', label: 'Depth', type: 'number', unit: 'cm' },
      { key: 'artifactCount', label: 'Artifacts', type: 'number' },
    ],
    calculate: calculateShovelTestSummary,
  },
};
