export const VEGETATION_FORMULAS = {};
