import { useState } from 'react';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export const PasswordField = textFieldProps => {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      {...textFieldProps}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
};
