import { PhotoItem } from './Item/PhotoItem';
import { PointItem } from './Item/PointItem';

export const CAPTURE_FIELD_ITEMS = {
  point: { Item: PointItem },
  photo: { Item: PhotoItem, hasOwnCard: true },
};
