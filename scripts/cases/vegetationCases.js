import { WETLAND_REGIONS } from '../../src/Domain/Wetland/regions';
import { calculateVegetationDecision } from '../../src/Domain/Wetland/Vegetation/decision';
import { calculateVegetationWorksheets } from '../../src/Domain/Wetland/Vegetation/worksheets';

const toSpeciesEntry = entry => ({
  scientificName: entry.name,
  stratum: entry.stratum,
  coverPct: entry.coverPct,
  indicatorStatus: entry.status,
  adaptationRemark: entry.morphologicalAdaptation ? 'Observed' : null,
});

const listDominantsByStratum = strata =>
  Object.fromEntries(
    strata
      .map(({ key, rows }) => [
        key,
        rows
          .filter(row => row.isDominant)
          .map(row => row.scientificName)
          .sort(),
      ])
      .filter(([, names]) => names.length > 0),
  );

/** Returns the app's results for one vegetation case, in the shape of testCase.expected. */
export const runVegetationCase = testCase => {
  const worksheets = calculateVegetationWorksheets({
    entries: testCase.entries.map(toSpeciesEntry),
    region: WETLAND_REGIONS.find(({ code }) => code === testCase.region)
      ?.number,
    hasFiveStrata: testCase.stratumCount === 5,
  });
  const decision = calculateVegetationDecision({
    worksheets,
    hydricSoil: Boolean(testCase.site?.hydricSoil),
    wetlandHydrology: Boolean(testCase.site?.wetlandHydrology),
  });
  return {
    ...worksheets,
    ...decision,
    dominants: listDominantsByStratum(worksheets.strata),
    // The app always shows the index. A case lists it only where the Corps accepts it.
    prevalenceIndex:
      worksheets.prevalenceIndexMet === null
        ? null
        : worksheets.prevalenceIndex,
  };
};
