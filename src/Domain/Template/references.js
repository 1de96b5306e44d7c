import {
  findFieldEntry,
  getRootScope,
  getRowScope,
  listFieldEntries,
  resolveFields,
} from './fieldScopes';

const mapValues = (object, transform) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );

const findRootScope = scope =>
  scope.parent ? findRootScope(scope.parent) : scope;

/** Returns the scope of the rows that key names, or undefined if that field is missing. */
export const findRowsScope = (scope, key) => {
  if (key === '$surveys') {
    return findRootScope(scope);
  }
  const entry = findFieldEntry(scope, key);
  return entry && getRowScope(entry.field, entry.scope);
};

const mapCondition = (condition, scope, replace) =>
  mapValues(condition, (value, key) => {
    if (key === 'all' || key === 'any') {
      return value.map(part => mapCondition(part, scope, replace));
    }
    if (key === 'field') {
      return replace({
        reference: value,
        scope,
        isRows: Boolean(condition.anyRow),
      });
    }
    if (key === 'anyRow') {
      const rowScope = findRowsScope(scope, condition.field);
      return rowScope ? mapCondition(value, rowScope, replace) : value;
    }
    return key === 'not' || value?.field
      ? mapCondition(value, scope, replace)
      : value;
  });

const mapBindings = (bindings, scope, replace) =>
  mapValues(bindings, binding => mapBinding(binding, scope, replace));

const mapBinding = (binding, scope, replace) => {
  if (typeof binding === 'string') {
    return replace({ reference: binding, scope });
  }
  if (Array.isArray(binding)) {
    return binding.map(part => mapBinding(part, scope, replace));
  }
  if (binding.rows) {
    const rowScope = findRowsScope(scope, binding.rows);
    return {
      rows: replace({ reference: binding.rows, scope, isRows: true }),
      columns: rowScope
        ? mapBindings(binding.columns, rowScope, replace)
        : binding.columns,
    };
  }
  return mapValues(binding, (value, key) => {
    if (key === 'cases') {
      return mapBindings(value, scope, replace);
    }
    return key === 'field' || key === 'count'
      ? mapBinding(value, scope, replace)
      : value;
  });
};

const mapRules = (rules, scope, replace) =>
  rules.map(rule => ({
    ...rule,
    when: mapCondition(rule.when, scope, replace),
  }));

const PROPERTY_MAPPERS = {
  visibleWhen: mapCondition,
  requiredWhen: mapCondition,
  rules: mapRules,
  inputs: mapBindings,
};

/**
 * Returns a field or section with each of its references replaced by
 * replace({ reference, scope, property, isRows }). isRows marks a reference that only selects rows.
 */
export const mapReferences = (element, scope, replace) => {
  const mapped = { ...element };
  for (const property of Object.keys(PROPERTY_MAPPERS).filter(
    key => element[key],
  )) {
    mapped[property] = PROPERTY_MAPPERS[property](
      element[property],
      scope,
      usage => replace({ ...usage, property }),
    );
  }
  return mapped;
};

/** Returns the references of a field or section, each with the fields that it resolves to. */
export const listReferences = (element, scope) => {
  const usages = [];
  mapReferences(element, scope, usage =>
    usages.push({
      ...usage,
      fields: resolveFields(usage.scope, usage.reference),
    }),
  );
  return usages;
};

/** Returns the references of every field and section of template, each with that element. */
export const listTemplateReferences = template =>
  [
    ...template.sections.map(section => [section, getRootScope(template)]),
    ...listFieldEntries(template).map(({ field, scope }) => [field, scope]),
  ].flatMap(([element, scope]) =>
    listReferences(element, scope).map(usage => ({ ...usage, element })),
  );

/** Returns the other fields and the sections that refer to field. */
export const listDependents = (template, field) => [
  ...new Set(
    listTemplateReferences(template)
      .filter(
        ({ fields, element }) => element !== field && fields?.includes(field),
      )
      .map(({ element }) => element),
  ),
];
