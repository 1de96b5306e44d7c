import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

const openSingleDialog = ({ mode, value }) =>
  new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );

/** Resolves to the chosen Date, or null. Android has no combined dialog, so 'datetime' opens two. */
export const openDialog = async ({ mode, value }) => {
  if (mode !== 'datetime') {
    return openSingleDialog({ mode, value });
  }
  const date = await openSingleDialog({ mode: 'date', value });
  return date && openSingleDialog({ mode: 'time', value: date });
};

const InlinePicker = ({ mode, value, colorMode, onChange }) => (
  <DateTimePicker
    mode={mode}
    value={value}
    // The sheet's pan gesture would take a spinner's drags. 'compact' opens its wheels in a popover.
    display={mode === 'time' ? 'compact' : 'inline'}
    themeVariant={colorMode}
    style={styles.picker}
    onValueChange={(event, date) => onChange(date)}
  />
);

/** Android presents its own dialog. iOS supplies a view, which the app shows in a sheet. */
export const datePicker =
  Platform.OS === 'android' ? { openDialog } : { InlinePicker };

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
