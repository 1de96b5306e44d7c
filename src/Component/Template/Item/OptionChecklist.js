import { View } from 'react-native';
import { CheckRow } from '../../../Control/CheckRow';
import { setIncluded } from '../../../Utils/collections';

/** Checks any of options, [{ value, label }]. onChange receives the checked values in option order. */
export const OptionChecklist = ({ label, options, values, onChange }) => {
  const setChecked = (value, isChecked) => {
    const checkedValues = setIncluded(values, value, isChecked);
    onChange(
      options
        .map(option => option.value)
        .filter(candidate => checkedValues.includes(candidate)),
    );
  };
  return (
    <View role="group" aria-label={label}>
      {options.map(option => (
        <CheckRow
          key={option.value}
          label={option.label}
          isChecked={values.includes(option.value)}
          onChange={isChecked => setChecked(option.value, isChecked)}
        />
      ))}
    </View>
  );
};
