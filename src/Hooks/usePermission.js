import { useEffect, useRef, useState } from 'react';
import { useDevice } from '../Context/DeviceContext';
import { useIsForeground } from './useIsForeground';

/**
 * Asks for the 'camera' or 'location' permission once isEnabled, and returns 'requesting',
 * 'granted' or 'denied'. It checks again whenever the user returns, as from the system settings.
 */
export const usePermission = (name, isEnabled = true) => {
  const { permissions, crashReporter } = useDevice();
  const isForeground = useIsForeground();
  const requestRef = useRef(null);
  const [status, setStatus] = useState('requesting');

  useEffect(() => {
    if (isEnabled && isForeground) {
      // Android's dialog sends the app to the background, so asking on each return would loop.
      requestRef.current ??= permissions.request(name);
      requestRef.current
        .then(() => permissions.isGranted(name))
        .catch(error => {
          crashReporter.recordError(error);
          return false;
        })
        .then(isGranted => setStatus(isGranted ? 'granted' : 'denied'));
    }
  }, [crashReporter, isEnabled, isForeground, name, permissions]);

  return status;
};
