import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../Control/Notice';
import { selectSync } from '../../../Redux/syncSlice';
import { syncNow } from '../../../Redux/syncThunks';
import { formatCount } from '../../../Utils/format';

export const SelectionNotices = ({
  selection: { unapprovedCount },
  syncWarning,
}) => {
  const dispatch = useDispatch();
  const { isOnline, isSyncing } = useSelector(selectSync);
  const syncAction = isOnline && {
    actionLabel: isSyncing ? 'Syncing' : 'Sync',
    onPress: () => dispatch(syncNow()),
  };
  return (
    <>
      {syncWarning !== '' && (
        <Notice tone="warning" message={syncWarning} {...syncAction} />
      )}
      {unapprovedCount > 0 && (
        <Notice
          message={`${formatCount(
            unapprovedCount,
            'survey',
          )} will be marked “Not approved”.`}
        />
      )}
    </>
  );
};
