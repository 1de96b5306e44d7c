import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentInset } from '../Themes/layout';
import { RADIUS, SCREEN_MARGIN } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';
import { Button } from './Button';

export const FloatingButton = ({ icon = 'plus', ...buttonProps }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentInset = useContentInset();
  const position = {
    right: Math.max(insets.right + SCREEN_MARGIN, contentInset),
    bottom: insets.bottom + SCREEN_MARGIN,
  };
  return (
    <Button {...buttonProps} icon={icon} style={[styles.button, position]} />
  );
};

const useStyles = createStyles(colors => ({
  button: {
    position: 'absolute',
    minHeight: 56,
    borderRadius: RADIUS.pill,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
