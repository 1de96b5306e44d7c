import { toSpeciesId } from './names';

// A species is { id, scientificName, commonName, indicatorByRegion }, as in a plant list.
// An identification is the part of a survey's entry that names and rates the species.

/** Returns a species that the plant list lacks, with the user's status for region, if any. */
export const createTypedSpecies = (scientificName, region, status) => ({
  id: toSpeciesId(scientificName),
  scientificName,
  commonName: '',
  indicatorByRegion: region && status ? { [region]: status } : {},
  isTyped: true,
});

/** Returns null without a region. Only a species of the plant list can be NL by default. */
export const getRegionStatus = (species, region) => {
  const defaultStatus = region && !species.isTyped ? 'NL' : null;
  return species.indicatorByRegion[region] ?? defaultStatus;
};

export const createIdentification = (species, { region, edition }) => {
  const indicatorStatus = getRegionStatus(species, region);
  return {
    speciesId: species.id,
    scientificName: species.scientificName,
    commonName: species.commonName,
    indicatorStatus,
    region: indicatorStatus && region,
    edition: species.isTyped ? null : edition,
    isUserRated: Boolean(species.isTyped && indicatorStatus),
  };
};

/**
 * Returns entry with the rating that listedSpecies has in source, which is { region, edition }.
 * An override stays. Without listedSpecies, only a list's rating for another region is dropped.
 */
export const refreshRating = (entry, listedSpecies, source) => {
  const current = listedSpecies && createIdentification(listedSpecies, source);
  if (!current && entry.region === source.region) {
    return entry;
  }
  if (entry.statusRemark) {
    return { ...entry, listedStatus: current?.indicatorStatus ?? null };
  }
  if (current) {
    return { ...entry, ...current };
  }
  return entry.isUserRated
    ? entry
    : { ...entry, indicatorStatus: null, region: null, edition: null };
};

/** Returns the plant list's rating of entry, overridden or not, or null if the list has none. */
export const getListedStatus = entry => {
  if (entry.statusRemark) {
    return entry.listedStatus;
  }
  return entry.isUserRated ? null : entry.indicatorStatus;
};

/** Returns the keys that give entry the user's status. Departing from the list takes a remark. */
export const buildRatingChange = (entry, { status, remark, region }) => {
  const listedStatus = getListedStatus(entry);
  const statusRemark = (status !== listedStatus && remark.trim()) || null;
  return {
    indicatorStatus: status,
    region,
    isUserRated: status !== listedStatus,
    listedStatus: statusRemark && listedStatus,
    statusRemark,
  };
};

/** A morphological adaptation counts only while the species is rated FACU. */
export const hasAdaptation = entry =>
  Boolean(entry.adaptationRemark) && entry.indicatorStatus === 'FACU';
