import { SpeciesItem } from './Item/SpeciesItem';
import { WorksheetsItem } from './Item/WorksheetsItem';

export const SPECIES_FIELD_ITEMS = {
  species: { Item: SpeciesItem, hasOwnCard: true },
  vegetationWorksheets: { Item: WorksheetsItem, hasOwnCard: true },
};
