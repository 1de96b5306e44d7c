import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useMapColors } from '../../../Themes/mapColors';

const SIZE = 64;
const PATH = 'M32 3V22M32 42V61M3 32H22M42 32H61M32 32h0.1';

/** Marks the center of the map. */
export const Crosshair = () => {
  const { highlight, markerRing } = useMapColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.center]}>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <Path
          d={PATH}
          stroke={markerRing}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path
          d={PATH}
          stroke={highlight}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  center: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
