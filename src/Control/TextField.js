import { FieldFrame } from './FieldFrame';
import { TextBox } from './TextBox';

export const TextField = ({
  label,
  isRequired,
  help,
  error,
  ...textBoxProps
}) => (
  <FieldFrame label={label} isRequired={isRequired} help={help} error={error}>
    <TextBox {...textBoxProps} label={label} hasError={Boolean(error)} />
  </FieldFrame>
);
