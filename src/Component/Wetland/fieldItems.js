import { MunsellItem } from './Item/MunsellItem';

export const WETLAND_FIELD_ITEMS = { munsell: { Item: MunsellItem } };
