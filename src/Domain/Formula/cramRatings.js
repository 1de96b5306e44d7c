const RATINGS = ['A', 'B', 'C', 'D'];

export const WETLAND_TYPE_INPUT = {
  key: 'wetlandType',
  label: 'Wetland type',
  type: 'choice',
  options: [
    { value: 'riverineConfined', label: 'Riverine, confined' },
    { value: 'riverineNonConfined', label: 'Riverine, non-confined' },
    { value: 'depressional', label: 'Depressional' },
    { value: 'estuarineSaline', label: 'Estuarine, saline' },
    { value: 'estuarineNonSaline', label: 'Estuarine, non-saline' },
  ],
};

/** Returns the description of a formula input or output that is a letter rating. */
export const describeRating = (key, label) => ({
  key,
  label,
  type: 'choice',
  options: RATINGS,
});

/** Returns the letter for value. lowerBounds has the lowest values that rate A, B and C. */
export const findRating = (value, lowerBounds) => {
  if (!Number.isFinite(value) || !lowerBounds) {
    return null;
  }
  return RATINGS[lowerBounds.filter(lowerBound => value < lowerBound).length];
};
