import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../../Control/ConfirmSheet';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** While isActive, asks before Back leaves the screen. Other navigation, as after a save, passes. */
export const LeaveGuard = ({
  isActive,
  message = 'Your changes have not been saved.',
}) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isActive, ({ data: { action } }) =>
    BACK_ACTIONS.includes(action.type)
      ? setBlockedAction(action)
      : navigation.dispatch(action),
  );

  return (
    blockedAction && (
      <ConfirmSheet
        isDestructive
        title="Discard changes?"
        message={message}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};
