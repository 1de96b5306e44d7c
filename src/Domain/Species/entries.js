import { hasColumns } from './speciesFields';

const NO_FINDINGS = {
  listedStatus: null,
  statusRemark: null,
  adaptationRemark: null,
};

// Within one field these keys are equal in all entries of a species, whatever their strata.
const SPECIES_KEYS = [
  'speciesId',
  'scientificName',
  'commonName',
  'indicatorStatus',
  'region',
  'edition',
  'isUserRated',
  ...Object.keys(NO_FINDINGS),
];

/** Returns identification as entries already record that species, overrides included. */
export const inheritIdentification = (entries, identification) => {
  const entry = entries.find(
    ({ speciesId, indicatorStatus }) =>
      speciesId === identification.speciesId && indicatorStatus,
  );
  return entry
    ? Object.fromEntries(SPECIES_KEYS.map(key => [key, entry[key] ?? null]))
    : identification;
};

export const updateSpecies = (entries, speciesId, changes) =>
  entries.map(entry =>
    entry.speciesId === speciesId ? { ...entry, ...changes } : entry,
  );

/** Returns the entry that adding speciesId to stratum updates. With columns, a species may repeat. */
export const findRepeatedEntry = (field, entries, stratum, speciesId) =>
  hasColumns(field)
    ? undefined
    : entries.find(
        entry =>
          entry.speciesId === speciesId &&
          stratum.storedValues.includes(entry.stratum ?? null),
      );

/** Returns entries with identification and changes in the entry changes.id, which may be new. */
export const putEntry = (entries, identification, changes) => {
  const allEntries = entries.some(entry => entry.id === changes.id)
    ? entries
    : [...entries, changes];
  return updateSpecies(
    allEntries.map(entry =>
      entry.id === changes.id
        ? { ...entry, ...NO_FINDINGS, ...identification, ...changes }
        : entry,
    ),
    identification.speciesId,
    identification,
  );
};
