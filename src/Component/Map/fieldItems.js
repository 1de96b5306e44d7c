import { GeometryItem } from './Item/GeometryItem';

export const MAP_FIELD_ITEMS = {
  geometry: { getItem: () => GeometryItem, hasOwnCard: true },
};
