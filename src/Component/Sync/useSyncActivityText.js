import { describeActivity, describeFailure } from './describeSyncStatus';
import { useLastSyncText } from './useLastSyncText';
import { useSyncStatus } from './useSyncStatus';

/** Returns the routine work in progress, such as "Uploading photo 4 of 12", or the last sync time. */
export const useSyncActivityText = () => {
  const status = useSyncStatus();
  const lastSyncText = useLastSyncText();
  const activity = !describeFailure(status) && describeActivity(status);
  return activity ? activity.message : lastSyncText;
};
