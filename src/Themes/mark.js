/** The map symbol for marsh, as stroked SVG path data in a 72 by 72 box. */
export const MARK = {
  size: 72,
  strokeWidth: 4.5,
  path: 'M36 56V6M30 56C30 40 27 26 19 16M42 56C42 40 45 26 53 16M23 56C21 46 15 39 6 34M49 56C51 46 57 39 66 34M10 65H31M41 65H62',
};
