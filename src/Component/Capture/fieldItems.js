import { PhotoItem } from './Item/PhotoItem';
import { PointItem } from './Item/PointItem';

export const CAPTURE_FIELD_ITEMS = {
  point: { getItem: () => PointItem },
  photo: { getItem: () => PhotoItem, hasOwnCard: true },
};
