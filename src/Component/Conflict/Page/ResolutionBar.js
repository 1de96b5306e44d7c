import { useState } from 'react';
import { AppText } from '../../../Control/AppText';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { Footer } from '../../../Control/Footer';
import { canManage } from '../../../Domain/Account/roles';
import { useCommand } from '../../../Hooks/useCommand';
import { useUser } from '../../../Hooks/useUser';
import { reviewEndpoints } from '../../../Redux/Endpoints/reviewEndpoints';
import { showToast } from '../../../Utils/toast';
import { ButtonPair } from '../../Shared/ButtonPair';

/** A manager's two ways to close a conflict. Anyone else reads what will happen to it. */
export const ResolutionBar = ({
  conflict: { id, survey, authorName = 'its author' },
  onResolved,
}) => {
  const user = useUser();
  const [resolveConflict] = useCommand(reviewEndpoints.resolveConflict);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const applyResolution = (resolution, message) =>
    resolveConflict({ conflictId: id, resolution }, () => {
      showToast(message);
      onResolved();
    });

  if (!canManage(user)) {
    return (
      <Footer>
        <AppText variant="secondary" color="secondaryText">
          Nothing is lost. A manager will save the copy as a new draft or
          dismiss it.
        </AppText>
      </Footer>
    );
  }
  return (
    <>
      <Footer>
        <ButtonPair
          secondary={{
            label: 'Dismiss copy',
            onPress: () => setOpenSheet('dismiss'),
          }}
          primary={{
            label: 'Save as draft',
            onPress: () => setOpenSheet('save'),
          }}
        />
      </Footer>
      {openSheet === 'dismiss' && (
        <ConfirmSheet
          isDestructive
          title="Dismiss the conflicting copy?"
          message="Answers, photos and points that are only in the copy go with it, for everyone."
          confirmLabel="Dismiss this copy"
          onConfirm={() => applyResolution('dismissed', 'Copy dismissed')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'save' && (
        <ConfirmSheet
          title="Save the copy as a new draft?"
          message={`The draft goes to ${authorName}, with the copy’s answers, photos and points. ${
            survey.name
          } stays ${survey.deleted ? 'deleted' : 'as it is'}.`}
          confirmLabel="Save as new draft"
          onConfirm={() =>
            applyResolution(
              'savedAsDraft',
              'The draft appears after the next sync',
            )
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
};
