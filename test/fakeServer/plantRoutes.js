export const createPlantRoutes = () => ({});
