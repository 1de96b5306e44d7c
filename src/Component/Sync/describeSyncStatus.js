// Each function takes the result of useSyncStatus. A description is Banner props, or null.
import moment from 'moment';
import { MEDIA_KINDS } from '../../Domain/Media/kinds';
import { isClockWrong } from '../../Domain/Sync/timestamps';
import {
  formatCount,
  formatDayAndTime,
  formatNumber,
} from '../../Utils/format';

const describeSavedWork = ({ unsyncedCount, uploads }) => {
  if (unsyncedCount > 0) {
    return `${formatCount(unsyncedCount, 'change')} saved on this phone`;
  }
  return uploads.length > 0
    ? `${formatCount(uploads.length, 'file')} saved on this phone`
    : 'You can keep working';
};

export const describeFailure = status => {
  const { isOnline, error, rejectedCount, uploads } = status;
  const failedCount = uploads.filter(
    upload => upload.uploadState === 'failed',
  ).length;
  if (!isOnline) {
    return {
      tone: 'warning',
      icon: 'cloud-off-outline',
      title: 'Offline.',
      message: describeSavedWork(status),
    };
  }
  const failure = { tone: 'error', icon: 'cloud-alert-outline' };
  if (error) {
    return { ...failure, title: 'Sync failed.', message: error.message };
  }
  if (rejectedCount > 0) {
    return {
      ...failure,
      message: `The server did not accept ${formatCount(
        rejectedCount,
        'change',
      )}`,
    };
  }
  return failedCount > 0
    ? { ...failure, message: `${formatCount(failedCount, 'upload')} failed` }
    : null;
};

export const describeClockOffset = ({ clockOffsetMs }) => {
  if (!isClockWrong(clockOffsetMs)) {
    return null;
  }
  const direction = clockOffsetMs > 0 ? 'ahead' : 'behind';
  return {
    tone: 'warning',
    icon: 'clock-alert-outline',
    title: 'Check the date and time.',
    message: `This phone’s clock is ${moment
      .duration(clockOffsetMs)
      .humanize()} ${direction}`,
  };
};

/** Describes what needs the user's attention, most urgent first. */
export const listSyncProblems = status =>
  [describeFailure(status), describeClockOffset(status)].filter(Boolean);

export const formatLastSync = ({ lastSyncedAt }) =>
  lastSyncedAt
    ? `Last sync: ${formatDayAndTime(lastSyncedAt)}`
    : 'Not synced yet';

const describeUpload = ({ kind, uploadedCount, totalCount, fileProgress }) => ({
  icon: 'cloud-upload-outline',
  message: `Uploading ${MEDIA_KINDS[kind].label.toLowerCase()} ${formatNumber(
    uploadedCount + 1,
  )} of ${formatNumber(totalCount)}`,
  progress: (uploadedCount + fileProgress) / totalCount,
});

/** Describes routine work, which needs nothing from the user. */
export const describeActivity = ({
  progress,
  unsyncedCount,
  uploads,
  uploadRun,
}) => {
  const { pushedCount = 0, pulledCount = 0 } = progress ?? {};
  if (unsyncedCount > 0) {
    return {
      icon: 'cloud-sync-outline',
      message: `Syncing ${formatCount(unsyncedCount, 'change')}`,
      progress: pushedCount / (pushedCount + unsyncedCount),
    };
  }
  if (uploadRun) {
    return describeUpload(uploadRun);
  }
  if (pulledCount > 0) {
    return {
      icon: 'cloud-download-outline',
      message: `Syncing, ${formatCount(pulledCount, 'change')} received`,
    };
  }
  return uploads.length > 0
    ? {
        icon: 'cloud-clock-outline',
        message: `${formatCount(uploads.length, 'file')} waiting to upload`,
      }
    : null;
};
