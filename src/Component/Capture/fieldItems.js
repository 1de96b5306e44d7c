export const CAPTURE_FIELD_ITEMS = {};
