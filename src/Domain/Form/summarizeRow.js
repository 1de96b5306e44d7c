import { joinDetails } from '../../Utils/format';
import { ellipsizeText } from '../../Utils/text';
import { formatAnswer } from './formatValue';
import { isFieldHidden } from './values';

const MAX_DETAIL_COUNT = 3;
const MAX_DETAIL_LENGTH = 60;
// A value of these types means nothing without its label.
const LABELED_TYPES = ['number', 'yesNo', 'computed'];

const describeColumn = (column, row) => {
  const text = formatAnswer(column, row);
  const shortText = ellipsizeText(text, MAX_DETAIL_LENGTH);
  return text && LABELED_TYPES.includes(column.type)
    ? `${column.label}: ${shortText}`
    : shortText;
};

export const getRowLabel = field => field.rowLabel ?? 'Row';

/** Returns the row label for use inside a sentence. An acronym keeps its capitals. */
export const getRowNoun = field =>
  getRowLabel(field).replace(/^[A-Z](?![A-Z])/, letter => letter.toLowerCase());

/** Returns the identifier and the first few answers of a table row as one line. */
export const summarizeRow = (field, row) => {
  const details = [
    ...field.columns.filter(column => column.isIdentifier),
    ...field.columns.filter(column => !column.isIdentifier),
  ]
    .filter(column => !isFieldHidden(column, row))
    .map(column => describeColumn(column, row));
  return joinDetails(...details.filter(Boolean).slice(0, MAX_DETAIL_COUNT));
};
