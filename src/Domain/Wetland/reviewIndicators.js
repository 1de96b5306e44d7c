import { toWarning } from '../Form/issues';
import { OTHER_VALUE } from '../Form/values';
import {
  filterCodes,
  findItem,
  findUnresolvedListing,
  formatIndicator,
  getGroup,
} from './indicatorTable';

/** A findings field stores the user's rejections, { suggestionId: remark }, under its key plus this. */
export const REJECTIONS_SUFFIX = 'Rejections';

export const isPending = suggestion => suggestion.state === 'pending';

const getSuggestionState = ({ codes, isDerived }, userCodes, isRejected) => {
  const isChecked = codes.every(code => userCodes.includes(code));
  if (isRejected && !isChecked) {
    return 'rejected';
  }
  if (isDerived) {
    return 'derived';
  }
  return isChecked ? 'confirmed' : 'pending';
};

/**
 * Joins what the data support with what the user decided, for soil and hydrology alike.
 *
 * matches is [{ codes, explanation, condition, isDerived }]. A derived match counts unless it is
 * rejected, and any other once it is checked. contradictions maps a code to the reason that the data
 * rule it out. checked is [{ code, remark }]; a checked code counts even against the data, but then
 * it needs a remark.
 */
export const reviewIndicators = (
  { table, site, checked = [], rejections = {} },
  matches,
  contradictions,
) => {
  const userCodes = checked.map(row => row.code);
  const formatCode = code => formatIndicator(findItem(table, code), site);
  const isUsed = code => getGroup(table, code, site) !== 'ignored';

  const suggestions = matches
    .filter(match => match.codes.every(isUsed))
    .map(match => {
      const id = match.codes.join('+');
      return {
        id,
        codes: match.codes,
        title: match.codes.map(formatCode).join(' with '),
        explanation: match.explanation,
        condition: match.condition || null,
        isDerived: Boolean(match.isDerived),
        state: getSuggestionState(match, userCodes, Boolean(rejections[id])),
      };
    });
  const listByState = state =>
    suggestions.filter(suggestion => suggestion.state === state);

  const contradictedCodes = userCodes.filter(
    code => isUsed(code) && contradictions[code],
  );
  const remarkCodes = [...contradictedCodes, OTHER_VALUE];
  const ignored = filterCodes(table, userCodes, site, 'ignored');
  const unresolvedCodes = ignored.filter(code =>
    findUnresolvedListing(findItem(table, code), site),
  );
  const describeIgnored = code =>
    unresolvedCodes.includes(code)
      ? `${formatCode(
          code,
        )} counts only in some subregions. Enter the LRR and MLRA.`
      : `${formatCode(
          code,
        )} is checked, but it is not used in this region or subregion, so it does not count.`;

  return {
    suggestions,
    checkedCodes: [
      ...new Set([
        ...userCodes,
        ...listByState('derived').flatMap(({ codes }) => codes),
      ]),
    ],
    ignored,
    unresolvedCodes,
    remarkCodes,
    remarks: [
      ...checked
        .filter(({ code, remark }) => remark && remarkCodes.includes(code))
        .map(({ code, remark }) => `${formatCode(code)}: ${remark}`),
      ...listByState('rejected').map(
        ({ id, title }) =>
          `${title} was considered and rejected: ${rejections[id]}`,
      ),
      ...ignored.map(
        code =>
          `${formatCode(
            code,
          )} was recorded, but does not count at this location.`,
      ),
    ],
    issues: [
      ...contradictedCodes.map(
        code => `${formatCode(code)} is checked, but ${contradictions[code]}.`,
      ),
      ...ignored.map(describeIgnored),
    ].map(toWarning),
  };
};
