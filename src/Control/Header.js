import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_COLUMN, SCREEN_MARGIN, TOUCH_TARGET } from '../Themes/metrics';
import { createStyles } from '../Themes/theme';
import { MAX_BAR_FONT_SCALE } from '../Themes/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * The brand header. onBack shows an arrow and onClose a cross; action is { icon, label, onPress }.
 * children, such as a search box, appear under the title.
 */
export const Header = ({
  title,
  subtitle,
  onBack,
  onClose,
  action,
  children,
}) => {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.titleRow}>
        <View style={styles.side}>
          {onBack && (
            <IconButton
              icon="arrow-left"
              label="Back"
              color="onHeader"
              onPress={() => onBack()}
            />
          )}
          {onClose && (
            <IconButton
              icon="close"
              label="Close"
              color="onHeader"
              onPress={() => onClose()}
            />
          )}
        </View>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="header"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color="onHeaderSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.side}>
          {action && <IconButton {...action} color="onHeader" />}
        </View>
      </View>
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  header: { backgroundColor: colors.header },
  titleRow: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
  },
  side: { width: TOUCH_TARGET },
  titles: { flex: 1 },
  title: { textAlign: 'center' },
  content: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 12,
  },
}));
