import { countHueSteps, parseNotation } from '../../Munsell/notation';

// The limits on the differences in value and chroma, indexed by the number of hue steps.
const CONTRAST_LIMITS = [
  { maxFaintValue: 2, maxFaintChroma: 1, minProminent: 4 },
  { maxFaintValue: 1, maxFaintChroma: 1, minProminent: 3 },
  { maxFaintValue: 0, maxFaintChroma: 0, minProminent: 2 },
];

export const isDark = (color, maxChroma) =>
  color.value <= 3 && color.chroma <= maxChroma;

/** Returns 'faint', 'distinct' or 'prominent' for two parsed colors. */
export const getContrast = (first, second) => {
  if (isDark(first, 2) && isDark(second, 2)) {
    return 'faint';
  }
  const limits = CONTRAST_LIMITS[countHueSteps(first.hue, second.hue)];
  const valueDifference = Math.abs(first.value - second.value);
  const chromaDifference = Math.abs(first.chroma - second.chroma);
  if (
    !limits ||
    Math.max(valueDifference, chromaDifference) >= limits.minProminent
  ) {
    return 'prominent';
  }
  return valueDifference <= limits.maxFaintValue &&
    chromaDifference <= limits.maxFaintChroma
    ? 'faint'
    : 'distinct';
};

export const calculateColorContrast = ({ matrixColor, featureColor }) => {
  const matrix = parseNotation(matrixColor);
  const feature = parseNotation(featureColor);
  return { contrast: matrix && feature && getContrast(matrix, feature) };
};
