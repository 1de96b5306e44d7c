import { CheckRow } from '../../../Control/CheckRow';

/** Sets the key flagKey of field to true, or removes it. */
export const FlagRow = ({ field, flagKey, onChange, ...checkRowProps }) => (
  <CheckRow
    {...checkRowProps}
    isChecked={Boolean(field[flagKey])}
    onChange={isChecked => onChange({ [flagKey]: isChecked || undefined })}
  />
);
