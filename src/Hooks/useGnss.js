import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../Context/DeviceContext';
import {
  calculateFixAge,
  createFix,
  MAX_FIX_AGE_MS,
} from '../Domain/Position/fixes';
import { selectSettings } from '../Redux/settingsSlice';
import { useIsForeground } from './useIsForeground';
import { usePermission } from './usePermission';

const AGE_REFRESH_INTERVAL_MS = 1000;
const SEARCHING = { status: 'searching', fix: null };
const UNAVAILABLE = { status: 'unavailable', fix: null };

/**
 * Follows the position while isEnabled and the screen is showing. status is 'requesting',
 * 'denied', 'unavailable', 'searching' or 'active'. A stale fix must not be recorded.
 */
export const useGnss = (isEnabled = true) => {
  const { location, permissions } = useDevice();
  const { gnssSource, gnssDatum } = useSelector(selectSettings);
  const permission = usePermission('location', isEnabled);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isWatching =
    isEnabled && isFocused && isForeground && permission === 'granted';
  const [{ status, fix }, setState] = useState(SEARCHING);
  const [, refreshAge] = useReducer(count => count + 1, 0);

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    const unsubscribe = location.subscribe({
      onReading: reading => {
        const options = { receivedAt: Date.now(), gnssSource, gnssDatum };
        setState(state => ({
          status: 'active',
          fix: createFix(reading, { ...options, previousFix: state.fix }),
        }));
      },
      // After a lost signal the last fix stays on show, and its age makes it stale.
      onUnavailable: () => setState(state => (state.fix ? state : UNAVAILABLE)),
    });
    const timer = setInterval(refreshAge, AGE_REFRESH_INTERVAL_MS);
    return () => {
      unsubscribe();
      clearInterval(timer);
      setState(SEARCHING);
    };
  }, [gnssDatum, gnssSource, isWatching, location]);

  const ageMs = fix && calculateFixAge(fix, Date.now());
  return {
    status: permission === 'granted' ? status : permission,
    fix,
    ageMs,
    isStale: ageMs > MAX_FIX_AGE_MS,
    hasReceiverDropped: gnssSource === 'external' && fix?.source === 'device',
    openSettings: permissions.openSettings,
  };
};
