import { Card } from '../../../Control/Card';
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
