import { clampNumber } from '../../Utils/numbers';

// A drawing is { width, height, strokes }, in units that are the same on every screen.
export const EMPTY_SKETCH = { width: 900, height: 1200, strokes: [] };
export const EMPTY_SIGNATURE = { width: 900, height: 450, strokes: [] };

// About 200 KB of the 1 MB that a survey's values may hold.
const MAX_POINT_COUNT = 20000;
const MIN_POINT_DISTANCE = 3;

const clampToInteger = (value, max) => Math.round(clampNumber(value, 0, max));

/** Returns stroke with [x, y] added inside the drawing's edges, unless it has hardly moved. */
export const extendStroke = (stroke, [x, y], { width, height }) => {
  const point = [clampToInteger(x, width), clampToInteger(y, height)];
  const [lastX, lastY] = stroke.at(-1) ?? [Infinity, Infinity];
  return Math.hypot(point[0] - lastX, point[1] - lastY) < MIN_POINT_DISTANCE
    ? stroke
    : [...stroke, point];
};

/** A tap's single point is repeated, because a line with round caps then draws a dot. */
export const addStroke = (strokes, stroke) => [
  ...strokes,
  stroke.length === 1 ? [stroke[0], stroke[0]] : stroke,
];

export const isDrawingFull = ({ strokes }) =>
  strokes.flat().length >= MAX_POINT_COUNT;

export const toSvgPath = strokes =>
  strokes.map(stroke => `M${stroke.join('L')}`).join('');
