import { sumBy } from '../../Utils/collections';

/** Returns NaN for a missing number, so that it cannot count as 0 in a result. */
export const toNumber = value => (Number.isFinite(value) ? value : NaN);

/** Returns NaN if any of values is missing. */
export const calculateSum = values => sumBy(values, toNumber);

/** Returns NaN if values is empty or any of them is missing. */
export const calculateMean = values => calculateSum(values) / values.length;
