import { Share, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../Control/AppText';
import { Button } from '../../../Control/Button';
import { Card } from '../../../Control/Card';
import { SheetButton } from '../../../Control/ConfirmSheet';
import { Sheet } from '../../../Control/Sheet';
import { selectSettings } from '../../../Redux/settingsSlice';
import { describeError } from '../../../Utils/errors';
import { showErrorToast } from '../../../Utils/toast';

/** Shows what user needs to sign in. The server keeps only a hash of temporaryPassword. */
export const TemporaryPasswordSheet = ({
  user,
  temporaryPassword,
  onClose,
}) => {
  const { serverUrl } = useSelector(selectSettings);
  const details = [
    { label: 'Server', text: serverUrl },
    { label: 'E-mail', text: user.email },
    { label: 'Temporary password', text: temporaryPassword, variant: 'title' },
  ];
  const shareDetails = () => {
    const lines = details.map(({ label, text }) => `${label}: ${text}`);
    Share.share({ message: ['Sign in to Tussock', ...lines].join('\n') }).catch(
      error => showErrorToast(describeError(error)),
    );
  };

  return (
    <Sheet title={`Give this to ${user.displayName}`} onClose={onClose}>
      <AppText color="secondaryText">
        The password is shown only once. They choose their own after signing in.
      </AppText>
      <Card style={styles.card}>
        {details.map(({ label, text, variant }) => (
          <View key={label}>
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
            <AppText selectable variant={variant}>
              {text}
            </AppText>
          </View>
        ))}
      </Card>
      <Button icon="export-variant" label="Share" onPress={shareDetails} />
      <SheetButton variant="text" label="Done" />
    </Sheet>
  );
};

const styles = StyleSheet.create({ card: { gap: 12 } });
