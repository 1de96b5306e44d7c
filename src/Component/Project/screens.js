import { ProjectEditorScreen } from './ProjectEditorScreen';
import { ProjectListScreen } from './ProjectListScreen';
import { ProjectScreen } from './ProjectScreen';

export const PROJECT_SCREENS = {
  Projects: () => ProjectListScreen,
  Project: () => ProjectScreen,
  ProjectEditor: () => ProjectEditorScreen,
};
