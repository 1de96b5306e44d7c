// Runs a JSON file of worked cases through the app's formulas. docs/forms.md has the formats.
import { readFileSync } from 'node:fs';
import { FORMULAS } from '../src/Domain/Formula/formulas';
import {
  findMismatches,
  isEqualUnordered,
  isPartialMatch,
} from './cases/findMismatches';
import { runHydrologyCase } from './cases/hydrologyCases';
import { runSoilCase } from './cases/soilCases';
import { runVegetationCase } from './cases/vegetationCases';

const runFormulaCase = ({ formulaKey, input }) => {
  if (!FORMULAS[formulaKey]) {
    throw new Error(`formulaKey "${formulaKey}" is not registered`);
  }
  return FORMULAS[formulaKey].calculate(input);
};

/** How to run and compare the cases under each top-level key of a file. */
const CASE_GROUPS = {
  cases: { runCase: runFormulaCase, isMatch: isPartialMatch },
  vegetation: { runCase: runVegetationCase, isMatch: isEqualUnordered },
  soil: { runCase: runSoilCase, isMatch: isEqualUnordered },
  hydrology: { runCase: runHydrologyCase, isMatch: isEqualUnordered },
};

const checkCase = (testCase, { runCase, isMatch }) => {
  try {
    return findMismatches(runCase(testCase), testCase.expected, isMatch);
  } catch (error) {
    return [error.message];
  }
};

const checkFile = filePath => {
  const caseFile = JSON.parse(readFileSync(filePath, 'utf8'));
  const results = Object.entries(CASE_GROUPS).flatMap(([key, group]) =>
    (caseFile[key] ?? []).map(testCase => ({
      id: testCase.id,
      mismatches: checkCase(testCase, group),
    })),
  );
  if (results.length === 0) {
    throw new Error(
      `no cases under any of the keys ${Object.keys(CASE_GROUPS).join(', ')}`,
    );
  }
  const failures = results.filter(({ mismatches }) => mismatches.length > 0);
  for (const { id, mismatches } of failures) {
    console.log([`FAIL ${id}`, ...mismatches].join('\n  '));
  }
  console.log(
    `${results.length - failures.length} passed, ${failures.length} failed`,
  );
  return failures.length === 0;
};

const filePath = process.argv[2];
if (!filePath) {
  console.error('Usage: npm run check:cases -- FILE');
  process.exit(2);
}
try {
  process.exitCode = checkFile(filePath) ? 0 : 1;
} catch (error) {
  console.error(`Cannot check ${filePath}: ${error.message}`);
  process.exitCode = 2;
}
