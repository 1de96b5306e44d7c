import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, useCloseSheet } from './Sheet';

/** A button that closes its sheet and then calls onPress, if given. */
export const SheetButton = ({ onPress, ...buttonProps }) => {
  const closeSheet = useCloseSheet();
  return <Button {...buttonProps} onPress={() => closeSheet(onPress)} />;
};

export const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onClose,
  children,
}) => (
  <Sheet title={title} onClose={onClose}>
    <AppText color="secondaryText">{message}</AppText>
    {children}
    <SheetButton
      label={confirmLabel}
      variant={isDestructive ? 'danger' : 'primary'}
      style={styles.confirm}
      onPress={onConfirm}
    />
    <SheetButton label={cancelLabel} variant="text" />
  </Sheet>
);

const styles = StyleSheet.create({
  confirm: { marginTop: 8, marginBottom: -8 },
});
