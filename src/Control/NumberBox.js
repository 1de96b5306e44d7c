import { useState } from 'react';
import { Platform } from 'react-native';
import { toNumberValue } from '../Domain/Form/parseNumber';
import { TextBox } from './TextBox';

// The decimal pad has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

/** A number input. onChange receives a number, null, or the typed text if it is not a number. */
export const NumberBox = ({
  value = null,
  isSigned,
  onChange,
  ...textBoxProps
}) => {
  const [typedText, setTypedText] = useState('');
  // Keep the user's spelling, such as "1." or "1,5", for as long as it stands for value.
  const text =
    toNumberValue(typedText) === value ? typedText : String(value ?? '');

  const handleChangeText = newText => {
    setTypedText(newText);
    onChange(toNumberValue(newText));
  };

  return (
    <TextBox
      {...textBoxProps}
      value={text}
      keyboardType={isSigned ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      returnKeyType="done"
      autoCorrect={false}
      onChangeText={handleChangeText}
    />
  );
};
