import { joinDetails } from '../../Utils/format';
import { formatValue } from './formatValue';
import { HIDDEN_KEY, OTHER_SUFFIX } from './values';

const MAX_DETAIL_COUNT = 3;
const MAX_DETAIL_LENGTH = 60;
// A value of these types means nothing without its label.
const LABELED_TYPES = ['number', 'yesNo', 'computed'];

const describeColumn = (column, row) => {
  const text = formatValue(
    column,
    row[column.key],
    row[column.key + OTHER_SUFFIX],
  );
  const shortText =
    text.length > MAX_DETAIL_LENGTH
      ? `${text.slice(0, MAX_DETAIL_LENGTH)}…`
      : text;
  return text && LABELED_TYPES.includes(column.type)
    ? `${column.label}: ${shortText}`
    : shortText;
};

export const getRowLabel = field => field.rowLabel ?? 'Row';

/** Returns the row label for use inside a sentence. An acronym keeps its capitals. */
export const getRowNoun = field =>
  getRowLabel(field).replace(/^[A-Z](?![A-Z])/, letter => letter.toLowerCase());

/** Returns the first few answers of a table row as one line. */
export const summarizeRow = (field, row) => {
  const details = field.columns
    .filter(column => !row[HIDDEN_KEY]?.includes(column.key))
    .map(column => describeColumn(column, row));
  return joinDetails(...details.filter(Boolean).slice(0, MAX_DETAIL_COUNT));
};
