export const createCaptureAdapters = () => ({});
