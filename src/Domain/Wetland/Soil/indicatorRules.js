import { isDark } from './contrast';
import { roundMeasurement } from './depths';
import {
  getConcentrationPct,
  getDepletionPct,
  hasMatrix,
  isBlackOrganic,
  isDepleted,
  isGleyed,
  isLoamy,
  isMaskedDarkSand,
  isMineral,
  isMuck,
  isOrganic,
  isSandy,
} from './layerPredicates';
import { findLayerAt, listRuns } from './profile';

const isOverLowChromaMineral = (run, layers) => {
  const layer = findLayerAt(layers, run.bottomIn);
  return Boolean(layer) && isMineral(layer) && layer.color.chroma <= 2;
};

/** Returns whether layers that pass isDarkLayer reach from a depth under 6 in down to run. */
const isUnderDarkSurface = (run, layers, isDarkLayer) =>
  listRuns(layers, isDarkLayer).some(
    darkRun =>
      darkRun.bottomIn === run.topIn &&
      roundMeasurement(darkRun.topIn - run.originIn) < 6,
  );

const isDarkSurface = (layer, maxChroma) =>
  isSandy(layer) ? isMaskedDarkSand(layer) : isDark(layer.color, maxChroma);

const isDepletedOrGleyed = layer => isDepleted(layer) || isGleyed(layer);

const createMuckRule = minThicknessIn => ({
  feature: 'dark muck',
  isMatch: layer => isMuck(layer) && isDark(layer.color, 1),
  limits: [{ minThicknessIn, maxStartIn: 6 }],
});

/**
 * The indicators that one run of layers meets, by Field Indicators of Hydric Soils, version 9.0.
 *
 * Every layer of the run passes isMatch, and the run is within one of limits and passes isRunValid.
 * origin is where its start is measured from, if not the default. siteFlag names a site condition
 * that the user confirms.
 */
export const RUN_RULES = {
  A2: {
    feature: 'organic soil over mineral soil of chroma 2 or less',
    isMatch: isOrganic,
    limits: [{ minThicknessIn: 8, maxStartIn: 0 }],
    origin: 'surface',
    siteFlag: 'hasAquicConditions',
    isRunValid: isOverLowChromaMineral,
  },
  A3: {
    feature: 'black organic soil over mineral soil of chroma 2 or less',
    isMatch: isBlackOrganic,
    limits: [{ minThicknessIn: 8, maxStartIn: 6 }],
    origin: 'surface',
    isRunValid: isOverLowChromaMineral,
  },
  A9: createMuckRule(0.5),
  A10: createMuckRule(0.75),
  A11: {
    feature: 'a depleted or gleyed matrix under a dark surface',
    isMatch: isDepletedOrGleyed,
    limits: [{ minThicknessIn: 6, maxStartIn: 12 }],
    isRunValid: (run, layers) =>
      isUnderDarkSurface(run, layers, layer => isDarkSurface(layer, 2)),
  },
  A12: {
    feature:
      'a depleted or gleyed matrix under a black surface more than 12 in thick',
    isMatch: isDepletedOrGleyed,
    limits: [{ minThicknessIn: 6, maxStartIn: Infinity }],
    isRunValid: (run, layers) =>
      run.startIn > 12 &&
      isUnderDarkSurface(
        run,
        layers,
        layer =>
          isDarkSurface(layer, 1) &&
          (layer.color.value <= 2.5 ||
            roundMeasurement(layer.topIn - run.originIn) >= 12),
      ),
  },
  S1: {
    feature: 'mucky sand',
    isMatch: layer => layer.texture === 'muckySand',
    limits: [{ minThicknessIn: 2, maxStartIn: 6 }],
  },
  S4: {
    feature: 'a sandy gleyed matrix',
    isMatch: layer => isSandy(layer) && isGleyed(layer),
    limits: [{ minThicknessIn: 0, maxStartIn: 6 }],
  },
  S5: {
    feature: 'concentrations in sand of chroma 2 or less',
    isMatch: layer =>
      isSandy(layer) &&
      hasMatrix(layer, color => color.chroma <= 2) &&
      getConcentrationPct(layer) >= 2,
    limits: [{ minThicknessIn: 4, maxStartIn: 6 }],
  },
  S7: {
    feature: 'dark, masked sand over soil of chroma 2 or less',
    isMatch: isMaskedDarkSand,
    limits: [{ minThicknessIn: 4, maxStartIn: 6 }],
    isRunValid: (run, layers) =>
      findLayerAt(layers, roundMeasurement(run.topIn + 4))?.color.chroma <= 2,
  },
  F1: {
    feature: 'mucky loam or clay',
    isMatch: layer => layer.texture === 'muckyLoamClay',
    limits: [{ minThicknessIn: 4, maxStartIn: 6 }],
  },
  F2: {
    feature: 'a loamy gleyed matrix',
    isMatch: layer => isLoamy(layer) && isGleyed(layer),
    limits: [{ minThicknessIn: 0, maxStartIn: 12 }],
  },
  F3: {
    feature: 'a loamy depleted matrix',
    isMatch: layer => isLoamy(layer) && isDepleted(layer),
    limits: [
      { minThicknessIn: 6, maxStartIn: 10 },
      { minThicknessIn: 2, maxStartIn: 4 },
    ],
  },
  F6: {
    feature: 'concentrations in dark loamy soil',
    isMatch: layer =>
      isLoamy(layer) &&
      isDark(layer.color, 2) &&
      getConcentrationPct(layer) >= (layer.color.chroma <= 1 ? 2 : 5),
    limits: [{ minThicknessIn: 4, maxStartIn: 8 }],
    origin: 'mineral',
  },
  F7: {
    feature: 'depletions in dark loamy soil',
    isMatch: layer =>
      isLoamy(layer) &&
      isDark(layer.color, 2) &&
      getDepletionPct(layer) >= (layer.color.chroma <= 1 ? 10 : 20),
    limits: [{ minThicknessIn: 4, maxStartIn: 8 }],
    origin: 'mineral',
  },
  F8: {
    feature:
      '5% or more concentrations in the loamy soil of a closed depression',
    isMatch: layer => isLoamy(layer) && getConcentrationPct(layer) >= 5,
    limits: [{ minThicknessIn: 2, maxStartIn: 4 }],
    siteFlag: 'isClosedDepression',
    isExemptFromChromaRule: true,
  },
};
