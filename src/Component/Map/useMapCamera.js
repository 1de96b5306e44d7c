import { useCallback, useMemo, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import {
  fitCamera,
  getWorldSize,
  projectPosition,
  zoomCamera,
} from '../../Domain/Map/camera';
import { measureDistance } from '../../Domain/Map/hitTest';

export const CAMERA_TIMING = {
  duration: 240,
  easing: Easing.out(Easing.cubic),
};

const MAX_ANIMATED_DISTANCE = 500;
const MAX_ANIMATED_ZOOM_CHANGE = 2;

// Only the destination is drawn, so a longer move would pass over a blank map.
const isShortMove = (start, end) =>
  Math.abs(end.zoom - start.zoom) <= MAX_ANIMATED_ZOOM_CHANGE &&
  measureDistance(start, end) * getWorldSize(start.zoom) <=
    MAX_ANIMATED_DISTANCE;

/**
 * Returns the state and the commands of a MapView. Until it is moved, the map fits homeBounds with
 * fitOptions, a constant for fitCamera. viewport is null before the first layout.
 *
 * The scene is drawn for viewport, which changes only when a move ends. liveCamera is the camera on
 * the UI thread during a move, and null before the first one.
 */
export const useMapCamera = ([west, south, east, north], fitOptions) => {
  const [size, setSize] = useState(null);
  const [movedCamera, setMovedCamera] = useState(null);
  const liveCamera = useSharedValue(null);
  const activeGestureCount = useSharedValue(0);

  const camera = useMemo(
    () =>
      movedCamera ??
      (size && fitCamera([west, south, east, north], size, fitOptions)),
    [movedCamera, size, west, south, east, north, fitOptions],
  );
  const viewport = useMemo(
    () => size && { ...camera, ...size },
    [camera, size],
  );

  const handleLayout = useCallback(({ nativeEvent: { layout } }) => {
    // A covered screen reports no size.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }, []);

  const moveCamera = target => {
    if (isShortMove(camera, target)) {
      liveCamera.value = liveCamera.value ?? camera;
      liveCamera.value = withTiming(target, CAMERA_TIMING);
    } else {
      liveCamera.value = target;
    }
    setMovedCamera(target);
  };

  return {
    camera,
    viewport,
    liveCamera,
    activeGestureCount,
    handleLayout,
    commitCamera: setMovedCamera,
    changeZoom: zoomChange => moveCamera(zoomCamera(camera, zoomChange)),
    fitBounds: bounds => moveCamera(fitCamera(bounds, size, fitOptions)),
    /** Centers position, and zooms in to minZoom if the map is farther out. */
    centerPosition: (position, minZoom = 0) =>
      moveCamera({
        ...projectPosition(position),
        zoom: Math.max(camera.zoom, minZoom),
      }),
    /** Returns the camera that the user sees, even while a finger still holds the map. */
    readCamera: () =>
      activeGestureCount.value > 0 ? liveCamera.value : camera,
  };
};
