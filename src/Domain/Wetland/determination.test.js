import SERVER_FIXTURE from '../../../server/tests/reports/corps/determinations.json';
import {
  buildLayer,
  DETERMINATION_TEMPLATE,
  evaluateDetermination,
  evaluateSamplePoints,
  getDeterminationField,
  UPLAND_POINT_VALUES,
  WETLAND_POINT_VALUES,
} from '../../../test/determinations';
import { carryForward } from '../Form/copyValues';
import { evaluateForm } from '../Form/evaluateForm';
import { summarizeSurvey } from '../Survey/summary';
import { listIndicatorChoices } from './indicatorTable';

const getSummary = (...parameters) =>
  summarizeSurvey(
    DETERMINATION_TEMPLATE,
    evaluateDetermination(...parameters).values,
  );
const listMessages = (...parameters) =>
  evaluateDetermination(...parameters).issues.map(({ message }) => message);

// One of two dominants is hydrophytic, and the prevalence index is 2.2.
const INDEX_ONLY_SPECIES = [
  {
    id: 'a',
    scientificName: 'Typha latifolia',
    stratum: 'herb',
    coverPct: 60,
    indicatorStatus: 'OBL',
  },
  {
    id: 'b',
    scientificName: 'Cynodon dactylon',
    stratum: 'herb',
    coverPct: 40,
    indicatorStatus: 'FACU',
  },
];
// In LRR C, A9 is only an indicator for problematic soils.
const PROBLEMATIC_SOIL = {
  layers: [
    buildLayer(0, 2, 'muck', '10YR 2/1'),
    buildLayer(2, 18, 'loam', '10YR 4/4'),
  ],
  soilIndicators: [{ id: 'A9' }],
};

test.each([
  ['Wetland', WETLAND_POINT_VALUES],
  ['Upland', UPLAND_POINT_VALUES],
])(
  'concludes %s for that sample point, which lacks only its position',
  (expectedSummary, values) => {
    expect(getSummary(values)).toBe(expectedSummary);
    expect(listMessages(values)).toEqual(['Sample point is required']);
  },
);

test('concludes Upland when one factor is absent', () => {
  expect(
    getSummary({
      ...WETLAND_POINT_VALUES,
      species: UPLAND_POINT_VALUES.species,
    }),
  ).toBe('Upland');
});

const VALUES_WITHOUT_SOIL = {
  ...WETLAND_POINT_VALUES,
  layers: [],
  soilIndicators: [],
};

test('concludes nothing while a factor is undetermined', () => {
  expect(getSummary(VALUES_WITHOUT_SOIL)).toBe('');
});

test('warns of an undetermined factor', () => {
  expect(listMessages(VALUES_WITHOUT_SOIL)).toContain(
    'Hydric soil is undetermined. The sheet will show neither Yes nor No for it.',
  );
});

test.each([WETLAND_POINT_VALUES, UPLAND_POINT_VALUES])(
  'concludes nothing without a region (%#)',
  values => {
    expect(getSummary(values, { wetlandRegion: null })).toBe('');
  },
);

test('warns that an absent factor is marked disturbed', () => {
  expect(
    listMessages({ ...UPLAND_POINT_VALUES, disturbedFactors: ['soil'] }),
  ).toContainEqual(
    expect.stringContaining(
      'Hydric soil is absent, but it is marked disturbed',
    ),
  );
});

test('accepts the prevalence index with hydric soil and wetland hydrology', () => {
  expect(
    getSummary({ ...WETLAND_POINT_VALUES, species: INDEX_ONLY_SPECIES }),
  ).toBe('Wetland');
});

test('passes an override of the soil on to the vegetation decision', () => {
  const { values } = evaluateDetermination({
    ...WETLAND_POINT_VALUES,
    species: INDEX_ONLY_SPECIES,
    hydricSoilOverride: { outputs: { isPresent: false }, remark: 'Relict.' },
  });

  expect(values.hydrophyticVegetation.hydrophytic).toBe(false);
});

describe('an indicator for problematic soils', () => {
  test.each([
    ['counts with the other two factors', WETLAND_POINT_VALUES, true],
    ['does not count without them', UPLAND_POINT_VALUES, false],
    [
      'counts where they are disturbed',
      { ...UPLAND_POINT_VALUES, disturbedFactors: ['vegetation', 'hydrology'] },
      true,
    ],
    [
      'waits for an undetermined factor',
      { ...WETLAND_POINT_VALUES, species: [] },
      null,
    ],
  ])('%s', (description, values, expectedFinding) => {
    expect(
      evaluateDetermination({ ...values, ...PROBLEMATIC_SOIL }).values
        .hydricSoil.isPresent,
    ).toBe(expectedFinding);
  });

  test('does not admit the prevalence index', () => {
    const { values } = evaluateDetermination({
      ...WETLAND_POINT_VALUES,
      ...PROBLEMATIC_SOIL,
      species: INDEX_ONLY_SPECIES,
    });

    expect(values.hydrophyticVegetation.hydrophytic).toBe(false);
  });
});

test.each([
  [{ lrr: 'R' }, 'LRR R is not usually in the Arid West region.'],
  [
    { mlra: 'valley' },
    '“valley” is not an MLRA. Type its symbol, such as 147 or 149B.',
  ],
])('warns of the subregion %j', (values, expectedMessage) => {
  expect(listMessages(values)).toContain(expectedMessage);
});

test('keeps the region and results of a locked survey when the project’s region changes', () => {
  const { values } = evaluateDetermination(WETLAND_POINT_VALUES);

  const locked = evaluateForm(DETERMINATION_TEMPLATE, values, {
    project: { wetlandRegion: 2 },
    isLocked: true,
  });

  expect(locked.values).toEqual(values);
  expect(locked.inputsByPath.soilIndicators.site.regionCode).toBe('AW');
});

test('carries only the site header to a paired point', () => {
  const { fields } = DETERMINATION_TEMPLATE;
  const { values } = evaluateDetermination({
    ...WETLAND_POINT_VALUES,
    samplePoint: 'point',
    photos: ['photo'],
  });

  expect(Object.keys(carryForward(fields, fields, values)).join(' ')).toBe(
    'lrr mlra soilMapUnit projectSite applicant investigators cityCounty state sectionTownshipRange isClimateTypical',
  );
});

test.each([
  ['AK', 'W', '220', 'A1 A2 A3 A4 A12 A13 A14 A15 A18'],
  ['AW', 'C', '17', 'A1 A2 A3 A4 A5 A11 A12 A18 S1 S4 S5 S6 F1 F2 F3 F6 F7 F8'],
  [
    'EMP',
    'P',
    '136',
    'A1 A2 A3 A4 A5 A11 A12 A18 S1 S4 S5 S6 S7 F2 F3 F6 F7 F8 F12 F13',
  ],
  [
    'GP',
    'H',
    '72',
    'A1 A2 A3 A4 A9 A11 A12 A18 S1 S2 S4 S5 S6 F1 F2 F3 F6 F7 F8 F16',
  ],
])(
  'lists the approved soil indicators of %s, LRR %s, MLRA %s',
  (regionCode, lrr, mlra, expectedCodes) => {
    const choices = listIndicatorChoices(
      getDeterminationField('soilIndicators').items,
      { regionCode, lrr, mlra },
      [],
    );

    expect(
      choices
        .filter(({ group }) => group === 'approved')
        .map(({ code }) => code)
        .join(' '),
    ).toBe(expectedCodes);
  },
);

test('matches the server’s fixture, which scripts/generateDeterminationFixtures.js writes', () => {
  expect(evaluateSamplePoints()).toMatchObject(SERVER_FIXTURE);
});
