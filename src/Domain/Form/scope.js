import isEqual from 'fast-deep-equal';
import { FORMULAS } from '../Formula/formulas';
import { resolveBindings } from './bindings';
import { isConditionMet } from './conditions';
import { hasRows } from './fieldTypes';
import { isFieldHidden, OVERRIDE_SUFFIX } from './values';

const PROJECT_SURVEYS_KEY = '$surveys';

const fieldIndexes = new WeakMap();

const getFieldIndex = fields => {
  if (!fieldIndexes.has(fields)) {
    fieldIndexes.set(fields, new Map(fields.map(field => [field.key, field])));
  }
  return fieldIndexes.get(fields);
};

const lastCalculations = new WeakMap();

/** Formulas are pure, so an edit runs only those whose inputs it changed. */
const calculateFormula = (formula, field, inputs) => {
  if (!isEqual(lastCalculations.get(field)?.inputs, inputs)) {
    lastCalculations.set(field, { inputs, result: formula.calculate(inputs) });
  }
  return lastCalculations.get(field).result;
};

const readProperty = (value, name) =>
  Array.isArray(value)
    ? value.flatMap(row => row?.[name] ?? null)
    : value?.[name];

/** Returns a field's rows. A matrix checklist has one for every item, answered or not. */
const listRows = (field, storedRows) =>
  field.isMatrix
    ? field.items.map(
        item =>
          storedRows.find(row => row.id === item.value) ?? { id: item.value },
      )
    : storedRows;

/**
 * The values of a survey, or of one row, as conditions and formulas see them: hidden fields and
 * unreadable numbers are absent, and computed fields are current. A key that a row lacks is looked
 * up in its parent. Everything is evaluated on demand and once, so field order does not matter.
 * With context.isLocked, visibility and results are the stored ones.
 */
export class Scope {
  constructor({ fields, values, context, parent = null, path = [] }) {
    this.fields = fields;
    this.values = values;
    this.context = context;
    this.parent = parent;
    this.path = path;
    this.cache = new Map();
  }

  memoize(cacheKey, calculate) {
    if (!this.cache.has(cacheKey)) {
      // In a cyclic template the inner read gets undefined instead of recursing.
      this.cache.set(cacheKey, undefined);
      this.cache.set(cacheKey, calculate());
    }
    return this.cache.get(cacheKey);
  }

  isVisible(field) {
    if (this.context.isLocked) {
      return !isFieldHidden(field, this.values);
    }
    const sectionCondition = this.context.sectionConditions.get(field.section);
    if (!field.visibleWhen && !sectionCondition) {
      return true;
    }
    return this.memoize(`visible:${field.key}`, () =>
      isConditionMet(this, {
        all: [sectionCondition, field.visibleWhen].filter(Boolean),
      }),
    );
  }

  getRowScopes(field) {
    return this.memoize(`rows:${field.key}`, () =>
      listRows(field, this.values[field.key] ?? []).map(
        row =>
          new Scope({
            fields: field.columns ?? [],
            values: row,
            context: this.context,
            parent: this,
            path: [...this.path, field.key, row.id],
          }),
      ),
    );
  }

  /** Returns the formula's outputs with the user's override applied. */
  calculateResult(field) {
    const formula = FORMULAS[field.formula];
    if (!formula || this.context.isLocked) {
      return this.values[field.key];
    }
    const result = calculateFormula(
      formula,
      field,
      resolveBindings(this, field.inputs),
    );
    const override = this.values[field.key + OVERRIDE_SUFFIX];
    return override
      ? { ...result, ...override.outputs, calculated: result }
      : result;
  }

  resolveRow() {
    const row = { ...this.values };
    for (const column of this.fields) {
      row[column.key] = this.getValue(column);
    }
    return row;
  }

  getValue(field) {
    if (!this.isVisible(field)) {
      return undefined;
    }
    if (field.type === 'computed') {
      return this.memoize(`value:${field.key}`, () =>
        this.calculateResult(field),
      );
    }
    if (field.type === 'species' && !field.columns) {
      return this.values[field.key] ?? [];
    }
    if (hasRows(field)) {
      return this.memoize(`value:${field.key}`, () =>
        this.getRowScopes(field).map(row => row.resolveRow()),
      );
    }
    const value = this.values[field.key] ?? undefined;
    if (field.type === 'point') {
      return this.context.points[value];
    }
    return field.type === 'number' && typeof value !== 'number'
      ? undefined
      : value;
  }

  /** Returns { scope, field } for the nearest field named key, or null. */
  findField(key) {
    const field = getFieldIndex(this.fields).get(key);
    return field ? { scope: this, field } : this.parent?.findField(key) ?? null;
  }

  resolveKey(key) {
    if (key === '$project') {
      return this.context.project;
    }
    if (key === '$row') {
      return this.values;
    }
    const match = this.findField(key);
    return match?.scope.getValue(match.field);
  }

  /** Resolves "key", "computedKey.output" or "tableKey.column". A missing value is undefined. */
  resolveReference(reference) {
    // Babel turns a rest element into helper calls that are slow on Hermes.
    const propertyNames = reference.split('.');
    const key = propertyNames.shift();
    return (
      propertyNames.reduce(readProperty, this.resolveKey(key)) ?? undefined
    );
  }

  /** Returns the scopes of this survey and of the project's other surveys of its template. */
  getSurveyScopes() {
    if (this.parent) {
      return this.parent.getSurveyScopes();
    }
    const context = { ...this.context, otherSurveyValues: [] };
    return [
      this,
      ...this.context.otherSurveyValues.map(
        values => new Scope({ fields: this.fields, values, context }),
      ),
    ];
  }

  resolveRows(key) {
    if (key === PROJECT_SURVEYS_KEY) {
      return this.getSurveyScopes();
    }
    const match = this.findField(key);
    return match && hasRows(match.field) && match.scope.isVisible(match.field)
      ? match.scope.getRowScopes(match.field)
      : [];
  }
}

/** Returns whether a formula of template reads the project's other surveys. */
export const readsOtherSurveys = template =>
  JSON.stringify(template.fields).includes(`"${PROJECT_SURVEYS_KEY}"`);
