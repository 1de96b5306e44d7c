import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const RING_COUNT = 22;
const VERTEX_COUNT = 120;
const RING_SPACING = 36;
const SUMMIT = { x: 320, y: 120 };

const buildRingPath = ringIndex => {
  const vertices = Array.from({ length: VERTEX_COUNT }, (_, vertexIndex) => {
    const angle = (2 * Math.PI * vertexIndex) / VERTEX_COUNT;
    const distortion =
      0.1 * Math.sin(3 * angle + ringIndex / 5) +
      0.05 * Math.sin(5 * angle - ringIndex / 4);
    const radius = (ringIndex + 1) * RING_SPACING * (1 + distortion);
    return `${(SUMMIT.x + radius * Math.cos(angle)).toFixed(1)} ${(
      SUMMIT.y +
      radius * Math.sin(angle)
    ).toFixed(1)}`;
  });
  return `M${vertices.join('L')}Z`;
};

const CONTOUR_PATH = Array.from({ length: RING_COUNT }, (_, index) =>
  buildRingPath(index),
).join('');

/** Decorative topographic contour lines that fill the parent view. */
export const Contours = ({ color, opacity, viewBox = '0 0 390 844' }) => (
  <Svg
    aria-hidden
    width="100%"
    height="100%"
    viewBox={viewBox}
    preserveAspectRatio="xMidYMid slice"
    style={StyleSheet.absoluteFill}
  >
    <Path d={CONTOUR_PATH} fill="none" stroke={color} strokeOpacity={opacity} />
  </Svg>
);
