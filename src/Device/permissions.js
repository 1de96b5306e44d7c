import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const { ANDROID, IOS } = PERMISSIONS;

const PERMISSIONS_BY_NAME = {
  camera: { android: [ANDROID.CAMERA], ios: [IOS.CAMERA] },
  location: {
    // Android ignores a request for precise location alone.
    android: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    ios: [IOS.LOCATION_WHEN_IN_USE],
  },
};

const listPermissions = name => PERMISSIONS_BY_NAME[name][Platform.OS];

const isGranted = async name => {
  const results = Object.values(await checkMultiple(listPermissions(name)));
  if (results.some(result => result !== RESULTS.GRANTED)) {
    return false;
  }
  // iOS has one location permission, and a separate Precise Location switch.
  const hasAccuracySwitch = name === 'location' && Platform.OS === 'ios';
  return !hasAccuracySwitch || (await checkLocationAccuracy()) === 'full';
};

/** name is 'camera' or 'location'. Approximate location counts as not granted. */
export const permissions = {
  request: name => requestMultiple(listPermissions(name)),
  isGranted,
  openSettings: () => openSettings('application'),
};
