export const createMediaRoutes = () => ({});
