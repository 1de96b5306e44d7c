import { View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Radio buttons side by side, for a few short options. options is [{ value, label }]. */
export const OptionButtons = ({
  label,
  options,
  value,
  hasError,
  onChange,
}) => {
  const styles = useStyles();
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
              hasError && styles.invalid,
              isSelected && styles.selected,
            ]}
            onPress={() => onChange(option.value)}
          >
            {isSelected && <Icon name="check" size={18} color="onPrimary" />}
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
    gap: 2,
    paddingVertical: 2,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
  },
  invalid: { borderWidth: 2, borderColor: colors.errorText },
  // The check mark takes the place of the padding, so that selecting moves nothing.
  selected: {
    paddingHorizontal: 1,
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));
