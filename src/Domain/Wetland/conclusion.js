import { toWarning } from '../Form/issues';

const FACTOR_NAMES = {
  vegetation: 'Hydrophytic vegetation',
  soil: 'Hydric soil',
  hydrology: 'Wetland hydrology',
};

const describeFactors = (factors, state) =>
  factors.map(factor => `${FACTOR_NAMES[factor]} is ${state}.`);

/**
 * A point is a wetland when all three factors are present. Each factor is true, false, or absent
 * while undetermined. atypicalFactors holds lists of the disturbed and the problematic factors.
 */
export const calculateWetlandConclusion = ({
  atypicalFactors = [],
  ...findings
}) => {
  const listFactors = finding =>
    Object.keys(FACTOR_NAMES).filter(
      factor => (findings[factor] ?? null) === finding,
    );
  const absentFactors = listFactors(false);
  const undeterminedSentences = describeFactors(
    listFactors(null),
    'undetermined',
  );
  const issues = [
    ...undeterminedSentences.map(sentence => ({
      ...toWarning(
        `${sentence} The sheet will show neither Yes nor No for it.`,
      ),
      isDeferred: true,
    })),
    ...describeFactors(
      absentFactors.filter(factor => atypicalFactors.flat().includes(factor)),
      'absent, but it is marked disturbed or problematic, so the point may still be a wetland',
    ).map(toWarning),
  ];

  if (absentFactors.length > 0) {
    return {
      isWetland: false,
      explanation: describeFactors(absentFactors, 'absent').join(' '),
      issues,
    };
  }
  if (undeterminedSentences.length > 0) {
    return {
      isWetland: null,
      explanation: undeterminedSentences.join(' '),
      issues,
    };
  }
  return {
    isWetland: true,
    explanation: 'All three factors are present.',
    issues,
  };
};
