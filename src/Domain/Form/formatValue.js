import moment from 'moment';
import { formatCount, formatDate, formatNumber } from '../../Utils/format';
import { formatBoundary } from '../Map/boundary';
import { TEMPORAL_FORMATS } from './fieldTypes';
import { getOptionLabel } from './options';
import { isEmptyValue, OTHER_SUFFIX, OTHER_VALUE, toSelection } from './values';

const UNSPACED_UNITS = ['%', '°'];

/** Formats a number by the unit and decimals of a field or formula output. */
const formatQuantity = ({ unit, decimals }, number) => {
  // A number without a unit may be a year or a code, which takes no thousands separator.
  const plainText = unit ? formatNumber(number) : String(number);
  const text = decimals ? number.toFixed(decimals) : plainText;
  if (!unit) {
    return text;
  }
  return UNSPACED_UNITS.includes(unit) ? text + unit : `${text} ${unit}`;
};

export const formatYesNo = value => (value ? 'Yes' : 'No');

/** Formats one output of a computed field. Returns '' for an undetermined one. */
export const formatOutput = (output, value) => {
  if (isEmptyValue(value)) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(item => formatOutput(output, item)).join('\n');
  }
  if (output.options) {
    return getOptionLabel(output, value);
  }
  if (output.type === 'date') {
    return formatDate(value);
  }
  if (typeof value === 'boolean') {
    return formatYesNo(value);
  }
  return typeof value === 'number'
    ? formatQuantity(output, value)
    : String(value);
};

// parseZone keeps the clock time at which the value was recorded, wherever it is read.
const formatTemporal = ({ type }, value) =>
  moment
    .parseZone(value, TEMPORAL_FORMATS[type].stored)
    .format(TEMPORAL_FORMATS[type].displayed);

const FORMATTERS = {
  text: (field, value) => value,
  munsell: (field, value) => value,
  number: ({ unit }, value) =>
    typeof value === 'number' ? formatQuantity({ unit }, value) : value,
  choice: (field, value, otherText) =>
    toSelection(value)
      .map(selected =>
        selected === OTHER_VALUE && otherText
          ? `Other: ${otherText}`
          : getOptionLabel(field, selected),
      )
      .join(', '),
  yesNo: (field, value) => formatYesNo(value),
  date: formatTemporal,
  time: formatTemporal,
  dateTime: formatTemporal,
  geometry: (field, boundary) => formatBoundary(boundary),
  photo: (field, photoIds) => formatCount(photoIds.length, 'photo'),
  species: (field, entries) =>
    entries.map(entry => entry.scientificName).join(', '),
  table: (field, rows) => `${field.label}: ${rows.length}`,
  surveyLink: (field, link) => link.name,
  computed: ({ outputs = [] }, result) =>
    outputs.length > 0 ? formatOutput(outputs[0], result[outputs[0].key]) : '',
};

/** Returns a field's value as one text, or '' if it is empty or has no text form. */
export const formatValue = (field, value, otherText) =>
  isEmptyValue(value)
    ? ''
    : FORMATTERS[field.type]?.(field, value, otherText) ?? '';

/** Returns formatValue's text for field in values, a survey's or a row's, with any "Other" text. */
export const formatAnswer = (field, values) =>
  formatValue(field, values[field.key], values[field.key + OTHER_SUFFIX]);
