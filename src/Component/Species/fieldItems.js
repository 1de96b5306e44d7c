import { SpeciesItem } from './Item/SpeciesItem';
import { WorksheetsItem } from './Item/WorksheetsItem';

export const SPECIES_FIELD_ITEMS = {
  species: { getItem: () => SpeciesItem, hasOwnCard: true },
  vegetationWorksheets: { getItem: () => WorksheetsItem, hasOwnCard: true },
};
