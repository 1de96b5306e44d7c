/** Returns text in lower case, without accents, for comparison. */
export const foldText = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Returns whether every word of query occurs in text, ignoring case and accents. */
export const matchesQuery = (text, query) => {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every(word => foldedText.includes(word));
};
