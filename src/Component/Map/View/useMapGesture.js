import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panCamera, zoomCamera } from '../../../Domain/Map/camera';
import { SCENE_MARGIN } from '../../../Domain/Map/scene';
import { CAMERA_TIMING } from '../useMapCamera';

// In points per second. A slower drag stops where it is released, for aiming the crosshair.
const MIN_FLING_SPEED = 600;
const FLING_SECONDS = 0.08;
const TAP_DISTANCE = 12;
const DOUBLE_TAP_DISTANCE = 40;
const DOUBLE_TAP_DELAY_MS = 220;

/** Returns the map's gesture. It moves liveCamera on the UI thread, and commits it only at the end. */
export const useMapGesture = (
  { camera, viewport, liveCamera, activeGestureCount, commitCamera },
  onTap,
) => {
  const centerX = viewport.width / 2;
  const centerY = viewport.height / 2;

  const animateCamera = target => {
    'worklet';
    liveCamera.value = withTiming(target, CAMERA_TIMING);
    scheduleOnRN(commitCamera, target);
  };

  // Assigning a value also stops an animation that is running.
  const holdCamera = () => {
    'worklet';
    liveCamera.value = { ...(liveCamera.value ?? camera) };
  };

  const startMove = () => {
    'worklet';
    activeGestureCount.value += 1;
    holdCamera();
  };

  const endMove = (velocityX, velocityY) => {
    'worklet';
    activeGestureCount.value -= 1;
    if (activeGestureCount.value === 0) {
      const speed = Math.hypot(velocityX, velocityY);
      const seconds =
        speed < MIN_FLING_SPEED
          ? 0
          : Math.min(FLING_SECONDS, SCENE_MARGIN / speed);
      animateCamera(
        panCamera(liveCamera.value, velocityX * seconds, velocityY * seconds),
      );
    }
  };

  const pan = usePanGesture({
    averageTouches: true,
    onActivate: () => startMove(),
    onUpdate: ({ changeX, changeY }) => {
      liveCamera.value = panCamera(liveCamera.value, changeX, changeY);
    },
    onDeactivate: ({ velocityX, velocityY }) => endMove(velocityX, velocityY),
  });

  const pinch = usePinchGesture({
    onActivate: () => startMove(),
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      liveCamera.value = zoomCamera(
        liveCamera.value,
        Math.log2(scaleChange),
        focalX - centerX,
        focalY - centerY,
      );
    },
    onDeactivate: () => endMove(0, 0),
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    maxDistance: DOUBLE_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      holdCamera();
      animateCamera(zoomCamera(liveCamera.value, 1, x - centerX, y - centerY));
    },
  });

  const singleTap = useTapGesture({
    maxDistance: TAP_DISTANCE,
    onActivate: ({ x, y }) => scheduleOnRN(onTap, { x, y }),
  });

  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    useExclusiveGestures(doubleTap, singleTap),
  );
};
