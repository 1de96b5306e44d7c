import { splitWords, toSearchText } from './names';

const HYBRID_SIGN = 'x';
// Crews write Juncus balticus as JUBA or JUNBAL.
const CODE_PART_LENGTHS = [2, 3];

const addPosting = (postings, key, speciesIndex) => {
  const indexes = postings.get(key);
  if (indexes) {
    indexes.push(speciesIndex);
  } else {
    postings.set(key, [speciesIndex]);
  }
};

/** Returns the index that searchSpecies reads. A posting is an index into species. */
const buildSearchIndex = species => {
  // One normalize call for all names, because Hermes on Android makes each one through JNI.
  const lines = toSearchText(
    species
      .map(item => `${item.scientificName}\n${item.commonName}`)
      .join('\n'),
  ).split('\n');
  const postingsByTerm = new Map();
  const postingsByCode = new Map();
  const postingsByName = new Map();
  const genera = [];

  species.forEach((item, index) => {
    const scientificWords = splitWords(lines[2 * index]);
    const commonWords = splitWords(lines[2 * index + 1]);
    const [genus = '', epithet = ''] = scientificWords.filter(
      word => word !== HYBRID_SIGN,
    );
    genera.push(genus);
    addPosting(postingsByName, scientificWords.join(' '), index);
    CODE_PART_LENGTHS.forEach(length =>
      addPosting(
        postingsByCode,
        genus.slice(0, length) + epithet.slice(0, length),
        index,
      ),
    );
    scientificWords.forEach(word => addPosting(postingsByTerm, word, index));
    // The list writes Cat-Tail and Salt Grass. Joining each word to the next also finds "cattail".
    commonWords.forEach((word, wordIndex) =>
      addPosting(
        postingsByTerm,
        word + (commonWords[wordIndex + 1] ?? ''),
        index,
      ),
    );
  });

  return {
    genera,
    terms: [...postingsByTerm.keys()].sort(),
    postingsByTerm,
    postingsByCode,
    postingsByName,
  };
};

const indexesBySpecies = new WeakMap();

export const getSearchIndex = species => {
  if (!indexesBySpecies.has(species)) {
    indexesBySpecies.set(species, buildSearchIndex(species));
  }
  return indexesBySpecies.get(species);
};

/** Returns the index of the first of sortedTerms that is not less than text. */
const findLowerBound = (sortedTerms, text) => {
  let low = 0;
  let high = sortedTerms.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (sortedTerms[middle] < text) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

/** Calls onMatch(speciesIndex), once or more, for each species with a term that starts with prefix. */
export const visitPrefixMatches = (
  { terms, postingsByTerm },
  prefix,
  onMatch,
) => {
  let termIndex = findLowerBound(terms, prefix);
  while (terms[termIndex]?.startsWith(prefix)) {
    postingsByTerm.get(terms[termIndex]).forEach(onMatch);
    termIndex += 1;
  }
};
