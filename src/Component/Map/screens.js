import { BoundaryScreen } from './BoundaryScreen';
import { LayerListScreen } from './LayerListScreen';

export const MAP_SCREENS = {
  Boundary: () => BoundaryScreen,
  Layers: () => LayerListScreen,
};
