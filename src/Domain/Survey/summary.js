import { formatValue } from '../Form/formatValue';
import { HIDDEN_KEY, OTHER_SUFFIX } from '../Form/values';

const MAX_SUMMARY_LENGTH = 80;

/** Returns the headline result that lists and reports show, such as "Wetland". */
export const summarizeSurvey = (template, values) => {
  const field = template.fields.find(
    ({ key }) => key === template.properties.summaryField,
  );
  if (!field || values[HIDDEN_KEY]?.includes(field.key)) {
    return '';
  }
  const text = formatValue(
    field,
    values[field.key],
    values[field.key + OTHER_SUFFIX],
  );
  return [...text].slice(0, MAX_SUMMARY_LENGTH).join('');
};
