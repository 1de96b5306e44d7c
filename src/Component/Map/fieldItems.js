export const MAP_FIELD_ITEMS = {};
