import { TextField } from '../../../Control/TextField';

/** Sets the key textKey of field, or removes it when the text is empty. */
export const OptionalTextField = ({
  field,
  textKey,
  onChange,
  ...textFieldProps
}) => (
  <TextField
    {...textFieldProps}
    value={field[textKey] ?? ''}
    onChangeText={text => onChange({ [textKey]: text || undefined })}
  />
);
