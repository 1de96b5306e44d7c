import { GeometryItem } from './Item/GeometryItem';

export const MAP_FIELD_ITEMS = {
  geometry: { Item: GeometryItem, hasOwnCard: true },
};
