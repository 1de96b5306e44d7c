/** Lists the keys of a survey's or row's hidden fields, so that a report can skip them. */
export const HIDDEN_KEY = '$hidden';
export const OTHER_VALUE = 'other';
export const OTHER_SUFFIX = 'Other';
export const OVERRIDE_SUFFIX = 'Override';

/** Returns whether the last evaluation of values, a survey's or a row's, hid field. */
export const isFieldHidden = (field, values) =>
  Boolean(values[HIDDEN_KEY]?.includes(field.key));

/** Returns whether value leaves a field unanswered. 0 and false are answers. */
export const isEmptyValue = value => {
  if (typeof value === 'string') {
    return value.trim() === '';
  }
  return (
    value === undefined ||
    value === null ||
    (Array.isArray(value) && value.length === 0)
  );
};

/** Returns a choice field's selected option values, whether it takes one or several. */
export const toSelection = value => (isEmptyValue(value) ? [] : [value].flat());

/** Returns every key under which a survey stores something for field. */
export const listStoredKeys = ({ key, allowsOther, allowsOverride }) =>
  [
    key,
    allowsOther && key + OTHER_SUFFIX,
    allowsOverride && key + OVERRIDE_SUFFIX,
  ].filter(Boolean);
