import { groupBy } from '../../Utils/collections';
import { foldText } from '../../Utils/text';
import { getOptions } from '../Form/options';
import { validateNumber } from '../Form/validateField';
import { isEmptyValue, toSelection } from '../Form/values';
import { findCycles } from './cycles';
import { validateKey } from './fieldKeys';
import { getRootScope, listFieldEntries, listOwners } from './fieldScopes';
import { getFieldLabel } from './labels';
import { validateDependencies } from './validateDependencies';

// The server refuses a template beyond these limits.
export const MAX_FIELD_COUNT = 500;
export const MAX_NAME_LENGTH = 200;
export const FIELD_LIMIT_MESSAGE = `A form can have at most ${MAX_FIELD_COUNT} fields`;

/** Returns [{ property, message }] for the properties that have a message. */
const toIssues = messagesByProperty =>
  Object.entries(messagesByProperty)
    .filter(([, message]) => message)
    .map(([property, message]) => ({ property, message }));

const validateOptions = (definition, noun) => {
  const labels = getOptions(definition).map(
    ({ label, group = '', parent = '' }) => ({
      text: label.trim(),
      identity: [group, parent, foldText(label).trim()].join(),
    }),
  );
  if (isEmptyValue(definition.options)) {
    return `Add at least one ${noun}`;
  }
  if (labels.some(({ text }) => text === '')) {
    return `Every ${noun} needs a name`;
  }
  const repeated = labels.find(
    (label, index) =>
      labels.findIndex(({ identity }) => identity === label.identity) < index,
  );
  return repeated && `“${repeated.text}” is listed twice`;
};

const validateOptionalNumber = (limits, value) =>
  !isEmptyValue(value) && validateNumber(limits, value);

const validateRange = (min, max, limits) =>
  validateOptionalNumber({ ...limits, label: 'Minimum' }, min) ||
  validateOptionalNumber({ ...limits, label: 'Maximum' }, max) ||
  ((min ?? -Infinity) > (max ?? Infinity) &&
    'The minimum is above the maximum');

const getFixedDefault = field =>
  field.default?.from ? field.default.fallback : field.default;

const TYPE_VALIDATORS = {
  number: field => ({
    range: validateRange(field.min, field.max),
    default: validateOptionalNumber(
      { ...field, label: 'The default' },
      getFixedDefault(field),
    ),
  }),
  choice: field => ({
    options: validateOptions(field, 'option'),
    default:
      !toSelection(getFixedDefault(field)).every(value =>
        getOptions(field).some(option => option.value === value),
      ) && 'The default is not one of the options',
  }),
  checklist: ({ items, isMatrix, columns }) => ({
    items: validateOptions({ options: items }, 'item'),
    columns: isMatrix && isEmptyValue(columns) && 'Add at least one column',
  }),
  species: ({ strata }) => ({
    strata:
      !isEmptyValue(strata) && validateOptions({ options: strata }, 'stratum'),
  }),
  table: ({ columns, minRows, maxRows }) => ({
    columns: isEmptyValue(columns) && 'Add at least one column',
    range: validateRange(minRows, maxRows, { min: 1, isInteger: true }),
  }),
  geometry: ({ shapes }) => ({
    shapes: shapes?.length === 0 && 'Allow at least one shape',
  }),
  computed: ({ formula, outputs }) => ({
    formula: !formula && 'Choose a formula',
    outputs: formula && outputs?.length === 0 && 'Show at least one result',
  }),
};

const validateFieldEntry = entry => {
  const { field, scope } = entry;
  const issues = toIssues({
    label: isEmptyValue(field.label) && 'A label is required',
    key: validateKey(entry, field.pendingKey),
    isIdentifier:
      field.isIdentifier &&
      isLocationField(field) &&
      'A location cannot be the name shown in lists',
    rules:
      field.rules?.some(rule => isEmptyValue(rule.message)) &&
      'Every check needs a message',
    ...TYPE_VALIDATORS[field.type]?.(field),
  });
  return [...issues, ...validateDependencies(field, scope)];
};

const describeCycle = ({ property, otherFields }) => {
  const subject =
    property === 'inputs'
      ? 'This calculation depends on its own result'
      : 'Showing this field depends on its own answer';
  const labels = otherFields.map(field => `“${getFieldLabel(field)}”`);
  return {
    property,
    message:
      labels.length > 0
        ? `${subject}, through ${labels.join(' and ')}`
        : subject,
  };
};

/** Returns whether reports may withhold field. A survey's summary is never withheld. */
export const isLocationField = field =>
  Boolean(field.isConfidential || field.isLocation);

const validateDetails = ({ name, properties, fields }) =>
  toIssues({
    summaryField:
      fields.some(
        field =>
          field.key === properties.summaryField && isLocationField(field),
      ) && 'A location cannot be the result shown in lists',
    name: isEmptyValue(name)
      ? 'A name is required'
      : name.length > MAX_NAME_LENGTH &&
        `A name can have at most ${MAX_NAME_LENGTH} characters`,
    fields:
      fields.length === 0
        ? 'Add at least one field'
        : fields.length > MAX_FIELD_COUNT && FIELD_LIMIT_MESSAGE,
  });

/**
 * Returns what blocks saving template, as [{ property, message }]. A section's issue also has that
 * section. A field's also has that field, and the fields that enclose it as owners.
 */
export const validateTemplate = template => {
  const cycles = findCycles(template);
  const sectionIssues = template.sections.flatMap(section =>
    [
      ...toIssues({
        label: isEmptyValue(section.label) && 'A section needs a name',
      }),
      ...validateDependencies(section, getRootScope(template)),
    ].map(issue => ({ ...issue, section })),
  );
  const fieldIssues = listFieldEntries(template).flatMap(entry =>
    [
      ...validateFieldEntry(entry),
      ...cycles.filter(({ field }) => field === entry.field).map(describeCycle),
    ].map(issue => ({
      ...issue,
      field: entry.field,
      owners: listOwners(entry.scope),
    })),
  );
  return [...validateDetails(template), ...sectionIssues, ...fieldIssues];
};

/** Returns whether issue belongs to field or to one of its columns. */
export const isIssueWithin = (issue, field) =>
  issue.field === field || Boolean(issue.owners?.includes(field));

/** Returns the key of the section in which issue is shown, if any. */
export const getIssueSectionKey = ({ section, field, owners }) =>
  section?.key ?? (owners?.[0] ?? field)?.section;

/** Returns the distinct messages of issues by property, each on its own line. */
export const groupMessages = issues =>
  Object.fromEntries(
    [...groupBy(issues, issue => issue.property)].map(
      ([property, propertyIssues]) => [
        property,
        [...new Set(propertyIssues.map(issue => issue.message))].join('\n'),
      ],
    ),
  );
