import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  // The system GPS provider. Play Services would blend a receiver's fixes with other sources.
  locationProvider: 'android',
});

// By default the library reports low-accuracy fixes, 100 m apart.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
};
export const RESTART_DELAY_MS = 3000;

// Android reports an unknown accuracy or altitude as 0.
const toReading = ({ coords, timestamp, mocked }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy || null,
  altitudeM: coords.altitude || null,
  timestamp,
  // A receiver's app feeds Android as a mock provider. On iOS mocked is false for a receiver too.
  isFromReceiver: Platform.OS === 'android' ? mocked : null,
});

// Subscribers share one watch, because the library's watch ids collide after a clearWatch.
const subscribers = new Set();
let watchId = null;
let restartTimer = null;

const stopWatch = () => {
  clearTimeout(restartTimer);
  Geolocation.clearWatch(watchId);
};

const handlePosition = position => {
  // iOS marks invalid coordinates with a negative accuracy.
  if (position.coords.accuracy < 0) {
    return;
  }
  clearTimeout(restartTimer);
  subscribers.forEach(({ onReading }) => onReading(toReading(position)));
};

const handleError = () => {
  // An Android watch that started while location was off stays silent after it is turned on.
  clearTimeout(restartTimer);
  restartTimer = setTimeout(() => {
    stopWatch();
    startWatch();
  }, RESTART_DELAY_MS);
  subscribers.forEach(({ onUnavailable }) => onUnavailable());
};

const startWatch = () => {
  watchId = Geolocation.watchPosition(
    handlePosition,
    handleError,
    WATCH_OPTIONS,
  );
};

export const location = {
  /** subscriber is { onReading, onUnavailable }. The caller must hold the location permission. */
  subscribe: subscriber => {
    subscribers.add(subscriber);
    if (subscribers.size === 1) {
      startWatch();
    }
    return () => {
      subscribers.delete(subscriber);
      if (subscribers.size === 0) {
        stopWatch();
      }
    };
  },
};
