/** An invented site. A position is [east, north] in meters, so its measures are plane geometry. */

const ORIGIN = { lon: -121.385, lat: 38.412 };
const METERS_PER_DEGREE = { lon: 87338.9, lat: 111004.3 };

/** Returns [lon, lat]. */
export const toCoordinates = ([eastM, northM]) => [
  ORIGIN.lon + eastM / METERS_PER_DEGREE.lon,
  ORIGIN.lat + northM / METERS_PER_DEGREE.lat,
];

export const STUDY_AREA = [
  [-60, -150],
  [220, -150],
  [220, 90],
  [-60, 90],
  [-60, -150],
];

/** Arid West ratings of the 2022 National Wetland Plant List. */
export const PLANT_ROWS = [
  ['Bromus hordeaceus', 'FACU', 'Soft Brome'],
  ['Carex barbarae', 'FAC', 'Santa Barbara Sedge'],
  ['Eleocharis palustris', 'OBL', 'Common Spike-Rush'],
  ['Erodium botrys', 'FACU', "Long-Beak Stork's-Bill"],
  ['Juncus balticus', 'FACW', 'Baltic Rush'],
  ['Rumex crispus', 'FAC', 'Curly Dock'],
];

export const ASSOCIATE_COVER_PCT = 20;

/**
 * Each plant community has a main species, whose cover each point gives, and an associate at
 * ASSOCIATE_COVER_PCT. prevalenceIndex is the expected result.
 */
export const CREW = [
  {
    name: 'Jordan Mendez',
    soilMapUnit: 'San Joaquin silt loam',
    wetland: {
      species: ['Juncus balticus', 'Carex barbarae'],
      points: [
        {
          name: 'SP-JM-01',
          position: [5, 25],
          coverPct: 60,
          prevalenceIndex: '2.25',
        },
        {
          name: 'SP-JM-03',
          position: [55, 15],
          coverPct: 80,
          prevalenceIndex: '2.20',
        },
        {
          name: 'SP-JM-04',
          position: [135, 45],
          coverPct: 30,
          prevalenceIndex: '2.40',
        },
      ],
    },
    upland: {
      species: ['Bromus hordeaceus', 'Rumex crispus'],
      points: [
        {
          name: 'SP-JM-02',
          position: [-15, 40],
          coverPct: 80,
          prevalenceIndex: '3.80',
        },
        {
          name: 'SP-JM-05',
          position: [78, 20],
          coverPct: 60,
          prevalenceIndex: '3.75',
        },
        {
          name: 'SP-JM-06',
          position: [138, 65],
          coverPct: 30,
          prevalenceIndex: '3.60',
        },
      ],
    },
    resources: [
      {
        name: 'W-1',
        type: 'Seasonal wetland',
        cowardinClass: 'PEM, Palustrine emergent',
        flags: [
          [0, 0],
          [40, -10],
          [70, 10],
          [60, 40],
          [20, 50],
          [-10, 30],
        ],
        measure: '0.815', // 3,300 m² in acres
      },
      {
        name: 'W-2',
        type: 'Wet meadow',
        cowardinClass: 'PEM, Palustrine emergent',
        flags: [
          [110, 20],
          [150, 10],
          [160, 50],
          [120, 60],
        ],
        measure: '0.420', // 1,700 m² in acres
      },
    ],
  },
  {
    name: 'Sam Okafor',
    soilMapUnit: 'Galt clay',
    wetland: {
      species: ['Eleocharis palustris', 'Rumex crispus'],
      points: [
        {
          name: 'SP-SO-01',
          position: [45, -100],
          coverPct: 60,
          prevalenceIndex: '1.50',
        },
        {
          name: 'SP-SO-03',
          position: [75, -108],
          coverPct: 80,
          prevalenceIndex: '1.40',
        },
        {
          name: 'SP-SO-04',
          position: [108, -95],
          coverPct: 30,
          prevalenceIndex: '1.80',
        },
      ],
    },
    upland: {
      species: ['Erodium botrys', 'Juncus balticus'],
      points: [
        {
          name: 'SP-SO-02',
          position: [25, -105],
          coverPct: 60,
          prevalenceIndex: '3.50',
        },
        {
          name: 'SP-SO-05',
          position: [72, -128],
          coverPct: 80,
          prevalenceIndex: '3.60',
        },
        {
          name: 'SP-SO-06',
          position: [128, -100],
          coverPct: 30,
          prevalenceIndex: '3.20',
        },
      ],
    },
    resources: [
      {
        name: 'W-3',
        type: 'Marsh',
        cowardinClass: 'PEM, Palustrine emergent',
        flags: [
          [40, -110],
          [100, -120],
          [120, -90],
          [70, -70],
          [30, -85],
        ],
        measure: '0.710', // 2,875 m² in acres
      },
      {
        name: 'Laguna Creek',
        type: 'Intermittent stream',
        cowardinClass: 'R4, Riverine intermittent',
        isLine: true,
        flags: [
          [-40, -20],
          [0, -50],
          [120, -15],
          [200, -75],
        ],
        measure: '902', // 275 m in feet
      },
    ],
  },
];

export const PROJECT = {
  name: 'Laguna Creek Delineation',
  client: 'Delta Water Authority',
  discipline: 'Wetland delineation',
  state: 'California',
  wetlandRegion: 'Arid West',
  memberNames: CREW.map(technician => technician.name),
};

export const SAMPLE_POINTS = CREW.flatMap(({ wetland, upland }) => [
  ...wetland.points.map(point => ({ ...point, result: 'Wetland' })),
  ...upland.points.map(point => ({ ...point, result: 'Upland' })),
]);
