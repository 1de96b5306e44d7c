import { OptionButtons } from '../../../Control/OptionButtons';

const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

/** Pressing the selected answer again returns the field to unanswered. */
export const YesNoItem = ({ field, value, hasError, onChange }) => (
  <OptionButtons
    label={field.label}
    options={YES_NO_OPTIONS}
    value={value}
    hasError={hasError}
    onChange={answer => onChange(answer === value ? null : answer)}
  />
);
