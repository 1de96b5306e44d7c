import { View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { Button } from '../../../Control/Button';
import { IconButton } from '../../../Control/IconButton';
import { OptionButtons } from '../../../Control/OptionButtons';
import { SelectBox } from '../../../Control/SelectBox';
import { toSelection } from '../../../Domain/Form/values';
import {
  buildClause,
  describeCondition,
  joinCondition,
  listOperators,
  parseClause,
  splitCondition,
} from '../../../Domain/Template/conditionClauses';
import { resolveFields } from '../../../Domain/Template/fieldScopes';
import { listSources, toSourceOption } from '../../../Domain/Template/sources';
import { createStyles } from '../../../Themes/theme';
import { OptionChecklist } from '../Item/OptionChecklist';
import { ValueInput } from '../Item/ValueInput';

const QUANTIFIER_OPTIONS = [
  { value: 'all', label: 'All of these' },
  { value: 'any', label: 'Any of these' },
];

const createClause = source =>
  buildClause({
    reference: source.reference,
    operator: listOperators(source)[0],
  });

const OperandInput = ({ source, clause, onChange }) =>
  clause.operator.comparison === 'in' ? (
    <OptionChecklist
      label="Answers"
      options={source.options}
      values={toSelection(clause.operand)}
      onChange={onChange}
    />
  ) : (
    <ValueInput
      definition={source}
      label="Answer"
      value={clause.operand}
      onChange={onChange}
    />
  );

/** One comparison as lists to choose from. A condition that the lists cannot express is shown in words. */
const ClauseEditor = ({ condition, scope, sources, onChange }) => {
  const clause = parseClause(condition);
  const source = sources.find(
    ({ reference }) => reference === clause?.reference,
  );
  const isDeleted = clause && !resolveFields(scope, clause.reference);
  if ((!source && !isDeleted) || clause.operand?.field) {
    return <AppText>{describeCondition(condition, scope)}</AppText>;
  }
  const operators = source ? listOperators(source) : [];

  const changeOperator = label => {
    const operator = operators.find(candidate => candidate.label === label);
    const values =
      'fixedOperand' in clause.operator ? [] : toSelection(clause.operand);
    onChange(
      buildClause({
        ...clause,
        operator,
        operand: operator.comparison === 'in' ? values : values[0],
      }),
    );
  };

  return (
    <>
      <SelectBox
        label="Field"
        placeholder="Choose a field"
        options={sources.map(toSourceOption)}
        value={clause.reference}
        hasError={isDeleted}
        onChange={reference =>
          onChange(
            createClause(sources.find(other => other.reference === reference)),
          )
        }
      />
      {source && (
        <SelectBox
          label="Comparison"
          options={operators.map(({ label }) => ({ value: label, label }))}
          value={clause.operator.label}
          onChange={changeOperator}
        />
      )}
      {source && !('fixedOperand' in clause.operator) && (
        <OperandInput
          source={source}
          clause={clause}
          onChange={operand => onChange(buildClause({ ...clause, operand }))}
        />
      )}
    </>
  );
};

/** Edits a condition, which may be undefined, on what scope can read other than excludedField. */
export const ConditionEditor = ({
  condition,
  scope,
  excludedField,
  onChange,
}) => {
  const styles = useStyles();
  const { quantifier, parts } = splitCondition(condition);
  const sources = listSources(scope, excludedField).filter(
    source => listOperators(source).length > 0,
  );
  const setParts = newParts =>
    onChange(joinCondition({ quantifier, parts: newParts }));
  const replacePart = (index, replacements) =>
    setParts(
      parts.flatMap((part, partIndex) =>
        partIndex === index ? replacements : part,
      ),
    );

  return (
    <>
      {parts.length > 1 && (
        <OptionButtons
          label="Conditions that must hold"
          options={QUANTIFIER_OPTIONS}
          value={quantifier}
          onChange={newQuantifier =>
            onChange(joinCondition({ quantifier: newQuantifier, parts }))
          }
        />
      )}
      {parts.map((part, index) => (
        <View
          key={index}
          role="group"
          aria-label={`Condition ${index + 1}`}
          style={styles.part}
        >
          <View style={styles.clause}>
            <ClauseEditor
              condition={part}
              scope={scope}
              sources={sources}
              onChange={newPart => replacePart(index, [newPart])}
            />
          </View>
          <IconButton
            icon="close"
            label={`Remove condition ${index + 1}`}
            onPress={() => replacePart(index, [])}
          />
        </View>
      ))}
      {sources.length > 0 && (
        <Button
          variant="tonal"
          icon="plus"
          label="Add condition"
          onPress={() => setParts([...parts, createClause(sources[0])])}
        />
      )}
    </>
  );
};

const useStyles = createStyles(colors => ({
  part: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -12,
    paddingLeft: 12,
    borderLeftWidth: 2,
    borderLeftColor: colors.primary,
  },
  clause: { flex: 1, alignSelf: 'center', gap: 8 },
}));
