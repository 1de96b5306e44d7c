import { useWindowDimensions, View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Buttons of equal width hold this many characters in a row on the narrowest screen.
const MAX_EQUAL_WIDTH_CHARACTER_COUNT = 16;

/** Radio buttons side by side, for a few short options. options is [{ value, label }]. */
export const OptionButtons = ({
  label,
  options,
  value,
  hasError,
  onChange,
}) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const hasEqualWidths = options.every(
    option =>
      option.label.length * options.length * fontScale <=
      MAX_EQUAL_WIDTH_CHARACTER_COUNT,
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[
              styles.option,
              hasEqualWidths && styles.equalWidth,
              hasError && styles.invalid,
              isSelected && styles.selected,
            ]}
            onPress={() => onChange(option.value)}
          >
            {isSelected && (
              <Icon
                name="check-circle"
                size={14}
                color="onPrimary"
                style={styles.checkMark}
              />
            )}
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'text'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 8,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  equalWidth: { flexBasis: 0 },
  invalid: { borderWidth: 2, borderColor: colors.errorText },
  selected: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  checkMark: { position: 'absolute', top: 3, right: 3 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
