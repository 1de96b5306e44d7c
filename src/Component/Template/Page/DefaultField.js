import { FieldFrame } from '../../../Control/FieldFrame';
import { SelectBox } from '../../../Control/SelectBox';
import { TEMPORAL_FORMATS } from '../../../Domain/Form/fieldTypes';
import { VALUE_INPUT_TYPES, ValueInput } from '../Item/ValueInput';

const NONE = { value: '$none', label: 'Empty' };
const FIXED = { value: '$fixed', label: 'A fixed value' };
const TEXT_SOURCES = [
  { value: 'user.displayName', label: 'The user’s name' },
  { value: 'project.name', label: 'The project’s name' },
  { value: 'project.client', label: 'The project’s client' },
];

const listDefaultOptions = (field, scope) =>
  [
    NONE,
    VALUE_INPUT_TYPES.includes(field.type) && !field.isMultiple && FIXED,
    field.type in TEMPORAL_FORMATS && {
      value: 'now',
      label: field.type === 'date' ? 'Today' : 'Now',
    },
    ...(field.type === 'text' ? TEXT_SOURCES : []),
    (field.type === 'text' || field.default?.from === 'project.state') && {
      value: 'project.state',
      label: 'The project’s state',
    },
    scope.owner
      ? { value: 'previousRow', label: 'The previous row’s answer' }
      : { value: 'previousSurvey', label: 'The previous survey’s answer' },
  ].filter(Boolean);

/** Returns whether the engine applies a default to field. Only a table's rows get theirs. */
export const canHaveDefault = (field, scope) =>
  (VALUE_INPUT_TYPES.includes(field.type) || field.type in TEMPORAL_FORMATS) &&
  (!scope.owner || scope.owner.type === 'table');

const toDefault = selectedValue => {
  if (selectedValue === NONE.value) {
    return undefined;
  }
  return selectedValue === FIXED.value ? null : { from: selectedValue };
};

export const DefaultField = ({ field, scope, errors, onChange }) => {
  const selectedValue =
    field.default === undefined
      ? NONE.value
      : field.default?.from ?? FIXED.value;
  return (
    <FieldFrame label="Starts as" error={errors.default}>
      <SelectBox
        label="Starts as"
        options={listDefaultOptions(field, scope)}
        value={selectedValue}
        onChange={value =>
          value !== selectedValue && onChange({ default: toDefault(value) })
        }
      />
      {selectedValue === FIXED.value && (
        <ValueInput
          definition={field}
          label="Default value"
          value={field.default}
          onChange={value => onChange({ default: value })}
        />
      )}
    </FieldFrame>
  );
};
