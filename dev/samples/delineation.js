import { buildBoundary } from '../../src/Domain/Map/boundary';
import { createId } from '../../src/Utils/ids';
import {
  UPLAND_POINT_VALUES,
  WETLAND_POINT_VALUES,
} from '../../test/determinations';

const buildFlags = positions =>
  positions.map(([lat, lon]) => ({
    id: createId(),
    lat,
    lon,
    accuracyM: 0.4,
    source: 'external',
    datum: 'WGS84',
  }));

const WETLAND_EDGE = [
  [38.41262, -121.38561],
  [38.41268, -121.38534],
  [38.41257, -121.38506],
  [38.41231, -121.38491],
  [38.41205, -121.38471],
  [38.41181, -121.38479],
  [38.41176, -121.38508],
  [38.41192, -121.38536],
  [38.41219, -121.38555],
  [38.41241, -121.38574],
];
const CREEK_LINE = [
  [38.41275, -121.38651],
  [38.41255, -121.38579],
  [38.41223, -121.38521],
  [38.41178, -121.38462],
  [38.41161, -121.38385],
];

const libraryKey = 'wetlandDetermination';

export const DELINEATION_SAMPLE = {
  project: {
    name: 'Laguna Creek Delineation',
    client: 'Delta Water Authority',
    discipline: 'wetland',
  },
  surveys: [
    {
      libraryKey,
      ageInDays: 2,
      status: 'approved',
      lat: 38.412118,
      lon: -121.38524,
      values: WETLAND_POINT_VALUES,
    },
    {
      libraryKey,
      ageInDays: 2,
      status: 'approved',
      lat: 38.412905,
      lon: -121.38572,
      values: UPLAND_POINT_VALUES,
    },
    {
      libraryKey: 'aquaticResource',
      ageInDays: 2,
      status: 'approved',
      values: {
        name: 'W-1',
        resourceType: 'Seasonal wetland',
        cowardinClass: 'PEM',
        boundary: buildBoundary('polygon', buildFlags(WETLAND_EDGE)),
      },
    },
    {
      libraryKey,
      ageInDays: 1,
      status: 'submitted',
      lat: 38.412492,
      lon: -121.38541,
      values: {
        ...WETLAND_POINT_VALUES,
        waterTableDepthIn: 8,
        saturationDepthIn: 3,
      },
    },
    {
      libraryKey,
      ageInDays: 1,
      status: 'returned',
      reviewComment: 'Add the soil map unit',
      lat: 38.41148,
      lon: -121.38545,
      values: {
        ...UPLAND_POINT_VALUES,
        soilMapUnit: '',
        summaryRemarks: 'Terrace south of wetland W-1.',
      },
    },
    {
      libraryKey: 'aquaticResource',
      ageInDays: 0,
      status: 'draft',
      values: {
        name: 'Laguna Creek',
        boundary: buildBoundary('line', buildFlags(CREEK_LINE)),
      },
    },
    {
      libraryKey,
      ageInDays: 0,
      status: 'draft',
      lat: 38.41236,
      lon: -121.38476,
      values: {
        ...WETLAND_POINT_VALUES,
        soilIndicators: [],
        summaryRemarks: '',
      },
    },
  ],
};
