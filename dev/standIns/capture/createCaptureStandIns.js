export const createCaptureStandIns = () => ({});
