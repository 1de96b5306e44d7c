import { setIncluded } from '../../Utils/collections';
import { OTHER_VALUE } from './values';

export const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Returns field's options as [{ value, label }]. A string option is both value and label. */
export const getOptions = ({ options = [], allowsOther }) => [
  ...options.map(option =>
    typeof option === 'string' ? { value: option, label: option } : option,
  ),
  ...(allowsOther ? [{ value: OTHER_VALUE, label: 'Other' }] : []),
];

export const getOptionLabel = (field, value) =>
  getOptions(field).find(option => option.value === value)?.label ??
  String(value);

/** Returns selection with option checked or cleared, in option order. An exclusive option stands alone. */
export const toggleOption = (field, selection, option, isChecked) => {
  if (option.isExclusive) {
    return isChecked ? [option.value] : [];
  }
  const values = setIncluded(selection, option.value, isChecked);
  return getOptions(field)
    .filter(
      candidate => !candidate.isExclusive && values.includes(candidate.value),
    )
    .map(candidate => candidate.value);
};
