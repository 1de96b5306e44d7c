import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Contours } from '../../../Control/Contours';
import { useColors } from '../../../Themes/theme';

export const SignInBackdrop = () => {
  const colors = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="signInGradient" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.header} />
            <Stop offset="1" stopColor={colors.signInGradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#signInGradient)" />
      </Svg>
      <Contours color={colors.onHeader} opacity={0.09} />
    </View>
  );
};
