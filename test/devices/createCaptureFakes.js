export const createCaptureFakes = () => ({});
