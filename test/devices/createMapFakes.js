export const createMapFakes = () => ({});
