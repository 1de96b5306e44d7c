import { sumBy } from '../../Utils/collections';
import { formatCount, formatNumber } from '../../Utils/format';
import { formatLastSync } from './describeSyncStatus';

export const countMissingFiles = ({ fileCounts }) =>
  sumBy(Object.values(fileCounts), counts => counts.missingCount);

/** Counts the files that are neither on this phone nor on the server. */
export const countUnavailableFiles = ({
  totalCount,
  storedCount,
  missingCount,
}) => totalCount - storedCount - missingCount;

const describeProgress = ({ fileIndex, fileCount, fraction }) => ({
  icon: 'cloud-download-outline',
  title: `Downloading file ${formatNumber(fileIndex + 1)} of ${formatNumber(
    fileCount,
  )}`,
  message: 'You can keep working, but leave Tussock open.',
  progress: fraction,
});

/** Returns StatusCard props for loadOfflineStatus's result, the project's download and the sync slice. */
export const describeOfflineStatus = (status, download, sync) => {
  const missingCount = countMissingFiles(status);
  if (download.progress) {
    return describeProgress(download.progress);
  }
  if (missingCount > 0) {
    return {
      tone: 'warning',
      icon: 'cloud-download-outline',
      title: `${formatCount(missingCount, 'file')} to download`,
      message: 'Use Wi-Fi if you can. Photos and imagery are large.',
    };
  }
  if (sync.isSyncing) {
    return {
      icon: 'cloud-sync-outline',
      title: 'Checking for changes',
      message: 'Looking for new surveys and files on the server.',
    };
  }
  if (sync.error || status.isBackfilling || !sync.lastSyncedAt) {
    return {
      tone: 'warning',
      icon: 'cloud-alert-outline',
      title: 'Sync before you go',
      message: 'The last sync did not finish, so something may be missing.',
    };
  }
  const unavailableCount = sumBy(
    Object.values(status.fileCounts),
    countUnavailableFiles,
  );
  if (unavailableCount > 0) {
    return {
      tone: 'warning',
      icon: 'cloud-clock-outline',
      title: `Ready, except for ${formatCount(unavailableCount, 'file')}`,
      message: 'Another phone has not finished uploading. Check again later.',
    };
  }
  return {
    tone: 'success',
    icon: 'check-circle-outline',
    title: 'Ready for the field',
    message: `This project works without a signal.\n${formatLastSync(sync)}`,
  };
};
