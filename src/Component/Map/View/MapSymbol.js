import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { useMapColors } from '../../../Themes/mapColors';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * A ringed disc, or square, centered on point and holding an optional text. The map's own gesture
 * handles taps, so label and onActivate serve only screen readers.
 */
export const MapSymbol = ({
  point,
  size,
  color,
  isSquare,
  text,
  textColor = 'onPrimary',
  label,
  onActivate,
}) => {
  const shape = {
    left: point.x - size / 2,
    top: point.y - size / 2,
    width: size,
    height: size,
    borderRadius: size / (isSquare ? 4 : 2),
    borderColor: useMapColors().markerRing,
    backgroundColor: color,
  };
  const accessibilityProps = onActivate && {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: onActivate,
  };
  return (
    <View {...accessibilityProps} style={[styles.symbol, shape]}>
      {Boolean(text) && (
        <AppText
          variant="captionStrong"
          color={textColor}
          allowFontScaling={false}
        >
          {text}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  symbol: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
  },
});
