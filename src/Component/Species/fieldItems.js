export const SPECIES_FIELD_ITEMS = {};
