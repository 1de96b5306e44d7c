import { foldText } from '../../Utils/text';
import { getOptions } from '../Form/options';
import { FORMULAS } from '../Formula/formulas';
import { findRowsScope } from './references';
import { canBindSource, listSources } from './sources';

/** Returns the formulas that a custom form can use, and currentKey's, as options by label. */
export const listFormulaOptions = currentKey =>
  Object.entries(FORMULAS)
    .filter(([key, formula]) => !formula.isInternal || key === currentKey)
    .map(([value, { label }]) => ({ value, label }))
    .sort((first, second) => first.label.localeCompare(second.label));

/** Returns whether the admin chooses input. The others read the project or the row itself. */
export const isEditableInput = input =>
  !input.isInternal && typeof input.defaultBinding !== 'string';

const createDefaultBindings = inputs =>
  Object.fromEntries(
    inputs
      .filter(input => input.defaultBinding)
      .map(input => [input.key, input.defaultBinding]),
  );

/** Returns the keys of a computed field that has just been given the formula. */
export const createFormulaKeys = formulaKey => {
  const { inputs, outputs, isLocation } = FORMULAS[formulaKey];
  return {
    formula: formulaKey,
    inputs: createDefaultBindings(inputs),
    outputs,
    appearance: undefined,
    allowsOverride: undefined,
    ...(isLocation && { isLocation }),
  };
};

/** Returns the one reference that binding reads, if it has one. */
export const getBoundReference = binding =>
  typeof binding === 'string'
    ? binding
    : binding?.rows ?? (binding?.map && binding.field);

/** Returns the input's value for each option value of a choice source that binding passes on. */
export const getOptionMap = (input, binding) =>
  binding.map ??
  Object.fromEntries(getOptions(input).map(({ value }) => [value, value]));

const matchOptionsByLabel = (input, source) =>
  Object.fromEntries(
    source.options.flatMap(option => {
      const match = getOptions(input).find(
        ({ value, label }) =>
          value === option.value ||
          foldText(label) === foldText(option.label).trim(),
      );
      return match ? [[option.value, match.value]] : [];
    }),
  );

/** Returns the binding that passes source to input. */
export const createBinding = (input, source) => {
  if (input.columns) {
    return {
      rows: source.reference,
      columns: createDefaultBindings(input.columns),
    };
  }
  return input.options
    ? { field: source.reference, map: matchOptionsByLabel(input, source) }
    : source.reference;
};

export const listInputSources = (input, scope, computedField) =>
  listSources(scope, computedField).filter(source =>
    canBindSource(input, source),
  );

/** Returns [{ input, binding, scope }] for inputs and for the columns of those bound to rows. */
export const listBoundInputs = (inputs, bindings, scope) =>
  inputs.flatMap(input => {
    const binding = bindings?.[input.key];
    const rowScope =
      input.columns && binding?.rows && findRowsScope(scope, binding.rows);
    return [
      { input, binding, scope },
      ...(rowScope
        ? listBoundInputs(input.columns, binding.columns, rowScope)
        : []),
    ];
  });

/** Returns bindings with each input that has surveyInputKeys reading those inputs from every survey of the form. */
export const bindSurveyInputs = (formula, bindings) => {
  const surveyBindings = formula.inputs
    .filter(input => input.surveyInputKeys)
    .map(({ key, surveyInputKeys }) => {
      const columns = Object.entries(bindings).filter(([inputKey]) =>
        surveyInputKeys.includes(inputKey),
      );
      return [key, { rows: '$surveys', columns: Object.fromEntries(columns) }];
    });
  return { ...bindings, ...Object.fromEntries(surveyBindings) };
};
