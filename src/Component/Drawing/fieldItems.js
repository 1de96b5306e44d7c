export const DRAWING_FIELD_ITEMS = {};
