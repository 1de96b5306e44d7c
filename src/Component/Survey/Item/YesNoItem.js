import { OptionButtons } from '../../../Control/OptionButtons';
import { YES_NO_OPTIONS } from '../../../Domain/Form/options';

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
