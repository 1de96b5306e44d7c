import { useNavigation } from '@react-navigation/native';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { MenuSheet } from '../../../Control/MenuSheet';
import { canManage } from '../../../Domain/Account/roles';
import { useCommand } from '../../../Hooks/useCommand';
import { useScreenQuery } from '../../../Hooks/useScreenQuery';
import { useUser } from '../../../Hooks/useUser';
import { projectEndpoints } from '../../../Redux/Endpoints/projectEndpoints';
import { surveyEndpoints } from '../../../Redux/Endpoints/surveyEndpoints';
import { formatCount } from '../../../Utils/format';
import { showToast } from '../../../Utils/toast';

const DeleteProjectSheet = ({ project, onArchive, onDelete, onClose }) => {
  const counts = useScreenQuery(surveyEndpoints.listSurveys, {
    projectId: project.id,
    limit: 0,
  }).data?.counts;
  if (!counts) {
    return null;
  }
  if (counts.approved) {
    return (
      <ConfirmSheet
        title="This project cannot be deleted"
        message={`It has ${formatCount(
          counts.approved,
          'approved survey',
        )}. An archived project keeps its surveys and takes no new ones.`}
        confirmLabel={
          project.status === 'archived' ? 'Keep archived' : 'Archive instead'
        }
        onConfirm={onArchive}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      isDestructive
      title={`Delete ${project.name}?`}
      message={`Its ${formatCount(
        counts.all,
        'survey',
      )}, documents and map layers go with it, for every member.`}
      confirmLabel="Delete project"
      onConfirm={onDelete}
      onClose={onClose}
    />
  );
};

/** The project's menu and the sheets that it leads to. openSheet names the one on display. */
export const ProjectSheets = ({ project, openSheet, onChange }) => {
  const navigation = useNavigation();
  const isManager = canManage(useUser()) && !project.isAccessLost;
  const [updateProject] = useCommand(projectEndpoints.updateProject);
  const [deleteProject] = useCommand(projectEndpoints.deleteProject);
  const projectId = project.id;
  const closeSheet = () => onChange(null);
  const archiveProject = () =>
    updateProject({ id: projectId, status: 'archived' }, () =>
      showToast('Project archived'),
    );
  const restoreProject = () =>
    updateProject({ id: projectId, status: 'active' }, () =>
      showToast('Project restored'),
    );

  if (openSheet === 'delete') {
    const handleDelete = () =>
      deleteProject(projectId, () => navigation.popTo('Projects'));
    return (
      <DeleteProjectSheet
        project={project}
        onArchive={archiveProject}
        onDelete={handleDelete}
        onClose={closeSheet}
      />
    );
  }

  const managerItems = [
    {
      icon: 'file-chart-outline',
      label: 'Reports and exports',
      opensScreen: true,
      onPress: () => navigation.navigate('Reports', { projectId }),
    },
    {
      icon: 'pencil-outline',
      label: 'Edit project',
      opensScreen: true,
      onPress: () => navigation.navigate('ProjectEditor', { project }),
    },
    project.status === 'active'
      ? {
          icon: 'archive-arrow-down-outline',
          label: 'Archive project',
          onPress: archiveProject,
        }
      : {
          icon: 'archive-arrow-up-outline',
          label: 'Restore project',
          onPress: restoreProject,
        },
    {
      icon: 'trash-can-outline',
      label: 'Delete project',
      isDestructive: true,
      onPress: () => onChange('delete'),
    },
  ];
  const items = [
    {
      icon: 'cloud-download-outline',
      label: 'Download for offline',
      opensScreen: true,
      onPress: () => navigation.navigate('OfflineDownload', { projectId }),
    },
    ...(isManager ? managerItems : []),
  ];
  return (
    openSheet === 'menu' && <MenuSheet items={items} onClose={closeSheet} />
  );
};
