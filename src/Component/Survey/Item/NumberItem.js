import { NumberBox } from '../../../Control/NumberBox';

export const NumberItem = ({ field, value, hasError, onChange }) => (
  <NumberBox
    label={field.label}
    unit={field.unit}
    value={value}
    isSigned={(field.min ?? -Infinity) < 0}
    hasError={hasError}
    onChange={onChange}
  />
);
