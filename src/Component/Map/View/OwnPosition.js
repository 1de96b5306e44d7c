import { StyleSheet, View } from 'react-native';
import { getMetersPerPoint, locatePosition } from '../../../Domain/Map/camera';
import { useMapColors } from '../../../Themes/mapColors';
import { useColors } from '../../../Themes/theme';
import { MapSymbol } from './MapSymbol';

const DOT_SIZE = 19;
// The circle always shows around the dot, which tells it from a survey's point.
const MIN_CIRCLE_RADIUS = 18;

/** The user's position inside the circle of its accuracy. An old fix is gray and has no circle. */
export const OwnPosition = ({ viewport, fix, isStale }) => {
  const colors = useColors();
  const mapColors = useMapColors();
  const point = locatePosition(viewport, fix);
  const radius = Math.max(
    MIN_CIRCLE_RADIUS,
    (fix.accuracyM ?? 0) / getMetersPerPoint(viewport),
  );
  const circle = {
    left: point.x - radius,
    top: point.y - radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    backgroundColor: mapColors.accuracyFill,
  };
  return (
    <>
      {!isStale && radius < viewport.width && (
        <View style={[styles.circle, circle]} />
      )}
      <MapSymbol
        point={point}
        size={DOT_SIZE}
        color={isStale ? colors.inputBorder : mapColors.position}
      />
    </>
  );
};

const styles = StyleSheet.create({ circle: { position: 'absolute' } });
