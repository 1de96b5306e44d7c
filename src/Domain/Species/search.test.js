import {
  buildSpecies,
  buildSpeciesEntry,
} from '../../../test/speciesFactories';
import { createCatalog } from './catalog';
import { toSpeciesId } from './names';
import { getBundledPlantList } from './plantLists';
import { getRegionStatus } from './ratings';
import { searchSpecies } from './search';

const ARID_WEST = 3;
const SPECIES = [
  buildSpecies('Juncus acutus', { indicatorByRegion: { 1: 'FACW' } }),
  buildSpecies('Juncus acutusoides'),
  buildSpecies('Juncus balticus', { commonName: 'Baltic Rush' }),
  buildSpecies('Juncus torreyi', { commonName: "Torrey's Rush" }),
  buildSpecies('Metrosideros polymorpha', { commonName: "Ohi'a" }),
  buildSpecies('Scirpus atrovirens', { commonName: 'Dark-Green Bulrush' }),
  buildSpecies('Typha X glauca', { commonName: 'Hybrid Cat-Tail' }),
];

const searchNames = (query, options) =>
  searchSpecies(SPECIES, query, { region: ARID_WEST, ...options }).map(
    species => species.scientificName,
  );

test.each([
  ['word prefixes', 'jun bal', 'Juncus balticus'],
  ['words in any order', 'rush baltic', 'Juncus balticus'],
  ['a four-letter code', 'JUBA', 'Juncus balticus'],
  ['a six-letter code', 'junbal', 'Juncus balticus'],
  ['a code with a USDA suffix', 'SCAT2', 'Scirpus atrovirens'],
  ['the code of a hybrid', 'TYGL', 'Typha X glauca'],
  [
    'any case, accents and spacing',
    '  JÚNCUS\u00a0 Bálticus ',
    'Juncus balticus',
  ],
  ['a Hawaiian spelling', 'ʻōhiʻa', 'Metrosideros polymorpha'],
  ['a curly apostrophe', 'torrey’s rush', 'Juncus torreyi'],
  ['a multiplication sign', 'Typha ×glauca', 'Typha X glauca'],
  ['a hyphenated name as one word', 'cattail', 'Typha X glauca'],
  ['a variety', 'Juncus balticus var. montanus', 'Juncus balticus'],
  ['a name with its author', 'Juncus balticus Willd.', 'Juncus balticus'],
  ['a wrong letter', 'juncus balticas', 'Juncus balticus'],
  ['a wrong first letter', 'huncus balt', 'Juncus balticus'],
  ['a missing letter', 'sirpus', 'Scirpus atrovirens'],
  ['an extra letter', 'bullrush', 'Scirpus atrovirens'],
  ['swapped letters', 'tpyha', 'Typha X glauca'],
  ['a stray space', 'bul rush green', 'Scirpus atrovirens'],
])('finds a species by %s', (title, query, expected) => {
  expect(searchNames(query)).toEqual([expected]);
});

test.each(['juncas balticas', '?!', '蒲', '.*'])(
  'finds nothing for %p',
  query => {
    expect(searchNames(query)).toEqual([]);
  },
);

test('lists every species for a blank query', () => {
  expect(searchNames(' ')).toHaveLength(7);
});

test('ranks species without a rating in the region last', () => {
  expect(searchNames('juncus').at(-1)).toBe('Juncus acutus');
});

test('ranks favorites and project species first', () => {
  const preferredIds = new Set(['juncus-torreyi']);

  expect(searchNames('juncus', { preferredIds })[0]).toBe('Juncus torreyi');
});

test('ranks a fully typed name above a rated favorite', () => {
  const preferredIds = new Set(['juncus-acutusoides']);

  expect(searchNames('juncus acutus', { preferredIds })[0]).toBe(
    'Juncus acutus',
  );
});

describe('a species typed earlier in the project', () => {
  const findTypedSpecies = region =>
    createCatalog({
      plantList: { species: SPECIES },
      region,
      usedEntries: [
        buildSpeciesEntry({
          scientificName: 'Carex barbarae',
          indicatorStatus: 'FAC',
        }),
      ],
      favoriteIds: [],
    }).search('carex')[0];

  test('is offered with its rating', () => {
    expect(getRegionStatus(findTypedSpecies(ARID_WEST), ARID_WEST)).toBe('FAC');
  });

  test('has no rating in another region, and is not assumed to be unlisted', () => {
    expect(getRegionStatus(findTypedSpecies(10), 10)).toBeNull();
  });
});

describe('the bundled list', () => {
  const { regions, species } = getBundledPlantList();

  test('covers all ten regions', () => {
    expect(regions).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test('has the ids that the app derives from its names', () => {
    expect(
      species.filter(item => item.id !== toSpeciesId(item.scientificName)),
    ).toEqual([]);
  });
});
