import { calculateMean, calculateSum } from './arithmetic';
import { roundOutput } from './rounding';

const OPERATIONS = {
  sum: calculateSum,
  count: numbers => numbers.length,
  mean: calculateMean,
  min: numbers => Math.min(...numbers),
  max: numbers => Math.max(...numbers),
};

/** Skips empty cells. With none filled, sum and count are 0 and the other operations are null. */
const calculateColumnAggregate = ({ values = [], operation }) => ({
  value: roundOutput(
    OPERATIONS[operation]?.(values.filter(Number.isFinite)),
    2,
  ),
});

export const AGGREGATE_FORMULAS = {
  columnAggregate: {
    label: 'Total, mean or count of a column',
    allowsUnit: true,
    inputs: [
      { key: 'values', label: 'Column', type: 'number', isList: true },
      {
        key: 'operation',
        label: 'Operation',
        type: 'choice',
        options: [
          { value: 'sum', label: 'Total' },
          { value: 'mean', label: 'Mean' },
          { value: 'min', label: 'Minimum' },
          { value: 'max', label: 'Maximum' },
          { value: 'count', label: 'Count' },
        ],
      },
    ],
    outputs: [{ key: 'value', label: 'Result', type: 'number' }],
    calculate: calculateColumnAggregate,
  },
};
