// The terms of the Field Indicators of Hydric Soils, as predicates of one layer of parseProfile.

import { sumBy } from '../../../Utils/collections';
import { getHueIndex, NEUTRAL_HUE } from '../../Munsell/notation';
import { isDark } from './contrast';
import { roundMeasurement } from './depths';

const MIN_MATRIX_PCT = 60;
const MIN_MASKED_PCT = 70;
const CHROMA_1_GLEY_HUES = [
  '10Y',
  '5GY',
  '10GY',
  '10G',
  '5BG',
  '10BG',
  '5B',
  '10B',
  '5PB',
];
// These horizons can be pale without ever being wet.
const PALE_HORIZONS = ['A', 'E', 'calcic'];

export const isOrganic = layer => layer.material === 'organic';
export const isMineral = layer => !isOrganic(layer);
export const isSandy = layer => layer.material === 'sandy';
export const isLoamy = layer => layer.material === 'loamy';
export const isMuck = layer => layer.texture === 'muck';

export const isConcentration = feature => feature.type === 'C';

export const sumPercentages = parts =>
  roundMeasurement(sumBy(parts, part => part.pct));

/** Returns the concentrations that indicators count: the distinct and the prominent ones. */
export const listConcentrations = layer =>
  layer.features.filter(
    feature => isConcentration(feature) && feature.contrast !== 'faint',
  );

export const getConcentrationPct = layer =>
  sumPercentages(listConcentrations(layer));

export const getDepletionPct = layer =>
  sumPercentages(
    layer.features.filter(
      ({ type, color }) =>
        type === 'D' && color.value >= 5 && color.chroma <= 2,
    ),
  );

/** Returns whether the matrix colors that pass isMatch make up MIN_MATRIX_PCT of layer. */
export const hasMatrix = (layer, isMatch) =>
  sumPercentages(layer.matrices.filter(({ color }) => isMatch(color))) >=
  MIN_MATRIX_PCT;

const isGleyColor = ({ hue, value, chroma }) =>
  value >= 4 &&
  (hue === NEUTRAL_HUE ||
    (hue === '5G' && chroma >= 1 && chroma <= 2) ||
    (CHROMA_1_GLEY_HUES.includes(hue) && chroma === 1));

export const isGleyed = layer => hasMatrix(layer, isGleyColor);

const isDepletedColor = (color, layer) => {
  if (color.value < 4 || color.chroma > 2 || isGleyColor(color)) {
    return false;
  }
  const isPale = color.value >= 6 || (color.value >= 5 && color.chroma <= 1);
  return (
    (isPale && !PALE_HORIZONS.includes(layer.horizon)) ||
    getConcentrationPct(layer) >= 2
  );
};

export const isDepleted = layer =>
  isMineral(layer) && hasMatrix(layer, color => isDepletedColor(color, layer));

export const isMaskedDarkSand = layer =>
  isSandy(layer) && isDark(layer.color, 1) && layer.maskedPct >= MIN_MASKED_PCT;

export const isBlackOrganic = layer =>
  isOrganic(layer) &&
  isDark(layer.color, 1) &&
  (layer.color.hue === NEUTRAL_HUE ||
    getHueIndex(layer.color.hue) >= getHueIndex('10YR'));
