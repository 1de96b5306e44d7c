import { View } from 'react-native';
import { CheckRow } from '../../../Control/CheckRow';
import { toggleOption } from '../../../Domain/Form/options';

/** Checks any of options, [{ value, label }]. onChange receives the checked values in option order. */
export const OptionChecklist = ({ label, options, values, onChange }) => (
  <View role="group" aria-label={label}>
    {options.map(option => (
      <CheckRow
        key={option.value}
        label={option.label}
        isChecked={values.includes(option.value)}
        onChange={isChecked =>
          onChange(toggleOption({ options }, values, option, isChecked))
        }
      />
    ))}
  </View>
);
