import isEqual from 'fast-deep-equal';

const isObject = value =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Returns value with each of its lists sorted, at any depth. */
const sortLists = value => {
  if (Array.isArray(value)) {
    return value.map(item => JSON.stringify(sortLists(item))).sort();
  }
  return isObject(value)
    ? Object.fromEntries(
        Object.entries(value).map(([key, item]) => [key, sortLists(item)]),
      )
    : value;
};

/** Returns whether the values are equal but for the order of their lists. */
export const isEqualUnordered = (actual, expected) =>
  isEqual(sortLists(actual), sortLists(expected));

/** Returns whether the values are equal but for object keys that only actual has. */
export const isPartialMatch = (actual, expected) => {
  if (Array.isArray(expected)) {
    return (
      Array.isArray(actual) &&
      actual.length === expected.length &&
      expected.every((item, index) => isPartialMatch(actual[index], item))
    );
  }
  return isObject(expected)
    ? isObject(actual) &&
        findMismatches(actual, expected, isPartialMatch).length === 0
    : actual === expected;
};

/** Returns one line for each key of expected whose actual value fails isMatch. */
export const findMismatches = (actual, expected, isMatch) =>
  Object.keys(expected)
    .filter(key => !isMatch(actual[key], expected[key]))
    .map(
      key =>
        `${key}: expected ${JSON.stringify(
          expected[key],
        )}, got ${JSON.stringify(actual[key])}`,
    );
