/** Returns text in lower case, without accents, for comparison. */
export const foldText = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Returns whether every word of query occurs in text, ignoring case and accents. */
export const matchesQuery = (text, query) => {
  if (query === '') {
    return true;
  }
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
};

/** Counts code points, so that no surrogate pair is split. */
export const truncateText = (text, maxLength) =>
  [...text].slice(0, maxLength).join('');

/** Returns text if it fits in maxLength code points, or else its start and an ellipsis. */
export const ellipsizeText = (text, maxLength) =>
  [...text].length > maxLength ? `${truncateText(text, maxLength - 1)}…` : text;
