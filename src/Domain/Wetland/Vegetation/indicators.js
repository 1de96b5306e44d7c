import { sumBy } from '../../../Utils/collections';
import { roundHalfUp } from '../../Formula/rounding';
import {
  getStatusWeight,
  isDryStatus,
  isHydrophyticStatus,
  isWetStatus,
  LISTED_STATUSES,
} from '../../Species/indicatorStatuses';
import { sumCover, toPercent } from './cover';

// Each function takes the rows of all strata, as selectDominants returns them. A result of null
// is undetermined or not applicable.

const REGIONS_WITHOUT_RAPID_TEST = ['AK', 'AW'];
const MIN_RATED_COVER_PCT = 80;
const MAX_HYDROPHYTIC_INDEX = 3;

const listDominants = rows => rows.filter(row => row.isDominant);

const countByStatus = (rows, isCounted) =>
  rows.filter(row => isCounted(row.status)).length;

export const calculateDominanceTest = rows => {
  const dominants = listDominants(rows);
  const dominantCount = dominants.length;
  const hydrophyticCount = countByStatus(dominants, isHydrophyticStatus);
  const hasDominants = dominantCount > 0;
  return {
    dominantCount,
    hydrophyticDominantCount: hydrophyticCount,
    dominancePct: hasDominants
      ? roundHalfUp((100 * hydrophyticCount) / dominantCount, 1)
      : null,
    dominanceTestMet: hasDominants
      ? hydrophyticCount * 2 > dominantCount
      : null,
  };
};

export const isRapidTestMet = (rows, regionCode) => {
  const dominants = listDominants(rows);
  return dominants.length === 0 ||
    REGIONS_WITHOUT_RAPID_TEST.includes(regionCode)
    ? null
    : dominants.every(row => isWetStatus(row.status));
};

/**
 * prevalenceIndex and isIndexAtMostThree are the arithmetic over rated species. prevalenceIndexMet
 * is the Corps' indicator, which is null unless those species have 80% of all cover.
 */
export const calculatePrevalenceIndex = rows => {
  const classes = LISTED_STATUSES.map(status => {
    const weight = getStatusWeight(status);
    const classRows = rows.filter(
      row => getStatusWeight(row.status) === weight,
    );
    return { status, weight, cover: sumCover(classRows) };
  });
  const ratedCover = sumCover(classes);
  const weightedCover = sumBy(classes, ({ cover, weight }) => cover * weight);
  const hasIndex = ratedCover > 0;
  const isIndexAtMostThree = hasIndex
    ? weightedCover <= MAX_HYDROPHYTIC_INDEX * ratedCover
    : null;
  const isValid = ratedCover * 100 >= sumCover(rows) * MIN_RATED_COVER_PCT;
  return {
    prevalenceRows: classes.map(({ status, weight, cover }) => ({
      status,
      weight,
      coverPct: toPercent(cover),
      product: toPercent(cover * weight),
    })),
    prevalenceCoverTotal: toPercent(ratedCover),
    prevalenceWeightedTotal: toPercent(weightedCover),
    prevalenceIndex: hasIndex
      ? roundHalfUp(weightedCover / ratedCover, 2)
      : null,
    isIndexAtMostThree,
    prevalenceIndexMet: isValid ? isIndexAtMostThree : null,
  };
};

/** Reruns the dominance test and the index with adapted FACU species as FAC. Either suffices. */
export const areAdaptationsMet = rows => {
  const isReassigned = row => row.isAdapted && row.cover > 0;
  if (!rows.some(isReassigned)) {
    return null;
  }
  const reassignedRows = rows.map(row =>
    isReassigned(row) ? { ...row, status: 'FAC' } : row,
  );
  return Boolean(
    calculateDominanceTest(reassignedRows).dominanceTestMet ||
      calculatePrevalenceIndex(reassignedRows).prevalenceIndexMet,
  );
};

const countWetAndDry = rows => ({
  wetCount: countByStatus(rows, isWetStatus),
  dryCount: countByStatus(rows, isDryStatus),
});

/** Hydrology indicator D5. The counts are of dominants; the non-dominants break a tie. */
export const calculateFacNeutralTest = rows => {
  const dominants = listDominants(rows);
  const counts = countWetAndDry(dominants);
  const { wetCount, dryCount } =
    counts.wetCount === counts.dryCount
      ? countWetAndDry(rows.filter(row => !row.isDominant && row.cover > 0))
      : counts;
  return {
    facNeutralWetCount: counts.wetCount,
    facNeutralDryCount: counts.dryCount,
    facNeutralMet: dominants.length > 0 ? wetCount > dryCount : null,
  };
};
