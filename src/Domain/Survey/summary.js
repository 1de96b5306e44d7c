import { joinDetails } from '../../Utils/format';
import { truncateText } from '../../Utils/text';
import { formatAnswer } from '../Form/formatValue';
import { isFieldHidden } from '../Form/values';

const MAX_SUMMARY_LENGTH = 80;
// A calculated result of these types is unclear without its label.
const LABELED_OUTPUT_TYPES = ['date', 'number'];

const describeField = (field, values) => {
  const text = formatAnswer(field, values);
  const output = field.outputs?.[0];
  return text && LABELED_OUTPUT_TYPES.includes(output?.type)
    ? `${output.label}: ${text}`
    : text;
};

const describeFields = (fields, values) => {
  const texts = fields
    .filter(field => !isFieldHidden(field, values))
    .map(field => describeField(field, values));
  return truncateText(joinDetails(...texts), MAX_SUMMARY_LENGTH);
};

/** Returns the answers that identify a survey, such as "W-1", or an empty string. */
export const formatIdentifier = ({ fields }, values) =>
  describeFields(
    fields.filter(field => field.isIdentifier),
    values,
  );

/** Returns the identifier and headline result that lists show, such as "W-1 · 0.42 acres". */
export const summarizeSurvey = ({ fields, properties }, values) =>
  describeFields(
    fields.filter(
      field => field.isIdentifier || field.key === properties.summaryField,
    ),
    values,
  );
