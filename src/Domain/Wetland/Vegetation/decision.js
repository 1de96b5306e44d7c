const NON_VASCULAR_REGIONS = ['AK', 'WMVC'];

const INDICATOR_EXPLANATIONS = {
  rapidTest: 'The rapid test is met: every dominant is OBL or FACW.',
  dominanceTest: 'The dominance test is met.',
  prevalenceIndex:
    'The dominance test is not met, but the prevalence index is 3.0 or less.',
  morphologicalAdaptations:
    'A test is met once FACU species with morphological adaptations count as FAC.',
  nonVascularPlants:
    'Wetland bryophytes make up more than half of the bryophyte cover.',
  problematic:
    'The investigator found problematic hydrophytic vegetation; see the remarks.',
};

const concludeHydrophytic = (decidingIndicator, suffix = '') => ({
  hydrophytic: true,
  decidingIndicator,
  explanation: INDICATOR_EXPLANATIONS[decidingIndicator] + suffix,
});

const concludeWithoutIndicator = (hydrophytic, explanation) => ({
  hydrophytic,
  decidingIndicator: null,
  explanation,
});

/** Returns the first met indicator among those that need hydric soil and wetland hydrology. */
const findConditionalIndicator = ({
  worksheets,
  hasWetlandBryophytes,
  isProblematic,
}) => {
  if (worksheets.prevalenceIndexMet) {
    return 'prevalenceIndex';
  }
  if (worksheets.adaptationsMet) {
    return 'morphologicalAdaptations';
  }
  if (
    hasWetlandBryophytes &&
    NON_VASCULAR_REGIONS.includes(worksheets.regionCode)
  ) {
    return 'nonVascularPlants';
  }
  return isProblematic ? 'problematic' : null;
};

/**
 * Applies the Corps' decision order to calculateVegetationWorksheets' result. hydricSoil and
 * wetlandHydrology are true, false, or absent while undetermined; so is the returned hydrophytic,
 * as null. isSoilHydrologyWaived lifts their condition on a disturbed or problematic site.
 */
export const calculateVegetationDecision = inputs => {
  const { worksheets, hydricSoil, wetlandHydrology } = inputs;
  if (!worksheets?.regionCode) {
    return concludeWithoutIndicator(null, 'The project has no wetland region.');
  }
  if (worksheets.rapidTestMet || worksheets.dominanceTestMet) {
    return concludeHydrophytic(
      worksheets.rapidTestMet ? 'rapidTest' : 'dominanceTest',
      worksheets.isIndexAtMostThree
        ? ''
        : ' In the Corps’ order that is final, so a prevalence index above 3.0 does not reverse it.',
    );
  }
  const indicator = findConditionalIndicator(inputs);
  const isConditionMet =
    inputs.isSoilHydrologyWaived || (hydricSoil && wetlandHydrology);
  if (indicator && isConditionMet) {
    return concludeHydrophytic(indicator);
  }
  if (worksheets.dominantCount === 0) {
    return concludeWithoutIndicator(null, 'There are no dominant species.');
  }
  if (!indicator) {
    return concludeWithoutIndicator(
      false,
      'Neither the dominance test nor any other indicator is met.',
    );
  }
  const reason =
    'The dominance test is not met. Another indicator is, but it counts only with hydric soil and wetland hydrology';
  return hydricSoil === false || wetlandHydrology === false
    ? concludeWithoutIndicator(false, `${reason}.`)
    : concludeWithoutIndicator(
        null,
        `${reason}, which are not yet determined.`,
      );
};
