export const createReportRoutes = () => ({});
