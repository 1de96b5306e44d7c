import { formatValue } from '../Form/formatValue';
import { findRowsScope } from './references';
import { findSource } from './sources';

const isSingleChoice = source =>
  source.type === 'choice' && !source.isMultiple && !source.isList;
const isChoiceList = source =>
  source.type === 'choice' && !isSingleChoice(source);
const isNumber = source => source.type === 'number' && !source.isList;
const isScalar = source =>
  isSingleChoice(source) ||
  (['text', 'number', 'yesNo'].includes(source.type) && !source.isList);
const isAnswerable = source => source.type !== 'computed' && !source.isList;

/** The comparisons that the builder offers. One with fixedOperand asks for no value. */
const OPERATORS = [
  { label: 'is', comparison: 'equals', appliesTo: isScalar },
  {
    label: 'is not',
    comparison: 'equals',
    isNegated: true,
    appliesTo: isScalar,
  },
  { label: 'is one of', comparison: 'in', appliesTo: isSingleChoice },
  {
    label: 'is none of',
    comparison: 'in',
    isNegated: true,
    appliesTo: isSingleChoice,
  },
  { label: 'includes', comparison: 'contains', appliesTo: isChoiceList },
  {
    label: 'does not include',
    comparison: 'contains',
    isNegated: true,
    appliesTo: isChoiceList,
  },
  { label: 'is more than', comparison: 'greaterThan', appliesTo: isNumber },
  { label: 'is less than', comparison: 'lessThan', appliesTo: isNumber },
  {
    label: 'is answered',
    comparison: 'isEmpty',
    fixedOperand: false,
    appliesTo: isAnswerable,
  },
  {
    label: 'is not answered',
    comparison: 'isEmpty',
    fixedOperand: true,
    appliesTo: isAnswerable,
  },
];

export const listOperators = source =>
  OPERATORS.filter(operator => operator.appliesTo(source));

/** Returns a single comparison as { reference, operator, operand }, or null for any other condition. */
export const parseClause = condition => {
  const comparison = condition.not ?? condition;
  const operator = OPERATORS.find(
    candidate =>
      candidate.comparison in comparison &&
      Boolean(candidate.isNegated) === Boolean(condition.not) &&
      [undefined, comparison.isEmpty].includes(candidate.fixedOperand),
  );
  return operator && Object.keys(comparison).length === 2
    ? {
        reference: comparison.field,
        operator,
        operand: comparison[operator.comparison],
      }
    : null;
};

export const buildClause = ({ reference, operator, operand = null }) => {
  const comparison = {
    field: reference,
    [operator.comparison]: operator.fixedOperand ?? operand,
  };
  return operator.isNegated ? { not: comparison } : comparison;
};

/** Returns a condition, or its absence, as { quantifier, parts }. quantifier is 'all' or 'any'. */
export const splitCondition = condition => {
  const quantifier = condition?.any ? 'any' : 'all';
  return {
    quantifier,
    parts: condition ? condition[quantifier] ?? [condition] : [],
  };
};

export const joinCondition = ({ quantifier, parts }) =>
  parts.length > 1 ? { [quantifier]: parts } : parts[0];

const describeReference = (scope, reference) =>
  findSource(scope, reference)?.label ??
  (reference.startsWith('$project') ? 'A project setting' : 'A value');

const describeClause = ({ reference, operator, operand }, scope) => {
  const subject = `${describeReference(scope, reference)} ${operator.label}`;
  if ('fixedOperand' in operator) {
    return subject;
  }
  if (operand?.field) {
    return `${subject} ${describeReference(scope, operand.field)}`;
  }
  const source = findSource(scope, reference);
  return `${subject} ${
    source
      ? [operand]
          .flat()
          .map(value => formatValue(source, value))
          .join(', ')
      : 'as the original form sets it'
  }`;
};

/** Returns any condition in words. */
export const describeCondition = (condition, scope) => {
  const clause = parseClause(condition);
  if (clause) {
    return describeClause(clause, scope);
  }
  if (condition.not) {
    return `Not (${describeCondition(condition.not, scope)})`;
  }
  if (condition.anyRow) {
    const rowScope = findRowsScope(scope, condition.field) ?? scope;
    return `In a row of ${describeReference(
      scope,
      condition.field,
    )}, ${describeCondition(condition.anyRow, rowScope)}`;
  }
  const { field, ...comparisons } = condition;
  const parts = field
    ? Object.entries(comparisons)
        .map(([comparison, operand]) => ({ field, [comparison]: operand }))
        .filter(parseClause)
    : splitCondition(condition).parts;
  return parts
    .map(part => describeCondition(part, scope))
    .join(condition.any ? ' or ' : ' and ');
};
