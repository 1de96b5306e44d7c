import { moveItem } from '../../Utils/collections';
import { createId } from '../../Utils/ids';
import { assignDraftIds } from './drafts';
import { deriveKey, renameKey, validateKey } from './fieldKeys';
import { listFieldEntries } from './fieldScopes';

// Each edit takes a draft and returns a new one. A field is named by its draftId.

const TYPE_INDEPENDENT_KEYS = [
  'draftId',
  'hasAutomaticKey',
  'pendingKey',
  'key',
  'label',
  'section',
  'heading',
  'help',
  'required',
  'requiredWhen',
  'visibleWhen',
  'rules',
  'isCarriedForward',
  'isConfidential',
  'isLocation',
];

const TYPE_DEFAULTS = {
  choice: { options: [] },
  table: { columns: [] },
  checklist: { items: [], columns: [] },
  species: { strata: [] },
  geometry: { shapes: ['line', 'polygon'] },
  computed: { required: undefined, requiredWhen: undefined },
};

/** Returns { field, scope }, or undefined if the field was deleted. */
export const findDraftField = (draft, draftId) =>
  listFieldEntries(draft).find(({ field }) => field.draftId === draftId);

/** Returns the fields that are listed together with entry's: its section's, or its table's columns. */
export const listSiblings = ({ field, scope }) =>
  scope.fields.filter(other => other.section === field.section);

/** Keeps the fields in the order of their sections, in which errors and export columns are listed. */
export const sortBySection = draft => ({
  ...draft,
  fields: draft.sections.flatMap(({ key }) =>
    draft.fields.filter(field => field.section === key),
  ),
});

/** Returns draft with the list of fields that scope stands for replaced by fields. */
const replaceScopeFields = (draft, { owner, parent }, fields) =>
  owner
    ? replaceScopeFields(
        draft,
        parent,
        parent.fields.map(field =>
          field === owner ? { ...owner, columns: fields } : field,
        ),
      )
    : { ...draft, fields };

const replaceField = (draft, draftId, listReplacements) => {
  const { field, scope } = findDraftField(draft, draftId);
  return replaceScopeFields(
    draft,
    scope,
    scope.fields.flatMap(other =>
      other === field ? listReplacements(field) : other,
    ),
  );
};

/** Sets changes on a field. An undefined value removes its key. */
export const updateField = (draft, draftId, changes) =>
  replaceField(draft, draftId, field => [{ ...field, ...changes }]);

const refreshAutomaticKey = (draft, draftId) => {
  const entry = findDraftField(draft, draftId);
  return entry.field.hasAutomaticKey
    ? renameKey(draft, entry, deriveKey(draft, entry))
    : draft;
};

export const setFieldLabel = (draft, draftId, label) =>
  refreshAutomaticKey(updateField(draft, draftId, { label }), draftId);

export const setFieldKey = (draft, draftId, key) => {
  const entry = findDraftField(draft, draftId);
  return validateKey(entry, key)
    ? updateField(draft, draftId, { hasAutomaticKey: false, pendingKey: key })
    : updateField(renameKey(draft, entry, key), draftId, {
        hasAutomaticKey: false,
        pendingKey: undefined,
      });
};

/** Applies each pending key that has become valid, as after its other field was deleted. */
export const applyPendingKeys = draft =>
  listFieldEntries(draft)
    .filter(({ field }) => field.pendingKey !== undefined)
    .reduce(
      (edited, { field }) =>
        setFieldKey(edited, field.draftId, field.pendingKey),
      draft,
    );

export const setFieldType = (draft, draftId, type) =>
  replaceField(draft, draftId, field => [
    type === field.type
      ? field
      : {
          ...Object.fromEntries(
            TYPE_INDEPENDENT_KEYS.map(key => [key, field[key]]),
          ),
          type,
          ...TYPE_DEFAULTS[type],
        },
  ]);

export const createField = type => ({
  draftId: createId(),
  hasAutomaticKey: true,
  key: '',
  label: '',
  type,
  ...TYPE_DEFAULTS[type],
});

export const addField = (draft, sectionKey, field) =>
  refreshAutomaticKey(
    sortBySection({
      ...draft,
      fields: [...draft.fields, { ...field, section: sectionKey }],
    }),
    field.draftId,
  );

export const addColumn = (draft, ownerDraftId, column) =>
  refreshAutomaticKey(
    replaceField(draft, ownerDraftId, owner => [
      { ...owner, columns: [...(owner.columns ?? []), column] },
    ]),
    column.draftId,
  );

/** Inserts a copy of a field, with copyDraftId, below it. */
export const duplicateField = (draft, draftId, copyDraftId) => {
  const copyField = field => ({
    ...assignDraftIds({ fields: [field] }).fields[0],
    draftId: copyDraftId,
    hasAutomaticKey: true,
    pendingKey: undefined,
    heading: undefined,
    label: `${field.label} (copy)`,
  });
  // Renamed in a template of its own, so that the copy's checks refer to the copy.
  const { field: original, scope } = findDraftField(draft, draftId);
  const copy = copyField(original);
  const key = deriveKey(draft, { field: copy, scope });
  const { fields } = renameKey(
    { fields: [copy], sections: [], properties: {} },
    { field: copy, scope: {} },
    key,
  );
  return replaceField(draft, draftId, field => [field, ...fields]);
};

/** References to the field remain, so that validation shows each rule and formula that needs it. */
export const deleteField = (draft, draftId) => {
  const edited = replaceField(draft, draftId, () => []);
  const isPresent = key => edited.fields.some(field => field.key === key);
  const { summaryField, pageHeaderFields } = edited.properties;
  return {
    ...edited,
    properties: {
      ...edited.properties,
      summaryField: isPresent(summaryField) ? summaryField : undefined,
      pageHeaderFields: pageHeaderFields?.filter(isPresent),
    },
  };
};

/** Moves a field to index among its siblings. */
export const moveField = (draft, draftId, index) => {
  const entry = findDraftField(draft, draftId);
  const { fields } = entry.scope;
  const target = listSiblings(entry)[index];
  return replaceScopeFields(
    draft,
    entry.scope,
    moveItem(fields, fields.indexOf(entry.field), fields.indexOf(target)),
  );
};

export const moveFieldToSection = (draft, draftId, sectionKey) => {
  const { field } = findDraftField(draft, draftId);
  const otherFields = draft.fields.filter(other => other !== field);
  return field.section === sectionKey
    ? draft
    : sortBySection({
        ...draft,
        fields: [...otherFields, { ...field, section: sectionKey }],
      });
};
