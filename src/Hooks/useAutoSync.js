import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../Redux/syncSlice';
import {
  cancelScheduledSync,
  syncIfOnline,
  syncNow,
} from '../Redux/syncThunks';
import { useIsForeground } from './useIsForeground';

const POLL_INTERVAL_MS = 2 * 60 * 1000;

/**
 * Syncs on sign-in, on reconnection, on entering the foreground and periodically while there. It
 * also syncs on leaving the foreground, where the timer that follows an edit would not fire.
 */
export const useAutoSync = () => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useIsForeground();

  useEffect(() => {
    dispatch(syncIfOnline());
    if (!isOnline || !isForeground) {
      return undefined;
    }
    const timer = setInterval(() => dispatch(syncNow()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOnline, isForeground]);

  useEffect(() => () => dispatch(cancelScheduledSync()), [dispatch]);
};
