import { isEmptyValue, isFieldHidden } from './values';

/** Returns whether row, of a table that is carried forward, lacks a finding that each visit requires. */
export const isRowPending = (field, row) =>
  Boolean(field.isCarriedForward) &&
  field.columns.some(
    column =>
      column.required &&
      !column.isCarriedForward &&
      !isFieldHidden(column, row) &&
      isEmptyValue(row[column.key]),
  );
