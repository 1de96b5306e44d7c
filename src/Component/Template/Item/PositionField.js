import { SelectField } from '../../../Control/SelectField';

/** Chooses a new index for the item at index of a list that has labels. */
export const PositionField = ({ labels, index, onChange }) => {
  const otherLabels = labels.filter(
    (label, otherIndex) => otherIndex !== index,
  );
  const options = ['First', ...otherLabels.map(label => `After ${label}`)].map(
    (label, value) => ({ value: String(value), label }),
  );
  return (
    <SelectField
      label="Position"
      options={options}
      value={String(index)}
      onChange={value => onChange(Number(value))}
    />
  );
};
