import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../Control/Notice';
import { useScreenQuery } from '../../../Hooks/useScreenQuery';
import { syncEndpoints } from '../../../Redux/Endpoints/syncEndpoints';
import { selectSync } from '../../../Redux/syncSlice';
import { syncNow } from '../../../Redux/syncThunks';
import { formatCount } from '../../../Utils/format';
import { useLastSyncText } from '../useLastSyncText';

const describeSyncState = (
  { isOnline, error },
  { unsyncedCount, rejectedCount },
) => {
  const savedChanges = `${formatCount(
    unsyncedCount,
    'change',
  )} saved on this phone`;
  if (!isOnline) {
    return {
      tone: 'warning',
      icon: 'cloud-off-outline',
      title: 'Offline.',
      message: unsyncedCount > 0 ? savedChanges : 'You can keep working',
    };
  }
  if (error) {
    return {
      tone: 'error',
      icon: 'cloud-alert-outline',
      title: 'Sync failed.',
      message: error.message,
    };
  }
  if (rejectedCount > 0) {
    return {
      tone: 'error',
      message: `The server did not accept ${formatCount(
        rejectedCount,
        'change',
      )}`,
    };
  }
  return unsyncedCount > 0
    ? {
        icon: 'cloud-upload-outline',
        message: `Syncing ${formatCount(unsyncedCount, 'change')}`,
      }
    : null;
};

/** The sync state as one sentence. Without projectId it appears only when there is news. */
export const SyncBanner = ({ projectId }) => {
  const dispatch = useDispatch();
  const sync = useSelector(selectSync);
  const lastSyncText = useLastSyncText();
  const { data: counts = { unsyncedCount: 0, rejectedCount: 0 } } =
    useScreenQuery(syncEndpoints.countUnsyncedRecords, projectId);
  const idleState = projectId
    ? { tone: 'success', icon: 'cloud-check-outline', message: lastSyncText }
    : null;
  const state = describeSyncState(sync, counts) ?? idleState;
  return state && <Banner {...state} onPress={() => dispatch(syncNow())} />;
};
