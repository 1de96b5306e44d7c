import { refreshUser } from '../Controller/SessionController';
import { writeLastSyncTime } from '../Controller/SettingsController';
import { syncRecords } from '../Controller/SyncController';
import { handleError } from './handleError';
import { userChanged } from './sessionSlice';
import {
  selectIsOnline,
  syncFailed,
  syncProgressed,
  syncStarted,
  syncSucceeded,
} from './syncSlice';

const SYNC_DELAY_MS = 2000;

const runSync = () => async (dispatch, getState, services) => {
  const { session, device } = services;
  if (!session) {
    return;
  }
  // A sync can outlast its session, and must not touch the next user's state.
  const dispatchIfCurrent = action =>
    services.session === session && dispatch(action);
  dispatch(syncStarted());
  try {
    const { clockOffsetMs } = await syncRecords(session, progress =>
      dispatchIfCurrent(syncProgressed(progress)),
    );
    const lastSyncedAt = new Date().toISOString();
    await writeLastSyncTime(session, lastSyncedAt);
    dispatchIfCurrent(userChanged(await refreshUser(session)));
    dispatchIfCurrent(syncSucceeded({ lastSyncedAt, clockOffsetMs }));
  } catch (error) {
    if (services.session === session) {
      dispatch(syncFailed(handleError(device, error)));
    }
  }
};

export const cancelScheduledSync = () => (dispatch, getState, services) =>
  clearTimeout(services.syncTimer);

/** Syncs, after any sync in progress. It never rejects; the outcome is in the sync slice. */
export const syncNow = () => (dispatch, getState, services) => {
  dispatch(cancelScheduledSync());
  return services.syncRunner.request(() => dispatch(runSync()));
};

export const syncIfOnline = () => (dispatch, getState) =>
  selectIsOnline(getState()) && dispatch(syncNow());

/** Syncs once edits have paused for SYNC_DELAY_MS. */
export const scheduleSync = () => (dispatch, getState, services) => {
  dispatch(cancelScheduledSync());
  services.syncTimer = setTimeout(
    () => dispatch(syncIfOnline()),
    SYNC_DELAY_MS,
  );
};
