import { toSelection } from './values';

const resolveBinding = (scope, binding) => {
  if (typeof binding === 'string') {
    return scope.resolveReference(binding);
  }
  if (Array.isArray(binding)) {
    return binding.map(part => resolveBinding(scope, part));
  }
  if (binding.rows) {
    return scope
      .resolveRows(binding.rows)
      .map(row => resolveBindings(row, binding.columns));
  }
  if (binding.optionsOf) {
    const field = scope.findField(binding.optionsOf)?.field;
    return field?.items ?? field?.options;
  }
  if (binding.map) {
    const value = scope.resolveReference(binding.field);
    return Array.isArray(value)
      ? value.map(item => binding.map[item])
      : binding.map[value];
  }
  if (binding.cases) {
    const selected = binding.cases[scope.resolveReference(binding.field)];
    return selected && resolveBinding(scope, selected);
  }
  if (binding.count) {
    return binding.count.flatMap(reference =>
      toSelection(scope.resolveReference(reference)),
    ).length;
  }
  return binding.value;
};

/** Returns the value of each named binding. docs/templates.md has the format. */
export const resolveBindings = (scope, bindings = {}) => {
  const inputs = {};
  for (const name of Object.keys(bindings)) {
    inputs[name] = resolveBinding(scope, bindings[name]);
  }
  return inputs;
};
