import { useState } from 'react';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { IconButton } from '../../../Control/IconButton';

/** Asks first. Undo would let a signature return after the answers that it covered had changed. */
export const RemoveButton = ({ field, onRemove }) => {
  const [isConfirming, setIsConfirming] = useState(false);
  const noun = field.isSignature ? 'signature' : 'sketch';
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={`Remove: ${field.label}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Remove this ${noun}?`}
          message="You can add a new one afterward."
          confirmLabel={`Remove ${noun}`}
          onConfirm={onRemove}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
