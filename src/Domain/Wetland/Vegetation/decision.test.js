import { buildPlot } from '../../../../test/speciesFactories';
import { calculateVegetationDecision } from './decision';
import { calculateVegetationWorksheets } from './worksheets';

const [NCNE, WMVC] = [9, 10];
const WET_SITE = { hydricSoil: true, wetlandHydrology: true };
const INDEX_ONLY_PLOT = 'A OBL 50, B FACU 50';
const UPLAND_PLOT = 'A FACU 80';
const SPARSE_PLOT = 'A UPL 2, B UPL 2 tree';

const decidePlot = (plot, { region = NCNE, adaptationRemark, ...site }) => {
  const entries = buildPlot(plot, region).entries.map(entry => ({
    ...entry,
    adaptationRemark,
  }));
  return calculateVegetationDecision({
    ...site,
    worksheets: calculateVegetationWorksheets({ entries, region }),
  });
};

test.each([
  ['rapidTest', 'A OBL 50', {}],
  ['dominanceTest', 'A FACW 40, B FAC 30, C UPL 30', { hydricSoil: false }],
  ['prevalenceIndex', INDEX_ONLY_PLOT, WET_SITE],
  [
    'prevalenceIndex',
    INDEX_ONLY_PLOT,
    { hydricSoil: false, isSoilHydrologyWaived: true },
  ],
  [
    'morphologicalAdaptations',
    UPLAND_PLOT,
    { ...WET_SITE, adaptationRemark: 'Buttressed' },
  ],
  [
    'nonVascularPlants',
    UPLAND_PLOT,
    { ...WET_SITE, region: WMVC, hasWetlandBryophytes: true },
  ],
  ['problematic', UPLAND_PLOT, { ...WET_SITE, isProblematic: true }],
])('is hydrophytic by %s for %s with %j', (decidingIndicator, plot, site) => {
  expect(decidePlot(plot, site)).toMatchObject({
    hydrophytic: true,
    decidingIndicator,
  });
});

test.each([
  ['no indicator is met', UPLAND_PLOT, {}],
  [
    'the index is met without hydrology',
    INDEX_ONLY_PLOT,
    { hydricSoil: true, wetlandHydrology: false },
  ],
  [
    'the index rests on under 80% of cover',
    'A OBL 40, B FACU 39, C NI 21',
    WET_SITE,
  ],
  [
    'only a UPL species has adaptations',
    'A UPL 80',
    { ...WET_SITE, adaptationRemark: 'Buttressed' },
  ],
  [
    'the region has no bryophyte indicator',
    UPLAND_PLOT,
    { ...WET_SITE, hasWetlandBryophytes: true },
  ],
])('is not hydrophytic when %s', (title, plot, site) => {
  expect(decidePlot(plot, site).hydrophytic).toBe(false);
});

test.each([
  [
    'the index is met and hydrology is undetermined',
    INDEX_ONLY_PLOT,
    { hydricSoil: true },
  ],
  ['there are no dominants', SPARSE_PLOT, WET_SITE],
  ['there is no region', 'A OBL 50', { region: null }],
])('is undetermined when %s', (title, plot, site) => {
  expect(decidePlot(plot, site).hydrophytic).toBeNull();
});
