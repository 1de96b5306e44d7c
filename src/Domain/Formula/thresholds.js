const COMPARATORS = {
  atLeast: (value, target) => value >= target,
  atMost: (value, target) => value <= target,
};

const areNumbers = (...values) => values.every(Number.isFinite);

const calculateNestBufferStatus = ({ distanceFt, bufferFt }) => ({
  isInsideBuffer: areNumbers(distanceFt, bufferFt)
    ? distanceFt < bufferFt
    : null,
});

const calculatePerformanceStandardResult = ({ value, comparator, target }) => {
  const compare = COMPARATORS[comparator];
  return {
    value: value ?? null,
    isMet: compare && areNumbers(value, target) ? compare(value, target) : null,
  };
};

export const THRESHOLD_FORMULAS = {
  nestBufferStatus: {
    label: 'Work inside a nest buffer',
    inputs: [
      {
        key: 'distanceFt',
        label: 'Distance to work',
        type: 'number',
        unit: 'ft',
      },
      { key: 'bufferFt', label: 'Buffer', type: 'number', unit: 'ft' },
    ],
    outputs: [
      { key: 'isInsideBuffer', label: 'Inside the buffer', type: 'yesNo' },
    ],
    calculate: calculateNestBufferStatus,
  },
  performanceStandardResult: {
    label: 'Performance standard met',
    inputs: [
      { key: 'value', label: 'Measured value', type: 'number' },
      {
        key: 'comparator',
        label: 'Comparison',
        type: 'choice',
        options: [
          { value: 'atLeast', label: 'At least' },
          { value: 'atMost', label: 'At most' },
        ],
      },
      { key: 'target', label: 'Target', type: 'number' },
    ],
    outputs: [
      { key: 'isMet', label: 'Standard met', type: 'yesNo' },
      { key: 'value', label: 'Measured value', type: 'number' },
    ],
    calculate: calculatePerformanceStandardResult,
  },
};
