import { toWarning } from '../../Form/issues';
import { filterCodes } from '../indicatorTable';
import { isPending, reviewIndicators } from '../reviewIndicators';
import { COMPUTED_CODES, getRequirement } from './matchIndicators';
import { parseProfile } from './profile';
import { explainShallowPit, listDepthFaults } from './profileChecks';
import { suggestSoilIndicators } from './suggestIndicators';

const listContradictions = (userCodes, matches) => {
  const supportedCodes = matches
    .filter(match => match.codes.every(code => userCodes.includes(code)))
    .flatMap(match => match.codes);
  return Object.fromEntries(
    userCodes
      .filter(
        code => COMPUTED_CODES.includes(code) && !supportedCodes.includes(code),
      )
      .map(code => [code, `the profile does not show ${getRequirement(code)}`]),
  );
};

/** A Histosol is more than a histic epipedon, so A2 is not suggested beside A1. */
const omitImpliedMatches = matches =>
  matches.some(({ codes }) => codes.includes('A1'))
    ? matches.filter(({ codes }) => !codes.includes('A2'))
    : matches;

/** Returns what the user must still enter or decide before the soil can be called not hydric. */
const findMissingInput = ({ site, rows, layers, depthFaults, review }) => {
  const pendingSuggestion = review.suggestions.find(isPending);
  return [
    !site.regionCode && 'The project has no wetland region.',
    rows.length === 0 && 'Describe the soil profile.',
    pendingSuggestion && `Confirm or reject ${pendingSuggestion.title}.`,
    layers.filter(layer => layer.isComplete).length < rows.length &&
      'Complete every layer and redox feature.',
    depthFaults[0],
    !site.lrr &&
      'Choose the land resource region (LRR), which decides the indicators.',
    review.unresolvedCodes.length > 0 &&
      'Enter the MLRA, which decides whether a checked indicator counts.',
  ].find(Boolean);
};

/**
 * Compares the soil profile with the checked indicators.
 *
 * isHydric is for the vegetation decision, so it follows approved indicators and the user's override
 * of the soil result, and never a problematic indicator.
 */
export const calculateSoilFindings = ({
  table = [],
  site: location,
  layers: rows = [],
  checked = [],
  rejections,
  hasAquicConditions,
  isClosedDepression,
  restrictiveLayerDepthIn,
  override,
}) => {
  const site = { ...location, hasAquicConditions, isClosedDepression };
  const layers = parseProfile(rows);
  const matches = suggestSoilIndicators(table, layers, site);
  const review = reviewIndicators(
    { table, site, checked, rejections },
    omitImpliedMatches(matches),
    listContradictions(
      checked.map(row => row.code),
      matches,
    ),
  );
  const approved = filterCodes(table, review.checkedCodes, site, 'approved');
  const depthFaults = listDepthFaults(layers);
  const openQuestion =
    approved.length > 0
      ? null
      : findMissingInput({ site, rows, layers, depthFaults, review }) ??
        explainShallowPit({
          table,
          layers,
          site,
          matches,
          restrictiveLayerDepthIn,
        });
  const combinationRemarks = review.suggestions
    .filter(({ codes, state }) => codes.length > 1 && state === 'confirmed')
    .map(
      ({ codes, explanation }) =>
        `${codes.join(' and ')} are met in combination. ${explanation}`,
    );

  return {
    ...review,
    approved,
    problematic: filterCodes(table, review.checkedCodes, site, 'problematic'),
    openQuestion,
    isHydric: override ?? (openQuestion ? null : approved.length > 0),
    remarks: [...combinationRemarks, ...review.remarks],
    issues: [...depthFaults.map(toWarning), ...review.issues],
  };
};

/** Decides the soil factor. A problematic indicator needs the other two factors present or atypical. */
export const calculateHydricSoil = ({
  findings = calculateSoilFindings({}),
  atypicalFactors = [],
  ...otherFindings
}) => {
  const { approved, problematic, openQuestion } = findings;
  if (approved.length > 0) {
    return {
      isPresent: true,
      explanation: `The soil meets ${approved.join(', ')}.`,
    };
  }
  if (problematic.length === 0) {
    return openQuestion
      ? { isPresent: null, explanation: openQuestion }
      : {
          isPresent: false,
          explanation: 'The soil meets no hydric indicator.',
        };
  }
  const conditions = ['vegetation', 'hydrology'].map(
    factor => atypicalFactors.flat().includes(factor) || otherFindings[factor],
  );
  const subject = 'An indicator for problematic soils is checked';
  if (conditions.every(Boolean)) {
    return {
      isPresent: true,
      explanation: `${subject}, and vegetation and hydrology are present, disturbed or problematic.`,
    };
  }
  return {
    isPresent: conditions.includes(false) && !openQuestion ? false : null,
    explanation:
      openQuestion ??
      `${subject}, but it counts only with hydrophytic vegetation and wetland hydrology.`,
  };
};
