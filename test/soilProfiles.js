import {
  buildLayer,
  buildRedox,
  evaluateDetermination,
} from './determinations';

const REGION_BY_LRR = { A: 10, C: 3, D: 3, K: 9, M: 8, R: 9, T: 1, W: 2 };
export const withConcentrations = pct => ({
  redox: [buildRedox('7.5YR 5/8', pct)],
});

/** Returns layers stacked from the surface. Each is [bottomIn, texture, matrixColor, overrides]. */
export const stackLayers = (...rows) =>
  rows.map(([bottomIn, ...properties], index) =>
    buildLayer(rows[index - 1]?.[0] ?? 0, bottomIn, ...properties),
  );

export const evaluateSoil = (layers, { lrr = 'M', ...values } = {}) =>
  evaluateDetermination(
    { layers, lrr, ...values },
    { wetlandRegion: REGION_BY_LRR[lrr] },
  );
export const listSuggestions = (...parameters) =>
  evaluateSoil(...parameters).values.soilFindings.suggestions;
export const listSuggestedIds = (...parameters) =>
  listSuggestions(...parameters).map(({ id }) => id);
export const getHydricSoil = (...parameters) =>
  evaluateSoil(...parameters).values.hydricSoil;
export const listMessages = (...parameters) =>
  evaluateSoil(...parameters).issues.map(({ message }) => message);

export const DEPLETED_PROFILE = stackLayers(
  [3, 'loam', '10YR 4/3'],
  [18, 'clay', '10YR 4/2', withConcentrations(3)],
);
export const UPLAND_PROFILE = stackLayers([18, 'loam', '10YR 4/4']);
