import { getOptions } from '../Form/options';
import { resolveFields } from './fieldScopes';
import {
  createBinding,
  getBoundReference,
  listInputSources,
} from './formulaFields';
import { toSourceOption } from './sources';

export const FIXED_VALUE = '$fixed';
export const SEVERAL_FIELDS = '$several';

const FIXED = {
  value: FIXED_VALUE,
  label: 'A fixed value',
  binding: { value: null },
};
const SEVERAL = { value: SEVERAL_FIELDS, label: 'Several fields', binding: [] };
const UNUSED = { value: '$unused', label: 'Not used' };
const ORIGINAL = { value: '$original', label: 'As the original form sets it' };

const ENTERED_TYPES = ['text', 'number', 'yesNo'];

/** A choice offers each of its values. The value of another type is entered below the list. */
const listFixedOptions = input => {
  if (input.isList) {
    return [];
  }
  if (input.type === 'choice') {
    return getOptions(input).map(({ value, label }) => ({
      value: `${FIXED_VALUE}.${value}`,
      label: `Always “${label}”`,
      binding: { value },
    }));
  }
  return ENTERED_TYPES.includes(input.type) ? [FIXED] : [];
};

/** Returns the value of the option for a binding that has no source, or null if its field was deleted. */
const getSourcelessValue = (input, binding, scope) => {
  const reference = getBoundReference(binding);
  if (reference) {
    return resolveFields(scope, reference) ? ORIGINAL.value : null;
  }
  if (binding === undefined) {
    return UNUSED.value;
  }
  if (Array.isArray(binding)) {
    return SEVERAL_FIELDS;
  }
  if (!('value' in binding)) {
    return ORIGINAL.value;
  }
  return input.type === 'choice'
    ? `${FIXED_VALUE}.${binding.value}`
    : FIXED_VALUE;
};

/**
 * Returns what input of the computed field can read, as options with their bindings, and the
 * selectedValue that stands for binding. source is the one that binding reads, if any. itemSources
 * are those that a list of several fields can hold.
 */
export const listBindingOptions = ({ field, input, binding, scope }) => {
  const sources = listInputSources(input, scope, field);
  const wholeSources = sources.filter(
    ({ isList }) => Boolean(isList) === Boolean(input.isList),
  );
  const itemSources = input.options
    ? []
    : sources.filter(candidate => !wholeSources.includes(candidate));
  const source = wholeSources.find(
    ({ reference }) => reference === getBoundReference(binding),
  );
  const selectedValue =
    source?.reference ?? getSourcelessValue(input, binding, scope);
  const options = [
    ...wholeSources.map(candidate => ({
      ...toSourceOption(candidate),
      binding: createBinding(input, candidate),
    })),
    itemSources.length > 0 && SEVERAL,
    ...listFixedOptions(input),
    input.isOptional && UNUSED,
    selectedValue === ORIGINAL.value && ORIGINAL,
  ].filter(Boolean);
  return { options, selectedValue, source, itemSources };
};
