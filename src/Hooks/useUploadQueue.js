import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline, selectSync } from '../Redux/syncSlice';
import {
  cleanUpFiles,
  reconcileUploads,
  startUploadQueue,
} from '../Redux/uploadThunks';
import { useIsForeground } from './useIsForeground';

const useReconciliationAfterSync = () => {
  const dispatch = useDispatch();
  const isSyncing = useSelector(state => selectSync(state).isSyncing);
  const hasFailed = useSelector(state => Boolean(selectSync(state).error));
  const startedAtRef = useRef(null);

  useEffect(() => {
    if (isSyncing) {
      startedAtRef.current ??= Date.now();
      return;
    }
    if (startedAtRef.current && !hasFailed) {
      dispatch(reconcileUploads(startedAtRef.current));
    }
    startedAtRef.current = null;
  }, [dispatch, isSyncing, hasFailed]);
};

/** Runs the upload queue behind every screen while the app is online and in the foreground. */
export const useUploadQueue = () => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useIsForeground();

  useEffect(() => {
    dispatch(cleanUpFiles());
  }, [dispatch]);

  useEffect(
    () => (isOnline && isForeground ? dispatch(startUploadQueue()) : undefined),
    [dispatch, isOnline, isForeground],
  );

  useReconciliationAfterSync();
};
