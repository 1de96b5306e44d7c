const STORMWATER_SAMPLE = {
  project: {
    name: 'Route 99 Interchange',
    client: 'Valley Constructors',
    discipline: 'stormwater',
    wetlandRegion: null,
  },
  surveys: [
    {
      libraryKey: 'swpppInspection',
      ageInDays: 0,
      status: 'draft',
      values: {
        npdesId: 'CAR10F204',
        location: 'Northbound ramp and staging yard',
        weather: 'Overcast, 54 °F',
        hasUnsafeArea: false,
        inspectorTitle: 'Stormwater inspector',
        startTime: '08:15',
        endTime: '09:45',
        frequency: ['days7'],
        isStormTriggered: false,
        isDischarging: false,
        erosionControls: [
          {
            id: 'fence',
            controlId: 'SF-1',
            controlType: 'siltFence',
            status: 'effective',
            location: 'Toe of the ramp fill',
          },
          {
            id: 'inlet',
            controlId: 'IP-3',
            controlType: 'inletProtection',
            status: 'effective',
            location: 'Frontage road inlet',
          },
        ],
        pollutionControls: [
          {
            id: 'washout',
            controlId: 'CW-1',
            controlType: 'concreteWashout',
            status: 'effective',
            location: 'Staging yard',
          },
        ],
      },
    },
  ],
};

const buildShovelTest = (artifactCount, index) => ({
  libraryKey: 'shovelTestLog',
  ageInDays: 5,
  status: index === 0 ? 'approved' : 'submitted',
  lat: 39.5214 + index * 0.00027,
  lon: -118.9127,
  values: {
    testId: `A-${index + 1}`,
    transect: 'A',
    status: 'excavated',
    termination: 'sterileSubsoil',
    levels: [
      {
        id: 'upper',
        topCm: 0,
        bottomCm: 20,
        color: '10YR 5/3',
        texture: 'loamySand',
        artifactCount,
        artifactDescription: artifactCount > 0 ? 'Obsidian flakes' : '',
      },
      {
        id: 'lower',
        topCm: 20,
        bottomCm: 40,
        color: '10YR 6/4',
        texture: 'sandyLoam',
        artifactCount: 0,
      },
    ],
  },
});

const CULTURAL_SAMPLE = {
  project: {
    name: 'Antelope Flat Solar',
    client: 'Basin Renewables',
    discipline: 'cultural',
    state: 'NV',
    wetlandRegion: null,
  },
  surveys: [0, 3, 0].map(buildShovelTest),
};

const MITIGATION_SAMPLE = {
  project: {
    name: 'Willow Slough Bank',
    client: 'Slough Land Trust',
    discipline: 'mitigation',
    status: 'archived',
  },
  surveys: [
    {
      libraryKey: 'woodyStemSurvival',
      ageInDays: 90,
      status: 'approved',
      lat: 38.6021,
      lon: -121.7512,
      values: {
        plotId: 'R-1',
        monitoringYear: 5,
        plotArea: 100,
        areaUnit: 'sqM',
        stems: [
          {
            id: 'willow',
            species: [
              {
                id: 'salix',
                scientificName: 'Salix lasiolepis',
                commonName: 'Arroyo willow',
              },
            ],
            plantedCount: 14,
            liveCount: 12,
            vigor: 'good',
          },
        ],
      },
    },
  ],
};

export const OTHER_SAMPLES = [
  STORMWATER_SAMPLE,
  CULTURAL_SAMPLE,
  MITIGATION_SAMPLE,
];
