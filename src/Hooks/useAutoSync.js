import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../Redux/syncSlice';
import { cancelScheduledSync, syncNow } from '../Redux/syncThunks';
import { useIsForeground } from './useIsForeground';

const POLL_INTERVAL_MS = 2 * 60 * 1000;

/** Syncs on sign-in, on foreground, on reconnection, and periodically while both hold. */
export const useAutoSync = () => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return undefined;
    }
    dispatch(syncNow());
    const timer = setInterval(() => dispatch(syncNow()), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOnline, isForeground]);

  useEffect(() => () => dispatch(cancelScheduledSync()), [dispatch]);
};
