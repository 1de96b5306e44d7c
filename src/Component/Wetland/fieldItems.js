export const WETLAND_FIELD_ITEMS = {};
