import { Header } from '../../Control/Header';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { useScreenQuery } from '../../Hooks/useScreenQuery';
import { templateEndpoints } from '../../Redux/Endpoints/templateEndpoints';
import { ProjectForm } from './Page/ProjectForm';

/** Edits route.params.project, or creates a project if it is absent. */
export const ProjectEditorScreen = ({ navigation, route }) => {
  const { project } = route.params;
  const templatesQuery = useScreenQuery(templateEndpoints.listTemplates);
  // popTo replaces this screen when Project is not yet in the stack.
  const openProject = ({ id }) =>
    navigation.popTo('Project', { projectId: id });
  return (
    <Screen>
      <Header
        title={project ? 'Edit project' : 'New project'}
        subtitle={project?.name}
        onClose={navigation.goBack}
      />
      <QueryView query={templatesQuery}>
        {templates => (
          <ProjectForm
            project={project}
            templates={templates}
            onSaved={openProject}
          />
        )}
      </QueryView>
    </Screen>
  );
};
