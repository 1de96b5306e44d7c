import { useState } from 'react';
import { Button } from '../../Control/Button';
import { Card } from '../../Control/Card';
import { Footer } from '../../Control/Footer';
import { FormScrollView } from '../../Control/FormScrollView';
import { Header } from '../../Control/Header';
import { Notice } from '../../Control/Notice';
import { PasswordField } from '../../Control/PasswordField';
import { Screen } from '../../Control/Screen';
import {
  MIN_PASSWORD_LENGTH,
  validatePasswordChange,
} from '../../Domain/Account/validateAccount';
import { useUser } from '../../Hooks/useUser';
import { memberEndpoints } from '../../Redux/Endpoints/memberEndpoints';
import { showToast } from '../../Utils/toast';
import { OfflineBanner } from '../Sync/Page/OfflineBanner';

const MAX_PASSWORD_LENGTH = 1024;
const WRONG_PASSWORD_STATUS = 403;
const BLANK_PASSWORDS = {
  currentPassword: '',
  newPassword: '',
  confirmation: '',
};

export const ChangePasswordScreen = ({ navigation }) => {
  const user = useUser();
  const [changePassword, request] =
    memberEndpoints.changePassword.useMutation();
  const [passwords, setPasswords] = useState(BLANK_PASSWORDS);
  const [wasSaveAttempted, setWasSaveAttempted] = useState(false);

  const errors = validatePasswordChange(passwords);
  const isWrongPassword = request.error?.status === WRONG_PASSWORD_STATUS;
  const shownErrors = {
    ...(isWrongPassword && { currentPassword: request.error.message }),
    ...(wasSaveAttempted && errors),
  };
  const getFieldProps = key => ({
    value: passwords[key],
    error: shownErrors[key],
    maxLength: MAX_PASSWORD_LENGTH,
    onChangeText: text =>
      setPasswords(current => ({ ...current, [key]: text })),
  });

  const handleSave = async () => {
    setWasSaveAttempted(true);
    if (Object.keys(errors).length > 0 || request.isLoading) {
      return;
    }
    const { error } = await changePassword(passwords);
    if (error) {
      return;
    }
    showToast('Password changed');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen>
      <Header
        title="Change password"
        subtitle={user.email}
        onClose={navigation.goBack}
      />
      <OfflineBanner message="This needs a connection" />
      <FormScrollView>
        <Card>
          <PasswordField
            label={
              user.hasTemporaryPassword
                ? 'Temporary password'
                : 'Current password'
            }
            autoComplete="current-password"
            {...getFieldProps('currentPassword')}
          />
          <PasswordField
            label="New password"
            help={`At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`}
            autoComplete="new-password"
            {...getFieldProps('newPassword')}
          />
          <PasswordField
            label="New password again"
            autoComplete="new-password"
            returnKeyType="go"
            onSubmitEditing={handleSave}
            {...getFieldProps('confirmation')}
          />
        </Card>
        <Notice
          tone="neutral"
          icon="cellphone-lock"
          message="Your other phones will be signed out. They keep their unsynced work."
        />
      </FormScrollView>
      <Footer>
        {request.error && !isWrongPassword && (
          <Notice tone="error" message={request.error.message} />
        )}
        <Button
          label="Save password"
          isBusy={request.isLoading}
          onPress={handleSave}
        />
      </Footer>
    </Screen>
  );
};
