import { hasRows } from '../Form/fieldTypes';

// What a row has besides its columns.
const ROW_KEYS = ['id'];
const SPECIES_ROW_KEYS = [
  ...ROW_KEYS,
  'speciesId',
  'scientificName',
  'commonName',
  'stratum',
  'coverPct',
  'indicatorStatus',
  'region',
  'edition',
];

export const listRowKeys = field =>
  field.type === 'species' ? SPECIES_ROW_KEYS : ROW_KEYS;

// A scope is the fields that a reference can name: { fields, owner, parent }. In a row, owner is
// the field that has the rows and parent is that field's scope.
export const getRootScope = template => ({ fields: template.fields });

export const getRowScope = (owner, parent) => ({
  fields: owner.columns ?? [],
  owner,
  parent,
});

/** Returns the fields that enclose scope, outermost first. */
export const listOwners = scope =>
  scope.owner ? [...listOwners(scope.parent), scope.owner] : [];

const listScopeEntries = scope =>
  scope.fields.flatMap(field => [
    { field, scope },
    ...listScopeEntries(getRowScope(field, scope)),
  ]);

/** Returns [{ field, scope }] for every field and column of template, in form order. */
export const listFieldEntries = template =>
  listScopeEntries(getRootScope(template));

/** Returns { field, scope } for the nearest field named key, or undefined. */
export const findFieldEntry = (scope, key) => {
  const field = scope.fields.find(candidate => candidate.key === key);
  return field
    ? { field, scope }
    : scope.parent && findFieldEntry(scope.parent, key);
};

/**
 * Returns the field that each leading part of reference names: [table, column] for
 * "table.column.output". Returns [] for a reference such as "$project.state", and null if a field
 * is missing.
 */
export const resolveFields = (scope, reference) => {
  if (reference.startsWith('$')) {
    return [];
  }
  const [key, ...propertyNames] = reference.split('.');
  const fields = [findFieldEntry(scope, key)?.field];
  for (const name of propertyNames) {
    const owner = fields.at(-1);
    if (!owner || !hasRows(owner) || listRowKeys(owner).includes(name)) {
      break;
    }
    fields.push(owner.columns?.find(column => column.key === name));
  }
  return fields.includes(undefined) ? null : fields;
};

const mapScopeFields = (scope, transform) =>
  scope.fields.map(field => ({
    ...transform(field, scope),
    ...(field.columns && {
      columns: mapScopeFields(getRowScope(field, scope), transform),
    }),
  }));

/** Returns template with each field and column replaced by transform(field, scope). */
export const mapFields = (template, transform) => ({
  ...template,
  fields: mapScopeFields(getRootScope(template), transform),
});

/** Returns whether a field in scope may have columns. Rows nest two levels deep. */
export const allowsColumns = scope => listOwners(scope).length < 2;
