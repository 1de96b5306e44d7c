import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SCREEN_MARGIN } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';
import { MAX_BAR_FONT_SCALE } from '../Themes/typography';
import { MaxFontScaleContext } from './AppText';

/** The fixed bar that holds a form's main action. */
export const Footer = ({ children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <View style={styles.content}>{children}</View>
      </MaxFontScaleContext>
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
