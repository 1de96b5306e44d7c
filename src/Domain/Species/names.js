import { foldText } from '../../Utils/text';

export const MAX_NAME_LENGTH = 200;

const foldName = name => foldText(name).replace(/×/g, ' x ');

/** Returns the id that every edition gives the name. The server's to_species_id has the same rule. */
export const toSpeciesId = name =>
  foldName(name)
    .match(/[a-z0-9]+/g)
    ?.join('-') ?? foldName(name);

/** Returns text as lower-case words between spaces, without apostrophes. Line breaks are kept. */
export const toSearchText = text =>
  foldName(text)
    .replace(/['‘’ʻ`]/g, '')
    .replace(/[^a-z\n]+/g, ' ');

export const splitWords = searchText => searchText.match(/[a-z]+/g) ?? [];

/** Returns the words of query. A variety or subspecies has its species' rating, so it is dropped. */
export const splitQuery = query =>
  splitWords(
    toSearchText(query).replace(/^(\s*\w+ \w+) (var|ssp|subsp)\b.*/, '$1'),
  );

/** Returns a typed name with single spaces and an initial capital. */
export const normalizeTypedName = text =>
  text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/^[a-z]/, letter => letter.toUpperCase());
