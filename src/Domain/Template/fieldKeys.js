import { foldText } from '../../Utils/text';
import { listStoredKeys } from '../Form/values';
import {
  getRootScope,
  listFieldEntries,
  listRowKeys,
  mapFields,
  resolveFields,
} from './fieldScopes';
import { getFieldLabel } from './labels';
import { listTemplateReferences, mapReferences } from './references';

const KEY_PATTERN = /^[A-Za-z][A-Za-z0-9_]*$/;
const MAX_KEY_WORD_COUNT = 4;

/** Returns why field, which is in scope, cannot have key, or null. */
export const validateKey = ({ field, scope }, key = field.key) => {
  if (!KEY_PATTERN.test(key)) {
    return 'A key starts with a letter and has only letters, digits and underscores';
  }
  // Values are plain objects, so a key such as "constructor" would never be empty.
  if (
    key in Object.prototype ||
    (scope.owner && listRowKeys(scope.owner).includes(key))
  ) {
    return `The key “${key}” is reserved`;
  }
  const storedKeys = listStoredKeys({ ...field, key });
  const conflictingField = scope.fields.find(
    other =>
      other !== field &&
      (other.key.startsWith(key) || key.startsWith(other.key)) &&
      listStoredKeys(other).some(otherKey => storedKeys.includes(otherKey)),
  );
  return conflictingField
    ? `The key “${key}” is also used by “${getFieldLabel(conflictingField)}”`
    : null;
};

const toCamelCase = label =>
  (foldText(label).match(/[a-z0-9]+/g) ?? [])
    .slice(0, MAX_KEY_WORD_COUNT)
    .map((word, index) =>
      index === 0 ? word : word[0].toUpperCase() + word.slice(1),
    )
    .join('');

/**
 * Returns a key made from the label of entry's field. It avoids the keys of deleted fields that are
 * still referred to, so that the field never becomes their replacement unasked.
 */
export const deriveKey = (template, entry) => {
  const takenKeys = new Set([
    ...listFieldEntries(template)
      .filter(({ field }) => field !== entry.field)
      .map(({ field }) => field.key),
    ...listTemplateReferences(template)
      .filter(({ fields }) => !fields)
      .flatMap(({ reference }) => reference.split('.')),
  ]);
  const words = toCamelCase(entry.field.label);
  const stem = KEY_PATTERN.test(words) ? words : `field${words}`;
  let key = stem;
  for (
    let suffix = 2;
    takenKeys.has(key) || validateKey(entry, key);
    suffix += 1
  ) {
    key = stem + suffix;
  }
  return key;
};

const renameInProperties = (
  { summaryField, pageHeaderFields, ...properties },
  rename,
) => ({
  ...properties,
  ...(summaryField && { summaryField: rename(summaryField) }),
  ...(pageHeaderFields && { pageHeaderFields: pageHeaderFields.map(rename) }),
});

/** Returns template with the key of entry's field changed wherever it is used. key must be valid. */
export const renameKey = (
  template,
  { field: renamedField, scope: renamedScope },
  key,
) => {
  const rename = otherKey => (otherKey === renamedField.key ? key : otherKey);
  const renameReference = ({ reference, scope }) => {
    const fields = resolveFields(scope, reference) ?? [];
    return reference
      .split('.')
      .map((part, index) => (fields[index] === renamedField ? key : part))
      .join('.');
  };
  const renameInField = (field, scope) => ({
    ...mapReferences(field, scope, renameReference),
    ...(field === renamedField && { key }),
    ...(field.default?.field &&
      scope.owner === renamedScope.owner && {
        default: { ...field.default, field: rename(field.default.field) },
      }),
  });
  return {
    ...mapFields(template, renameInField),
    sections: template.sections.map(section =>
      mapReferences(section, getRootScope(template), renameReference),
    ),
    properties: renamedScope.owner
      ? template.properties
      : renameInProperties(template.properties, rename),
  };
};
