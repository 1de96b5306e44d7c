import { AppText } from '../../../Control/AppText';
import { Card } from '../../../Control/Card';
import { FieldFrame } from '../../../Control/FieldFrame';
import { PickerBox } from '../../../Control/PickerBox';
import { SectionLabel } from '../../../Control/SectionLabel';
import { SelectField } from '../../../Control/SelectField';
import {
  listSiblings,
  moveField,
  moveFieldToSection,
} from '../../../Domain/Template/editFields';
import {
  getFieldLabel,
  getSectionLabel,
} from '../../../Domain/Template/labels';
import { FlagRow } from '../Item/FlagRow';
import { OptionalTextField } from '../Item/OptionalTextField';
import { PositionField } from '../Item/PositionField';
import { useDraft } from '../useDraft';

/** Where a field appears in the form. */
export const PlacementSettings = ({ field, scope, onChange }) => {
  const { draft, applyEdit } = useDraft();
  const siblings = listSiblings({ field, scope });
  return (
    <>
      <SectionLabel>Placement</SectionLabel>
      <Card>
        {!scope.owner && (
          <SelectField
            label="Section"
            options={draft.sections.map(section => ({
              value: section.key,
              label: getSectionLabel(section),
            }))}
            value={field.section}
            onChange={sectionKey =>
              applyEdit(moveFieldToSection, field.draftId, sectionKey)
            }
          />
        )}
        <PositionField
          labels={siblings.map(getFieldLabel)}
          index={siblings.indexOf(field)}
          onChange={index => applyEdit(moveField, field.draftId, index)}
        />
        <OptionalTextField
          field={field}
          textKey="heading"
          label="Heading above"
          help="Starts a new group of fields."
          onChange={onChange}
        />
      </Card>
    </>
  );
};

/** How a field's answer is stored, listed, carried forward and withheld. */
export const DataSettings = ({ field, scope, errors, onChange, onEditKey }) => {
  const { draft } = useDraft();
  return (
    <>
      <SectionLabel>Data</SectionLabel>
      <Card>
        <FieldFrame
          label="Key"
          help="Matches this field’s answers across versions of the form."
          error={errors.key}
        >
          {onEditKey ? (
            <PickerBox
              label="Key"
              icon="key-outline"
              text={field.pendingKey ?? field.key}
              hasError={Boolean(errors.key)}
              onPress={onEditKey}
            />
          ) : (
            <AppText>{field.key}</AppText>
          )}
        </FieldFrame>
        {field.type === 'text' && (
          <FlagRow
            field={field}
            flagKey="isIdentifier"
            label={scope.owner ? 'Names the row' : 'Names the survey'}
            description="The crew’s own ID, such as W-1. Lists, maps and the photo log show it"
            onChange={onChange}
          />
        )}
        {Boolean(draft.properties.followUpLabel) &&
          field.type !== 'computed' &&
          !field.isSignature && (
            <FlagRow
              field={field}
              flagKey="isCarriedForward"
              label="Carry forward"
              description={
                field.columns
                  ? 'The next visit starts with these rows and their carried columns'
                  : 'The next visit starts with this answer'
              }
              onChange={onChange}
            />
          )}
        <FlagRow
          field={field}
          flagKey="isConfidential"
          label="Confidential location"
          description="Reports and exports omit it unless a manager includes locations"
          onChange={onChange}
        />
      </Card>
    </>
  );
};
