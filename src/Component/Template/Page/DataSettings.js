import { AppText } from '../../../Control/AppText';
import { Card } from '../../../Control/Card';
import { FieldFrame } from '../../../Control/FieldFrame';
import { PickerBox } from '../../../Control/PickerBox';
import { SectionLabel } from '../../../Control/SectionLabel';
import { ErrorNotice } from '../Item/ErrorNotice';
import { FlagRow } from '../Item/FlagRow';
import { useDraft } from '../useDraft';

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
        <ErrorNotice message={errors.isIdentifier} />
      </Card>
    </>
  );
};
