import { FieldEditorScreen } from './FieldEditorScreen';
import { SectionEditorScreen } from './SectionEditorScreen';
import { TemplateBuilderScreen } from './TemplateBuilderScreen';
import { TemplateLibraryScreen } from './TemplateLibraryScreen';
import { TemplatePreviewScreen } from './TemplatePreviewScreen';

export const TEMPLATE_SCREENS = {
  TemplateLibrary: () => TemplateLibraryScreen,
  TemplatePreview: () => TemplatePreviewScreen,
  TemplateBuilder: () => TemplateBuilderScreen,
  FieldEditor: () => FieldEditorScreen,
  SectionEditor: () => SectionEditorScreen,
};
