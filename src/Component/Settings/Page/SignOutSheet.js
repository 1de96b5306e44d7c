import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { Notice } from '../../../Control/Notice';
import { useScreenQuery } from '../../../Hooks/useScreenQuery';
import { syncEndpoints } from '../../../Redux/Endpoints/syncEndpoints';
import { signOut } from '../../../Redux/sessionThunks';
import { formatCount } from '../../../Utils/format';

export const SignOutSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const unsyncedCount =
    useScreenQuery(syncEndpoints.countUnsyncedRecords).data?.unsyncedCount ?? 0;
  return (
    <ConfirmSheet
      isDestructive
      title="Sign out?"
      message="You need a connection to sign in again."
      confirmLabel={unsyncedCount > 0 ? 'Sign out anyway' : 'Sign out'}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      {unsyncedCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unsyncedCount, 'change')} not synced.`}
          message="Your work stays on this phone, and syncs when you next sign in here."
        />
      )}
    </ConfirmSheet>
  );
};
