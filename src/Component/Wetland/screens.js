export const WETLAND_SCREENS = {};
