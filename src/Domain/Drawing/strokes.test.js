import { addStroke, EMPTY_SKETCH, extendStroke } from './strokes';

test('keeps a point inside the drawing', () => {
  expect(extendStroke([], [-20, 1300.4], EMPTY_SKETCH)).toEqual([[0, 1200]]);
});

test('drops a point that has hardly moved', () => {
  expect(extendStroke([[10, 10]], [11, 11], EMPTY_SKETCH)).toEqual([[10, 10]]);
});

test('stores a tap as a line of zero length', () => {
  expect(addStroke([], [[5, 5]])).toEqual([
    [
      [5, 5],
      [5, 5],
    ],
  ]);
});
