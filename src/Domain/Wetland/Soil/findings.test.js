import { buildLayer } from '../../../../test/determinations';
import {
  DEPLETED_PROFILE,
  evaluateSoil,
  getHydricSoil,
  listMessages,
  stackLayers,
  UPLAND_PROFILE,
  withConcentrations,
} from '../../../../test/soilProfiles';

describe('hydric soil', () => {
  test.each([
    ['no layers', [], 'Describe the soil profile'],
    ['an undecided suggestion', DEPLETED_PROFILE, 'Confirm or reject F3'],
    [
      'a layer without a color',
      stackLayers([18, 'loam', null]),
      'Complete every layer',
    ],
    ['a gap', [buildLayer(4, 18, 'loam', '10YR 4/4')], 'gap from 0 to 4 in'],
    ['a shallow pit', stackLayers([8, 'loam', '10YR 3/2']), 'too shallow'],
    [
      'a pit that is black to the bottom',
      stackLayers([20, 'loam', '10YR 2/1']),
      'could still meet A12',
    ],
    [
      'a pit that ends in a thin depleted layer',
      stackLayers([10, 'loam', '10YR 4/2'], [14, 'clay', '10YR 6/1']),
      'could still meet F3',
    ],
  ])('is undetermined with %s', (description, layers, expectedText) => {
    expect(getHydricSoil(layers)).toEqual({
      isPresent: null,
      explanation: expect.stringContaining(expectedText),
    });
  });

  test('is absent in a complete profile that meets nothing', () => {
    expect(getHydricSoil(UPLAND_PROFILE).isPresent).toBe(false);
  });

  test('is absent in a shallow pit that ends at a restrictive layer', () => {
    expect(
      getHydricSoil(stackLayers([8, 'loam', '10YR 3/2']), {
        restrictiveLayerDepthIn: 8,
      }).isPresent,
    ).toBe(false);
  });

  test('is present once a suggestion is confirmed', () => {
    expect(
      getHydricSoil(DEPLETED_PROFILE, { soilIndicators: [{ id: 'F3' }] })
        .isPresent,
    ).toBe(true);
  });

  test('is absent once the suggestion is rejected', () => {
    const { values } = evaluateSoil(DEPLETED_PROFILE, {
      soilFindingsRejections: { F3: 'Relict.' },
    });

    expect(values.hydricSoil.isPresent).toBe(false);
  });

  test('keeps the remark of a rejected suggestion', () => {
    const { values } = evaluateSoil(DEPLETED_PROFILE, {
      soilFindingsRejections: { F3: 'Relict.' },
    });

    expect(values.soilFindings.remarks).toEqual([
      'F3 Depleted Matrix was considered and rejected: Relict.',
    ]);
  });

  test.each([
    ['144 a', true],
    ['142', false],
    ['', null],
  ])('with A17 checked in MLRA "%s" is %s', (mlra, expectedFinding) => {
    const values = { lrr: 'R', mlra, soilIndicators: [{ id: 'A17' }] };

    expect(getHydricSoil(UPLAND_PROFILE, values).isPresent).toBe(
      expectedFinding,
    );
  });
});

describe('inconsistencies', () => {
  test.each([
    [
      buildLayer(20, 24, 'loam', '10YR 4/4'),
      'The soil profile has a gap from 18 to 20 in.',
    ],
    [
      buildLayer(16, 24, 'loam', '10YR 4/4'),
      'Soil layers overlap from 16 to 18 in.',
    ],
    [
      buildLayer(18, 24, 'loam', '10YR 4/4', {
        ...withConcentrations(10),
        matrixPct: 100,
      }),
      'The colors of the 18–24 in layer total 110%, not 100%.',
    ],
    [
      buildLayer(18, 18, 'loam', '10YR 4/4'),
      'The bottom must be deeper than the top',
    ],
  ])('reports case %#', (layer, expectedMessage) => {
    expect(listMessages([...UPLAND_PROFILE, layer])).toContain(expectedMessage);
  });

  test.each([
    'F2 Loamy Gleyed Matrix is checked, but the profile does not show a loamy gleyed matrix, starting within 12 in.',
    'Remark is required',
  ])('a checked indicator that the profile contradicts gives "%s"', message => {
    expect(
      listMessages(UPLAND_PROFILE, { soilIndicators: [{ id: 'F2' }] }),
    ).toContain(message);
  });
});
