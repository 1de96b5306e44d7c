export const PlantListRow = () => null;
