import { View } from 'react-native';
import { FieldFrame } from '../../../Control/FieldFrame';
import { SelectBox } from '../../../Control/SelectBox';
import { SelectField } from '../../../Control/SelectField';
import { FIELD_TYPES } from '../../../Domain/Form/fieldTypes';
import { getOptions } from '../../../Domain/Form/options';
import {
  FIXED_VALUE,
  listBindingOptions,
  SEVERAL_FIELDS,
} from '../../../Domain/Template/bindingOptions';
import {
  getOptionMap,
  isEditableInput,
} from '../../../Domain/Template/formulaFields';
import { findRowsScope } from '../../../Domain/Template/references';
import { toSourceOption } from '../../../Domain/Template/sources';
import { createStyles } from '../../../Themes/theme';
import { OptionChecklist } from '../Item/OptionChecklist';
import { ValueInput } from '../Item/ValueInput';

const describeUnitMismatch = (input, source) =>
  input.unit &&
  source?.unit &&
  source.unit !== input.unit &&
  `The formula reads this as ${input.unit}, but the field’s unit is ${source.unit}. Nothing is converted.`;

/** Matches each option of a choice source to one of the values that the formula knows. */
const OptionMapEditor = ({ input, source, binding, onChange }) => {
  const map = getOptionMap(input, binding);
  return source.options.map(option => (
    <SelectField
      key={option.value}
      label={`“${option.label}” means`}
      options={getOptions(input)}
      value={map[option.value]}
      onChange={value =>
        onChange({
          field: source.reference,
          map: { ...map, [option.value]: value },
        })
      }
    />
  ));
};

const BindingEditor = ({ field, input, binding, scope, onChange }) => {
  const styles = useStyles();
  const { options, selectedValue, source, itemSources } = listBindingOptions({
    field,
    input,
    binding,
    scope,
  });

  return (
    <FieldFrame
      label={input.unit ? `${input.label} (${input.unit})` : input.label}
      isRequired={!input.isOptional}
      help={
        options.length === 0 &&
        `Add a field of type ${FIELD_TYPES[input.type].label} first.`
      }
      warning={describeUnitMismatch(input, source)}
    >
      <SelectBox
        label={input.label}
        placeholder="Choose an input"
        options={options}
        value={selectedValue}
        hasError={selectedValue === null}
        onChange={value =>
          value !== selectedValue &&
          onChange(options.find(option => option.value === value).binding)
        }
      />
      {selectedValue === FIXED_VALUE && (
        <ValueInput
          definition={input}
          label={`${input.label}, fixed value`}
          value={binding.value}
          onChange={value => onChange({ value })}
        />
      )}
      {selectedValue === SEVERAL_FIELDS && (
        <OptionChecklist
          label={`${input.label}, fields`}
          options={itemSources.map(toSourceOption)}
          values={binding}
          onChange={onChange}
        />
      )}
      {source && input.options && (
        <View style={styles.nested}>
          <OptionMapEditor
            input={input}
            source={source}
            binding={binding}
            onChange={onChange}
          />
        </View>
      )}
      {source && input.columns && binding.rows && (
        <View style={styles.nested}>
          <BindingList
            field={field}
            inputs={input.columns}
            bindings={binding.columns}
            scope={findRowsScope(scope, binding.rows)}
            onChange={columns => onChange({ ...binding, columns })}
          />
        </View>
      )}
    </FieldFrame>
  );
};

/** Chooses what each of inputs of the computed field reads. onChange receives all the bindings. */
export const BindingList = ({
  field,
  inputs,
  bindings = {},
  scope,
  onChange,
}) => {
  const setBinding = (key, binding) =>
    onChange(
      Object.fromEntries(
        Object.entries({ ...bindings, [key]: binding }).filter(
          ([, value]) => value !== undefined,
        ),
      ),
    );
  return inputs
    .filter(isEditableInput)
    .map(input => (
      <BindingEditor
        key={input.key}
        field={field}
        input={input}
        binding={bindings[input.key]}
        scope={scope}
        onChange={binding => setBinding(input.key, binding)}
      />
    ));
};

const useStyles = createStyles(colors => ({
  nested: {
    gap: 12,
    marginTop: 6,
    paddingLeft: 12,
    borderLeftWidth: 2,
    borderLeftColor: colors.divider,
  },
}));
