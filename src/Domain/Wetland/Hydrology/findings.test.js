import {
  buildLayer,
  buildRedox,
  evaluateDetermination,
  UPLAND_POINT_VALUES,
  WETLAND_POINT_VALUES,
} from '../../../../test/determinations';
import { WETLAND_REGIONS } from '../regions';

/** Returns the stored values of the dry upland point with changes applied. */
const evaluateHydrology = (changes, regionCode = 'NCNE') =>
  evaluateDetermination(
    { ...UPLAND_POINT_VALUES, ...changes },
    {
      wetlandRegion: WETLAND_REGIONS.find(({ code }) => code === regionCode)
        .number,
    },
  ).values;

const checkCodes = (...codes) => ({
  hydrologyIndicators: codes.map(id => ({ id })),
});
const setWaterTable = waterTableDepthIn => ({
  hasWaterTable: true,
  waterTableDepthIn,
});
const setSaturation = saturationDepthIn => ({
  hasSaturation: true,
  saturationDepthIn,
});
const setRedox = (...properties) => ({
  layers: [
    buildLayer(0, 18, 'loam', '10YR 4/3', {
      redox: [buildRedox('5YR 4/6', 2, ...properties)],
    }),
  ],
});

test.each([
  [{ hasSurfaceWater: true }, ['A1']],
  [setWaterTable(0), ['A2']],
  [setWaterTable(12), ['A2']],
  [{ ...setWaterTable(12.5), isDrySeason: true }, ['C2']],
  [{ ...setWaterTable(24), isDrySeason: false }, []],
  [{ ...setWaterTable(30), ...setSaturation(0) }, ['A3']],
  [{ ...setSaturation(4), restrictiveLayerDepthIn: 12 }, ['A3']],
  [setSaturation(4), []],
  [{ hasWaterTable: false, waterTableDepthIn: 5 }, []],
  [{ species: WETLAND_POINT_VALUES.species }, ['D5']],
])('derives indicators from observation set %#', (changes, expectedCodes) => {
  expect(evaluateHydrology(changes).hydrologyFindings.checkedCodes).toEqual(
    expectedCodes,
  );
});

test.each([
  ['B8', { localRelief: 'Concave', species: [] }],
  ['C1', { soilIndicators: [{ id: 'A4' }] }],
  ['C3', setRedox('C', 'PL')],
  ['C4', setRedox('RM')],
  ['C6', { ...setRedox('C'), isTilled: true }],
  ['C7', { layers: [buildLayer(0, 1, 'muck', '10YR 2/2')] }],
  ['D3', { restrictiveLayerDepthIn: 24 }],
])('prompts for %s without counting it', (id, changes) => {
  expect(evaluateHydrology(changes).hydrologyFindings).toMatchObject({
    suggestions: [{ id, state: 'pending' }],
    checkedCodes: [],
  });
});

test.each([
  ['AK', 'A1', 40, null],
  ['AK', 'A1', 41, false],
  ['AK', 'A13', 30, false],
  ['NCNE', 'A1', 30, false],
])(
  'in %s with soil indicator %s, a water table at %d in makes hydrology %s',
  (regionCode, soilCode, depthIn, expected) => {
    const changes = {
      ...setWaterTable(depthIn),
      soilIndicators: [{ id: soilCode }],
    };

    const { wetlandHydrology } = evaluateHydrology(changes, regionCode);

    expect(wetlandHydrology.isPresent).toBe(expected);
  },
);

test.each([
  ['NCNE', ['D2'], {}, false],
  ['NCNE', ['D2', 'B10'], {}, true],
  ['NCNE', ['other'], {}, false],
  ['AW', ['D2', 'B10'], {}, false],
  ['AW', ['B1'], { isRiverine: false }, true],
  ['AW', ['B1'], { isRiverine: true }, false],
  ['GP', ['C3'], { isTilled: true }, false],
  ['WMVC', ['B9'], { lrr: 'A', mlra: '4a' }, false],
  ['WMVC', ['B9'], { lrr: 'E', mlra: '' }, true],
  ['AGCP', ['B15'], { lrr: 'U' }, true],
  ['AGCP', ['B15'], { lrr: 'T' }, false],
  ['AGCP', ['B15'], { lrr: null }, null],
  ['NCNE', [], { hasSaturation: null }, null],
  ['NCNE', [], { hasWaterTable: true }, null],
  ['NCNE', ['D2'], { species: [] }, null],
  ['NCNE', ['D2'], setWaterTable(18), null],
  ['NCNE', ['D2'], { restrictiveLayerDepthIn: 20 }, null],
  ['NCNE', [], { restrictiveLayerDepthIn: 20 }, false],
])(
  'in %s with %j checked and %j, hydrology is %s',
  (regionCode, codes, changes, expectedFinding) => {
    const values = evaluateHydrology(
      { ...checkCodes(...codes), ...changes },
      regionCode,
    );

    expect(values.wetlandHydrology.isPresent).toBe(expectedFinding);
  },
);

test('does not count a derived indicator that the user rejected', () => {
  const values = evaluateHydrology({
    hasSurfaceWater: true,
    hydrologyFindingsRejections: { A1: 'Broken pipe.' },
  });

  expect(values.wetlandHydrology.isPresent).toBe(false);
});

test.each([
  [
    'A2 High Water Table is checked, but no water table was observed',
    checkCodes('A2'),
  ],
  [
    'D5 FAC-Neutral Test is checked, but the vegetation fails',
    checkCodes('D5'),
  ],
  ['that is not A3 Saturation', setSaturation(4)],
  [
    'below the water table at 5 in',
    { ...setWaterTable(5), ...setSaturation(9) },
  ],
])('warns "%s"', (expectedText, changes) => {
  expect(evaluateHydrology(changes).hydrologyFindings.issues[0]).toEqual({
    severity: 'warning',
    message: expect.stringContaining(expectedText),
  });
});
