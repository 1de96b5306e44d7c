import { useState } from 'react';
import { Button } from './Button';
import { Sheet, useCloseSheet } from './Sheet';
import { TextField } from './TextField';

const PromptForm = ({
  label,
  initialValue = '',
  confirmLabel,
  validate,
  onConfirm,
  ...textFieldProps
}) => {
  const closeSheet = useCloseSheet();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState(null);

  const handleConfirm = () => {
    const value = text.trim();
    const validationError =
      value === '' ? `${label} is required` : validate?.(value);
    setError(validationError);
    if (!validationError) {
      closeSheet(() => onConfirm(value));
    }
  };

  return (
    <>
      <TextField
        {...textFieldProps}
        label={label}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={textFieldProps.multiline ? undefined : handleConfirm}
      />
      <Button label={confirmLabel} onPress={handleConfirm} />
    </>
  );
};

/** Asks for one required text. validate(text) may return an error message. */
export const PromptSheet = ({ title, onClose, ...formProps }) => (
  <Sheet title={title} onClose={onClose}>
    <PromptForm {...formProps} />
  </Sheet>
);
