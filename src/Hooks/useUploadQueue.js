export const useUploadQueue = () => {};
