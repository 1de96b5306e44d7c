import { isEmptyValue, toSelection } from './values';

const resolveOperand = (scope, operand) =>
  operand?.field ? scope.resolveReference(operand.field) : operand;

const areComparable = (value, operand) =>
  !isEmptyValue(value) && !isEmptyValue(operand);

const COMPARISONS = {
  equals: (value, operand) => value === operand,
  in: (value, operand) => operand.includes(value),
  contains: (value, operand) => toSelection(value).includes(operand),
  isEmpty: (value, operand) => isEmptyValue(value) === operand,
  lessThan: (value, operand) =>
    areComparable(value, operand) && value < operand,
  greaterThan: (value, operand) =>
    areComparable(value, operand) && value > operand,
};

/** Evaluates a visibleWhen, requiredWhen or rule condition. docs/templates.md has the format. */
export const isConditionMet = (scope, condition) => {
  if (condition.all) {
    return condition.all.every(part => isConditionMet(scope, part));
  }
  if (condition.any) {
    return condition.any.some(part => isConditionMet(scope, part));
  }
  if (condition.not) {
    return !isConditionMet(scope, condition.not);
  }
  if (condition.anyRow) {
    return scope
      .resolveRows(condition.field)
      .some(row => isConditionMet(row, condition.anyRow));
  }
  const value = scope.resolveReference(condition.field);
  return Object.keys(condition).every(
    operator =>
      !(operator in COMPARISONS) ||
      COMPARISONS[operator](value, resolveOperand(scope, condition[operator])),
  );
};
