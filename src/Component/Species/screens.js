import { PlantListScreen } from './PlantListScreen';
import { SpeciesEntryScreen } from './SpeciesEntryScreen';
import { SpeciesPickerScreen } from './SpeciesPickerScreen';

export const SPECIES_SCREENS = {
  SpeciesPicker: () => SpeciesPickerScreen,
  SpeciesEntry: () => SpeciesEntryScreen,
  PlantList: () => PlantListScreen,
};
