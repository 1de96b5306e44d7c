import { isEmptyValue, OTHER_VALUE, toSelection } from '../Form/values';
import { FORMULAS } from '../Formula/formulas';
import { parseClause } from './conditionClauses';
import {
  getBoundReference,
  getOptionMap,
  isEditableInput,
  listBoundInputs,
} from './formulaFields';
import { findRowsScope, listReferences } from './references';
import { canBindSource, findSource } from './sources';

const PROPERTY_NAMES = {
  visibleWhen: 'The show-when rule',
  requiredWhen: 'The required-when rule',
  rules: 'A check',
  inputs: 'An input',
};

const listMissingFieldIssues = (element, scope) =>
  listReferences(element, scope)
    .filter(({ fields }) => !fields)
    .map(({ property }) => ({
      property,
      message: `${PROPERTY_NAMES[property]} uses a field that was deleted`,
    }));

const findClauseProblem = ({ reference, operator, operand }, scope) => {
  const source = findSource(scope, reference);
  if (!source || operand?.field || 'fixedOperand' in operator) {
    return null;
  }
  if (isEmptyValue(operand)) {
    return `needs a value for “${source.label}”`;
  }
  const isPossible = {
    choice: value => source.options.some(option => option.value === value),
    number: Number.isFinite,
    yesNo: value => typeof value === 'boolean',
  }[source.type];
  const isValid =
    operator.appliesTo(source) &&
    (!isPossible || toSelection(operand).every(isPossible));
  return isValid
    ? null
    : `expects an answer that “${source.label}” cannot have`;
};

const listConditionProblems = (condition, scope) => {
  const clause = parseClause(condition);
  if (clause) {
    return [findClauseProblem(clause, scope)].filter(Boolean);
  }
  if (condition.anyRow) {
    const rowScope = findRowsScope(scope, condition.field);
    return rowScope ? listConditionProblems(condition.anyRow, rowScope) : [];
  }
  if (condition.all?.length === 0) {
    return ['needs a condition'];
  }
  return toSelection(condition.all ?? condition.any ?? condition.not).flatMap(
    part => listConditionProblems(part, scope),
  );
};

const listConditionIssues = (
  { visibleWhen, requiredWhen, rules = [] },
  scope,
) =>
  [
    ['visibleWhen', visibleWhen],
    ['requiredWhen', requiredWhen],
    ...rules.map(rule => ['rules', rule.when]),
  ]
    .filter(([, condition]) => condition)
    .flatMap(([property, condition]) =>
      listConditionProblems(condition, scope).map(problem => ({
        property,
        message: `${PROPERTY_NAMES[property]} ${problem}`,
      })),
    );

const findSourceProblem = (input, binding, scope) => {
  const reference = getBoundReference(binding);
  const source = reference && findSource(scope, reference);
  if (!source) {
    return null;
  }
  if (!canBindSource(input, source)) {
    return `“${input.label}” cannot use “${source.label}”, which is another type of field`;
  }
  const unmatchedOption =
    input.options &&
    source.options.find(
      ({ value }) =>
        value !== OTHER_VALUE && !(value in getOptionMap(input, binding)),
    );
  return (
    unmatchedOption &&
    `Choose what “${unmatchedOption.label}” means for “${input.label}”`
  );
};

const findInputProblem = ({ input, binding, scope }) => {
  if (isEmptyValue(binding)) {
    return !input.isOptional && `Choose an input for “${input.label}”`;
  }
  if (binding.value !== undefined) {
    const isValid =
      input.type === 'number'
        ? Number.isFinite(binding.value)
        : !isEmptyValue(binding.value);
    return (
      !isValid &&
      `“${input.label}” needs a ${input.type === 'number' ? 'number' : 'value'}`
    );
  }
  return [binding]
    .flat()
    .map(part => findSourceProblem(input, part, scope))
    .find(Boolean);
};

/** A formula of a newer app is left as it is. */
const listInputIssues = ({ formula, inputs }, scope) =>
  listBoundInputs(FORMULAS[formula]?.inputs ?? [], inputs, scope)
    .filter(({ input }) => isEditableInput(input))
    .map(findInputProblem)
    .filter(Boolean)
    .map(message => ({ property: 'inputs', message }));

/** Returns [{ property, message }] for what is wrong with the conditions and inputs of a field or section. */
export const validateDependencies = (element, scope) => [
  ...listMissingFieldIssues(element, scope),
  ...listConditionIssues(element, scope),
  ...listInputIssues(element, scope),
];
