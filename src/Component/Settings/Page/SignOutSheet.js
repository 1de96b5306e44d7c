import { useDispatch } from 'react-redux';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { Notice } from '../../../Control/Notice';
import { signOut } from '../../../Redux/sessionThunks';
import { formatCount } from '../../../Utils/format';
import { useSyncStatus } from '../../Sync/useSyncStatus';

export const SignOutSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const { unsyncedCount, uploads } = useSyncStatus();
  const unsyncedWork = [
    unsyncedCount > 0 && formatCount(unsyncedCount, 'change'),
    uploads.length > 0 && formatCount(uploads.length, 'file'),
  ].filter(Boolean);
  return (
    <ConfirmSheet
      isDestructive
      title="Sign out?"
      message="You need a connection to sign in again."
      confirmLabel={unsyncedWork.length > 0 ? 'Sign out anyway' : 'Sign out'}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      {unsyncedWork.length > 0 && (
        <Notice
          tone="warning"
          title={`${unsyncedWork.join(' and ')} not synced.`}
          message="Your work stays on this phone, and syncs when you next sign in here."
        />
      )}
    </ConfirmSheet>
  );
};
