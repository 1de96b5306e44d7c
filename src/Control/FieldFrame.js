import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/**
 * An input's label and help above it, and its error or warning below it. isReadOnly mutes the label,
 * so that the answer stands out.
 */
export const FieldFrame = ({
  label,
  isRequired,
  isReadOnly,
  help,
  error,
  warning,
  children,
}) => (
  <View style={isReadOnly ? styles.readOnlyFrame : styles.frame}>
    <AppText
      variant={isReadOnly ? 'secondary' : 'label'}
      color={isReadOnly ? 'secondaryText' : 'text'}
    >
      {isRequired ? `${label}\u00A0*` : label}
    </AppText>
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

const styles = StyleSheet.create({
  frame: { gap: 6 },
  readOnlyFrame: { gap: 2 },
});
