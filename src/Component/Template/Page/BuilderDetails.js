import { Card, RowCard } from '../../../Control/Card';
import { CheckRow } from '../../../Control/CheckRow';
import { FormScrollView } from '../../../Control/FormScrollView';
import { SectionLabel } from '../../../Control/SectionLabel';
import { SelectField } from '../../../Control/SelectField';
import { TextField } from '../../../Control/TextField';
import { DISCIPLINE_OPTIONS } from '../../../Domain/Project/disciplines';
import { buildSurveyName, getNamePrefix } from '../../../Domain/Survey/names';
import {
  updateDetails,
  updateProperties,
} from '../../../Domain/Template/drafts';
import { getFieldLabel } from '../../../Domain/Template/labels';
import {
  groupMessages,
  isLocationField,
} from '../../../Domain/Template/validateTemplate';
import { useUser } from '../../../Hooks/useUser';
import { useDraft } from '../useDraft';

const NONE = '$none';
const MAX_PREFIX_LENGTH = 12;
const SUMMARY_TYPES = [
  'text',
  'number',
  'choice',
  'yesNo',
  'date',
  'species',
  'table',
  'computed',
];
const LAYOUT_OPTIONS = [
  { value: NONE, label: 'General' },
  { value: 'agencyForm', label: 'Boxed, like an agency form' },
];

const listLayoutOptions = ({ originalReportLayout: value }) =>
  !value || LAYOUT_OPTIONS.some(option => option.value === value)
    ? LAYOUT_OPTIONS
    : [{ value, label: 'The original form’s sheet' }, ...LAYOUT_OPTIONS];

const listSummaryOptions = draft => [
  { value: NONE, label: 'None' },
  ...draft.fields
    .filter(
      field => SUMMARY_TYPES.includes(field.type) && !isLocationField(field),
    )
    .map(field => ({ value: field.key, label: getFieldLabel(field) })),
];

/** The name and the settings of the whole form. */
export const BuilderDetails = () => {
  const { draft, issues, applyEdit } = useDraft();
  const user = useUser();
  const { properties } = draft;
  const errors = groupMessages(issues);
  const setProperty = (key, value) =>
    applyEdit(updateProperties, { [key]: value || undefined });
  const getTextProps = key => ({
    value: properties[key] ?? '',
    onChangeText: text => setProperty(key, text),
  });
  const getSelectProps = key => ({
    value: properties[key] ?? NONE,
    onChange: value => setProperty(key, value !== NONE && value),
  });

  return (
    <FormScrollView>
      <Card>
        <TextField
          isRequired
          label="Name"
          value={draft.name}
          error={errors.name}
          onChangeText={name => applyEdit(updateDetails, { name })}
        />
        <SelectField
          label="Discipline"
          options={DISCIPLINE_OPTIONS}
          value={draft.discipline}
          onChange={discipline => applyEdit(updateDetails, { discipline })}
        />
        <TextField
          multiline
          label="Description"
          {...getTextProps('description')}
        />
      </Card>
      <SectionLabel>Surveys</SectionLabel>
      <Card>
        <TextField
          label="Name prefix"
          help={`New surveys are named like ${buildSurveyName(
            getNamePrefix(draft, user),
            [],
          )}.`}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_PREFIX_LENGTH}
          {...getTextProps('namePrefix')}
        />
        <SelectField
          label="Result shown in lists"
          options={listSummaryOptions(draft)}
          error={errors.summaryField}
          {...getSelectProps('summaryField')}
        />
      </Card>
      <RowCard>
        <CheckRow
          isInset
          label="Confidential locations"
          description="Reports and exports omit locations unless a manager includes them"
          isChecked={Boolean(properties.isConfidential)}
          onChange={isChecked => setProperty('isConfidential', isChecked)}
        />
        <CheckRow
          isInset
          label="Repeat visits"
          description="A survey can start the next one, with the fields marked to carry forward"
          isChecked={Boolean(properties.followUpLabel)}
          onChange={isChecked =>
            setProperty('followUpLabel', isChecked && 'Start from last visit')
          }
        />
      </RowCard>
      <SectionLabel>Report</SectionLabel>
      <Card>
        <SelectField
          label="Layout"
          options={listLayoutOptions(draft)}
          {...getSelectProps('reportLayout')}
        />
        <TextField
          label="Based on"
          help="The agency form or standard."
          {...getTextProps('source')}
        />
        <TextField label="Edition" {...getTextProps('edition')} />
      </Card>
    </FormScrollView>
  );
};
