const SHALLOW_DEPTH_IN = 12;
export const MAX_DRY_SEASON_DEPTH_IN = 24;

// A derivation returns one of these. A depth of 0 means at the surface, not absent.
const toMet = explanation => ({ explanation });
const toRuledOut = contradiction => ({ contradiction });
const toUndetermined = question => ({ question });

/** Returns the result for an observation that is absent or has no depth, and otherwise undefined. */
const checkObservation = (name, isPresent, depthIn) => {
  if (isPresent === false) {
    return toRuledOut(`no ${name} was observed`);
  }
  return Number.isFinite(depthIn)
    ? undefined
    : toUndetermined(`Record the ${name} under field observations.`);
};

const deriveSurfaceWater = ({ hasSurfaceWater }) =>
  hasSurfaceWater
    ? toMet('Surface water is present.')
    : checkObservation('surface water', hasSurfaceWater);

const deriveHighWaterTable = ({ waterTableDepthIn }) =>
  waterTableDepthIn <= SHALLOW_DEPTH_IN
    ? toMet(
        `The water table is at ${waterTableDepthIn} in, within ${SHALLOW_DEPTH_IN} in of the surface.`,
      )
    : toRuledOut(`the water table is deeper than ${SHALLOW_DEPTH_IN} in`);

const deriveSaturation = ({
  saturationDepthIn,
  waterTableDepthIn,
  restrictiveLayerDepthIn,
}) => {
  if (saturationDepthIn > SHALLOW_DEPTH_IN) {
    return toRuledOut(`saturation starts deeper than ${SHALLOW_DEPTH_IN} in`);
  }
  const clause = `The soil is saturated from ${saturationDepthIn} in`;
  if (waterTableDepthIn >= saturationDepthIn) {
    return toMet(`${clause}, over a water table at ${waterTableDepthIn} in.`);
  }
  if (restrictiveLayerDepthIn <= SHALLOW_DEPTH_IN) {
    return toMet(
      `${clause}, with a restrictive layer at ${restrictiveLayerDepthIn} in.`,
    );
  }
  const reason = `there is no water table beneath the saturation and no restrictive layer within ${SHALLOW_DEPTH_IN} in`;
  return {
    ...toRuledOut(reason),
    warning: `${clause}, but that is not A3 Saturation: ${reason}.`,
  };
};

const deriveDrySeasonWaterTable = ({ waterTableDepthIn, isDrySeason }) => {
  if (
    waterTableDepthIn <= SHALLOW_DEPTH_IN ||
    waterTableDepthIn > MAX_DRY_SEASON_DEPTH_IN
  ) {
    return toRuledOut(
      `the water table is not between ${SHALLOW_DEPTH_IN} and ${MAX_DRY_SEASON_DEPTH_IN} in`,
    );
  }
  if (isDrySeason === undefined) {
    return toUndetermined('Say whether it is the dry season or a dry year.');
  }
  return isDrySeason
    ? toMet(
        `The water table is at ${waterTableDepthIn} in during the dry season or a dry year.`,
      )
    : toRuledOut('it is not the dry season or a dry year');
};

const deriveFacNeutral = ({ worksheets = {} }) => {
  const { facNeutralMet, facNeutralWetCount, facNeutralDryCount } = worksheets;
  if (facNeutralMet) {
    const tieBreak =
      facNeutralWetCount === facNeutralDryCount
        ? ' The other species break the tie.'
        : '';
    return toMet(
      `The dominants count ${facNeutralWetCount} OBL or FACW to ${facNeutralDryCount} FACU or UPL.${tieBreak}`,
    );
  }
  return facNeutralMet === false
    ? toRuledOut('the vegetation fails that test')
    : toUndetermined('Record the vegetation, for the FAC-neutral test.');
};

/**
 * Returns [{ code }] for the indicators that follow from observations, each with an explanation if
 * it is met, a contradiction if it is ruled out, or else a question.
 */
export const deriveIndicators = observations => {
  const { hasWaterTable, waterTableDepthIn, hasSaturation, saturationDepthIn } =
    observations;
  const withoutWaterTable = checkObservation(
    'water table',
    hasWaterTable,
    waterTableDepthIn,
  );
  const withoutSaturation = checkObservation(
    'saturation',
    hasSaturation,
    saturationDepthIn,
  );
  return Object.entries({
    A1: deriveSurfaceWater(observations),
    A2: withoutWaterTable ?? deriveHighWaterTable(observations),
    A3: withoutSaturation ?? deriveSaturation(observations),
    C2: withoutWaterTable ?? deriveDrySeasonWaterTable(observations),
    D5: deriveFacNeutral(observations),
  }).map(([code, result]) => ({ code, ...result }));
};
