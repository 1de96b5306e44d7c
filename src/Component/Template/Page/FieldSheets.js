import { useNavigation } from '@react-navigation/native';
import { ConfirmSheet } from '../../../Control/ConfirmSheet';
import { MenuSheet } from '../../../Control/MenuSheet';
import { Notice } from '../../../Control/Notice';
import { PromptSheet } from '../../../Control/PromptSheet';
import { isEmptyValue } from '../../../Domain/Form/values';
import {
  deleteField,
  duplicateField,
  setFieldKey,
  setFieldType,
} from '../../../Domain/Template/editFields';
import { allowsColumns } from '../../../Domain/Template/fieldScopes';
import { getFieldLabel } from '../../../Domain/Template/labels';
import { listDependents } from '../../../Domain/Template/references';
import { createId } from '../../../Utils/ids';
import { useDraft } from '../useDraft';
import { FieldTypeSheet } from './FieldTypeSheet';

const hasTypeContent = ({ options, items, columns, formula }) =>
  ![options, items, columns, formula].every(isEmptyValue);

const DependentsNotice = ({ field }) => {
  const labels = listDependents(useDraft().draft, field).map(getFieldLabel);
  return (
    labels.length > 0 && (
      <Notice
        tone="warning"
        title="You will then need to fix:"
        message={labels.join(', ')}
      />
    )
  );
};

/** The field editor's sheets. sheet is null or { name }, and has the chosen type for 'confirmType'. */
export const FieldSheets = ({ field, scope, sheet, onChange }) => {
  const navigation = useNavigation();
  const { applyEdit } = useDraft();
  const closeSheet = () => onChange(null);
  const changeType = type => applyEdit(setFieldType, field.draftId, type);

  const handleDuplicate = () => {
    const draftId = createId();
    applyEdit(duplicateField, field.draftId, draftId);
    navigation.replace('FieldEditor', { draftId });
  };

  const handleDelete = () => {
    navigation.goBack();
    applyEdit(deleteField, field.draftId);
  };

  return (
    <>
      {sheet?.name === 'menu' && (
        <MenuSheet
          title={getFieldLabel(field)}
          items={[
            {
              icon: 'content-copy',
              label: 'Duplicate field',
              onPress: handleDuplicate,
            },
            {
              icon: 'trash-can-outline',
              label: 'Delete field',
              isDestructive: true,
              onPress: () => onChange({ name: 'delete' }),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={`Delete ${getFieldLabel(field)}?`}
          message="New surveys will not have this field. Existing surveys keep their answers."
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onClose={closeSheet}
        >
          <DependentsNotice field={field} />
        </ConfirmSheet>
      )}
      {sheet?.name === 'type' && (
        <FieldTypeSheet
          title="Change the type"
          allowsColumns={allowsColumns(scope)}
          onSelect={type =>
            type !== field.type && hasTypeContent(field)
              ? onChange({ name: 'confirmType', type })
              : changeType(type)
          }
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'confirmType' && (
        <ConfirmSheet
          isDestructive
          title="Change the type?"
          message="The field’s options, columns and formula are removed."
          confirmLabel="Change type"
          onConfirm={() => changeType(sheet.type)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'key' && (
        <PromptSheet
          title="Change the key"
          label="Key"
          help="With a new key, answers from earlier versions no longer carry forward into this field."
          initialValue={field.pendingKey ?? field.key}
          autoCapitalize="none"
          autoCorrect={false}
          confirmLabel="Use this key"
          onConfirm={key => applyEdit(setFieldKey, field.draftId, key)}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
