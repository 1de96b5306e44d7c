import { FieldFrame } from './FieldFrame';
import { SelectBox } from './SelectBox';

export const SelectField = ({
  label,
  isRequired,
  help,
  error,
  ...selectBoxProps
}) => (
  <FieldFrame label={label} isRequired={isRequired} help={help} error={error}>
    <SelectBox {...selectBoxProps} label={label} hasError={Boolean(error)} />
  </FieldFrame>
);
