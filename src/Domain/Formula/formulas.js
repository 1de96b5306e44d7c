import { DETERMINATION_FORMULAS } from './determinationFormulas';
import { LIBRARY_FORMULAS } from './libraryFormulas';
import { VEGETATION_FORMULAS } from './vegetationFormulas';

/** Every formula by its key. docs/templates.md describes an entry. */
export const FORMULAS = {
  ...VEGETATION_FORMULAS,
  ...DETERMINATION_FORMULAS,
  ...LIBRARY_FORMULAS,
};
