import { refreshUser } from '../Controller/SessionController';
import { writeLastSyncTime } from '../Controller/SettingsController';
import {
  countUnsyncedRecords,
  syncRecords,
} from '../Controller/SyncController';
import { showErrorToast } from '../Utils/toast';
import { handleError } from './handleError';
import { userChanged } from './sessionSlice';
import {
  selectIsOnline,
  selectSync,
  syncFailed,
  syncProgressed,
  syncStarted,
  syncSucceeded,
} from './syncSlice';
import {
  announceManualSync,
  announceSyncedChanges,
  announceSyncFailure,
} from './syncToasts';

const SYNC_DELAY_MS = 2000;

const runSync = () => async (dispatch, getState, services) => {
  const { session, device } = services;
  if (!session) {
    return;
  }
  // A sync can outlast its session, and must not touch the next user's state.
  const isCurrent = () => services.session === session;
  const countChanges = async () =>
    (await countUnsyncedRecords(session)).unsyncedCount;
  const { wasInterrupted, error: previousError } = selectSync(getState());
  let changeCount = 0;
  dispatch(syncStarted());
  try {
    changeCount = await countChanges();
    const { clockOffsetMs } = await syncRecords(
      session,
      progress => isCurrent() && dispatch(syncProgressed(progress)),
    );
    const lastSyncedAt = new Date().toISOString();
    await writeLastSyncTime(session, lastSyncedAt);
    const user = await refreshUser(session);
    const syncedCount = changeCount - (await countChanges());
    if (!isCurrent()) {
      return;
    }
    dispatch(userChanged(user));
    dispatch(syncSucceeded({ lastSyncedAt, clockOffsetMs }));
    if (wasInterrupted) {
      announceSyncedChanges(syncedCount);
    }
  } catch (error) {
    if (!isCurrent()) {
      return;
    }
    dispatch(syncFailed(handleError(device, error)));
    if (changeCount > 0 && !previousError) {
      announceSyncFailure(error);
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

/** Syncs because the user asked to, and shows the outcome in a toast. */
export const syncManually = () => async (dispatch, getState, services) => {
  await dispatch(syncNow());
  const { error } = selectSync(getState());
  if (error) {
    showErrorToast(`Could not sync. ${error.message}`);
  } else if (services.session) {
    const { rejectedCount } = await countUnsyncedRecords(services.session);
    announceManualSync(rejectedCount);
  }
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
