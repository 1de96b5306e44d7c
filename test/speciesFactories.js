import { toSpeciesId } from '../src/Domain/Species/names';
import { getBundledPlantList } from '../src/Domain/Species/plantLists';
import { createIdentification } from '../src/Domain/Species/ratings';
import { createId } from '../src/Utils/ids';

/** A plant list species. */
export const buildSpecies = (scientificName, overrides) => ({
  id: toSpeciesId(scientificName),
  scientificName,
  commonName: '',
  indicatorByRegion: { 3: 'FACW' },
  ...overrides,
});

/** A species field's entry, as the picker would store it in an Arid West project. */
export const buildSpeciesEntry = ({
  scientificName = 'Juncus balticus',
  ...overrides
} = {}) => ({
  id: createId(),
  ...createIdentification(buildSpecies(scientificName), {
    region: 3,
    edition: '2022',
  }),
  stratum: 'herb',
  coverPct: 40,
  ...overrides,
});

/** An entry for a species of the bundled list, with its rating in region. */
export const buildListedEntry = ({ scientificName, region, ...overrides }) => {
  const { edition, species } = getBundledPlantList();
  const listedSpecies = species.find(
    item => item.scientificName === scientificName,
  );
  if (!listedSpecies) {
    throw new Error(`"${scientificName}" is not in the bundled plant list`);
  }
  return buildSpeciesEntry({
    ...createIdentification(listedSpecies, { region, edition }),
    ...overrides,
  });
};

/** Returns { region, entries } for a plot written as "A FACW 40, B UPL 5 tree". */
export const buildPlot = (plot, region) => ({
  region,
  entries: plot.split(', ').map(text => {
    const [scientificName, indicatorStatus, cover, stratum = 'herb'] =
      text.split(' ');
    return buildSpeciesEntry({
      scientificName,
      indicatorStatus,
      region,
      stratum,
      coverPct: Number(cover),
    });
  }),
});
