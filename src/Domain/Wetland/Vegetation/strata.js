const FIVE_STRATA_REGIONS = ['AGCP', 'EMP'];
// These supplements set no height limit between the herb and sapling/shrub strata.
const WESTERN_REGIONS = ['AW', 'GP', 'WMVC'];

// storedValues are the entry strata that a stratum pools. A new entry takes the first.
const TREE = {
  key: 'tree',
  label: 'Tree',
  storedValues: ['tree'],
  definition: 'Woody plants 3 in or more in diameter at breast height (DBH)',
};
const SAPLING_SHRUB = {
  key: 'saplingShrub',
  label: 'Sapling/shrub',
  storedValues: ['shrub', 'sapling'],
  definition: 'Woody plants under 3 in DBH, of any height',
};
const HERB = {
  key: 'herb',
  label: 'Herb',
  storedValues: ['herb'],
  definition: 'Non-woody plants of any size',
};
const VINE = {
  key: 'vine',
  label: 'Woody vine',
  storedValues: ['vine'],
  definition: 'Woody vines of any height',
};

const WESTERN_STRATA = [TREE, SAPLING_SHRUB, HERB, VINE];

// Alaska has no vine stratum, so a vine entered under another region counts as a woody plant.
const ALASKA_STRATA = [
  TREE,
  { ...SAPLING_SHRUB, storedValues: ['shrub', 'sapling', 'vine'] },
  HERB,
];

const FOUR_STRATA = [
  TREE,
  {
    ...SAPLING_SHRUB,
    definition: 'Woody plants under 3 in DBH and at least 3.28 ft (1 m) tall',
  },
  {
    ...HERB,
    definition: 'Non-woody plants, and woody plants under 3.28 ft (1 m) tall',
  },
  { ...VINE, definition: 'Woody vines over 3.28 ft (1 m) tall' },
];

const FIVE_STRATA = [
  { ...TREE, definition: `${TREE.definition} and at least 20 ft tall` },
  {
    key: 'sapling',
    label: 'Sapling',
    storedValues: ['sapling'],
    definition: 'Woody plants under 3 in DBH and at least 20 ft tall',
  },
  {
    key: 'shrub',
    label: 'Shrub',
    storedValues: ['shrub'],
    definition: 'Woody plants 3 to 20 ft tall',
  },
  {
    ...HERB,
    definition:
      'Non-woody plants, and woody plants under 3 ft tall other than vines',
  },
  VINE,
];

/** Returns the region's strata in data sheet order. Only AGCP and EMP honor hasFiveStrata. */
export const listRegionStrata = (regionCode, hasFiveStrata) => {
  if (regionCode === 'AK') {
    return ALASKA_STRATA;
  }
  if (WESTERN_REGIONS.includes(regionCode)) {
    return WESTERN_STRATA;
  }
  return hasFiveStrata && FIVE_STRATA_REGIONS.includes(regionCode)
    ? FIVE_STRATA
    : FOUR_STRATA;
};

/** Returns strata, each with its entries. Entries that fit none form a last stratum, "Other". */
export const groupByStratum = (strata, entries) => {
  const isIn = (stratum, entry) =>
    stratum.storedValues.includes(entry.stratum ?? null);
  const groups = strata.map(stratum => ({
    ...stratum,
    entries: entries.filter(entry => isIn(stratum, entry)),
  }));
  const otherEntries = entries.filter(
    entry => !strata.some(stratum => isIn(stratum, entry)),
  );
  return otherEntries.length > 0
    ? [
        ...groups,
        {
          key: 'other',
          label: 'Other',
          storedValues: [
            ...new Set(otherEntries.map(entry => entry.stratum ?? null)),
          ].sort(),
          entries: otherEntries,
        },
      ]
    : groups;
};
