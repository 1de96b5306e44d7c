import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { useUser } from '../../../Hooks/useUser';
import { selectIsOnline } from '../../../Redux/syncSlice';

/** Asks a user with a temporary password to replace it, at each sign-in or launch while online. */
export const PasswordPrompt = () => {
  const navigation = useNavigation();
  const { hasTemporaryPassword } = useUser();
  const isOnline = useSelector(selectIsOnline);
  const [isOpen, setIsOpen] = useState(hasTemporaryPassword && isOnline);
  return (
    isOpen && (
      <ConfirmSheet
        title="Choose your own password"
        message="You signed in with a temporary password, which your admin also knows."
        confirmLabel="Choose password"
        cancelLabel="Later"
        onConfirm={() => navigation.navigate('ChangePassword')}
        onClose={() => setIsOpen(false)}
      />
    )
  );
};
