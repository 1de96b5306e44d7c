import { truncateText } from '../../Utils/text';
import { formatAnswer } from '../Form/formatValue';
import { isFieldHidden } from '../Form/values';

const MAX_SUMMARY_LENGTH = 80;

/** Returns the headline result that lists and reports show, such as "Wetland". */
export const summarizeSurvey = (template, values) => {
  const field = template.fields.find(
    ({ key }) => key === template.properties.summaryField,
  );
  if (!field || isFieldHidden(field, values)) {
    return '';
  }
  return truncateText(formatAnswer(field, values), MAX_SUMMARY_LENGTH);
};
