import { isEmptyValue } from './values';

const DEFAULT_SECTION = { key: 'form', label: 'Form' };

/** A field that names none of sections belongs to the first. */
export const getFieldSection = (sections, field) =>
  sections.find(({ key }) => key === field.section) ?? sections[0];

/** Returns the sections that have a visible field, each with those fields. */
export const listSections = (template, hiddenKeys = []) => {
  const sections =
    template.sections?.length > 0 ? template.sections : [DEFAULT_SECTION];
  const visibleFields = template.fields.filter(
    field => !hiddenKeys.includes(field.key),
  );
  return sections
    .map(section => ({
      ...section,
      fields: visibleFields.filter(
        field => getFieldSection(sections, field) === section,
      ),
    }))
    .filter(section => section.fields.length > 0);
};

const isUndetermined = (field, values) =>
  field.allowsOverride &&
  isEmptyValue(values[field.key]?.[field.outputs[0].key]);

/** Returns whether a section without errors has been filled in. Defaults alone do not count. */
export const isSectionComplete = (section, values) => {
  if (section.fields.some(field => isUndetermined(field, values))) {
    return false;
  }
  const inputFields = section.fields.filter(field => field.type !== 'computed');
  const answeredFields = inputFields.filter(
    field => !isEmptyValue(values[field.key]),
  );
  const isFullyAnswered =
    answeredFields.length > 0 && answeredFields.length === inputFields.length;
  return (
    isFullyAnswered || answeredFields.some(field => field.default === undefined)
  );
};
