/** Joins the JSON of two non-empty objects, unparsed. Where both have a key, the second wins. */
export const joinJsonObjects = (firstJson, secondJson) =>
  `${firstJson.slice(0, -1)},${secondJson.slice(1)}`;
