import { downloadProjectFiles } from '../Controller/OfflineController';
import { handleError } from './handleError';
import {
  offlineDownloadChanged,
  selectOfflineDownload,
} from './offlineDownloadSlice';
import { syncNow } from './syncThunks';

/** Syncs, and then downloads the project's files. It never rejects; the outcome is in the slice. */
export const downloadProject =
  projectId => async (dispatch, getState, services) => {
    if (selectOfflineDownload(getState(), projectId).isRunning) {
      return;
    }
    const { session, device } = services;
    const setDownload = download =>
      services.session === session &&
      dispatch(offlineDownloadChanged({ projectId, ...download }));

    setDownload({ isRunning: true });
    await dispatch(syncNow());
    try {
      const failures = await downloadProjectFiles(
        session,
        projectId,
        progress => setDownload({ isRunning: true, progress }),
      );
      setDownload({ failures });
    } catch (error) {
      if (services.session === session) {
        setDownload({ error: handleError(device, error) });
      }
    }
  };
