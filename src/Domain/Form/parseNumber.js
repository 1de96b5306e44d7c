const INCOMPLETE_PATTERN = /^[+-]?[.,]?$/;
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_PATTERN = /^[+-]?\d{0,15}([.,]\d*)?$/;

/** Replaces the dashes that keyboards and pasted text use for a minus sign. */
export const normalizeMinusSign = text =>
  text.replace(/[\u2212\u2013\u2014]/g, '-');

/**
 * Reads a number as users type it. Returns { value }, which is null for no number yet,
 * or { error } with a message for the user.
 */
export const parseNumber = typedText => {
  const text = normalizeMinusSign(typedText).trim();
  if (INCOMPLETE_PATTERN.test(text)) {
    return { value: null };
  }
  if (AMBIGUOUS_PATTERN.test(text)) {
    const readings = `${text.replace(',', '')} or ${Number(
      text.replace(',', '.'),
    )}`;
    return { error: `“${text}” is ambiguous. Type ${readings}` };
  }
  if (GROUPED_PATTERN.test(text)) {
    return { value: Number(text.replace(/,/g, '')) };
  }
  if (DECIMAL_PATTERN.test(text)) {
    return { value: Number(text.replace(',', '.')) };
  }
  return { error: `“${text}” is not a number` };
};

/** Returns the value to store for typedText. Unreadable text is kept, and blocks submission. */
export const toNumberValue = typedText => {
  const { value, error } = parseNumber(typedText);
  return error ? typedText : value;
};
