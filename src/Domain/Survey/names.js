const getInitials = name =>
  (name.match(/\S+/g) ?? [])
    .map(word => [...word][0])
    .slice(0, 3)
    .join('')
    .toUpperCase();

/** Returns, for example, "SP-JM-". The author's initials keep two offline crews from colliding. */
export const getNamePrefix = (template, author) =>
  `${
    template.properties.namePrefix || getInitials(template.name)
  }-${getInitials(author.displayName)}-`;

/** Returns prefix with the counter after the highest one among existingNames, which have prefix. */
export const buildSurveyName = (prefix, existingNames) => {
  const highestCounter = existingNames.reduce(
    (highest, name) =>
      Math.max(highest, parseInt(name.slice(prefix.length), 10) || 0),
    0,
  );
  return prefix + String(highestCounter + 1).padStart(2, '0');
};
