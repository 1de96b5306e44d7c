import { TextBox } from '../../../Control/TextBox';

export const TextItem = ({ field, value, hasError, onChange }) => (
  <TextBox
    label={field.label}
    value={value ?? ''}
    placeholder={field.placeholder}
    multiline={field.isMultiline}
    hasError={hasError}
    onChangeText={text => onChange(text)}
  />
);
