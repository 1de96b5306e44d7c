import { postMedia } from '../API/MediaAPI';
import {
  selectUnlinkedMedia,
  selectUnpushedProjectIds,
  selectUploads,
  updateMedia,
} from '../Database/mediaTable';
import { isAdmin } from '../Domain/Account/roles';
import { calculateRemainingDelay, scheduleRetry } from '../Domain/Media/retry';
import { describeError } from '../Utils/errors';

// The server would give the same answer to a retry.
const PERMANENT_STATUSES = [403, 413, 415, 422];

const QUEUED = {
  uploadState: 'pending',
  retryCount: 0,
  nextAttemptAt: 0,
  error: null,
};

/**
 * Returns the unfinished uploads of one project, or of all if it is omitted:
 * [{ id, kind, name, projectId, sizeBytes, uploadState, retryCount, error }]. id is the mediaId.
 */
export const listUploads = async ({ database }, projectId) =>
  (await selectUploads(database)).filter(
    upload => !projectId || upload.projectId === projectId,
  );

const enqueueAgain = (database, uploads) =>
  database.transact(async transaction => {
    for (const { id } of uploads) {
      await updateMedia(transaction, id, QUEUED);
    }
  });

/** Restarts the upload of mediaId, or every unfinished upload if it is omitted. */
export const retryUploads = async (session, mediaId) =>
  enqueueAgain(
    session.database,
    (await listUploads(session)).filter(({ id }) => !mediaId || id === mediaId),
  );

/**
 * Queues each file that the server lacks although this phone once transferred it, as after a
 * restore from backup. Call it after a complete sync, with the time at which that sync started.
 */
export const requeueUnlinkedMedia = async ({ database, user }, syncStartedAt) =>
  enqueueAgain(
    database,
    (await selectUnlinkedMedia(database, syncStartedAt)).filter(
      media => media.kind !== 'logo' || isAdmin(user),
    ),
  );

/** Returns the changes to the upload's row. */
const attemptUpload = async (session, upload, onProgress) => {
  if (!(await session.device.files.exists(upload.path))) {
    return {
      uploadState: 'failed',
      error: 'The file is no longer on this phone.',
    };
  }
  try {
    const { remotePath } = await postMedia(session, upload, onProgress);
    if (!remotePath) {
      throw new Error('The response to POST /media has no remotePath');
    }
    return { uploadState: 'done', error: null, transferredAt: Date.now() };
  } catch (error) {
    const changes = PERMANENT_STATUSES.includes(error.status)
      ? { uploadState: 'failed' }
      : scheduleRetry(upload, Date.now());
    return { ...changes, error: describeError(error) };
  }
};

const listPendingUploads = async database => {
  // The server refuses a file until it has the file's project.
  const unpushedProjectIds = await selectUnpushedProjectIds(database);
  return (await selectUploads(database)).filter(
    ({ uploadState, projectId }) =>
      uploadState === 'pending' && !unpushedProjectIds.includes(projectId),
  );
};

/**
 * Uploads the files that are due, one at a time, until none is or signal aborts. Returns
 * { uploadedCount, failedCount, nextDelayMs }; the delay is null if no retry is scheduled.
 * Each attempt calls onStart(upload, uploadedCount), then onProgress(mediaId, fraction), last
 * with a null fraction.
 */
export const processUploads = async (
  session,
  { signal, onStart, onProgress } = {},
) => {
  const { database } = session;
  const result = { uploadedCount: 0, failedCount: 0, nextDelayMs: null };
  while (!signal?.aborted) {
    const uploads = await listPendingUploads(database);
    const delays = uploads.map(upload =>
      calculateRemainingDelay(upload, Date.now()),
    );
    const upload = uploads[delays.indexOf(0)];
    if (!upload) {
      result.nextDelayMs = delays.length > 0 ? Math.min(...delays) : null;
      break;
    }
    const reportProgress = fraction => onProgress?.(upload.id, fraction);
    onStart?.(upload, result.uploadedCount);
    reportProgress(0);
    const changes = await attemptUpload(session, upload, reportProgress);
    reportProgress(null);
    // An attempt cut short by going offline or to the background uses no retry.
    if (signal?.aborted && changes.uploadState !== 'done') {
      break;
    }
    await database.transact(transaction =>
      updateMedia(transaction, upload.id, changes),
    );
    result.uploadedCount += Number(changes.uploadState === 'done');
    result.failedCount += Number(changes.uploadState === 'failed');
  }
  return result;
};
