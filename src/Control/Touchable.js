import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../Themes/metrics';

/** The base of every pressable control: a role, the minimum touch target and press feedback. */
export const Touchable = ({
  role = 'button',
  disabled,
  style,
  ...pressableProps
}) => (
  <Pressable
    {...pressableProps}
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.5 },
});
