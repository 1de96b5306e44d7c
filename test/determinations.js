import DETERMINATION_TEMPLATE from '../server/tussock/templates/library/wetlandDetermination.json';
import { evaluateForm } from '../src/Domain/Form/evaluateForm';
import { findFieldAt } from '../src/Domain/Form/paths';
import { buildProject } from './factories';
import { buildListedEntry } from './speciesFactories';

export { DETERMINATION_TEMPLATE };

export const getDeterminationField = key =>
  findFieldAt(DETERMINATION_TEMPLATE.fields, [key]);

/** Evaluates a determination in an Arid West project, unless projectOverrides names another region. */
export const evaluateDetermination = (values, projectOverrides) =>
  evaluateForm(DETERMINATION_TEMPLATE, values, {
    project: buildProject(projectOverrides),
  });

export const buildRedox = (color, pct, type = 'C', location = 'M') => ({
  id: `${type}-${pct}`,
  color,
  pct,
  type,
  location,
});

/** Returns a row of the soil profile whose matrix fills what its redox features leave. */
export const buildLayer = (
  topIn,
  bottomIn,
  texture,
  matrixColor,
  { redox = [], ...overrides } = {},
) => ({
  id: `layer-${topIn}`,
  topIn,
  bottomIn,
  texture,
  matrixColor,
  matrixPct: redox.reduce((remainingPct, { pct }) => remainingPct - pct, 100),
  redox,
  ...overrides,
});

const buildEntries = rows =>
  rows.map(([stratum, scientificName, coverPct], index) =>
    buildListedEntry({
      id: `entry-${index}`,
      scientificName,
      region: 3,
      stratum,
      coverPct,
    }),
  );

const SITE_VALUES = {
  projectSite: 'Laguna Creek Delineation',
  applicant: 'Delta Water Authority',
  investigators: 'Jordan Mendez',
  samplingDate: '2026-04-14',
  cityCounty: 'Elk Grove, Sacramento County',
  state: 'CA',
  sectionTownshipRange: 'S26, T7N, R5E',
  lrr: 'C',
  mlra: '17',
  soilMapUnit: 'San Joaquin silt loam, 0 to 3 percent slopes',
  isClimateTypical: true,
  hasNormalCircumstances: true,
  treePlotSize: '30 ft radius',
  saplingShrubPlotSize: '15 ft radius',
  herbPlotSize: '5 ft radius',
  vinePlotSize: '30 ft radius',
  hasSurfaceWater: false,
  isRiverine: false,
  isTilled: false,
};

/** The entered values of an Arid West wetland point, without its position and photos. */
export const WETLAND_POINT_VALUES = {
  ...SITE_VALUES,
  landform: 'Swale',
  localRelief: 'Concave',
  slopePct: 1,
  nwiClassification: 'PEM1C',
  species: buildEntries([
    ['shrub', 'Salix exigua', 15],
    ['herb', 'Juncus balticus', 45],
    ['herb', 'Distichlis spicata', 35],
    ['herb', 'Bromus hordeaceus', 10],
    ['herb', 'Rumex crispus', 5],
  ]),
  bareGroundPct: 5,
  bioticCrustPct: 0,
  layers: [
    buildLayer(0, 4, 'siltLoam', '10YR 3/2', { remarks: 'Many fine roots' }),
    buildLayer(4, 14, 'clayLoam', '10YR 4/2', {
      redox: [buildRedox('7.5YR 5/8', 10)],
    }),
    buildLayer(14, 18, 'clay', '2.5Y 5/2'),
  ],
  isClosedDepression: false,
  soilIndicators: [{ id: 'A11' }, { id: 'F3' }],
  hasWaterTable: true,
  waterTableDepthIn: 10,
  hasSaturation: true,
  saturationDepthIn: 6,
  hydrologyIndicators: [{ id: 'B10' }],
  hydrologyRemarks: 'Water table read after the pit stood open for 30 minutes.',
  wetlandSiteId: 'W-1',
  summaryRemarks:
    'Seasonal wetland in a swale that drains west to Laguna Creek.',
};

/** The entered values of the upland pair of WETLAND_POINT_VALUES. */
export const UPLAND_POINT_VALUES = {
  ...SITE_VALUES,
  landform: 'Terrace',
  localRelief: 'Convex',
  slopePct: 3,
  nwiClassification: 'None',
  species: buildEntries([
    ['herb', 'Bromus hordeaceus', 50],
    ['herb', 'Cynodon dactylon', 25],
    ['herb', 'Lolium perenne', 15],
  ]),
  bareGroundPct: 10,
  bioticCrustPct: 0,
  layers: [
    buildLayer(0, 6, 'loam', '10YR 3/3'),
    buildLayer(6, 18, 'clayLoam', '7.5YR 4/4'),
  ],
  hasWaterTable: false,
  hasSaturation: false,
  summaryRemarks:
    'Grazed terrace about 20 ft north of, and 2 ft above, the edge of wetland W-1.',
};

/** Returns the values that the app stores for both points, results included. */
export const evaluateSamplePoints = () => ({
  wetland: evaluateDetermination(WETLAND_POINT_VALUES).values,
  upland: evaluateDetermination(UPLAND_POINT_VALUES).values,
});
