import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** An input's label and help above it, and its error or warning below it. */
export const FieldFrame = ({
  label,
  isRequired,
  help,
  error,
  warning,
  children,
}) => (
  <View style={styles.frame}>
    <AppText variant="label">{isRequired ? `${label} *` : label}</AppText>
    {Boolean(help) && (
      <AppText variant="caption" color="secondaryText">
        {help}
      </AppText>
    )}
    {children}
    {Boolean(error) && (
      <AppText role="alert" variant="secondary" color="errorText">
        {error}
      </AppText>
    )}
    {Boolean(warning) && (
      <AppText variant="secondary" color="warningText">
        {warning}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({ frame: { gap: 6 } });
