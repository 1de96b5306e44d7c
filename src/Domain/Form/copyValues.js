import { createId } from '../../Utils/ids';
import { hasRows } from './fieldTypes';
import { isEmptyValue, listStoredKeys, OTHER_SUFFIX } from './values';

const EVIDENCE_TYPES = ['point', 'photo', 'drawing', 'geometry'];

/** Evidence belongs to one place and time, so it would be false in a duplicate. */
const isEvidence = field =>
  EVIDENCE_TYPES.includes(field.type) || field.default?.from === 'now';

/** Returns the values of fields. Calculated results and their overrides are never copied. */
const copyValues = (fields, values) => {
  const copy = {};
  for (const field of fields) {
    const value = values[field.key];
    if (field.type === 'computed' || isEmptyValue(value)) {
      continue;
    }
    copy[field.key] = hasRows(field)
      ? value.map(row => copyRow(field, row))
      : value;
    if (values[field.key + OTHER_SUFFIX]) {
      copy[field.key + OTHER_SUFFIX] = values[field.key + OTHER_SUFFIX];
    }
  }
  return copy;
};

const omitColumns = (row, columns = []) => {
  const columnKeys = columns.flatMap(listStoredKeys);
  return Object.fromEntries(
    Object.entries(row).filter(([key]) => !columnKeys.includes(key)),
  );
};

/** columns are those of sourceColumns to copy. A species entry also keeps its name and cover. */
const copyRow = ({ type, columns, sourceColumns }, row) => ({
  ...(type === 'species' ? omitColumns(row, sourceColumns) : { id: row.id }),
  ...copyValues(columns, row),
});

const listAnswerFields = (fields = []) =>
  fields
    .filter(field => !isEvidence(field))
    .map(field => ({
      ...field,
      columns: listAnswerFields(field.columns),
      sourceColumns: field.columns,
    }));

/** Returns the carried-forward fields that have the same type in sourceFields, an older version. */
const listCarriedFields = (fields = [], sourceFields = []) =>
  fields.flatMap(field => {
    const sourceField = sourceFields.find(
      ({ key, type }) => key === field.key && type === field.type,
    );
    return field.isCarriedForward && sourceField
      ? [
          {
            ...field,
            columns: listCarriedFields(field.columns, sourceField.columns),
            sourceColumns: sourceField.columns,
          },
        ]
      : [];
  });

/** Returns a duplicate's values: all except the visit's date, positions, photos and drawings. */
export const copyAnswers = (fields, values) =>
  copyValues(listAnswerFields(fields), values);

/** Returns the values for a follow-up: those of the fields and columns with isCarriedForward. */
export const carryForward = (fields, sourceFields, values) =>
  copyValues(listCarriedFields(fields, sourceFields), values);

/** Gives each attachment that values lists a new id, for use in another survey. */
export const reidentifyAttachments = (values, attachments) => {
  let valuesJson = JSON.stringify(values);
  const copies = [];
  for (const attachment of attachments.filter(({ id }) =>
    valuesJson.includes(id),
  )) {
    const copy = { ...attachment, id: createId(), deleted: false };
    valuesJson = valuesJson.replaceAll(attachment.id, copy.id);
    copies.push(copy);
  }
  return { values: JSON.parse(valuesJson), attachments: copies };
};
