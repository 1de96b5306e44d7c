import { calculateWetlandConclusion } from '../Wetland/conclusion';
import {
  calculateHydrologyFindings,
  calculateWetlandHydrology,
} from '../Wetland/Hydrology/findings';
import { calculateWetlandSite } from '../Wetland/site';
import { calculateColorContrast } from '../Wetland/Soil/contrast';
import {
  calculateHydricSoil,
  calculateSoilFindings,
} from '../Wetland/Soil/findings';
import { calculateLayerTotal } from '../Wetland/Soil/profileChecks';

/** A step of the determination template, which binds its inputs. The builder does not offer it. */
const describeStep = (label, calculate) => ({
  label,
  isInternal: true,
  inputs: [],
  outputs: [],
  calculate,
});

export const DETERMINATION_FORMULAS = {
  colorContrast: {
    label: 'Contrast of two Munsell colors',
    inputs: [
      { key: 'matrixColor', label: 'Matrix color', type: 'munsell' },
      { key: 'featureColor', label: 'Feature color', type: 'munsell' },
    ],
    outputs: [
      {
        key: 'contrast',
        label: 'Contrast',
        type: 'choice',
        options: [
          { value: 'faint', label: 'Faint' },
          { value: 'distinct', label: 'Distinct' },
          { value: 'prominent', label: 'Prominent' },
        ],
      },
    ],
    calculate: calculateColorContrast,
  },
  wetlandSite: describeStep('Corps region and subregion', calculateWetlandSite),
  soilLayerTotal: describeStep(
    'Total of a soil layer’s colors',
    calculateLayerTotal,
  ),
  soilFindings: describeStep('Hydric soil indicators', calculateSoilFindings),
  hydricSoil: describeStep('Hydric soil', calculateHydricSoil),
  hydrologyFindings: describeStep(
    'Hydrology indicators',
    calculateHydrologyFindings,
  ),
  wetlandHydrology: describeStep(
    'Wetland hydrology',
    calculateWetlandHydrology,
  ),
  wetlandConclusion: describeStep(
    'Wetland determination',
    calculateWetlandConclusion,
  ),
};
