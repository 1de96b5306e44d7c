import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { toSvgPath } from '../../../Domain/Drawing/strokes';
import { lightColors } from '../../../Themes/colors';
import { RADIUS } from '../../../Themes/metrics';
import { createStyles } from '../../../Themes/theme';

const GRID_SPACING = 100;
// Ink on white paper in both themes, as the report prints it.
const INK = {
  fill: 'none',
  stroke: lightColors.text,
  strokeWidth: 6,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

const listGridOffsets = length =>
  Array.from(
    { length: Math.ceil(length / GRID_SPACING) - 1 },
    (_, index) => (index + 1) * GRID_SPACING,
  );

const GUIDE_PATHS = {
  grid: ({ width, height }) =>
    [
      ...listGridOffsets(width).map(x => `M${x},0V${height}`),
      ...listGridOffsets(height).map(y => `M0,${y}H${width}`),
    ].join(''),
  baseline: ({ width, height }) =>
    `M${width * 0.06},${height * 0.75}H${width * 0.94}`,
};

/** guide is 'grid' or 'baseline', and is not part of the drawing. */
export const DrawingView = ({
  drawing,
  activeStroke = [],
  guide,
  label,
  style,
}) => {
  const styles = useStyles();
  const { width, height, strokes } = drawing;
  const path = useMemo(() => toSvgPath(strokes), [strokes]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, style]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {guide && (
          <Path
            d={GUIDE_PATHS[guide](drawing)}
            stroke={lightColors.divider}
            strokeWidth={3}
          />
        )}
        <Path {...INK} d={path} />
        {activeStroke.length > 0 && (
          <Path {...INK} d={toSvgPath([activeStroke])} />
        )}
      </Svg>
    </View>
  );
};

const useStyles = createStyles(colors => ({
  paper: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.white,
  },
}));
