import { useSelector } from 'react-redux';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { mediaEndpoints } from '../../Redux/Endpoints/mediaEndpoints';
import { syncEndpoints } from '../../Redux/Endpoints/syncEndpoints';
import { selectSync } from '../../Redux/syncSlice';
import {
  selectTransferProgress,
  selectUploadRun,
} from '../../Redux/uploadSlice';

const NO_COUNTS = { unsyncedCount: 0, rejectedCount: 0 };

const useUploadRun = uploads => {
  const run = useSelector(selectUploadRun);
  const fileProgress = useSelector(state =>
    selectTransferProgress(state, run?.current.id),
  );
  if (!run) {
    return null;
  }
  // uploads reloads after run changes, so the files before the current one may be finished.
  const currentIndex = uploads.findIndex(({ id }) => id === run.current.id);
  const queued = uploads
    .slice(currentIndex + 1)
    .filter(upload => upload.uploadState === 'pending');
  return {
    kind: run.current.kind,
    uploadedCount: run.uploadedCount,
    totalCount: run.uploadedCount + 1 + queued.length,
    fileProgress: fileProgress ?? 1,
  };
};

/**
 * Returns the sync slice with the unsyncedCount, rejectedCount and uploads of one project, or of
 * all if projectId is omitted. uploadRun describes the queue, which all projects share.
 */
export const useSyncStatus = projectId => {
  const sync = useSelector(selectSync);
  const { data: counts = NO_COUNTS } = useScreenQuery(
    syncEndpoints.countUnsyncedRecords,
    projectId,
  );
  const { data: uploads = [] } = useScreenQuery(mediaEndpoints.listUploads);
  return {
    ...sync,
    ...counts,
    uploads: uploads.filter(
      upload => !projectId || upload.projectId === projectId,
    ),
    uploadRun: useUploadRun(uploads),
  };
};
