import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputStyles } from './inputStyles';
import { Touchable } from './Touchable';

/** An input that shows text and opens a picker. With onClear, a filled one can be emptied. */
export const PickerBox = ({
  label,
  text,
  placeholder,
  icon,
  leading,
  hasError,
  onPress,
  onClear,
}) => {
  const inputStyles = useInputStyles();
  return (
    <View
      style={[
        inputStyles.box,
        inputStyles.row,
        hasError && inputStyles.invalid,
      ]}
    >
      <Touchable
        aria-label={text ? `${label}, ${text}` : label}
        style={[inputStyles.row, styles.target]}
        onPress={onPress}
      >
        {leading ?? <Icon name={icon} color="secondaryText" />}
        <AppText
          color={text ? 'text' : 'secondaryText'}
          numberOfLines={3}
          style={styles.text}
        >
          {text || placeholder}
        </AppText>
      </Touchable>
      {Boolean(text) && onClear && (
        <IconButton icon="close" label={`Clear ${label}`} onPress={onClear} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  target: { flex: 1, gap: 10, paddingHorizontal: 12, paddingVertical: 6 },
  text: { flex: 1 },
});
