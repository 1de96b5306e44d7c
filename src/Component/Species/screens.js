export const SPECIES_SCREENS = {};
