import { useState } from 'react';
import { EmptyState } from '../../Control/EmptyState';
import { Header } from '../../Control/Header';
import { HeaderTabs } from '../../Control/HeaderTabs';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { projectEndpoints } from '../../Redux/Endpoints/projectEndpoints';
import { DocumentsTab } from '../Document/Page/DocumentsTab';
import { MapTab } from '../Map/Page/MapTab';
import { SyncBanner } from '../Sync/Page/SyncBanner';
import { ProjectSheets } from './Page/ProjectSheets';
import { SurveysTab } from './Page/SurveysTab';

const TABS = [
  { value: 'surveys', label: 'Surveys' },
  { value: 'documents', label: 'Documents' },
  { value: 'map', label: 'Map' },
];

/** route.params.initialProject, if given, is shown while the project loads. */
export const ProjectScreen = ({ navigation, route }) => {
  const { projectId, initialProject } = route.params;
  const projectQuery = useScreenQuery(
    projectEndpoints.findProject,
    projectId,
    initialProject,
  );
  const project = projectQuery.data;
  const [tab, setTab] = useState('surveys');
  const [openSheet, setOpenSheet] = useState(null);

  const renderContent = () => {
    if (!project) {
      return (
        <EmptyState
          icon="folder-off-outline"
          tone="neutral"
          title="Project not available"
          message="It was deleted, or you are no longer a member of it."
          action={{
            label: 'Back to projects',
            onPress: () => navigation.popTo('Projects'),
          }}
        />
      );
    }
    return (
      <>
        {tab !== 'map' && <SyncBanner projectId={project.id} />}
        {tab === 'surveys' && <SurveysTab project={project} />}
        {tab === 'documents' && <DocumentsTab project={project} />}
        {tab === 'map' && <MapTab project={project} />}
        <ProjectSheets
          project={project}
          openSheet={openSheet}
          onChange={setOpenSheet}
        />
      </>
    );
  };

  return (
    <Screen>
      <Header
        title={project?.name ?? 'Project'}
        subtitle={project?.client}
        action={
          project && {
            icon: 'dots-vertical',
            label: 'Project menu',
            onPress: () => setOpenSheet('menu'),
          }
        }
        onBack={navigation.goBack}
      >
        {project !== null && (
          <HeaderTabs tabs={TABS} value={tab} onChange={setTab} />
        )}
      </Header>
      <QueryView query={projectQuery}>{renderContent}</QueryView>
    </Screen>
  );
};
