import { LIBRARY_FORMULAS } from './libraryFormulas';

const buildLevels = (...levels) => ({
  levels: levels.map(([topCm, bottomCm, artifactCount]) => ({
    topCm,
    bottomCm,
    artifactCount,
  })),
});
const buildEntries = (...entries) => ({
  entries: entries.map(([speciesId, coverPct, origin]) => ({
    speciesId,
    coverPct,
    origin,
  })),
});

const CASES = {
  wentworthClass: [
    [{ diameterMm: 2 }, { sizeClass: 'granule' }],
    [{ diameterMm: 0.06 }, { sizeClass: 'coarseSilt' }],
    [{ diameterMm: null }, { sizeClass: null }],
  ],
  utmCoordinates: [
    [{ lat: 0, lon: -123 }, { coordinates: 'Zone 10N, 500000 mE, 0 mN' }],
    [
      { lat: 45, lon: -117, datum: 'NAD83(2011)' },
      { zone: 11, northingM: 4982950, datum: 'NAD83(2011)' },
    ],
    [
      { lat: -45, lon: 171 },
      { hemisphere: 'S', northingM: 5017050 },
    ],
    [{ lat: 52, lon: 180 }, { zone: 60 }],
    [{ lat: 89, lon: 0 }, { coordinates: null }],
  ],
  compassDirection: [
    [{ bearingDeg: 0 }, { direction: 'N' }],
    [{ bearingDeg: 22.5 }, { direction: 'NE' }],
    [{ bearingDeg: 359 }, { direction: 'N' }],
    [{ bearingDeg: -90 }, { direction: 'W' }],
  ],
  siteArea: [
    [
      { lengthM: 100, widthM: 60, shape: 'ellipse' },
      { areaSqM: 4712, areaAcres: 1.16 },
    ],
    [{ lengthM: 100, widthM: null, shape: 'rectangle' }, { areaSqM: null }],
  ],
  shovelTestSummary: [
    [
      buildLevels([0, 10, 0], [10, 25, 2]),
      { result: 'positive', maxDepthCm: 25, artifactCount: 2, issues: [] },
    ],
    [buildLevels([0, 10, 0]), { result: 'negative' }],
    [buildLevels([0, 10, 0], [10, 20]), { result: null }],
    [
      buildLevels([0, 10, 0], [12, 20, 0]),
      { issues: [{ message: 'Levels 1 and 2 have a gap between them.' }] },
    ],
    [
      buildLevels([0, 10, 0], [8, 20, 0]),
      { issues: [{ message: 'Levels 1 and 2 overlap.' }] },
    ],
  ],
  stormInspectionTrigger: [
    [{ rainIn: 0.24 }, { isTriggered: false }],
    [{ rainIn: 0.5, rainThresholdIn: 0.5 }, { isTriggered: true }],
    [
      { rainIn: 0, snowIn: 3.25, hasSnowmeltDischarge: true },
      { isTriggered: true },
    ],
  ],
  nextInspectionDate: [
    [
      { inspectionDate: '2028-01-31', interval: 'monthly' },
      { dueDate: '2028-02-29' },
    ],
    [
      { inspectionDate: '2026-10-25', interval: ['monthly', 'days14'] },
      { dueDate: '2026-11-08' },
    ],
  ],
  correctiveActionDeadline: [
    [
      {
        discoveryDate: '2026-07-02',
        repairType: 'minor',
        holidays: ['2026-07-03'],
      },
      { dueDate: '2026-07-06' },
    ],
    [
      { discoveryDate: '2026-07-02', repairType: 'significant' },
      { dueDate: '2026-07-09' },
    ],
    [
      { discoveryDate: '2026-07-02T23:30:00-10:00', repairType: 'dewatering' },
      { dueDate: '2026-07-02' },
    ],
    [{ repairType: 'minor' }, { dueDate: null }],
  ],
  stabilizationDeadline: [
    [
      {
        initiationDate: '2026-08-25',
        disturbedAcres: 5,
        isSensitiveWater: false,
      },
      { dueDate: '2026-09-08' },
    ],
    [
      { initiationDate: '2026-08-25', isSensitiveWater: true },
      { dueDate: '2026-09-01' },
    ],
    [{ initiationDate: '2026-08-25', disturbedAcres: 2 }, { dueDate: null }],
  ],
  weeklyTurbidityAverage: [
    [
      { samples: [49.7, 50.1, 50.2].map(ntu => ({ date: '2026-07-05', ntu })) },
      { weekStartDate: '2026-06-29', isExceeded: false },
    ],
    [
      { samples: [50, 50.04].map(ntu => ({ date: '2026-07-06', ntu })) },
      { weekStartDate: '2026-07-06', meanNtu: 50, isExceeded: true },
    ],
  ],
  durationHours: [
    [{ startTime: '06:45', endTime: '15:00' }, { hours: 8.25 }],
    [{ startTime: '23:10', endTime: '00:30' }, { hours: 1.33 }],
  ],
  expirationDate: [
    [
      { startDate: '2026-12-20', validDays: 30 },
      { expirationDate: '2027-01-19' },
    ],
    [{ startDate: '2026-12-20' }, { expirationDate: null }],
  ],
  nestBufferStatus: [
    [{ distanceFt: 299, bufferFt: 300 }, { isInsideBuffer: true }],
    [{ distanceFt: 300, bufferFt: 300 }, { isInsideBuffer: false }],
    [{ distanceFt: null, bufferFt: 300 }, { isInsideBuffer: null }],
  ],
  coverClassMean: [
    [
      { coverClasses: ['6', '4', '0'] },
      { meanCoverPct: 53.3, frequencyPct: 66.7 },
    ],
    [{ coverClasses: ['6', null] }, { meanCoverPct: null, frequencyPct: null }],
  ],
  vegetationCoverSummary: [
    [
      buildEntries(
        ['a', 70, 'native'],
        ['a', 20, 'native'],
        ['b', 0, 'native'],
        ['c', 30, 'invasive'],
      ),
      {
        totalCoverPct: 120,
        relativeNativeCoverPct: 75,
        invasiveCoverPct: 30,
        nativeRichness: 1,
      },
    ],
    [
      buildEntries(['a', 70, 'native'], ['b', 30]),
      { totalCoverPct: 100, invasiveCoverPct: null },
    ],
  ],
  stemSummary: [
    [
      {
        plotArea: 4356,
        areaUnit: 'sqFt',
        rows: [
          { plantedCount: 30, liveCount: 20 },
          { plantedCount: 10, liveCount: 9, volunteerCount: 4 },
        ],
      },
      { survivalPct: 72.5, plantedStemsPerAcre: 290, totalStemsPerAcre: 330 },
    ],
  ],
  performanceStandardResult: [
    [{ value: 10, comparator: 'atMost', target: 10 }, { isMet: true }],
    [{ value: 79.9, comparator: 'atLeast', target: 80 }, { isMet: false }],
  ],
  columnAggregate: [
    [{ values: [0.1, 0.2, null], operation: 'sum' }, { value: 0.3 }],
    [{ values: [80.62, 80.63], operation: 'mean' }, { value: 80.63 }],
    [{ values: [null], operation: 'min' }, { value: null }],
  ],
};

describe.each(Object.entries(CASES))('%s', (formulaKey, cases) => {
  test.each(cases)('of %j is %j', (inputs, expected) => {
    expect(LIBRARY_FORMULAS[formulaKey].calculate(inputs)).toMatchObject(
      expected,
    );
  });
});

test.each(Object.entries(LIBRARY_FORMULAS))(
  '%s returns no undefined or NaN output without inputs',
  (formulaKey, { calculate, outputs }) => {
    const result = calculate({});

    expect(
      outputs.filter(({ key }) => [undefined, NaN].includes(result[key])),
    ).toEqual([]);
  },
);

test('the weekly turbidity average counts two surveys of one day that record no time', () => {
  const surveys = [40, 80].map(ntu => ({
    samples: [{ date: '2026-06-10', ntu }],
  }));

  const { meanNtu } = LIBRARY_FORMULAS.weeklyTurbidityAverage.calculate({
    samples: surveys[0].samples,
    surveys,
  });

  expect(meanNtu).toBe(60);
});
