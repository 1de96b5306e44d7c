import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  FITTED_TRANSFORM,
  panTransform,
  zoomTransform,
} from '../../Domain/Media/zoom';

const TAP_ZOOM_FACTOR = 3;
const MAX_TAP_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 60;

/**
 * Pinch, drag and double tap for an image in a frame; layout is { image, frame }, each a size.
 * A sideways drag of the unzoomed image calls onSwipe with 1 (next) or -1.
 */
export const useZoomGestures = (layout, onSwipe) => {
  const transform = useSharedValue({ ...FITTED_TRANSFORM });
  const isSwipe = useSharedValue(false);

  const toggleZoom = focus => {
    'worklet';
    const target =
      transform.get().scale > 1
        ? FITTED_TRANSFORM
        : zoomTransform(FITTED_TRANSFORM, TAP_ZOOM_FACTOR, focus, layout);
    transform.set(withTiming({ ...target }));
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX: x, focalY: y }) => {
      'worklet';
      isSwipe.set(false);
      transform.set(
        zoomTransform(transform.get(), scaleChange, { x, y }, layout),
      );
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      isSwipe.set(transform.get().scale === 1);
    },
    onUpdate: ({ changeX: x, changeY: y }) => {
      'worklet';
      transform.set(panTransform(transform.get(), { x, y }, layout));
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      if (
        onSwipe &&
        isSwipe.get() &&
        Math.abs(translationX) > MIN_SWIPE_DISTANCE
      ) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: toggleZoom,
  });

  return {
    toggleZoom,
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    imageStyle: useAnimatedStyle(() => {
      const { scale, x, y } = transform.get();
      return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    }),
  };
};
