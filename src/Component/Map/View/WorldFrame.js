import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getWorldSize } from '../../../Domain/Map/camera';

const AnimatedFrame = ({
  map: { camera, viewport, liveCamera },
  frame,
  children,
}) => {
  const { x, y, zoom, width, height } = frame;
  const animatedStyle = useAnimatedStyle(() => {
    const current = liveCamera.value ?? camera;
    const worldSize = getWorldSize(current.zoom);
    return {
      transform: [
        { translateX: (x - current.x) * worldSize },
        { translateY: (y - current.y) * worldSize },
        { scale: 2 ** (current.zoom - zoom) },
      ],
    };
  });
  const box = {
    width,
    height,
    left: (viewport.width - width) / 2,
    top: (viewport.height - height) / 2,
  };
  return (
    <Animated.View style={[styles.frame, box, animatedStyle]}>
      {children}
    </Animated.View>
  );
};

/**
 * Pins children, which are drawn for the viewport frame, to the ground while the camera moves. A
 * new frame is a new view, so that its content and its transform reach the screen together.
 */
export const WorldFrame = props => {
  const { x, y, zoom } = props.frame;
  return <AnimatedFrame key={`${x}/${y}/${zoom}`} {...props} />;
};

const styles = StyleSheet.create({ frame: { position: 'absolute' } });
