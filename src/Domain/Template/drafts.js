import { createId } from '../../Utils/ids';
import { getFieldSection } from '../Form/sections';
import { mapFields } from './fieldScopes';

// A draft is a template's definition, its familyId, the originalReportLayout that it started with,
// and the baseTemplateId of the version that it edits, if any.
// Each of its fields has a draftId, and may have:
// - hasAutomaticKey, while its key follows its label;
// - pendingKey, a typed key that is invalid. References stay on the last valid key.

const FIRST_SECTION = { key: 'general', label: 'General' };

/** Returns a short value for a section or an option that outlasts any change of its label. */
export const createStableKey = prefix => `${prefix}_${createId().slice(0, 8)}`;

export const assignDraftIds = template =>
  mapFields(template, field => ({ ...field, draftId: createId() }));

/** The builder lists fields by section, so this gives each field one, as the form does. */
const toDraft = ({
  name,
  discipline,
  properties,
  sections: storedSections,
  fields,
}) => {
  const sections = storedSections.length > 0 ? storedSections : [FIRST_SECTION];
  return assignDraftIds({
    name,
    discipline,
    properties: { ...properties, isRetired: undefined },
    originalReportLayout: properties.reportLayout,
    sections,
    fields: fields.map(field => ({
      ...field,
      section: getFieldSection(sections, field).key,
    })),
  });
};

export const createBlankDraft = name => ({
  ...toDraft({
    name,
    discipline: 'general',
    properties: {},
    sections: [],
    fields: [],
  }),
  familyId: createId(),
});

/** Returns a draft of a new form that starts as a copy of template. */
export const createCopyDraft = template => ({
  ...toDraft(template),
  name: `${template.name} (copy)`,
  familyId: createId(),
});

/** Returns a draft of the next version of template. */
export const createVersionDraft = template => ({
  ...toDraft(template),
  familyId: template.familyId,
  baseTemplateId: template.id,
});

/** Returns the definition of a draft or template: what a version stores, with no undefined keys. */
export const toDefinition = ({
  name,
  discipline,
  properties,
  sections,
  fields,
}) => {
  const definition = mapFields(
    { name: name.trim(), discipline, properties, sections, fields },
    field => ({
      ...field,
      label: field.label.trim(),
      draftId: undefined,
      hasAutomaticKey: undefined,
      pendingKey: undefined,
    }),
  );
  return JSON.parse(JSON.stringify(definition));
};

export const updateDetails = (draft, changes) => ({ ...draft, ...changes });

export const updateProperties = (draft, changes) => ({
  ...draft,
  properties: { ...draft.properties, ...changes },
});
