import { View } from 'react-native';
import { AppText } from '../../../Control/AppText';
import { getMetersPerPoint } from '../../../Domain/Map/camera';
import { calculateScaleBars } from '../../../Domain/Map/distances';
import { useMapColors } from '../../../Themes/mapColors';
import { createStyles } from '../../../Themes/theme';

export const ScaleBar = ({ camera }) => {
  const styles = useStyles();
  const backgroundColor = useMapColors().readoutFill;
  const [metric, customary] = calculateScaleBars(getMetersPerPoint(camera));
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${metric.label}`}
      style={[styles.scale, { backgroundColor }]}
    >
      <AppText variant="captionStrong">{metric.label}</AppText>
      <View style={[styles.bar, styles.upperBar, { width: metric.width }]} />
      <View style={[styles.bar, styles.lowerBar, { width: customary.width }]} />
      <AppText variant="captionStrong">{customary.label}</AppText>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  scale: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 8,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 2, borderColor: colors.text },
  upperBar: { borderTopWidth: 0 },
  lowerBar: { marginTop: -2, borderBottomWidth: 0 },
}));
