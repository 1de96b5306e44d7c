import { useState } from 'react';
import { Button } from '../../../Control/Button';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { SectionLabel } from '../../../Control/SectionLabel';
import { useCommand } from '../../../Hooks/useCommand';
import { memberEndpoints } from '../../../Redux/Endpoints/memberEndpoints';
import { showToast } from '../../../Utils/toast';
import { TemporaryPasswordSheet } from './TemporaryPasswordSheet';

/** The buttons that reset a member's password, and deactivate or reactivate them. */
export const MemberAccess = ({ member }) => {
  const [resetPassword, isResetting] = useCommand(
    memberEndpoints.resetPassword,
  );
  const [updateMember, isUpdating] = useCommand(memberEndpoints.updateMember);
  const [openSheet, setOpenSheet] = useState(null);
  const [credentials, setCredentials] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const setActive = isActive =>
    updateMember({ id: member.id, isActive }, () =>
      showToast(
        `${member.displayName} ${isActive ? 'reactivated' : 'deactivated'}`,
      ),
    );

  return (
    <>
      <SectionLabel>Access</SectionLabel>
      {member.isActive ? (
        <>
          <Button
            variant="tonal"
            icon="lock-reset"
            label="Reset password"
            isBusy={isResetting}
            onPress={() => setOpenSheet('reset')}
          />
          <Button
            variant="danger"
            icon="account-off-outline"
            label="Deactivate"
            isBusy={isUpdating}
            onPress={() => setOpenSheet('deactivate')}
          />
        </>
      ) : (
        <Button
          variant="tonal"
          icon="account-check-outline"
          label="Reactivate"
          isBusy={isUpdating}
          onPress={() => setActive(true)}
        />
      )}
      {openSheet === 'reset' && (
        <ConfirmSheet
          title={`Reset the password of ${member.displayName}?`}
          message="They are signed out of every phone until they enter the temporary password. Their unsynced work is kept."
          confirmLabel="Create temporary password"
          onConfirm={() => resetPassword(member.id, setCredentials)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deactivate' && (
        <ConfirmSheet
          isDestructive
          title={`Deactivate ${member.displayName}?`}
          message="They are signed out of every phone, and their synced surveys stay. Work that is only on their phone cannot sync unless you reactivate them."
          confirmLabel="Deactivate member"
          onConfirm={() => setActive(false)}
          onClose={closeSheet}
        />
      )}
      {credentials && (
        <TemporaryPasswordSheet
          {...credentials}
          onClose={() => setCredentials(null)}
        />
      )}
    </>
  );
};
