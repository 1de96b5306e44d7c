import { NumberBox } from '../../../Control/NumberBox';
import { OptionButtons } from '../../../Control/OptionButtons';
import { SelectBox } from '../../../Control/SelectBox';
import { TextBox } from '../../../Control/TextBox';
import { getOptions, YES_NO_OPTIONS } from '../../../Domain/Form/options';

export const VALUE_INPUT_TYPES = ['text', 'number', 'choice', 'yesNo'];

/** Enters one fixed value for definition: a field, source or formula input of VALUE_INPUT_TYPES. */
export const ValueInput = ({ definition, label, value, onChange }) => {
  const inputProps = { label, value, onChange };
  switch (definition.type) {
    case 'number':
      return <NumberBox {...inputProps} isSigned unit={definition.unit} />;
    case 'choice':
      return <SelectBox {...inputProps} options={getOptions(definition)} />;
    case 'yesNo':
      return <OptionButtons {...inputProps} options={YES_NO_OPTIONS} />;
    default:
      return (
        <TextBox
          label={label}
          value={String(value ?? '')}
          multiline={definition.isMultiline}
          onChangeText={onChange}
        />
      );
  }
};
