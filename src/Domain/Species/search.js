import { splitQuery } from './names';
import { getSearchIndex, visitPrefixMatches } from './searchIndex';
import { listSingleEdits } from './typos';

const MIN_TYPO_WORD_LENGTH = 3;
const MIN_TYPO_QUERY_LENGTH = 4;

// Each weight exceeds the sum of those below it, so a score orders by these criteria in turn.
const WEIGHTS = {
  wholeName: 64,
  withoutTypo: 32,
  favoriteOrUsed: 16,
  ratedInRegion: 8,
  code: 4,
  genus: 2,
  match: 1,
};

const NO_IDS = new Set();

/** Returns the indexes of the species that match one prefix from each of prefixGroups. */
const findMatches = (index, prefixGroups) => {
  const matchedGroupCounts = new Uint16Array(index.genera.length);
  const matches = [];
  prefixGroups.forEach((prefixes, groupIndex) => {
    const countMatch = speciesIndex => {
      if (matchedGroupCounts[speciesIndex] === groupIndex) {
        matchedGroupCounts[speciesIndex] += 1;
        if (groupIndex === prefixGroups.length - 1) {
          matches.push(speciesIndex);
        }
      }
    };
    prefixes.forEach(prefix => visitPrefixMatches(index, prefix, countMatch));
  });
  return matches;
};

/** Returns the matches with one typo in one of words. A stray space counts as a typo. */
const findTypoMatches = (index, words) => {
  const groups = words.map(word => [word]);
  return words.flatMap((word, wordIndex) => {
    const findReplacing = (wordCount, prefixes) =>
      findMatches(index, [
        ...groups.slice(0, wordIndex),
        prefixes,
        ...groups.slice(wordIndex + wordCount),
      ]);
    const nextWord = words[wordIndex + 1];
    return [
      word.length >= MIN_TYPO_WORD_LENGTH
        ? findReplacing(1, listSingleEdits(word))
        : [],
      nextWord ? findReplacing(2, [word + nextWord]) : [],
    ].flat();
  });
};

/** Returns the score that each species earns by its names alone. 0 is no match. */
const scoreNames = (species, words, region) => {
  const scores = new Uint8Array(species.length);
  const index = getSearchIndex(species);
  const text = words.join(' ');
  const setScores = (matches, score) =>
    matches.forEach(speciesIndex => {
      const isGenus = index.genera[speciesIndex].startsWith(words[0]);
      scores[speciesIndex] = score + (isGenus ? WEIGHTS.genus : 0);
    });

  const prefixMatches = findMatches(
    index,
    words.map(word => [word]),
  );
  const codeMatches = index.postingsByCode.get(text) ?? [];
  const isRelevant = speciesIndex =>
    !region || species[speciesIndex].indicatorByRegion[region];
  if (
    text.length >= MIN_TYPO_QUERY_LENGTH &&
    !prefixMatches.some(isRelevant) &&
    !codeMatches.some(isRelevant)
  ) {
    setScores(findTypoMatches(index, words), WEIGHTS.match);
  }
  // A name copied from a flora ends with its author, as in "Juncus balticus Willd."
  const binomial = words.slice(0, 2).join(' ');
  setScores(index.postingsByName.get(binomial) ?? [], WEIGHTS.withoutTypo);
  setScores(prefixMatches, WEIGHTS.withoutTypo);
  setScores(codeMatches, WEIGHTS.withoutTypo + WEIGHTS.code);
  setScores(index.postingsByName.get(text) ?? [], WEIGHTS.wholeName);
  return scores;
};

/**
 * Returns the species that match query, best first, and all of them for a blank query. Equal
 * matches keep their order. preferredIds is the Set of favorites and species used in the project.
 */
export const searchSpecies = (
  species,
  query,
  { region, preferredIds = NO_IDS } = {},
) => {
  const scores =
    query.trim() === ''
      ? new Uint8Array(species.length).fill(WEIGHTS.match)
      : scoreNames(species, splitQuery(query), region);
  // A bucket sort, because one letter matches thousands of species and Hermes sorts slowly.
  const buckets = [];
  for (let index = 0; index < species.length; index++) {
    if (scores[index] > 0) {
      const item = species[index];
      const score =
        scores[index] +
        (preferredIds.has(item.id) ? WEIGHTS.favoriteOrUsed : 0) +
        (item.indicatorByRegion[region] ? WEIGHTS.ratedInRegion : 0);
      buckets[score] ??= [];
      buckets[score].push(item);
    }
  }
  return [].concat(...buckets.filter(Boolean).reverse());
};
