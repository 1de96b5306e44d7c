import { AGGREGATE_FORMULAS } from './aggregate';

export const LIBRARY_FORMULAS = { ...AGGREGATE_FORMULAS };
