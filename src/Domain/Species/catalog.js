import { matchesQuery } from '../../Utils/text';
import { toSpeciesId } from './names';
import { createTypedSpecies } from './ratings';
import { searchSpecies } from './search';

/**
 * Returns what the species picker offers: plantList, and before it the species of usedEntries that
 * plantList lacks, each with the rating of its last entry.
 */
export const createCatalog = ({
  plantList,
  region,
  usedEntries,
  favoriteIds,
}) => {
  const unlistedEntriesById = new Map(
    usedEntries.map(entry => [entry.speciesId, entry]),
  );
  const usedIds = new Set(unlistedEntriesById.keys());
  plantList.species.forEach(({ id }) => unlistedEntriesById.delete(id));
  const typedSpecies = [...unlistedEntriesById.values()].map(entry =>
    createTypedSpecies(
      entry.scientificName,
      entry.region,
      entry.indicatorStatus,
    ),
  );
  const allSpecies = typedSpecies.concat(plantList.species);
  const preferredIds = new Set([...usedIds, ...favoriteIds]);

  return {
    plantList,
    usedIds,
    search: query =>
      typedSpecies
        .filter(species => matchesQuery(species.scientificName, query))
        .concat(
          searchSpecies(plantList.species, query, { region, preferredIds }),
        ),
    findByName: name => {
      const speciesId = toSpeciesId(name);
      return allSpecies.find(species => species.id === speciesId);
    },
  };
};
