import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_GAP, CONTENT_COLUMN, SCREEN_MARGIN } from '../Themes/metrics';

// Leaves room above the keyboard for the focused field's error message.
const KEYBOARD_CLEARANCE = 72;

/** A scroll view that keeps the focused input above the keyboard. */
export const KeyboardScrollView = scrollViewProps => (
  <KeyboardAwareScrollView
    bottomOffset={KEYBOARD_CLEARANCE}
    keyboardShouldPersistTaps="handled"
    {...scrollViewProps}
  />
);

/** A column of cards inside the screen margins. */
export const FormScrollView = ({ children, ...scrollViewProps }) => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardScrollView {...scrollViewProps}>
      <View style={[styles.content, { marginBottom: insets.bottom }]}>
        {children}
      </View>
    </KeyboardScrollView>
  );
};

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: CARD_GAP, padding: SCREEN_MARGIN },
});
