import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useAutoSync } from '../../Hooks/useAutoSync';
import { usePlantListUpdate } from '../../Hooks/usePlantListUpdate';
import { useUploadQueue } from '../../Hooks/useUploadQueue';
import { selectSync } from '../../Redux/syncSlice';

// The tasks share the database's queue with the project list, which should load first.
const LAUNCH_DELAY_MS = 750;

const RunningTasks = () => {
  useAutoSync();
  useUploadQueue();
  usePlantListUpdate();
  return null;
};

/** Syncs and uploads behind every screen. A phone that has never synced starts without a delay. */
export const BackgroundTasks = () => {
  const hasSynced = useSelector(state =>
    Boolean(selectSync(state).lastSyncedAt),
  );
  const [isRunning, setIsRunning] = useState(!hasSynced);
  useEffect(() => {
    const timer = setTimeout(() => setIsRunning(true), LAUNCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return isRunning && <RunningTasks />;
};
