import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const IconButton = ({
  icon,
  label,
  color = 'secondaryText',
  style,
  ...touchableProps
}) => (
  <Touchable
    {...touchableProps}
    aria-label={label}
    style={[styles.button, style]}
  >
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
