// A path addresses a value: field keys alternate with row ids, as in ['layers', rowId, 'texture'].

export const toPathKey = path => path.join('/');

/** Returns the path of the value stored beside path's, such as "landformOther". */
export const getSiblingPath = (path, suffix) => [
  ...path.slice(0, -1),
  path.at(-1) + suffix,
];

const getChild = (container, step) =>
  Array.isArray(container)
    ? container.find(row => row.id === step)
    : container?.[step];

export const getValueAt = (values, path) => path.reduce(getChild, values);

/** Returns a copy of container with value at path. A missing row is appended. */
export const setValueAt = (container, [key, rowId, ...rowPath], value) => {
  if (rowId === undefined) {
    return { ...container, [key]: value };
  }
  const storedRows = container[key] ?? [];
  const rows = getChild(storedRows, rowId)
    ? storedRows
    : [...storedRows, { id: rowId }];
  return {
    ...container,
    [key]: rows.map(row =>
      row.id === rowId ? setValueAt(row, rowPath, value) : row,
    ),
  };
};

/** Returns the definition of the field at path, or undefined for a key that is not a field. */
export const findFieldAt = (fields, [key, , ...rowPath]) => {
  const field = fields.find(candidate => candidate.key === key);
  return rowPath.length > 0
    ? findFieldAt(field?.columns ?? [], rowPath)
    : field;
};
