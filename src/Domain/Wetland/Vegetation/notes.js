import { hasAdaptation } from '../../Species/ratings';
import { findRegion } from '../regions';

const listUnique = texts => [...new Set(texts.filter(Boolean))].sort();

const joinNames = items =>
  listUnique(items.map(item => item.scientificName)).join(', ');

/** Returns which of the Corps' additions to the plain 50/20 rule affected stratum, or null. */
export const describeStratumRules = stratum => {
  const isPooled = stratum.entries.some(
    entry => entry.stratum === 'sapling' || entry.stratum === 'vine',
  );
  const sentences = [
    stratum.key === 'saplingShrub' &&
      isPooled &&
      'The Corps’ sheet ranks these woody plants as one stratum.',
    stratum.isSparse &&
      'Under 5% total cover, so the Corps takes no dominants here. Rated plants still count in the prevalence index.',
    stratum.hasDecidingTie &&
      'Species tied in cover at the 50% line are all dominant, as the Corps requires.',
  ];
  return sentences.filter(Boolean).join(' ') || null;
};

/** Returns the sentences that qualify the results of the dominance test and the index. */
export const listResultNotes = (rows, prevalence) => {
  const hasStatus = status => rows.some(row => row.status === status);
  return [
    prevalence.prevalenceIndex !== null &&
      prevalence.prevalenceIndexMet === null &&
      'Less than 80% of the cover has a rating, so the Corps does not accept the prevalence index.',
    prevalence.prevalenceIndex === 3 &&
      !prevalence.isIndexAtMostThree &&
      'The prevalence index rounds to 3.00 but is slightly above 3.0.',
    hasStatus('NL') && 'Species not listed in the region (NL) count as UPL.',
    hasStatus('NI') &&
      'Species with no indicator (NI) are left out of the totals and both tests.',
  ].filter(Boolean);
};

const describeRatingSource = entry => {
  const { scientificName, indicatorStatus, listedStatus } = entry;
  if (entry.statusRemark) {
    const listed = listedStatus ? ` (listed as ${listedStatus})` : '';
    return `${scientificName} rated ${indicatorStatus}${listed}: ${entry.statusRemark}`;
  }
  return (
    entry.isUserRated &&
    indicatorStatus !== 'UNKNOWN' &&
    `${scientificName} rated ${indicatorStatus} by the investigator.`
  );
};

/** Returns a sentence for each rating that is the user's own and each morphological adaptation. */
export const listSpeciesRemarks = entries =>
  listUnique([
    ...entries.map(describeRatingSource),
    ...entries.map(
      entry =>
        hasAdaptation(entry) &&
        `${entry.scientificName} has morphological adaptations: ${entry.adaptationRemark}`,
    ),
  ]);

/** Returns the formula issues for missing or doubtful ratings. */
export const listRatingIssues = (entries, rows, regionNumber) => {
  const unratedNames = joinNames(
    entries.filter(entry => !entry.indicatorStatus),
  );
  const otherRegionNames = joinNames(
    entries.filter(
      ({ region, indicatorStatus }) =>
        region && region !== regionNumber && indicatorStatus !== 'UNKNOWN',
    ),
  );
  const unknownNames = joinNames(
    rows.filter(row => row.isDominant && row.status === 'UNKNOWN'),
  );
  return [
    unratedNames && {
      severity: 'error',
      message: `Choose a rating for ${unratedNames}`,
    },
    otherRegionNames && {
      severity: 'warning',
      message: `Rated for another region: ${otherRegionNames}. Check the rating for ${
        findRegion(regionNumber).name
      }.`,
    },
    !unratedNames &&
      unknownNames && {
        severity: 'warning',
        message: `A dominant without a rating counts as not hydrophytic: ${unknownNames}. Identify it if you can.`,
      },
  ].filter(Boolean);
};
