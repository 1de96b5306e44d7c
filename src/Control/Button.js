import { ActivityIndicator } from 'react-native';
import { CONTROL_HEIGHT, RADIUS } from '../Themes/metrics';
import { createStyles, useColors } from '../Themes/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  primary: 'onPrimary',
  tonal: 'successText',
  text: 'primary',
  danger: 'errorText',
};

/** variant is 'primary', 'tonal', 'text' or 'danger'. While isBusy, presses are ignored. */
export const Button = ({
  label,
  icon,
  variant = 'primary',
  isBusy,
  isDisabled,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const colors = useColors();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={22} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStyles(colors => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.successFill },
  danger: { backgroundColor: colors.errorFill },
}));
