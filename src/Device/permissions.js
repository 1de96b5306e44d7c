import { Platform } from 'react-native';
import {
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

/** name is 'camera' or 'location'. On Android, approximate location counts as not granted. */
export const permissions = {
  request: name => requestMultiple(listPermissions(name)),
  isGranted: async name =>
    Object.values(await checkMultiple(listPermissions(name))).every(
      result => result === RESULTS.GRANTED,
    ),
  openSettings: () => openSettings('application'),
};
