import { MenuSheet } from '../../../Control/MenuSheet';
import { PromptSheet } from '../../../Control/PromptSheet';
import { MAX_NAME_LENGTH } from '../../../Domain/Template/validateTemplate';
import { TemplatePickerSheet } from '../../Project/Page/TemplatePickerSheet';
import { useBuilderNavigation } from '../useBuilderNavigation';

// For a project without forms of its own, the picker lists the whole library.
const NO_PROJECT = { templateIds: [] };

/** The steps of New form. openSheet is 'menu', 'name', 'original' or null. */
export const NewTemplateSheets = ({ openSheet, onChange }) => {
  const { startBlankTemplate, duplicateTemplate } = useBuilderNavigation();
  const closeSheet = () => onChange(null);
  return (
    <>
      {openSheet === 'menu' && (
        <MenuSheet
          title="New form"
          items={[
            {
              icon: 'content-copy',
              label: 'Duplicate a form',
              description:
                'Adapt one from the library to your state, permit or client',
              onPress: () => onChange('original'),
            },
            {
              icon: 'file-outline',
              label: 'Start blank',
              description: 'Add your own sections and fields',
              onPress: () => onChange('name'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'name' && (
        <PromptSheet
          title="Name the form"
          label="Name"
          maxLength={MAX_NAME_LENGTH}
          confirmLabel="Start building"
          onConfirm={startBlankTemplate}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'original' && (
        <TemplatePickerSheet
          project={NO_PROJECT}
          onSelect={template => duplicateTemplate(template.id)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
