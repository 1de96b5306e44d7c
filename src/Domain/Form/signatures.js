import { findFieldAt } from './paths';

export const hasSignature = field =>
  field.isSignature || field.columns?.some(hasSignature);

/** changedPath is relative to values, and empty if the change is outside them. */
const clearScope = (fields, values, [changedKey, changedRowId, ...rowPath]) => {
  const clearRow = ({ key, columns }, row) => {
    if (key !== changedKey) {
      return clearScope(columns, row, []);
    }
    return row.id === changedRowId ? clearScope(columns, row, rowPath) : row;
  };
  const changes = fields
    .filter(field => values[field.key] && hasSignature(field))
    .map(field => [
      field.key,
      field.isSignature
        ? null
        : values[field.key].map(row => clearRow(field, row)),
    ]);
  return changes.length > 0
    ? { ...values, ...Object.fromEntries(changes) }
    : values;
};

/**
 * Returns values without the signatures that cover the value at changedPath. A signature covers
 * every value except other signatures and, if it is in a row, the other rows of that table.
 */
export const clearSignatures = (fields, values, changedPath) =>
  findFieldAt(fields, changedPath)?.isSignature
    ? values
    : clearScope(fields, values, changedPath);
