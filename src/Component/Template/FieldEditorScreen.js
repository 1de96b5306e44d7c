import { useState } from 'react';
import { Card } from '../../Control/Card';
import { Deferred } from '../../Control/Deferred';
import { FieldFrame } from '../../Control/FieldFrame';
import { Notice } from '../../Control/Notice';
import { PickerBox } from '../../Control/PickerBox';
import { Screen } from '../../Control/Screen';
import { SectionLabel } from '../../Control/SectionLabel';
import { TextField } from '../../Control/TextField';
import {
  findDraftField,
  setFieldLabel,
  updateField,
} from '../../Domain/Template/editFields';
import {
  getDraftName,
  getFieldLabel,
  getFieldType,
} from '../../Domain/Template/labels';
import {
  isKeyUsedByLayout,
  listLockedFields,
} from '../../Domain/Template/lockedFields';
import { groupMessages } from '../../Domain/Template/validateTemplate';
import { ErrorNotice } from './Item/ErrorNotice';
import { FlagRow } from './Item/FlagRow';
import { OptionalTextField } from './Item/OptionalTextField';
import { DataSettings } from './Page/DataSettings';
import { canHaveDefault, DefaultField } from './Page/DefaultField';
import { EditorFrame } from './Page/EditorFrame';
import { FieldSheets } from './Page/FieldSheets';
import { PlacementSettings } from './Page/PlacementSettings';
import {
  CheckSettings,
  RequirementSettings,
  VisibilitySettings,
} from './Page/RuleSettings';
import { TypeSettings } from './Page/TypeSettings';
import { useDraft } from './useDraft';

// A field that was just added is incomplete by nature, so it shows only errors in what was typed.
const TYPED_PROPERTIES = ['key', 'range', 'default'];

const HINT_PROPS = { label: 'Hint', help: 'Shown under the label.' };
const STATEMENT_PROPS = {
  label: 'Statement to sign',
  help: 'Shown and printed above the signature.',
};

/** The settings of the open draft's field or column route.params.draftId. */
export const FieldEditorScreen = ({ route }) => {
  const { draftId, isNew } = route.params;
  const { draft, issues, applyEdit } = useDraft();
  const [sheet, setSheet] = useState(null);
  const entry = findDraftField(draft, draftId);
  if (!entry) {
    return <Screen />;
  }
  const { field, scope } = entry;
  const type = getFieldType(field);
  const isLocked = listLockedFields(draft).includes(field);
  const canEditKey = !isLocked && !isKeyUsedByLayout(draft, field);
  const errors = groupMessages(
    issues.filter(
      issue =>
        issue.field === field &&
        (!isNew || TYPED_PROPERTIES.includes(issue.property)),
    ),
  );
  const changeField = changes => applyEdit(updateField, draftId, changes);
  const settingsProps = { field, scope, errors, onChange: changeField };

  return (
    <EditorFrame
      title={getFieldLabel(field)}
      subtitle={
        scope.owner
          ? `Column of ${getFieldLabel(scope.owner)}`
          : getDraftName(draft)
      }
      action={
        !isLocked && {
          icon: 'dots-vertical',
          label: 'Field menu',
          onPress: () => setSheet({ name: 'menu' }),
        }
      }
      sheets={
        <FieldSheets
          field={field}
          scope={scope}
          sheet={sheet}
          onChange={setSheet}
        />
      }
    >
      {field.type !== 'computed' && <ErrorNotice message={errors.inputs} />}
      <Card>
        <TextField
          isRequired
          label="Label"
          value={field.label}
          error={errors.label}
          autoFocus={isNew}
          onChangeText={label => applyEdit(setFieldLabel, draftId, label)}
        />
        {!isLocked && (
          <FieldFrame label="Type">
            <PickerBox
              label="Type"
              icon={type.icon}
              text={type.label}
              onPress={() => setSheet({ name: 'type' })}
            />
          </FieldFrame>
        )}
        {field.type !== 'computed' && (
          <FlagRow
            field={field}
            flagKey="required"
            label="Required"
            onChange={changeField}
          />
        )}
      </Card>
      {isLocked ? (
        <Notice
          tone="neutral"
          icon="lock-outline"
          message="This form’s calculations rely on this field, so it cannot be deleted and its type and options are fixed."
        />
      ) : (
        <TypeSettings {...settingsProps} />
      )}
      <SectionLabel>Guidance</SectionLabel>
      <Card>
        <OptionalTextField
          field={field}
          multiline
          textKey="help"
          {...(field.isSignature ? STATEMENT_PROPS : HINT_PROPS)}
          onChange={changeField}
        />
        {canHaveDefault(field, scope) && <DefaultField {...settingsProps} />}
      </Card>
      <Deferred>
        <VisibilitySettings
          element={field}
          scope={scope}
          errors={errors}
          onChange={changeField}
        />
        {field.requiredWhen && <RequirementSettings {...settingsProps} />}
        <CheckSettings {...settingsProps} />
        <PlacementSettings {...settingsProps} />
        <DataSettings
          {...settingsProps}
          onEditKey={canEditKey ? () => setSheet({ name: 'key' }) : undefined}
        />
      </Deferred>
    </EditorFrame>
  );
};
