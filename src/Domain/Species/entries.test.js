import {
  buildSpecies,
  buildSpeciesEntry,
} from '../../../test/speciesFactories';
import { findRepeatedEntry, inheritIdentification, putEntry } from './entries';
import { buildRatingChange, createIdentification } from './ratings';
import { listFieldStrata } from './speciesFields';

const OVERRIDE = {
  indicatorStatus: 'OBL',
  isUserRated: true,
  listedStatus: 'FACW',
  statusRemark: 'Subregion rating',
};

const buildIdentification = name =>
  createIdentification(buildSpecies(name), { region: 3, edition: '2022' });

test('a species added to a second stratum takes the override of the first', () => {
  const entries = [buildSpeciesEntry(OVERRIDE)];

  const identification = inheritIdentification(
    entries,
    buildIdentification('Juncus balticus'),
  );

  expect(identification).toMatchObject(OVERRIDE);
});

test('changing the species keeps the cover and drops the old override', () => {
  const entry = buildSpeciesEntry({ ...OVERRIDE, coverPct: 12 });

  const entries = putEntry([entry], buildIdentification('Carex pellita'), {
    id: entry.id,
  });

  expect(entries).toMatchObject([
    {
      scientificName: 'Carex pellita',
      coverPct: 12,
      indicatorStatus: 'FACW',
      statusRemark: null,
    },
  ]);
});

test.each([
  [{}, ['shrub', 'sapling'], true],
  [{}, ['herb'], false],
  [{ columns: [{ key: 'count' }] }, ['sapling'], false],
])(
  'field %j and stratum %j repeat a sapling entry: %p',
  (field, storedValues, expected) => {
    const entries = [buildSpeciesEntry({ stratum: 'sapling' })];

    const entry = findRepeatedEntry(
      field,
      entries,
      { storedValues },
      'juncus-balticus',
    );

    expect(Boolean(entry)).toBe(expected);
  },
);

test('an override records the listed rating and the remark', () => {
  const change = buildRatingChange(buildSpeciesEntry(), {
    status: 'OBL',
    remark: ' Subregion rating ',
    region: 3,
  });

  expect(change).toMatchObject(OVERRIDE);
});

test('choosing the listed rating ends an override', () => {
  const change = buildRatingChange(buildSpeciesEntry(OVERRIDE), {
    status: 'FACW',
    remark: 'Subregion rating',
    region: 3,
  });

  expect(change).toMatchObject({
    indicatorStatus: 'FACW',
    isUserRated: false,
    statusRemark: null,
  });
});

test.each([
  [{}, ['Tree stratum', 'Sapling/shrub stratum', 'Herb stratum']],
  [{ strata: ['Short', { value: 'tall', label: 'Tall' }] }, ['Short', 'Tall']],
  [{ strata: [] }, ['Plants']],
  [{ hasCover: false }, ['Plants']],
  [{ maxRows: 1 }, ['Plants']],
  [{ isFreeText: true }, ['Plants']],
])('a field with %j has the cards %j in Alaska', (keys, expected) => {
  const strata = listFieldStrata({ label: 'Plants', ...keys }, { region: 2 });

  expect(strata.map(stratum => stratum.title)).toEqual(expected);
});
