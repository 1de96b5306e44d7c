import fc from 'fast-check';
import { buildPlot } from '../../../../test/speciesFactories';
import { INDICATOR_STATUSES } from '../../Species/indicatorStatuses';
import { stepCover } from './cover';
import { calculateVegetationWorksheets } from './worksheets';

const [AGCP, AK, AW, NCNE] = [1, 2, 3, 9];

const calculatePlot = (plot, inputs) =>
  calculateVegetationWorksheets({
    ...buildPlot(plot, inputs?.region ?? NCNE),
    ...inputs,
  });

const listDominantNames = ({ strata }) =>
  strata
    .flatMap(stratum => stratum.rows)
    .filter(row => row.isDominant)
    .map(row => row.scientificName)
    .join('');

describe('the 50/20 rule', () => {
  test.each([
    [
      'stops once cover exceeds half',
      'A FAC 51, B FAC 17, C FAC 17, D FAC 15',
      'A',
    ],
    [
      'continues at exactly half',
      'A FAC 50, B FAC 19, C FAC 16, D FAC 15',
      'AB',
    ],
    [
      'selects tied species together',
      'A FAC 46, B FAC 14, C FAC 14, D FAC 14, E FAC 12',
      'ABCD',
    ],
    [
      'selects a species with exactly 20% of the stratum',
      'A FAC 24, B FAC 6',
      'AB',
    ],
    [
      'adds decimal covers exactly',
      'A FAC 2.1, B FAC 0.6, C FAC 0.2, D FAC 0.1',
      'AB',
    ],
    ['measures against a total above 100', 'A FAC 100, B FAC 24', 'A'],
    ['skips a stratum under 5%', 'A FAC 30, B FAC 4.9 tree', 'A'],
    ['uses a stratum of exactly 5%', 'A FAC 30, B FAC 5 tree', 'BA'],
    ['uses a sparse stratum if it is the only one', 'A FAC 2', 'A'],
    ['finds no dominant in two sparse strata', 'A FAC 2, B FAC 4 tree', ''],
    ['removes NI species before ranking', 'A NI 90, B FAC 9, C FAC 1', 'B'],
    ['ignores a species with no cover', 'A FAC 0', ''],
    ['sums the rows of one species', 'A FAC 70, B FAC 15, B FAC 15', 'AB'],
    [
      'ranks saplings and shrubs together',
      'A FAC 8 sapling, B FAC 70 shrub',
      'B',
    ],
  ])('%s', (title, plot, expected) => {
    expect(listDominantNames(calculatePlot(plot))).toBe(expected);
  });

  test('stores the total and thresholds of a stratum', () => {
    const { strata } = calculatePlot('A FACW 45, B FAC 35, C FACU 15');

    expect(strata[2]).toMatchObject({
      totalCoverPct: 95,
      threshold50Pct: 47.5,
      threshold20Pct: 19,
    });
  });

  test.each([
    ['A FAC 30, B FAC 4 tree', /Under 5%/],
    ['A FAC 46, B FAC 18, C FAC 18, D FAC 18', /tied/],
    ['A FAC 8 sapling, B FAC 70 shrub', /one stratum/],
  ])('names the Corps rule that applies to %s', (plot, expected) => {
    const { strata } = calculatePlot(plot);

    expect(strata.find(stratum => stratum.note).note).toMatch(expected);
  });
});

describe('strata', () => {
  test.each([
    [AGCP, ['tree', 'sapling', 'shrub', 'herb', 'vine']],
    [NCNE, ['tree', 'saplingShrub', 'herb', 'vine']],
    [AK, ['tree', 'saplingShrub', 'herb']],
  ])('region %i with hasFiveStrata has %j', (region, expected) => {
    const { strata } = calculatePlot('A FAC 10', {
      region,
      hasFiveStrata: true,
    });

    expect(strata.map(stratum => stratum.key)).toEqual(expected);
  });

  test('keeps a vine in Alaska, which has no vine stratum', () => {
    const { strata } = calculatePlot('A FAC 10 vine', { region: AK });

    expect(strata[1].totalCoverPct).toBe(10);
  });
});

