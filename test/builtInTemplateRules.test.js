import { carryForward } from '../src/Domain/Form/copyValues';
import { evaluateForm } from '../src/Domain/Form/evaluateForm';
import { isRowPending } from '../src/Domain/Form/pendingRows';
import { loadBuiltInTemplate } from './builtInTemplates';
import { buildMember, buildProject } from './factories';
import { buildFilledSurvey } from './fillTemplate';

const evaluateBuiltIn = (libraryKey, values, context) =>
  evaluateForm(loadBuiltInTemplate(libraryKey), values, {
    project: buildProject(),
    ...context,
  });

const listMessages = ({ issues }, fieldKey) =>
  issues
    .filter(({ path }) => path.at(-1) === fieldKey)
    .map(({ message }) => message);

const startNextVisit = (libraryKey, values) => {
  const template = loadBuiltInTemplate(libraryKey);
  const { survey } = buildFilledSurvey({
    project: buildProject(),
    template,
    author: buildMember(),
    values,
  });
  return carryForward(template.fields, template.fields, survey.values);
};

describe('the weekly turbidity average', () => {
  const buildInspection = (dischargePoint, day, ntu) => ({
    dischargePoint,
    isSensitiveWater: true,
    samples: [
      { id: 'sample', sampledAt: `2026-06-${day}T23:00:00-07:00`, ntu },
    ],
  });
  const calculateWeek = (...otherSurveyValues) =>
    evaluateBuiltIn('dewateringInspection', buildInspection('DP-1', '10', 40), {
      otherSurveyValues,
    }).values.weeklyTurbidity;

  test('takes that week’s samples from the other inspections and names their dates', () => {
    const result = calculateWeek(
      buildInspection('DP-1', '14', 80),
      buildInspection('DP-1', '08', 45),
      buildInspection('DP-1', '07', 900),
    );

    expect(result).toMatchObject({
      meanNtu: 55,
      isExceeded: true,
      sampleDates: ['2026-06-08', '2026-06-10', '2026-06-14'],
    });
  });

  test.each(['dp 1', 'DP1', ' DP-01 '])(
    'reads "%s" as the same discharge point',
    name => {
      expect(calculateWeek(buildInspection(name, '11', 50)).meanNtu).toBe(45);
    },
  );

  test('leaves out another discharge point and names it', () => {
    expect(calculateWeek(buildInspection('DP-10', '11', 90))).toMatchObject({
      meanNtu: 40,
      otherDischargePoints: ['DP-10'],
    });
  });

  test('counts the sample of a copied inspection once', () => {
    expect(
      calculateWeek(
        buildInspection('DP-1', '10', 40),
        buildInspection('DP-1', '11', 70),
      ).meanNtu,
    ).toBe(55);
  });
});

describe('Start from last visit', () => {
  test('carries a stormwater control without its findings', () => {
    const [control] = startNextVisit('swpppInspection').erosionControls;

    expect(Object.keys(control)).toEqual([
      'id',
      'controlId',
      'controlType',
      'location',
      'position',
    ]);
  });

  test('carries a nest without its status, contents or photos', () => {
    const [nest] = startNextVisit('nestingBirdSurvey').nests;

    expect(Object.keys(nest)).toEqual([
      'id',
      'nestId',
      'species',
      'position',
      'substrate',
      'heightFt',
      'bufferFt',
    ]);
  });

  test('carries a photo station’s views with only their baseline photos', () => {
    const [view] = startNextVisit('photoPoint', { visitType: 'repeat' }).views;

    expect(Object.keys(view)).toEqual(['id', 'bearingDeg', 'baselinePhotos']);
  });

  test.each([
    [undefined, true],
    ['effective', false],
  ])('a carried control with status %s is pending: %s', (status, expected) => {
    const { fields } = loadBuiltInTemplate('swpppInspection');
    const table = fields.find(({ key }) => key === 'erosionControls');
    const [control] = startNextVisit('swpppInspection').erosionControls;

    const { values } = evaluateBuiltIn('swpppInspection', {
      erosionControls: [{ ...control, status }],
    });

    expect(isRowPending(table, values.erosionControls[0])).toBe(expected);
  });
});

describe('CRAM', () => {
  test.each([
    ['A', []],
    ['B', ['Percent with buffer comment is required']],
  ])(
    'with a worksheet that suggests A, the comment on letter %s has the issues %j',
    (bufferPercent, expected) => {
      const evaluation = evaluateBuiltIn('cramRiverine', {
        perimeterWithBufferPct: 90,
        bufferPercent,
      });

      expect(listMessages(evaluation, 'bufferPercentComment')).toEqual(
        expected,
      );
    },
  );

  test.each([
    ['riverineNonConfined', 3],
    ['riverineConfined', 2],
  ])('counts the patch types that apply to %s', (wetlandType, expected) => {
    const { values } = evaluateBuiltIn('cramRiverine', {
      wetlandType,
      patchTypes: ['bars', 'algalMats'],
      floodplainPatchTypes: ['swales'],
    });

    expect(values.patchWorksheet.patchCount).toBe(expected);
  });
});

test('the next stormwater inspection follows the shortest checked frequency', () => {
  const { values } = evaluateBuiltIn('swpppInspection', {
    date: '2026-06-01',
    frequency: ['days14', 'sensitive'],
  });

  expect(values.nextInspection.dueDate).toBe('2026-06-08');
});

test('a performance standard is judged on cover from quadrats', () => {
  const quadrats = [
    { id: 'first', coverClass: '5' },
    { id: 'second', coverClass: '2' },
  ];

  const { values } = evaluateBuiltIn('vegetationPlot', {
    monitoringYear: 3,
    coverMethod: 'quadrats',
    quadratSpecies: [
      {
        id: 'entry',
        scientificName: 'Juncus balticus',
        origin: 'native',
        quadrats,
      },
    ],
    standards: [
      {
        id: 'standard',
        metric: 'nativeCoverPct',
        standardYear: 3,
        comparator: 'atLeast',
        target: 60,
      },
    ],
  });

  expect(values.standards[0].result).toEqual({ value: 50, isMet: false });
});

test('a restoration plot has a prevalence index on request', () => {
  const species = [
    {
      id: 'first',
      scientificName: 'Juncus balticus',
      stratum: 'herb',
      coverPct: 60,
      indicatorStatus: 'FACW',
    },
    {
      id: 'second',
      scientificName: 'Quercus lobata',
      stratum: 'tree',
      coverPct: 20,
      indicatorStatus: 'FACU',
    },
  ];

  const { values } = evaluateBuiltIn('vegetationPlot', {
    coverMethod: 'estimate',
    hasPrevalenceIndex: true,
    species,
  });

  expect(values.prevalence.prevalenceIndex).toBe(2.5);
});

test('possible human remains bring up the instruction to stop work', () => {
  const evaluation = evaluateBuiltIn('archaeologicalSite', {
    humanRemains: 'possible',
  });

  expect(listMessages(evaluation, 'humanRemains')).toEqual([
    expect.stringMatching(/^Stop work/),
  ]);
});

test('the Interim sheet warns when no indicator is at the high water mark', () => {
  const evaluation = evaluateBuiltIn('ohwmInterim', {
    indicators: [{ id: 'shelving', elevation: 'b' }],
  });

  expect(listMessages(evaluation, 'indicators')).toEqual([
    'No indicator is marked at the OHWM.',
  ]);
});
