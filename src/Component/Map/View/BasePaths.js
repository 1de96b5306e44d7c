import { useMapColors } from '../../../Themes/mapColors';
import { TilePaths } from './TilePaths';

// The Census and Natural Earth draw the national border a few kilometers apart.
const BORDER_GAP_WORLD_POINTS = 0.06;

/** The land, water and borders of a scene, or its grid at site scale. */
export const BasePaths = ({ scene }) => {
  const colors = useMapColors();
  const paints = [
    { path: 'foreignLand', fill: colors.foreignLand },
    {
      path: 'nationalBorders',
      stroke: colors.foreignLand,
      width: BORDER_GAP_WORLD_POINTS * 2 ** scene.viewport.zoom,
    },
    { path: 'land', fill: colors.land },
    { path: 'counties', stroke: colors.countyLine, width: 1 },
    { path: 'rivers', stroke: colors.river, width: 1.5 },
    { path: 'lakes', fill: colors.water },
    { path: 'states', stroke: colors.stateLine, width: 1.25 },
    { path: 'grid', stroke: colors.grid, width: 1 },
  ];
  return <TilePaths drawing={scene.baseDrawing} paints={paints} />;
};