test.each([
  [
    'fails the dominance test at exactly 50%',
    'A FAC 50, B UPL 50',
    { dominancePct: 50, dominanceTestMet: false },
  ],
  [
    'counts a dominant once in each stratum',
    'A FAC 30 tree, A FAC 30 shrub, B UPL 30',
    { dominancePct: 66.7, dominanceTestMet: true },
  ],
  [
    'counts an unknown dominant as not hydrophytic',
    'A OBL 50, B UNKNOWN 50',
    { dominantCount: 2, hydrophyticDominantCount: 1 },
  ],
  [
    'meets the rapid test with only OBL and FACW dominants',
    'A OBL 50, B FACW 45, C UPL 5',
    { rapidTestMet: true },
  ],
  [
    'fails the rapid test with a FAC dominant',
    'A OBL 50, B FAC 50',
    { rapidTestMet: false },
  ],
  [
    'meets an index of exactly 3',
    'A FACU 0.1, B FACU 0.2, C FACW 0.3',
    { prevalenceIndex: 3, prevalenceIndexMet: true },
  ],
  [
    'fails an index that only rounds to 3',
    'A FAC 100, B FACU 0.4',
    { prevalenceIndex: 3, prevalenceIndexMet: false },
  ],
  ['weights NL as UPL', 'A NL 10, B OBL 10', { prevalenceWeightedTotal: 60 }],
  [
    'includes a sparse stratum in the index',
    'A OBL 36, B UPL 4 tree',
    { prevalenceIndex: 1.4 },
  ],
  [
    'accepts the index with 80% of cover rated',
    'A OBL 80, B NI 20',
    { prevalenceIndexMet: true },
  ],
  [
    'shows but does not accept the index with 79% rated',
    'A OBL 79, B UNKNOWN 21',
    { prevalenceIndex: 1, isIndexAtMostThree: true, prevalenceIndexMet: null },
  ],
  [
    'counts dominants, not cover, for FAC-neutral',
    'A UPL 56, B OBL 22, C FACW 22',
    { facNeutralMet: true },
  ],
  [
    'breaks a FAC-neutral tie by the non-dominants',
    'A FAC 90, B OBL 2',
    { facNeutralMet: true },
  ],
  [
    'fails FAC-neutral on a second tie',
    'A FAC 90, B OBL 2, C NL 2',
    { facNeutralMet: false },
  ],
])('%s', (title, plot, expected) => {
  expect(calculatePlot(plot)).toMatchObject(expected);
});

test.each([AK, AW])('region %i has no rapid test', region => {
  expect(calculatePlot('A OBL 50', { region }).rapidTestMet).toBeNull();
});

test('calculates nothing without a region', () => {
  expect(calculatePlot('A OBL 50', { region: undefined })).toMatchObject({
    regionCode: null,
    dominanceTestMet: null,
    prevalenceIndex: null,
    facNeutralMet: null,
  });
});

test.each([
  [{ indicatorStatus: null }, 'error', /Choose a rating for A/],
  [{ region: AW }, 'warning', /another region: A/],
  [{ indicatorStatus: 'UNKNOWN' }, 'warning', /dominant without a rating/],
])('reports one issue for an entry with %j', (changes, severity, pattern) => {
  const [entry] = buildPlot('A OBL 50', NCNE).entries;

  const { issues } = calculateVegetationWorksheets({
    entries: [{ ...entry, ...changes }],
    region: NCNE,
  });

  expect(issues).toEqual([
    { severity, message: expect.stringMatching(pattern) },
  ]);
});

test('entry order never changes a result', () => {
  const entry = fc.record({
    scientificName: fc.constantFrom(...'ABCDEFGH'),
    stratum: fc.constantFrom('tree', 'sapling', 'shrub', 'herb', 'vine', null),
    indicatorStatus: fc.constantFrom(...Object.keys(INDICATOR_STATUSES), null),
    coverPct: fc.constantFrom(0, 0.1, 0.2, 0.3, 1, 2.5, 5, 10, 20, 50, 100),
    adaptationRemark: fc.constantFrom(null, 'Buttressed'),
  });
  const permutations = fc
    .array(entry, { maxLength: 25, size: 'max' })
    .chain(entries =>
      fc.tuple(
        fc.constant(entries),
        fc.shuffledSubarray(entries, { minLength: entries.length }),
      ),
    );
  const inputs = fc.record({
    region: fc.integer({ min: 1, max: 10 }),
    hasFiveStrata: fc.boolean(),
  });

  fc.assert(
    fc.property(permutations, inputs, ([entries, shuffled], otherInputs) => {
      expect(
        calculateVegetationWorksheets({ ...otherInputs, entries: shuffled }),
      ).toEqual(calculateVegetationWorksheets({ ...otherInputs, entries }));
    }),
    { seed: 1987, numRuns: 500 },
  );
});

test.each([
  [null, 1, 1],
  [0.5, -1, 0],
  [10, 1, 15],
  [10, -1, 9],
  [17, -1, 15],
  [100, 1, 100],
])(
  'steps a cover of %p in direction %i to %i',
  (coverPct, direction, expected) => {
    expect(stepCover(coverPct, direction)).toBe(expected);
  },
);
