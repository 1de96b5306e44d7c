import { useMemo } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { CheckRow } from '../../../Control/CheckRow';
import { OptionButtons } from '../../../Control/OptionButtons';
import { SelectBox } from '../../../Control/SelectBox';
import { TextBox } from '../../../Control/TextBox';
import { getOptions, toggleOption } from '../../../Domain/Form/options';
import { getSiblingPath } from '../../../Domain/Form/paths';
import {
  isEmptyValue,
  OTHER_SUFFIX,
  OTHER_VALUE,
  toSelection,
} from '../../../Domain/Form/values';
import { useFieldValue } from '../../../Hooks/useOpenForm';
import { changeField } from '../../../Redux/openSurveyThunks';

const CLEAR_OPTION = { value: '$clear', label: 'Clear answer' };

const DropdownChoice = ({ field, value, hasError, onChange }) => {
  const isClearable = !field.required && !isEmptyValue(value);
  const options = useMemo(
    () => [...getOptions(field), ...(isClearable ? [CLEAR_OPTION] : [])],
    [field, isClearable],
  );
  return (
    <SelectBox
      label={field.label}
      options={options}
      value={value}
      hasError={hasError}
      onChange={selected =>
        onChange(selected === CLEAR_OPTION.value ? null : selected)
      }
    />
  );
};

const ButtonChoice = ({ field, value, hasError, onChange }) => (
  <OptionButtons
    label={field.label}
    options={getOptions(field)}
    value={value}
    hasError={hasError}
    onChange={selected => onChange(selected === value ? null : selected)}
  />
);

const MultipleChoice = ({ field, value, onChange }) => {
  const selection = toSelection(value);
  return (
    <View role="group" aria-label={field.label}>
      {getOptions(field).map(option => (
        <CheckRow
          key={option.value}
          label={option.label}
          isChecked={selection.includes(option.value)}
          onChange={isChecked =>
            onChange(toggleOption(field, selection, option, isChecked))
          }
        />
      ))}
    </View>
  );
};

const OtherText = ({ field, path, hasError }) => {
  const dispatch = useDispatch();
  const otherPath = getSiblingPath(path, OTHER_SUFFIX);
  return (
    <TextBox
      label={`${field.label}, other`}
      placeholder="Describe"
      value={useFieldValue(otherPath) ?? ''}
      hasError={hasError}
      onChangeText={text => dispatch(changeField(otherPath, text))}
    />
  );
};

export const ChoiceItem = itemProps => {
  const { field, value } = itemProps;
  const SingleChoice =
    field.appearance === 'buttons' ? ButtonChoice : DropdownChoice;
  return (
    <>
      {field.isMultiple ? (
        <MultipleChoice {...itemProps} />
      ) : (
        <SingleChoice {...itemProps} />
      )}
      {field.allowsOther && toSelection(value).includes(OTHER_VALUE) && (
        <OtherText {...itemProps} />
      )}
    </>
  );
};
