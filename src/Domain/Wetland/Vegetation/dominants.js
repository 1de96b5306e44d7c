import { hasAdaptation } from '../../Species/ratings';
import { sumCover, toThousandths } from './cover';

const MIN_STRATUM_COVER = toThousandths(5);

const compareRows = (first, second) =>
  second.cover - first.cover || (first.key < second.key ? -1 : 1);

/** Returns one row a species, by descending cover. An entry without a rating counts as UNKNOWN. */
const mergeEntries = entries => {
  const rowsByKey = new Map();
  for (const entry of entries) {
    const status = entry.indicatorStatus ?? 'UNKNOWN';
    const key = `${entry.scientificName}/${status}`;
    const earlierRow = rowsByKey.get(key);
    rowsByKey.set(key, {
      key,
      status,
      scientificName: entry.scientificName,
      cover: toThousandths(entry.coverPct) + (earlierRow?.cover ?? 0),
      isAdapted: earlierRow?.isAdapted || hasAdaptation(entry),
    });
  }
  return [...rowsByKey.values()].sort(compareRows);
};

const isRanked = row => row.cover > 0 && row.status !== 'NI';

/** Returns the index of the row at which cumulative cover first exceeds half of totalCover. */
const findCrossingIndex = (rankedRows, totalCover) => {
  let cumulativeCover = 0;
  return rankedRows.findIndex(row => {
    cumulativeCover += row.cover;
    return cumulativeCover * 2 > totalCover;
  });
};

const applyFiftyTwentyRule = (stratum, isOnlyStratum) => {
  const { rows, totalCover } = stratum;
  const isSparse =
    totalCover > 0 && totalCover < MIN_STRATUM_COVER && !isOnlyStratum;
  const rankedRows = isSparse ? [] : rows.filter(isRanked);
  const crossingIndex = findCrossingIndex(rankedRows, totalCover);
  // Comparing by cover, not by rank, selects species of equal cover together.
  const crossingCover = rankedRows[crossingIndex]?.cover;
  const isDominant = row =>
    !isSparse &&
    isRanked(row) &&
    (row.cover >= crossingCover || row.cover * 5 >= totalCover);
  return {
    ...stratum,
    isSparse,
    hasDecidingTie:
      crossingCover * 5 < totalCover &&
      rankedRows[crossingIndex + 1]?.cover === crossingCover,
    rows: rows.map(row => ({ ...row, isDominant: isDominant(row) })),
  };
};

/**
 * Applies the 50/20 rule to groupByStratum's result. Adds to each stratum its totalCover in
 * thousandths, isSparse, hasDecidingTie, and rows: [{ scientificName, status, cover, isDominant }].
 */
export const selectDominants = groups => {
  const strata = groups.map(group => {
    const rows = mergeEntries(group.entries);
    return { ...group, rows, totalCover: sumCover(rows.filter(isRanked)) };
  });
  const presentCount = strata.filter(({ totalCover }) => totalCover > 0).length;
  return strata.map(stratum =>
    applyFiftyTwentyRule(stratum, presentCount === 1),
  );
};
