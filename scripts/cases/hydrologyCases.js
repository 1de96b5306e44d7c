import {
  calculateHydrologyFindings,
  hasWetlandHydrology,
} from '../../src/Domain/Wetland/Hydrology/findings';
import { getDeterminationField } from '../../test/determinations';

/** Returns the app's results for one hydrology case, in the shape of testCase.expected. */
export const runHydrologyCase = ({
  region,
  site = {},
  indicators = [],
  observations = {},
}) => {
  // In a case, a null depth means that the feature was looked for and not observed.
  const depths = Object.fromEntries(
    Object.entries(observations).filter(([, depthIn]) => depthIn !== null),
  );
  const findings = calculateHydrologyFindings({
    table: getDeterminationField('hydrologyIndicators').items,
    site: {
      regionCode: region,
      lrr: site.lrr,
      mlra: site.mlra,
      isRiverine: site.riverine,
      isTilled: site.tilled,
    },
    checked: indicators.map(code => ({ code })),
    ...depths,
    hasSurfaceWater: 'surfaceWaterDepthIn' in depths,
    hasWaterTable: 'waterTableDepthIn' in depths,
    hasSaturation: 'saturationDepthIn' in depths,
    isDrySeason: Boolean(site.drySeason),
  });
  const { suggestions, checkedCodes, primary, secondary } = findings;
  return {
    derived: suggestions
      .filter(({ isDerived }) => isDerived)
      .map(({ id }) => id),
    primary,
    secondary,
    ignored: checkedCodes.filter(
      code => !primary.includes(code) && !secondary.includes(code),
    ),
    wetlandHydrology: hasWetlandHydrology(findings),
  };
};
