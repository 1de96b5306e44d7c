import { toNumber } from './arithmetic';

const WENTWORTH_CLASSES = [
  { value: 'boulder', label: 'Boulder', minDiameterMm: 256 },
  { value: 'cobble', label: 'Cobble', minDiameterMm: 64 },
  { value: 'pebble', label: 'Pebble', minDiameterMm: 4 },
  { value: 'granule', label: 'Granule', minDiameterMm: 2 },
  { value: 'veryCoarseSand', label: 'Very coarse sand', minDiameterMm: 1 },
  { value: 'coarseSand', label: 'Coarse sand', minDiameterMm: 0.5 },
  { value: 'mediumSand', label: 'Medium sand', minDiameterMm: 0.25 },
  { value: 'fineSand', label: 'Fine sand', minDiameterMm: 0.125 },
  { value: 'veryFineSand', label: 'Very fine sand', minDiameterMm: 0.0625 },
  { value: 'coarseSilt', label: 'Coarse silt', minDiameterMm: 0.031 },
  { value: 'mediumSilt', label: 'Medium silt', minDiameterMm: 0.0156 },
  { value: 'fineSilt', label: 'Fine silt', minDiameterMm: 0.0078 },
  { value: 'veryFineSilt', label: 'Very fine silt', minDiameterMm: 0.0039 },
  { value: 'clay', label: 'Clay', minDiameterMm: 0 },
];

const calculateWentworthClass = ({ diameterMm }) => ({
  sizeClass:
    WENTWORTH_CLASSES.find(
      ({ minDiameterMm }) => toNumber(diameterMm) >= minDiameterMm,
    )?.value ?? null,
});

export const SEDIMENT_FORMULAS = {
  wentworthClass: {
    label: 'Wentworth grain size class',
    inputs: [
      {
        key: 'diameterMm',
        label: 'Grain diameter',
        type: 'number',
        unit: 'mm',
      },
    ],
    outputs: [
      {
        key: 'sizeClass',
        label: 'Size class',
        type: 'choice',
        options: WENTWORTH_CLASSES.map(({ value, label }) => ({
          value,
          label,
        })),
      },
    ],
    calculate: calculateWentworthClass,
  },
};
