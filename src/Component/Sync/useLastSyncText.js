import { useSelector } from 'react-redux';
import { useNow } from '../../Hooks/useNow';
import { selectSync } from '../../Redux/syncSlice';
import { formatElapsedTime } from '../../Utils/format';

const UPDATE_INTERVAL_MS = 30000;

/** Returns, for example, "Synced 2 min ago". */
export const useLastSyncText = () => {
  const lastSyncedAt = useSelector(state => selectSync(state).lastSyncedAt);
  const now = useNow(UPDATE_INTERVAL_MS);
  return lastSyncedAt
    ? `Synced ${formatElapsedTime(lastSyncedAt, now)}`
    : 'Not synced yet';
};
