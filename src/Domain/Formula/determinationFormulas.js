export const DETERMINATION_FORMULAS = {};
