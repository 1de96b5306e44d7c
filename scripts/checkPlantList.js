// Checks each rating of the bundled plant list against the Corps' national workbook.
// Usage: node -r @babel/register scripts/checkPlantList.js 2022_NWPL_National.xlsx
import { getBundledPlantList } from '../src/Domain/Species/plantLists';
import { getRegionStatus } from '../src/Domain/Species/ratings';
import { findRegion } from '../src/Domain/Wetland/regions';
import { indexById } from '../src/Utils/collections';
import { readPlantWorkbook } from './readPlantWorkbook';

const [workbookPath] = process.argv.slice(2);
if (!workbookPath) {
  console.error('Usage: checkPlantList.js WORKBOOK');
  process.exit(2);
}

const workbook = readPlantWorkbook(workbookPath);
const officialSpeciesById = indexById(workbook.species);

const listMismatches = species =>
  workbook.regions.flatMap(region => {
    const official = officialSpeciesById[species.id];
    const expected = official ? getRegionStatus(official, region) : 'NL';
    const actual = getRegionStatus(species, region);
    const { code } = findRegion(region);
    return actual === expected
      ? []
      : `${species.scientificName}, ${code}: bundled ${actual}, workbook ${expected}`;
  });

const { species } = getBundledPlantList();
const mismatches = species.flatMap(listMismatches);
const ratingCount = species.length * workbook.regions.length;
mismatches.forEach(mismatch => console.error(mismatch));
console.log(
  `${species.length} species: ${
    ratingCount - mismatches.length
  } ratings match, ${mismatches.length} differ`,
);
process.exitCode = mismatches.length > 0 ? 1 : 0;
