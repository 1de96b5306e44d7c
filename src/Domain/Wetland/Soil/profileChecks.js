import { toWarning } from '../../Form/issues';
import { formatDepthRange } from './depths';
import { sumPercentages } from './layerPredicates';
import { parseProfile } from './profile';
import { suggestSoilIndicators } from './suggestIndicators';

// Most indicators may start as deep as this, so a shallower pit cannot rule them out.
const MIN_PIT_DEPTH_IN = 12;
const PIT_EXTENSION_IN = 32;
const DEPLETED_ROW = {
  texture: 'loamyClayey',
  matrixColor: '10YR 6/1',
  matrixPct: 100,
};

/** Adds up a layer's matrix and redox percentages, with a warning unless they make 100. */
export const calculateLayerTotal = ({ percentages = [], ...depths }) => {
  const parts = percentages
    .flat()
    .filter(Number.isFinite)
    .map(pct => ({ pct }));
  const totalPct = parts.length > 0 ? sumPercentages(parts) : null;
  const message = `The colors of the ${
    formatDepthRange(depths) || 'new'
  } layer total ${totalPct}%, not 100%.`;
  return {
    totalPct,
    issues: [null, 100].includes(totalPct) ? [] : [toWarning(message)],
  };
};

/** Returns a sentence for each gap or overlap in layers, which parseProfile has sorted. */
export const listDepthFaults = layers => {
  const faults = [];
  let describedToIn = 0;
  for (const { topIn, bottomIn } of layers) {
    if (topIn > describedToIn) {
      faults.push(
        `The soil profile has a gap from ${describedToIn} to ${topIn} in.`,
      );
    }
    if (topIn < describedToIn) {
      faults.push(
        `Soil layers overlap from ${topIn} to ${Math.min(
          bottomIn,
          describedToIn,
        )} in.`,
      );
    }
    describedToIn = Math.max(describedToIn, bottomIn);
  }
  return faults;
};

/** Returns why the pit is too shallow to rule out every indicator that is not in matches, or null. */
export const explainShallowPit = ({
  table,
  layers,
  site,
  matches,
  restrictiveLayerDepthIn,
}) => {
  const lastLayer = layers.at(-1);
  const { bottomIn } = lastLayer;
  if (restrictiveLayerDepthIn <= bottomIn) {
    return null;
  }
  const advice =
    'Dig deeper, or record the restrictive layer that stopped you.';
  if (bottomIn < MIN_PIT_DEPTH_IN) {
    return `The profile ends at ${bottomIn} in, too shallow to rule out an indicator. ${advice}`;
  }
  const knownCodes = matches.flatMap(match => match.codes);
  const listNewCodes = deeperLayers =>
    suggestSoilIndicators(table, [...layers, ...deeperLayers], site)
      .flatMap(match => match.codes)
      .filter(code => !knownCodes.includes(code));
  const extension = { topIn: bottomIn, bottomIn: bottomIn + PIT_EXTENSION_IN };
  const [code] = [
    ...listNewCodes([{ ...lastLayer, ...extension }]),
    // A12 has no depth limit, so a pit that is black to the bottom cannot rule it out.
    ...listNewCodes(parseProfile([{ ...DEPLETED_ROW, ...extension }])).filter(
      newCode => newCode === 'A12',
    ),
  ];
  return code
    ? `The profile ends at ${bottomIn} in, and the soil below could still meet ${code}. ${advice}`
    : null;
};
