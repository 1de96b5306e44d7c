import fc from 'fast-check';
import { buildRedox } from '../../../../test/determinations';
import {
  DEPLETED_PROFILE,
  evaluateSoil,
  getHydricSoil,
  listSuggestedIds,
  listSuggestions,
  stackLayers,
  withConcentrations,
} from '../../../../test/soilProfiles';

// Each row is a code, an LRR, a measurement at the limit, one just past it, and the profile.
describe.each([
  [
    'A1',
    'M',
    16,
    15.5,
    depth => [
      [depth, 'peat', '5YR 3/3'],
      [32, 'loam', '10YR 4/4'],
    ],
  ],
  [
    'A2',
    'M',
    8,
    7.5,
    depth => [
      [depth, 'peat', '5YR 3/3'],
      [20, 'loam', '10YR 4/2'],
    ],
  ],
  [
    'A3',
    'M',
    '10YR 2/1',
    '7.5YR 2.5/1',
    color => [
      [8, 'peat', color],
      [20, 'loam', '10YR 4/2'],
    ],
  ],
  [
    'A9',
    'T',
    0.5,
    0.4,
    depth => [
      [depth, 'muck', 'N 2.5/'],
      [20, 'sand', '10YR 5/4'],
    ],
  ],
  [
    'A10',
    'M',
    0.75,
    0.7,
    depth => [
      [depth, 'muck', 'N 2.5/'],
      [20, 'sand', '10YR 5/4'],
    ],
  ],
  [
    'A11',
    'M',
    12,
    12.5,
    depth => [
      [depth, 'loam', '10YR 3/2'],
      [20, 'clay', '2.5Y 6/1'],
    ],
  ],
  [
    'A12',
    'M',
    '10YR 2/1',
    '10YR 3/1',
    color => [
      [24, 'loam', color],
      [30, 'clay', '5GY 5/1'],
    ],
  ],
  [
    'S1',
    'M',
    2,
    1.9,
    depth => [
      [depth, 'muckySand', '10YR 2/2'],
      [20, 'sand', '10YR 5/4'],
    ],
  ],
  [
    'S4',
    'M',
    6,
    6.5,
    depth => [
      [depth, 'sand', '10YR 4/2'],
      [9, 'sand', '5G 5/2'],
    ],
  ],
  [
    'S5',
    'M',
    'loamyFineSand',
    'sandyLoam',
    texture => [[10, texture, '10YR 5/2', withConcentrations(2)]],
  ],
  [
    'S7',
    'M',
    70,
    69,
    maskedPct => [
      [4, 'sand', '10YR 2/1', { maskedPct }],
      [20, 'sand', '10YR 4/2'],
    ],
  ],
  [
    'F1',
    'M',
    4.1,
    4,
    depth => [
      [0.1, 'loam', '10YR 3/2'],
      [depth, 'muckyLoamClay', '10YR 2/2'],
    ],
  ],
  [
    'F2',
    'M',
    12,
    12.5,
    depth => [
      [depth, 'loam', '10YR 4/2'],
      [14, 'clay', 'N 5/'],
    ],
  ],
  [
    'F3',
    'M',
    '10YR 5/2',
    '10YR 5/2+',
    color => [[18, 'clay', color, withConcentrations(2)]],
  ],
  [
    'F3',
    'M',
    5.5,
    6,
    depth => [
      [depth, 'loam', '10YR 4/3'],
      [18, 'clay', '10YR 6/1'],
    ],
  ],
  ['F6', 'M', 5, 4, pct => [[8, 'loam', '10YR 3/2', withConcentrations(pct)]]],
  [
    'F7',
    'M',
    '10YR 5/2',
    '10YR 4/2',
    color => [[8, 'loam', '10YR 3/1', { redox: [buildRedox(color, 10, 'D')] }]],
  ],
  ['F8', 'M', 5, 4, pct => [[2, 'loam', '10YR 4/3', withConcentrations(pct)]]],
])('%s in LRR %s', (code, lrr, metValue, unmetValue, listRows) => {
  test(`is suggested at ${metValue}`, () => {
    expect(
      listSuggestedIds(stackLayers(...listRows(metValue)), { lrr }),
    ).toContain(code);
  });

  test(`is not suggested at ${unmetValue}`, () => {
    expect(
      listSuggestedIds(stackLayers(...listRows(unmetValue)), { lrr }),
    ).not.toContain(code);
  });
});

