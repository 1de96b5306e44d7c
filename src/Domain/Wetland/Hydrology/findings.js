import { toWarning } from '../../Form/issues';
import { filterCodes } from '../indicatorTable';
import { isPending, reviewIndicators } from '../reviewIndicators';
import { deriveIndicators } from './derivedIndicators';
import { listPromptedIndicators } from './promptedIndicators';

const MIN_SECONDARY_COUNT = 2;

export const hasWetlandHydrology = ({ primary, secondary }) =>
  primary.length > 0 || secondary.length >= MIN_SECONDARY_COUNT;

const classifyCodes = (table, codes, site) => ({
  primary: filterCodes(table, codes, site, 'primary'),
  secondary: filterCodes(table, codes, site, 'secondary'),
});

/** Returns what the user must still enter or decide before hydrology can be called absent, or null. */
const findOpenQuestion = ({ table, site, derivations, review }) => {
  if (!site.regionCode) {
    return 'The project has no wetland region.';
  }
  if (review.unresolvedCodes.length > 0) {
    return 'Choose the land resource region (LRR), which decides whether a checked indicator counts.';
  }
  const openIndicators = [
    ...derivations.filter(derivation => derivation.question),
    ...review.suggestions.filter(isPending).map(({ id, title }) => ({
      code: id,
      question: `Confirm or reject ${title}.`,
    })),
  ];
  // The open indicators matter only if they could change the result.
  const possibleCodes = [
    ...review.checkedCodes,
    ...openIndicators.map(({ code }) => code),
  ];
  return hasWetlandHydrology(classifyCodes(table, possibleCodes, site))
    ? openIndicators[0].question
    : null;
};

/** Joins the field observations, the rest of the sheet and the checked indicators. */
export const calculateHydrologyFindings = ({
  table = [],
  site = {},
  checked,
  rejections,
  ...observations
}) => {
  const prompts = listPromptedIndicators({ ...observations, site });
  // A regional prompt replaces the general rule for its indicator.
  const derivations = deriveIndicators(observations).filter(
    ({ code }) => !prompts.some(({ codes }) => codes.includes(code)),
  );
  const derivedMatches = derivations
    .filter(derivation => derivation.explanation)
    .map(({ code, explanation }) => ({
      codes: [code],
      explanation,
      isDerived: true,
    }));
  const review = reviewIndicators(
    { table, site, checked, rejections },
    [...derivedMatches, ...prompts],
    Object.fromEntries(
      derivations.map(({ code, contradiction }) => [code, contradiction]),
    ),
  );
  const counted = classifyCodes(table, review.checkedCodes, site);

  const { waterTableDepthIn, saturationDepthIn } = observations;
  const warnings = [
    waterTableDepthIn < saturationDepthIn &&
      `Saturation starts at ${saturationDepthIn} in, below the water table at ${waterTableDepthIn} in. Check both depths.`,
    ...derivations
      .filter(({ code }) => !review.checkedCodes.includes(code))
      .map(({ warning }) => warning),
  ];
  return {
    ...review,
    ...counted,
    openQuestion: hasWetlandHydrology(counted)
      ? null
      : findOpenQuestion({ table, site, derivations, review }),
    issues: [...warnings.filter(Boolean).map(toWarning), ...review.issues],
  };
};

const joinCodes = codes => codes.join(', ') || 'none';

export const calculateWetlandHydrology = ({
  findings = calculateHydrologyFindings({}),
}) => {
  const { primary, secondary, openQuestion } = findings;
  if (openQuestion) {
    return { isPresent: null, explanation: openQuestion };
  }
  return {
    isPresent: hasWetlandHydrology(findings),
    explanation: `Primary indicators: ${joinCodes(
      primary,
    )}. Secondary: ${joinCodes(
      secondary,
    )}. One primary or two secondary are required.`,
  };
};
