import { getGroup } from '../../src/Domain/Wetland/indicatorTable';
import { calculateSoilFindings } from '../../src/Domain/Wetland/Soil/findings';
import { parseProfile } from '../../src/Domain/Wetland/Soil/profile';
import { getDeterminationField } from '../../test/determinations';

const table = getDeterminationField('soilIndicators').items;

/** Returns the codes of each approved suggestion. A case has no open facts: an absent one is false. */
const listSuggestedCodes = (testCase, regionCode) => {
  const site = {
    regionCode,
    lrr: testCase.lrr,
    mlra: testCase.mlra ?? testCase.site?.mlra,
  };
  const { suggestions } = calculateSoilFindings({
    table,
    site,
    layers: testCase.layers.map(layer => ({
      ...layer,
      maskedPct: layer.maskedPct ?? 0,
    })),
    hasAquicConditions: Boolean(testCase.site?.aquicConditions),
    isClosedDepression: Boolean(testCase.site?.closedDepression),
  });
  return suggestions
    .map(({ codes }) => codes)
    .filter(([code]) => getGroup(table, code, site) === 'approved');
};

/** Returns the app's results for one soil case, in the shape of testCase.expected. */
export const runSoilCase = testCase => {
  // A case names only its LRR, which may lie in several regions.
  const { regions } = getDeterminationField('lrr').options.find(
    ({ value }) => value === testCase.lrr,
  );
  const codeLists = regions.flatMap(regionCode =>
    listSuggestedCodes(testCase, regionCode),
  );
  const listCodes = codeCount => [
    ...new Set(codeLists.filter(codes => codes.length === codeCount).flat()),
  ];
  const metCodes = listCodes(1);
  // A code in neither expected list is not asserted.
  const { met = [], notMet = [] } = testCase.expected;
  const assertedCodes = [...met, ...notMet];
  return {
    met: assertedCodes.filter(code => metCodes.includes(code)),
    notMet: assertedCodes.filter(code => !metCodes.includes(code)),
    metInCombination: listCodes(2),
    redoxContrast: parseProfile(testCase.layers).flatMap(layer =>
      layer.features.map(({ contrast }) => contrast),
    ),
  };
};
