import { groupBy } from '../../Utils/collections';
import { getRootScope, getRowScope } from '../Template/fieldScopes';
import { listReferences } from '../Template/references';
import { listStoredKeys } from './values';

/** Returns every name in the references of a section, or of a field and its columns. */
const listReadNames = (element, scope) => [
  ...listReferences(element, scope).flatMap(({ reference }) =>
    reference.split('.'),
  ),
  ...(element.columns ?? []).flatMap(column =>
    listReadNames(column, getRowScope(element, scope)),
  ),
];

/** Returns a Map from each name to [{ key }] for the top-level fields that read it. */
const buildReaderIndex = template => {
  const scope = getRootScope(template);
  const reads = template.fields.flatMap(field => {
    const section = template.sections?.find(({ key }) => key === field.section);
    return [
      ...listStoredKeys(field),
      ...listReadNames(field, scope),
      ...listReadNames(section ?? {}, scope),
    ].map(name => ({ name, key: field.key }));
  });
  return groupBy(reads, read => read.name);
};

const readerIndexes = new WeakMap();

/**
 * Returns the Set of the top-level keys whose visibility, result or issues can depend on
 * changedKeys. It may hold too many, such as a field named like another's column, but never too few.
 */
export const findAffectedKeys = (template, changedKeys) => {
  if (!readerIndexes.has(template)) {
    readerIndexes.set(template, buildReaderIndex(template));
  }
  const affectedKeys = new Set(changedKeys);
  // Iteration also visits the keys that are added during it.
  for (const name of affectedKeys) {
    readerIndexes
      .get(template)
      .get(name)
      ?.forEach(({ key }) => affectedKeys.add(key));
  }
  return affectedKeys;
};
