import { cleanUpMedia } from '../Controller/MediaCleanupController';
import { MEDIA_TABLE_NAMES } from '../Controller/MediaController';
import {
  processUploads,
  requeueUnlinkedMedia,
} from '../Controller/UploadController';
import { handleError } from './handleError';
import { syncIfOnline } from './syncThunks';
import { announceUploads } from './syncToasts';
import { transferProgressed, uploadRunChanged } from './uploadSlice';

const QUEUE_TABLE_NAMES = [...MEDIA_TABLE_NAMES, 'project'];

/** Runs task(session) and never rejects. A sign-out closes the database under it, which is no fault. */
const runInBackground = task => async (dispatch, getState, services) => {
  const { session, device } = services;
  try {
    await task(session);
  } catch (error) {
    if (session && services.session === session) {
      handleError(device, error);
    }
  }
};

export const cleanUpFiles = () => runInBackground(cleanUpMedia);

export const reconcileUploads = syncStartedAt =>
  runInBackground(session => requeueUnlinkedMedia(session, syncStartedAt));

/** Uploads files as they are added or fall due, until the returned function is called. */
export const startUploadQueue = () => (dispatch, getState, services) => {
  const controller = new AbortController();
  const { signal } = controller;
  let retryTimer = null;

  const runQueue = async session => {
    clearTimeout(retryTimer);
    const { uploadedCount, failedCount, nextDelayMs } = await processUploads(
      session,
      {
        signal,
        onStart: ({ id, kind }, count) =>
          dispatch(
            uploadRunChanged({ current: { id, kind }, uploadedCount: count }),
          ),
        onProgress: (mediaId, fraction) =>
          dispatch(transferProgressed({ mediaId, fraction })),
      },
    ).finally(() => dispatch(uploadRunChanged(null)));
    if (signal.aborted) {
      return;
    }
    if (nextDelayMs !== null) {
      retryTimer = setTimeout(requestRun, nextDelayMs);
    }
    announceUploads({ uploadedCount, failedCount });
    if (uploadedCount > 0) {
      // The pull brings each owner's remotePath.
      dispatch(syncIfOnline());
    }
  };

  // A request can merge with one that an earlier, stopped queue made, so the run looks this up.
  services.runUploadQueue = runQueue;
  const requestRun = () =>
    services.uploadRunner.request(() =>
      dispatch(runInBackground(services.runUploadQueue)),
    );

  const unsubscribe = services.session.database.subscribe(
    ({ tables }) =>
      QUEUE_TABLE_NAMES.some(name => tables.has(name)) && requestRun(),
  );
  requestRun();

  return () => {
    controller.abort();
    clearTimeout(retryTimer);
    unsubscribe();
  };
};
