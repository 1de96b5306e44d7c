import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../Control/Button';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { Footer } from '../../../Control/Footer';
import { MenuSheet } from '../../../Control/MenuSheet';
import { Notice } from '../../../Control/Notice';
import { getDiscipline } from '../../../Domain/Project/disciplines';
import { useCommand } from '../../../Hooks/useCommand';
import { useScreenQuery } from '../../../Hooks/useScreenQuery';
import { projectEndpoints } from '../../../Redux/Endpoints/projectEndpoints';
import { syncEndpoints } from '../../../Redux/Endpoints/syncEndpoints';
import { showToast } from '../../../Utils/toast';

/** Explains a project with isAccessLost, and moves its unsynced work to another project. */
export const LostProjectBar = ({ project }) => {
  const navigation = useNavigation();
  const { data: projects = [] } = useScreenQuery(projectEndpoints.listProjects);
  const [moveUnsyncedWork, isMoving] = useCommand(
    syncEndpoints.moveUnsyncedWork,
  );
  const [isPicking, setIsPicking] = useState(false);
  const [target, setTarget] = useState(null);

  const targetItems = projects
    .filter(({ status, isAccessLost }) => status === 'active' && !isAccessLost)
    .map(candidate => ({
      key: candidate.id,
      icon: getDiscipline(candidate.discipline).icon,
      label: candidate.name,
      description: candidate.client,
      onPress: () => setTarget(candidate),
    }));

  const moveWork = () =>
    moveUnsyncedWork(
      { sourceProjectId: project.id, targetProjectId: target.id },
      () => {
        showToast(`Your work is now in ${target.name}`);
        navigation.replace('Project', { projectId: target.id });
      },
    );

  return (
    <>
      <Footer>
        <Notice
          tone="warning"
          icon="folder-off-outline"
          title="Project deleted, or you were removed."
          message={
            targetItems.length > 0
              ? 'Your work is safe on this phone.'
              : 'Your work is safe on this phone. Ask a manager to add you to a project.'
          }
        />
        {targetItems.length > 0 && (
          <Button
            icon="folder-move-outline"
            label="Move to another project"
            isBusy={isMoving}
            onPress={() => setIsPicking(true)}
          />
        )}
      </Footer>
      {isPicking && (
        <MenuSheet
          title="Move your work to"
          items={targetItems}
          onClose={() => setIsPicking(false)}
        />
      )}
      {target && (
        <ConfirmSheet
          title={`Move your work to ${target.name}?`}
          message={`Its members will see your surveys, photos and files. ${project.name} then leaves this phone. If you were removed by mistake, ask to be added back instead.`}
          confirmLabel="Move work"
          onConfirm={moveWork}
          onClose={() => setTarget(null)}
        />
      )}
    </>
  );
};
