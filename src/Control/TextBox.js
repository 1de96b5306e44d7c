import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createStyles, useColors } from '../Themes/theme';
import { TEXT_VARIANTS } from '../Themes/typography';
import { AppText } from './AppText';
import { useInputStyles } from './inputStyles';

/** A bordered text input. label is its accessibility label; TextField also displays it. */
export const TextBox = ({
  label,
  unit,
  leading,
  trailing,
  hasError,
  style,
  inputStyle,
  onBlur,
  ...inputProps
}) => {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.box,
        inputStyles.row,
        isFocused && inputStyles.focused,
        hasError && inputStyles.invalid,
        style,
      ]}
    >
      {leading}
      <TextInput
        {...inputProps}
        aria-label={label}
        aria-invalid={hasError}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          inputStyle,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
      />
      {Boolean(unit) && (
        <AppText color="secondaryText" style={styles.unit}>
          {unit}
        </AppText>
      )}
      {trailing}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 12,
    // A lineHeight would misplace single-line text on iOS.
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  unit: { paddingRight: 12 },
}));
