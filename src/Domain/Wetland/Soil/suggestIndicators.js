import { getGroup } from '../indicatorTable';
import {
  COMBINABLE_CODES,
  COMPUTED_CODES,
  explainIndicator,
  findCombination,
} from './matchIndicators';

const PROBLEMATIC_CONDITION =
  'Here it is an indicator for problematic soils, which counts only with hydrophytic vegetation and wetland hydrology.';

// Facts that the form may leave unanswered. An indicator is suggested when the favorable answer
// meets it, and carries the condition when the unfavorable answer would not.
const OPEN_FACTS = [
  {
    key: 'hasAquicConditions',
    codes: ['A1', 'A2'],
    favorable: true,
    unfavorable: false,
    condition:
      'Only if the soil is saturated for long periods or artificially drained. Dry forest duff does not count.',
  },
  {
    key: 'isClosedDepression',
    codes: ['F8'],
    favorable: true,
    unfavorable: false,
    condition: 'Only in a closed depression that ponds.',
  },
  {
    key: 'maskedPct',
    codes: ['A11', 'A12', 'S7'],
    favorable: 100,
    unfavorable: 0,
    condition:
      'Only if at least 70% of the dark sand’s grains are masked under a hand lens.',
  },
  {
    key: 'horizon',
    codes: ['A11', 'A12', 'F3'],
    favorable: 'B',
    unfavorable: 'E',
    condition:
      'Not if the pale layer is an A, E or calcic horizon, which also needs 2% concentrations.',
  },
];

const FAVORABLE_ANSWERS = Object.fromEntries(
  OPEN_FACTS.map(fact => [fact.key, fact.favorable]),
);

/** Returns [layers, site] with answers in place of the unanswered facts. */
const fillOpenFacts = (layers, site, answers) => [
  layers.map(layer => ({
    ...layer,
    maskedPct: layer.maskedPct ?? answers.maskedPct,
    horizon: layer.horizon ?? answers.horizon,
  })),
  {
    lrr: site.lrr,
    hasAquicConditions: site.hasAquicConditions ?? answers.hasAquicConditions,
    isClosedDepression: site.isClosedDepression ?? answers.isClosedDepression,
  },
];

/**
 * Returns [{ codes, explanation, condition }] for each computed indicator of table that layers meet
 * at site, alone or in combination.
 */
export const suggestSoilIndicators = (table, layers, site) => {
  const favorableFacts = fillOpenFacts(layers, site, FAVORABLE_ANSWERS);
  const listConditions = (codes, isMet) =>
    OPEN_FACTS.filter(fact => fact.codes.some(code => codes.includes(code)))
      .filter(
        ({ key, unfavorable }) =>
          !isMet(
            ...fillOpenFacts(layers, site, {
              ...FAVORABLE_ANSWERS,
              [key]: unfavorable,
            }),
          ),
      )
      .map(fact => fact.condition);

  const matches = COMPUTED_CODES.flatMap(code => {
    const explanation = explainIndicator(code, ...favorableFacts);
    const group = explanation && getGroup(table, code, site);
    if (!explanation || group === 'ignored') {
      return [];
    }
    const conditions = listConditions([code], (...facts) =>
      explainIndicator(code, ...facts),
    );
    if (group === 'problematic') {
      conditions.push(PROBLEMATIC_CONDITION);
    }
    return { codes: [code], explanation, condition: conditions.join(' ') };
  });

  const combinableCodes = COMBINABLE_CODES.filter(
    code => getGroup(table, code, site) === 'approved',
  );
  const isMetAlone = matches.some(match =>
    combinableCodes.includes(match.codes[0]),
  );
  const combination =
    !isMetAlone && findCombination(combinableCodes, ...favorableFacts);
  if (combination) {
    const conditions = listConditions(combination.codes, (...facts) =>
      findCombination(combination.codes, ...facts),
    );
    matches.push({ ...combination, condition: conditions.join(' ') });
  }
  return matches;
};
