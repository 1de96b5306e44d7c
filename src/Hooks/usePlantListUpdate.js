export const usePlantListUpdate = () => {};
