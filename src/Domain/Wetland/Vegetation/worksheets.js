import { findRegion } from '../regions';
import { toPercent } from './cover';
import { selectDominants } from './dominants';
import {
  areAdaptationsMet,
  calculateDominanceTest,
  calculateFacNeutralTest,
  calculatePrevalenceIndex,
  isRapidTestMet,
} from './indicators';
import {
  describeStratumRules,
  listRatingIssues,
  listResultNotes,
  listSpeciesRemarks,
} from './notes';
import { groupByStratum, listRegionStrata } from './strata';

const toStratumResult = stratum => ({
  key: stratum.key,
  label: stratum.label,
  definition: stratum.definition ?? '',
  storedValues: stratum.storedValues,
  totalCoverPct: toPercent(stratum.totalCover),
  threshold50Pct: toPercent(stratum.totalCover / 2),
  threshold20Pct: toPercent(stratum.totalCover / 5),
  note: describeStratumRules(stratum),
  rows: stratum.rows.map(row => ({
    scientificName: row.scientificName,
    coverPct: toPercent(row.cover),
    indicatorStatus: row.status,
    isDominant: row.isDominant,
  })),
});

/**
 * Returns everything that the vegetation page of a data sheet prints. docs/plants.md lists the
 * keys. region is a region number. Without one nothing is calculated, and every test is null.
 */
export const calculateVegetationWorksheets = ({
  entries: recordedEntries = [],
  region,
  hasFiveStrata,
}) => {
  const regionCode = findRegion(region)?.code ?? null;
  const entries = regionCode ? recordedEntries : [];
  const strata = selectDominants(
    groupByStratum(listRegionStrata(regionCode, hasFiveStrata), entries),
  );
  const rows = strata.flatMap(stratum => stratum.rows);
  const prevalence = calculatePrevalenceIndex(rows);
  return {
    regionCode,
    strata: strata.map(toStratumResult),
    rapidTestMet: isRapidTestMet(rows, regionCode),
    ...calculateDominanceTest(rows),
    ...prevalence,
    adaptationsMet: areAdaptationsMet(rows),
    ...calculateFacNeutralTest(rows),
    notes: listResultNotes(rows, prevalence),
    speciesRemarks: listSpeciesRemarks(entries),
    issues: listRatingIssues(entries, rows, region),
  };
};
