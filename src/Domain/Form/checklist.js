/** Returns a checklist's items, without the sub-items of an unchecked parent. */
export const listShownItems = (field, rows) =>
  field.items.filter(
    item => !item.parent || rows.some(row => row.id === item.parent),
  );

/** Returns a checklist's rows with item checked, or with item and its sub-items unchecked. */
export const setItemChecked = (field, rows, item, isChecked) => {
  if (isChecked) {
    return [...rows, { id: item.value }];
  }
  const removedIds = [
    item,
    ...field.items.filter(other => other.parent === item.value),
  ].map(removed => removed.value);
  return rows.filter(row => !removedIds.includes(row.id));
};