describe('suggestions', () => {
  test('explains an indicator with the layer that meets it', () => {
    expect(listSuggestions(DEPLETED_PROFILE)).toMatchObject([
      {
        title: 'F3 Depleted Matrix',
        explanation:
          'Layer 2 is 15 in thick, starts at 3 in, and has a loamy depleted matrix: 97% 10YR 4/2 with 3% prominent concentrations.',
        condition: null,
      },
    ]);
  });

  test.each([
    ['R', ['F3']],
    ['M', []],
  ])(
    'measures from below surface muck only where LRR %s requires it',
    (lrr, expectedIds) => {
      const layers = stackLayers(
        [3, 'muck', '10YR 3/3'],
        [12, 'loam', '10YR 4/2'],
        [20, 'clay', '10YR 6/1'],
      );

      expect(listSuggestedIds(layers, { lrr })).toEqual(expectedIds);
    },
  );

  test('adds both colors of a mixed matrix toward 60%', () => {
    const mix = {
      matrixPct: 50,
      secondMatrixColor: '10YR 6/2',
      secondMatrixPct: 50,
    };

    expect(
      listSuggestedIds(stackLayers([12, 'clay', '10YR 5/1', mix])),
    ).toEqual(['F3']);
  });

  test.each([
    [[18, 'clay', '10YR 6/1'], 'A, E or calcic'],
    [[18, 'sand', '10YR 2/1'], 'masked'],
    [[18, 'peat', '5YR 3/3'], 'saturated for long periods'],
    [[18, 'loam', '10YR 4/3', withConcentrations(5)], 'closed depression'],
  ])('names the unanswered fact that %j depends on', (row, expectedText) => {
    expect(listSuggestions(stackLayers(row))[0].condition).toContain(
      expectedText,
    );
  });

  test('names both codes of a confirmed combination in the remarks', () => {
    const layers = stackLayers(
      [3, 'loam', '10YR 3/1', withConcentrations(3)],
      [5, 'sand', '10YR 4/1', withConcentrations(3)],
    );

    const { values } = evaluateSoil(layers, {
      soilIndicators: [{ id: 'S5' }, { id: 'F6' }],
    });

    expect(values.soilFindings.remarks[0]).toMatch(
      /^S5 and F6 are met in combination/,
    );
    expect(values.soilFindings.issues).toEqual([]);
  });

  test.each([
    ['mlra 1', []],
    ['2', ['F1']],
  ])('applies the MLRA exception of F1 to "%s"', (mlra, expectedIds) => {
    const layers = stackLayers([18, 'muckyLoamClay', '10YR 2/2']);

    expect(listSuggestedIds(layers, { lrr: 'A', mlra })).toEqual(expectedIds);
  });

  test('gives the same result for any order of entry', () => {
    const layerArbitrary = fc.tuple(
      fc.constantFrom('muck', 'peat', 'sand', 'loam', 'muckyLoamClay'),
      fc.constantFrom(
        '10YR 2/1',
        '10YR 3/2',
        '10YR 4/2',
        '10YR 6/1',
        '10YR 4/4',
        'N 5/',
      ),
      fc.constantFrom({}, withConcentrations(2), withConcentrations(10)),
    );
    const summarizeSoil = layers => [
      listSuggestedIds(layers),
      getHydricSoil(layers).isPresent,
    ];

    fc.assert(
      fc.property(
        fc.array(layerArbitrary, { minLength: 2, maxLength: 6 }),
        rows => {
          const layers = stackLayers(
            ...rows.map((row, index) => [3 * (index + 1), ...row]),
          );
          expect(summarizeSoil([...layers].reverse())).toEqual(
            summarizeSoil(layers),
          );
        },
      ),
      { seed: 6116 },
    );
  });
});
