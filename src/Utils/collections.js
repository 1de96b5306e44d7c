export const splitIntoChunks = (items, chunkSize) => {
  const chunks = [];
  for (let start = 0; start < items.length; start += chunkSize) {
    chunks.push(items.slice(start, start + chunkSize));
  }
  return chunks;
};

/** Returns a Map from each key to its items, both in their original order. */
export const groupBy = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
};

export const indexById = records =>
  Object.fromEntries(records.map(record => [record.id, record]));

export const sumBy = (items, getNumber) =>
  items.reduce((sum, item) => sum + getNumber(item), 0);

/** Returns items with item added if isIncluded, or else removed. */
export const setIncluded = (items, item, isIncluded) => {
  const otherItems = items.filter(other => other !== item);
  return isIncluded ? [...otherItems, item] : otherItems;
};

export const moveItem = (items, fromIndex, toIndex) => {
  const moved = items.filter((item, index) => index !== fromIndex);
  moved.splice(toIndex, 0, items[fromIndex]);
  return moved;
};
