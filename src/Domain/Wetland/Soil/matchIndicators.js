import { sumBy } from '../../../Utils/collections';
import { roundMeasurement } from './depths';
import { describeRequirement, describeRun } from './describeRuns';
import { RUN_RULES } from './indicatorRules';
import { isMineral, isMuck, isOrganic } from './layerPredicates';
import { getThickness, listRuns } from './profile';

const HISTOSOL_DEPTH_IN = 32;
const MIN_HISTOSOL_THICKNESS_IN = 16;
const HIGH_CHROMA_LIMIT_IN = 6;
const MINERAL_ORIGIN_LRRS = ['R', 'W', 'X', 'Y'];

export const COMPUTED_CODES = ['A1', ...Object.keys(RUN_RULES)];
export const COMBINABLE_CODES = ['S5', 'F1', 'F3', 'F6', 'F7'];

/** Returns the depth that rule measures from: the bottom of the surface layers that it skips. */
const getOriginIn = (rule, layers, { lrr }) => {
  if (rule.origin === 'surface') {
    return 0;
  }
  const skipsMuck =
    rule.origin === 'mineral' || MINERAL_ORIGIN_LRRS.includes(lrr);
  const index = layers.findIndex(
    layer => isMineral(layer) || (isMuck(layer) && !skipsMuck),
  );
  return layers[index - 1]?.bottomIn ?? 0;
};

const passesChromaRule = (layers, topIn) => {
  const highChromaLayers = layers.filter(
    layer => layer.topIn < topIn && isMineral(layer) && layer.color.chroma > 2,
  );
  return (
    roundMeasurement(sumBy(highChromaLayers, getThickness)) <
    HIGH_CHROMA_LIMIT_IN
  );
};

/** Returns the runs that meet rule in everything but its limits. */
const listCandidateRuns = (rule, layers, site) =>
  listRuns(layers, rule.isMatch)
    .map(run => {
      const originIn = getOriginIn(rule, layers, site);
      return {
        ...run,
        originIn,
        startIn: roundMeasurement(run.topIn - originIn),
      };
    })
    .filter(
      run => rule.isExemptFromChromaRule || passesChromaRule(layers, run.topIn),
    )
    .filter(run => !rule.isRunValid || rule.isRunValid(run, layers));

const explainHistosol = (layers, site) => {
  const runs = listRuns(
    layers,
    layer => isOrganic(layer) && layer.topIn < HISTOSOL_DEPTH_IN,
  );
  const thicknessIn = roundMeasurement(
    sumBy(runs, run => Math.min(run.bottomIn, HISTOSOL_DEPTH_IN) - run.topIn),
  );
  const isMet =
    site.hasAquicConditions &&
    thicknessIn >= MIN_HISTOSOL_THICKNESS_IN &&
    passesChromaRule(layers, runs[0].topIn);
  return isMet
    ? `Organic soil makes up ${thicknessIn} in of the top ${HISTOSOL_DEPTH_IN} in.`
    : null;
};

/**
 * Returns the sentence that shows how layers meet the indicator code, or null if they do not.
 * site is { lrr, hasAquicConditions, isClosedDepression }.
 */
export const explainIndicator = (code, layers, site) => {
  if (code === 'A1') {
    return explainHistosol(layers, site);
  }
  const rule = RUN_RULES[code];
  if (rule.siteFlag && !site[rule.siteFlag]) {
    return null;
  }
  const metRun = listCandidateRuns(rule, layers, site).find(run =>
    rule.limits.some(
      limit =>
        getThickness(run) >= limit.minThicknessIn &&
        run.startIn <= limit.maxStartIn,
    ),
  );
  return metRun ? describeRun(rule, metRun) : null;
};

export const getRequirement = code =>
  code === 'A1'
    ? `${MIN_HISTOSOL_THICKNESS_IN} in of saturated organic soil in the top ${HISTOSOL_DEPTH_IN} in`
    : describeRequirement(RUN_RULES[code]);

/** Returns { codes, explanation } for two adjacent runs that are thick enough together, or null. */
export const findCombination = (codes, layers, site) => {
  const parts = codes.flatMap(code => {
    const rule = RUN_RULES[code];
    const [{ minThicknessIn, maxStartIn }] = rule.limits;
    return listCandidateRuns(rule, layers, site)
      .filter(run => run.startIn <= maxStartIn)
      .map(run => ({ ...run, code, rule, minThicknessIn }));
  });
  for (const upper of parts) {
    for (const lower of parts) {
      const isAdjacent =
        upper.topIn < lower.topIn && lower.topIn <= upper.bottomIn;
      const thicknessIn = getThickness({
        topIn: upper.topIn,
        bottomIn: lower.bottomIn,
      });
      const requiredIn = Math.max(upper.minThicknessIn, lower.minThicknessIn);
      if (isAdjacent && thicknessIn >= requiredIn) {
        return {
          codes: codes.filter(
            code => code === upper.code || code === lower.code,
          ),
          explanation: [
            describeRun(upper.rule, upper),
            describeRun(lower.rule, lower),
            `Each is too thin alone; together they are ${thicknessIn} in thick, and ${requiredIn} in is required.`,
          ].join(' '),
        };
      }
    }
  }
  return null;
};
