import { useState } from 'react';
import { Card } from '../../Control/Card';
import { ConfirmSheet } from '../../Control/ConfirmSheet';
import { Screen } from '../../Control/Screen';
import { TextField } from '../../Control/TextField';
import {
  deleteSection,
  listSectionFields,
  moveSection,
  updateSection,
} from '../../Domain/Template/editSections';
import { getRootScope } from '../../Domain/Template/fieldScopes';
import { getSectionLabel } from '../../Domain/Template/labels';
import { listLockedFields } from '../../Domain/Template/lockedFields';
import { groupMessages } from '../../Domain/Template/validateTemplate';
import { formatCount } from '../../Utils/format';
import { OptionalTextField } from './Item/OptionalTextField';
import { PositionField } from './Item/PositionField';
import { EditorFrame } from './Page/EditorFrame';
import { VisibilitySettings } from './Page/RuleSettings';
import { useDraft } from './useDraft';

/** The settings of the open draft's section route.params.sectionKey. */
export const SectionEditorScreen = ({ navigation, route }) => {
  const { sectionKey } = route.params;
  const { draft, issues, applyEdit } = useDraft();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const section = draft.sections.find(({ key }) => key === sectionKey);
  if (!section) {
    return <Screen />;
  }
  const errors = groupMessages(
    issues.filter(issue => issue.section === section),
  );
  const fieldCount = listSectionFields(draft, sectionKey).length;
  const canDelete =
    draft.sections.length > 1 &&
    !listLockedFields(draft).some(field => field.section === sectionKey);
  const changeSection = changes =>
    applyEdit(updateSection, sectionKey, changes);

  const handleDelete = () => {
    navigation.goBack();
    applyEdit(deleteSection, sectionKey);
  };

  return (
    <EditorFrame
      title={getSectionLabel(section)}
      subtitle={`Section · ${formatCount(fieldCount, 'field')}`}
      action={
        canDelete && {
          icon: 'trash-can-outline',
          label: 'Delete section',
          onPress: () => setIsConfirmingDelete(true),
        }
      }
      sheets={
        isConfirmingDelete && (
          <ConfirmSheet
            isDestructive
            title={`Delete ${getSectionLabel(section)}?`}
            message={
              fieldCount > 0
                ? `This also deletes its ${formatCount(
                    fieldCount,
                    'field',
                  )}. Existing surveys keep their answers.`
                : 'It has no fields.'
            }
            confirmLabel="Delete"
            onConfirm={handleDelete}
            onClose={() => setIsConfirmingDelete(false)}
          />
        )
      }
    >
      <Card>
        <TextField
          isRequired
          label="Section name"
          value={section.label}
          error={errors.label}
          onChangeText={label => changeSection({ label })}
        />
        <OptionalTextField
          multiline
          field={section}
          textKey="help"
          label="Instructions"
          help="Shown at the top of the section."
          onChange={changeSection}
        />
        <PositionField
          labels={draft.sections.map(getSectionLabel)}
          index={draft.sections.indexOf(section)}
          onChange={index => applyEdit(moveSection, sectionKey, index)}
        />
      </Card>
      <VisibilitySettings
        element={section}
        scope={getRootScope(draft)}
        errors={errors}
        onChange={changeSection}
      />
    </EditorFrame>
  );
};
