import { formatCount } from '../../Utils/format';
import { validateBoundary } from '../Map/boundary';
import { isConditionMet } from './conditions';
import { getOptions } from './options';
import { parseNumber } from './parseNumber';
import { isEmptyValue, OTHER_SUFFIX, OTHER_VALUE, toSelection } from './values';

/** Returns why value is not a number within field's limits, or null. */
export const validateNumber = ({ label, min, max, isInteger }, value) => {
  if (typeof value !== 'number') {
    return parseNumber(String(value)).error ?? `${label} must be a number`;
  }
  if (isInteger && !Number.isInteger(value)) {
    return `${label} must be a whole number`;
  }
  if (value >= (min ?? -Infinity) && value <= (max ?? Infinity)) {
    return null;
  }
  if (isEmptyValue(max)) {
    return `${label} must be at least ${min}`;
  }
  return isEmptyValue(min)
    ? `${label} must be at most ${max}`
    : `${label} must be between ${min} and ${max}`;
};

/** Returns why a species entry's cover is invalid, or null. A stratum's total may exceed 100. */
export const validateCover = ({ scientificName, coverPct }) => {
  const label = `Cover of ${scientificName}`;
  return isEmptyValue(coverPct)
    ? `${label} is required`
    : validateNumber({ label, min: 0, max: 100 }, coverPct);
};

const VALUE_VALIDATORS = {
  number: validateNumber,
  species: (field, entries) =>
    field.hasCover === false ? null : entries.map(validateCover).find(Boolean),
  table: ({ label, minRows = 0 }, rows) =>
    rows.length < minRows
      ? `${label} needs at least ${formatCount(minRows, 'row')}`
      : null,
  choice: (field, value, values) => {
    // An answer carried over from an earlier version may name an option that was since removed.
    const optionValues = getOptions(field).map(option => option.value);
    if (
      !toSelection(value).every(selected => optionValues.includes(selected))
    ) {
      return `Choose ${field.label} again. Its earlier answer is no longer an option`;
    }
    const hasOther =
      field.allowsOther && toSelection(value).includes(OTHER_VALUE);
    return hasOther && isEmptyValue(values[field.key + OTHER_SUFFIX])
      ? 'Describe “Other”'
      : null;
  },
};

const validateValue = (scope, field) => {
  const value = scope.values[field.key];
  if (isEmptyValue(value)) {
    const isRequired =
      field.required ||
      (field.requiredWhen && isConditionMet(scope, field.requiredWhen));
    return isRequired
      ? [
          {
            severity: 'error',
            message: `${field.label} is required`,
            isDeferred: true,
          },
        ]
      : [];
  }
  if (field.type === 'geometry') {
    return validateBoundary(field, value);
  }
  const message = VALUE_VALIDATORS[field.type]?.(field, value, scope.values);
  return message ? [{ severity: 'error', message }] : [];
};

/**
 * Returns the issues of a visible field: [{ severity, message, isDeferred }]. An error blocks
 * submission and a warning does not. A deferred issue is shown only after Submit is pressed.
 */
export const validateField = (scope, field) => {
  const issues =
    field.type === 'computed'
      ? scope.getValue(field)?.issues ?? []
      : validateValue(scope, field);
  if (!field.rules) {
    return issues;
  }
  const ruleIssues = field.rules
    .filter(rule => isConditionMet(scope, rule.when))
    .map(({ severity = 'warning', message }) => ({
      severity,
      message,
      isDeferred: severity === 'error',
    }));
  return [...issues, ...ruleIssues];
};
