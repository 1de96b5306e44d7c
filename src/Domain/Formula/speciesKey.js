import { foldText } from '../../Utils/text';

/** Identifies a species entry: by its id, or by its name if it was typed. */
export const getSpeciesKey = ({ speciesId, scientificName = '' }) =>
  speciesId ?? foldText(scientificName).trim().replace(/\s+/g, ' ');

/** The inputs of getSpeciesKey, which every row of a species field supplies. */
export const SPECIES_INPUTS = [
  { key: 'speciesId', isInternal: true, defaultBinding: '$row.speciesId' },
  {
    key: 'scientificName',
    isInternal: true,
    defaultBinding: '$row.scientificName',
  },
];
