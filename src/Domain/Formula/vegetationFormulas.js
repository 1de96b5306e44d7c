import { calculateVegetationDecision } from '../Wetland/Vegetation/decision';
import { calculateVegetationWorksheets } from '../Wetland/Vegetation/worksheets';

export const VEGETATION_FORMULAS = {
  vegetationWorksheets: {
    label: 'Dominance test and prevalence index',
    inputs: [
      { key: 'entries', label: 'Species', type: 'species' },
      {
        key: 'region',
        label: 'Wetland region',
        type: 'number',
        defaultBinding: '$project.wetlandRegion',
      },
      {
        key: 'hasFiveStrata',
        label: 'Five strata',
        type: 'yesNo',
        isOptional: true,
      },
    ],
    outputs: [
      {
        key: 'dominancePct',
        label: 'Dominance test',
        type: 'number',
        unit: '%',
      },
      { key: 'dominanceTestMet', label: 'Dominance test met', type: 'yesNo' },
      {
        key: 'prevalenceIndex',
        label: 'Prevalence index',
        type: 'number',
        decimals: 2,
      },
      {
        key: 'isIndexAtMostThree',
        label: 'Prevalence index is 3.0 or less',
        type: 'yesNo',
      },
      { key: 'notes', label: 'Notes', type: 'text', isList: true },
      {
        key: 'speciesRemarks',
        label: 'Species remarks',
        type: 'text',
        isList: true,
      },
    ],
    calculate: calculateVegetationWorksheets,
  },
  vegetationDecision: {
    label: 'Hydrophytic vegetation',
    inputs: [
      {
        key: 'worksheets',
        label: 'Dominance test and prevalence index',
        type: 'computed',
      },
      ...[
        { key: 'hydricSoil', label: 'Hydric soil present' },
        { key: 'wetlandHydrology', label: 'Wetland hydrology present' },
        {
          key: 'isSoilHydrologyWaived',
          label: 'Soil or hydrology is disturbed or problematic',
        },
        { key: 'hasWetlandBryophytes', label: 'Wetland non-vascular plants' },
        { key: 'isProblematic', label: 'Problematic hydrophytic vegetation' },
      ].map(input => ({ ...input, type: 'yesNo', isOptional: true })),
    ],
    outputs: [
      { key: 'hydrophytic', label: 'Hydrophytic vegetation', type: 'yesNo' },
      { key: 'explanation', label: 'Basis', type: 'text' },
    ],
    calculate: calculateVegetationDecision,
  },
};
