import { useCallback, useState } from 'react';
import { NoResults } from '../../Control/EmptyState';
import { FloatingButton } from '../../Control/FloatingButton';
import { Header } from '../../Control/Header';
import { CardGap, List } from '../../Control/List';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { SearchBox } from '../../Control/SearchBox';
import { canManage, isAdmin } from '../../Domain/Account/roles';
import { usePullToRefresh } from '../../Hooks/usePullToRefresh';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { useUser } from '../../Hooks/useUser';
import { projectEndpoints } from '../../Redux/Endpoints/projectEndpoints';
import { matchesQuery } from '../../Utils/text';
import { PlantListPrompt } from '../Species/Page/PlantListPrompt';
import { SyncBanner } from '../Sync/Page/SyncBanner';
import { useSyncActivityText } from '../Sync/useSyncActivityText';
import { PasswordPrompt } from '../Team/Page/PasswordPrompt';
import { ProjectCard } from './Item/ProjectCard';
import { NoProjects } from './Page/NoProjects';

// A component of its own, so that sync progress does not re-render the list.
const SyncHeader = headerProps => (
  <Header {...headerProps} subtitle={useSyncActivityText()} />
);

export const ProjectListScreen = ({ navigation }) => {
  const user = useUser();
  const projectsQuery = useScreenQuery(projectEndpoints.listProjects);
  const refreshProps = usePullToRefresh();
  const [query, setQuery] = useState('');
  const openEditor = canManage(user)
    ? () => navigation.navigate('ProjectEditor', {})
    : undefined;
  const hasWetlandProject = projectsQuery.data?.some(
    project => project.wetlandRegion,
  );

  const renderProject = useCallback(
    ({ item: { surveyCount, unsyncedCount, ...project } }) => (
      <ProjectCard
        project={project}
        surveyCount={surveyCount}
        unsyncedCount={unsyncedCount}
        onPress={() =>
          navigation.navigate('Project', {
            projectId: project.id,
            initialProject: project,
          })
        }
      />
    ),
    [navigation],
  );

  const renderProjects = projects => {
    if (projects.length === 0) {
      return <NoProjects onCreate={openEditor} />;
    }
    const matches = projects.filter(project =>
      matchesQuery(`${project.name} ${project.client}`, query),
    );
    if (matches.length === 0) {
      return <NoResults query={query} onClear={() => setQuery('')} />;
    }
    return (
      <>
        <List
          data={matches}
          renderItem={renderProject}
          ItemSeparatorComponent={CardGap}
          {...refreshProps}
        />
        {openEditor && (
          <FloatingButton label="New project" onPress={openEditor} />
        )}
      </>
    );
  };

  return (
    <Screen>
      <SyncHeader
        title="Projects"
        action={{
          icon: 'cog-outline',
          label: 'Settings',
          onPress: () => navigation.navigate('Settings'),
        }}
      >
        <SearchBox
          label="Search projects or clients"
          value={query}
          onChangeText={setQuery}
        />
      </SyncHeader>
      <SyncBanner />
      {isAdmin(user) && hasWetlandProject && <PlantListPrompt />}
      <QueryView query={projectsQuery}>{renderProjects}</QueryView>
      <PasswordPrompt />
    </Screen>
  );
};
