import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../Control/Button';
import { Card } from '../../../Control/Card';
import { Notice } from '../../../Control/Notice';
import { PasswordField } from '../../../Control/PasswordField';
import { TextField } from '../../../Control/TextField';
import { selectSession } from '../../../Redux/sessionSlice';
import { signIn } from '../../../Redux/sessionThunks';
import { selectSettings } from '../../../Redux/settingsSlice';

export const SignInCard = ({ onServerMissing }) => {
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const { isExpired } = useSelector(selectSession);
  const passwordRef = useRef(null);
  const [email, setEmail] = useState(settings.email);
  const [password, setPassword] = useState('');
  const [errors, setErrors] = useState({});
  const [isBusy, setIsBusy] = useState(false);

  const handleSubmit = async () => {
    const fieldErrors = {
      email: email.trim() === '' && 'Enter your e-mail',
      password: password === '' && 'Enter your password',
    };
    setErrors(fieldErrors);
    if (fieldErrors.email || fieldErrors.password || isBusy) {
      return;
    }
    if (!settings.serverUrl) {
      onServerMissing();
      return;
    }
    setIsBusy(true);
    const { error } = await dispatch(signIn({ email, password }));
    setErrors({ request: error?.message });
    setIsBusy(false);
  };

  return (
    <Card style={styles.card}>
      {isExpired && (
        <Notice
          title="Sign in again."
          message="Your unsynced work is safe on this phone."
        />
      )}
      <TextField
        label="E-mail"
        placeholder="you@company.com"
        value={email}
        error={errors.email}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setEmail}
        onSubmitEditing={() => passwordRef.current.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label="Password"
        value={password}
        error={errors.password}
        autoComplete="current-password"
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={handleSubmit}
      />
      {Boolean(errors.request) && (
        <Notice tone="error" message={errors.request} />
      )}
      <Button label="Sign in" isBusy={isBusy} onPress={handleSubmit} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 420, padding: 20, borderRadius: 16 },
});
