import { moveItem } from '../../Utils/collections';
import { createStableKey } from './drafts';
import { deleteField, sortBySection } from './editFields';

export const listSectionFields = (draft, sectionKey) =>
  draft.fields.filter(field => field.section === sectionKey);

export const createSection = label => ({
  key: createStableKey('section'),
  label,
});

export const addSection = (draft, section) => ({
  ...draft,
  sections: [...draft.sections, section],
});

export const updateSection = (draft, sectionKey, changes) => ({
  ...draft,
  sections: draft.sections.map(section =>
    section.key === sectionKey ? { ...section, ...changes } : section,
  ),
});

export const moveSection = (draft, sectionKey, index) =>
  sortBySection({
    ...draft,
    sections: moveItem(
      draft.sections,
      draft.sections.findIndex(({ key }) => key === sectionKey),
      index,
    ),
  });

/** Deletes a section with its fields. */
export const deleteSection = (draft, sectionKey) => ({
  ...listSectionFields(draft, sectionKey).reduce(
    (edited, field) => deleteField(edited, field.draftId),
    draft,
  ),
  sections: draft.sections.filter(({ key }) => key !== sectionKey),
});
