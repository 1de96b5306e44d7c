import { StyleSheet, View } from 'react-native';
import { TONES } from '../Themes/colors';
import { useIsCompact } from '../Themes/layout';
import {
  CONTENT_COLUMN,
  RADIUS,
  SCREEN_MARGIN,
  TOUCH_TARGET,
} from '../Themes/metrics';
import { useColors } from '../Themes/theme';
import { MAX_BAR_FONT_SCALE } from '../Themes/typography';
import { AppText, MaxFontScaleContext } from './AppText';
import { Icon } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Touchable } from './Touchable';

// Beside a longer message, an action would leave only a narrow column of text.
const MAX_SHORT_MESSAGE_LENGTH = 90;

const DEFAULT_ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
  info: 'information-outline',
  neutral: 'information-outline',
};

const MessageStrip = ({
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  actionLabel,
  hasActionBelow,
  progress,
  accessibilityHint,
  onPress,
  style,
}) => {
  const backgroundColor = useColors()[TONES[tone].fill];
  const color = TONES[tone].text;
  const Container = onPress ? Touchable : View;
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[{ backgroundColor }, style]}
    >
      <Container
        style={styles.row}
        accessibilityHint={accessibilityHint}
        onPress={onPress}
      >
        <Icon name={icon} size={22} color={color} />
        <AppText variant="secondary" color={color} style={styles.message}>
          {Boolean(title) && (
            <AppText variant="label" color={color}>
              {title}{' '}
            </AppText>
          )}
          {message}
        </AppText>
        {Boolean(actionLabel) && (
          <AppText
            variant="label"
            color={color}
            style={hasActionBelow && styles.actionBelow}
          >
            {actionLabel}
          </AppText>
        )}
      </Container>
      {progress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar
            label={title ?? message}
            progress={progress}
            color={color}
          />
        </View>
      )}
    </View>
  );
};

/**
 * A full-width message strip: a bold title, then message. With onPress the whole strip is a
 * button, and actionLabel names what it does. progress runs from 0 to 1.
 */
export const Banner = stripProps => (
  <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
    <MessageStrip {...stripProps} />
  </MaxFontScaleContext>
);

/** A Banner with rounded corners, for use among cards and inside sheets. */
export const Notice = ({ style, ...stripProps }) => {
  const isCompact = useIsCompact();
  const isLong = stripProps.message?.length > MAX_SHORT_MESSAGE_LENGTH;
  return (
    <MessageStrip
      {...stripProps}
      hasActionBelow={isCompact || isLong}
      style={[styles.notice, style]}
    />
  );
};

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 10,
    rowGap: 4,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  message: { flex: 1 },
  actionBelow: { width: '100%', textAlign: 'right' },
  // The bar overlays the strip, so that its appearance moves nothing.
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  notice: { overflow: 'hidden', borderRadius: RADIUS.input },
});
