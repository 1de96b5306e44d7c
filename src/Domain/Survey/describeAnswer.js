// An answer is { text, data? }. data holds what text omits, so that two answers compare exactly.
import { formatCount, joinDetails } from '../../Utils/format';
import { formatAnswer, formatOutput, formatValue } from '../Form/formatValue';
import { getOptionLabel } from '../Form/options';
import { isEmptyValue, OVERRIDE_SUFFIX } from '../Form/values';
import { formatCoordinates } from '../Position/coordinates';
import { describePoint } from '../Position/fixes';

const formatMeasure = (number, unit) =>
  !isEmptyValue(number) && formatValue({ type: 'number', unit }, number);

const describePosition = point => ({
  text: `${formatCoordinates(point)}\n${describePoint(point)}`,
  data: [point.lat, point.lon],
});

const describePhoto = photo => ({
  text: joinDetails(
    photo.caption || 'No caption',
    formatMeasure(photo.bearingDeg, '°'),
    !isEmptyValue(photo.lat) && formatCoordinates(photo),
  ),
  data: photo.mediaId,
});

const describeDrawing = drawing => ({
  text: drawing.signedAt
    ? joinDetails(`Signed by ${drawing.name}`, drawing.title)
    : joinDetails(
        'Sketch',
        drawing.strokes && formatCount(drawing.strokes.length, 'stroke'),
      ),
  data: drawing,
});

const describeResult = ({ outputs = [] }, result, override) => {
  const lines = outputs
    .filter(output => !isEmptyValue(result[output.key]))
    .map(output => {
      const text = formatOutput(output, result[output.key]);
      return outputs.length > 1 ? `${output.label}: ${text}` : text;
    });
  return {
    text: [
      ...lines,
      ...(override ? [`Overridden: ${override.remark}`] : []),
    ].join('\n'),
  };
};

/** Returns the answer to a field that has no rows, or null. attachments are indexed by id. */
export const describeAnswer = (field, values, attachments) => {
  const value = values[field.key];
  if (isEmptyValue(value)) {
    return null;
  }
  switch (field.type) {
    case 'point':
      return attachments[value] ? describePosition(attachments[value]) : null;
    case 'drawing':
      return describeDrawing(value);
    case 'geometry':
      return {
        text: `${value.shape === 'line' ? 'Line' : 'Boundary'} of ${formatCount(
          value.flags.length,
          'flag',
        )}`,
      };
    case 'computed':
      return describeResult(field, value, values[field.key + OVERRIDE_SUFFIX]);
    default:
      return {
        text: formatAnswer(field, values) || 'Recorded',
        data: value,
      };
  }
};

const describeSpecies = (field, entry, rowName) => ({
  text:
    joinDetails(
      entry.scientificName !== rowName && entry.scientificName,
      entry.stratum && getOptionLabel({ options: field.strata }, entry.stratum),
      formatMeasure(entry.coverPct, '%'),
      entry.indicatorStatus,
      entry.statusRemark && `Rating remark: ${entry.statusRemark}`,
      entry.adaptationRemark && `Adaptation: ${entry.adaptationRemark}`,
    ) || 'Recorded',
});

/** Returns the answer that one row of field gives, apart from its columns and its rowName. */
export const describeRow = (field, row, rowName) => {
  switch (field.type) {
    case 'photo':
      return describePhoto(row);
    case 'geometry':
      return describePosition(row);
    case 'species':
      return describeSpecies(field, row, rowName);
    default:
      return {
        text:
          field.type === 'checklist' && !field.isMatrix
            ? 'Checked'
            : 'Recorded',
      };
  }
};
