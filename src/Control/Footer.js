import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SCREEN_MARGIN } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';

/** The fixed bar that holds a form's main action. */
export const Footer = ({ children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  content: {
    ...CONTENT_COLUMN,
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
}));
