import Svg, { Rect } from 'react-native-svg';

/** A square drawn as a layer's areas are. */
export const LayerSwatch = ({ color, isOutlined }) => (
  <Svg aria-hidden width={24} height={24}>
    <Rect
      x={2}
      y={2}
      width={20}
      height={20}
      rx={5}
      fill={color}
      fillOpacity={isOutlined ? 0 : 0.3}
      stroke={color}
      strokeWidth={2.5}
      strokeDasharray={isOutlined ? [6, 3] : undefined}
    />
  </Svg>
);
