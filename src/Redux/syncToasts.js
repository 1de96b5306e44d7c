// The toasts of sync and uploads. A routine sync after an edit shows none.
import { isStorageFull } from '../Utils/errors';
import { formatCount } from '../Utils/format';
import {
  isToastActionPending,
  showErrorToast,
  showToast,
} from '../Utils/toast';

export const announceManualSync = rejectedCount =>
  rejectedCount > 0
    ? showErrorToast(
        `Synced, except for ${formatCount(rejectedCount, 'change')}`,
      )
    : showToast('Sync complete');

export const announceSyncedChanges = syncedCount => {
  if (syncedCount > 0 && !isToastActionPending()) {
    showToast(`${formatCount(syncedCount, 'change')} synced`);
  }
};

export const announceSyncFailure = error => {
  if (!isToastActionPending()) {
    const detail = isStorageFull(error)
      ? 'This phone’s storage is full'
      : 'Your work is saved on this phone';
    showErrorToast(`Could not sync. ${detail}`);
  }
};

export const announceUploads = ({ uploadedCount, failedCount }) => {
  if (isToastActionPending()) {
    return;
  }
  if (failedCount > 0) {
    showErrorToast(
      `${formatCount(
        failedCount,
        'file',
      )} could not be uploaded. See Sync details`,
    );
  } else if (uploadedCount > 0) {
    showToast(`${formatCount(uploadedCount, 'file')} uploaded`);
  }
};
