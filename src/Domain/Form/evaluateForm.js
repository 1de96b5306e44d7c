import isEqual from 'fast-deep-equal';
import { resolveBindings } from './bindings';
import { hasRows } from './fieldTypes';
import { toPathKey } from './paths';
import { Scope } from './scope';
import { validateField } from './validateField';
import { HIDDEN_KEY, isFieldHidden } from './values';

/** Returns the new value to store for field, which is the stored one unless results changed. */
const evaluateField = (scope, field, evaluation) => {
  for (const issue of validateField(scope, field)) {
    evaluation.issues.push({ ...issue, path: [...scope.path, field.key] });
  }
  if (field.type === 'computed') {
    return scope.getValue(field);
  }
  if (field.inputs) {
    evaluation.inputsByPath[toPathKey([...scope.path, field.key])] =
      resolveBindings(scope, field.inputs);
  }
  if (!field.columns || !hasRows(field)) {
    return scope.values[field.key];
  }
  const rows = scope
    .getRowScopes(field)
    .map(row => evaluateScope(row, evaluation));
  // A matrix checklist stores only the rows that the user answered.
  const storedRows = field.isMatrix
    ? rows.filter(row =>
        scope.values[field.key]?.some(({ id }) => id === row.id),
      )
    : rows;
  return storedRows.length > 0 ? storedRows : scope.values[field.key];
};

/**
 * Returns scope's values with current results. Unchanged values keep their identity.
 * With fieldKeys, a Set, the other fields keep their stored results and visibility.
 */
const evaluateScope = (scope, evaluation, fieldKeys) => {
  const isEvaluated = field => fieldKeys?.has(field.key) ?? true;
  const isHidden = field =>
    isEvaluated(field)
      ? !scope.isVisible(field)
      : isFieldHidden(field, scope.values);
  const changes = {};
  const hiddenKeys = [];
  for (const field of scope.fields) {
    if (isHidden(field)) {
      hiddenKeys.push(field.key);
    } else if (isEvaluated(field)) {
      const value = evaluateField(scope, field, evaluation);
      if (!isEqual(value, scope.values[field.key])) {
        changes[field.key] = value;
      }
    }
  }
  if (hiddenKeys.length > 0) {
    evaluation.hiddenKeysByPath[toPathKey(scope.path)] = hiddenKeys;
  }
  if (!isEqual(hiddenKeys, scope.values[HIDDEN_KEY] ?? [])) {
    changes[HIDDEN_KEY] = hiddenKeys;
  }
  return Object.keys(changes).length > 0
    ? { ...scope.values, ...changes }
    : scope.values;
};

/**
 * Applies template's visibility conditions, formulas and validation to values.
 *
 * context has the project, the survey's points by id, and otherSurveyValues. Returns the values to
 * store, the issues in form order, the resolved inputs of fields that are not computed, and the
 * hidden keys of the survey and of each row. With fieldKeys, a Set, it evaluates and reports on
 * only those top-level fields.
 */
export const evaluateForm = (template, values, context = {}, fieldKeys) => {
  const scope = new Scope({
    fields: template.fields,
    values,
    context: {
      points: {},
      otherSurveyValues: [],
      ...context,
      sectionConditions: new Map(
        template.sections?.map(section => [section.key, section.visibleWhen]),
      ),
    },
  });
  const evaluation = { issues: [], inputsByPath: {}, hiddenKeysByPath: {} };
  return { values: evaluateScope(scope, evaluation, fieldKeys), ...evaluation };
};

export const isError = issue => issue.severity === 'error';
