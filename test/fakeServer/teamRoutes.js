export const createTeamRoutes = () => ({});
