import { ellipsizeText } from '../../Utils/text';

const LABEL_HEIGHT = 18;
const CHARACTER_WIDTH = 8;
const MAX_LABEL_LENGTH = 22;
const MAX_BASE_LABEL_COUNT = 120;
const BASE_LABEL_MARGIN = 12;
const SYMBOL_RADII = { marker: 10, cluster: 20 };
const MARKER_LABEL_OFFSET = { x: 16, y: 21 };
const MARKER_LABEL_SIDES = [
  { xSign: 1, ySign: 0, anchor: 'start' },
  { xSign: -1, ySign: 0, anchor: 'end' },
  { xSign: 0, ySign: 1, anchor: 'middle' },
  { xSign: 0, ySign: -1, anchor: 'middle' },
];

const createBox = (x, y, halfWidth, halfHeight) => ({
  left: x - halfWidth,
  right: x + halfWidth,
  top: y - halfHeight,
  bottom: y + halfHeight,
});

const createSymbolBox = ({ x, y, marker }) => {
  const radius = marker ? SYMBOL_RADII.marker : SYMBOL_RADII.cluster;
  return createBox(x, y, radius, radius);
};

const getHalfWidth = text => (text.length * CHARACTER_WIDTH) / 2;

/** Adds box to occupiedBoxes and returns true, unless it overlaps one of them. */
const reserveBox = (occupiedBoxes, box) => {
  const isFree = !occupiedBoxes.some(
    other =>
      box.top < other.bottom &&
      box.bottom > other.top &&
      box.left < other.right &&
      box.right > other.left,
  );
  if (isFree) {
    occupiedBoxes.push(box);
  }
  return isFree;
};

const containsBox = (outer, inner) =>
  inner.left >= outer.left &&
  inner.right <= outer.right &&
  inner.top >= outer.top &&
  inner.bottom <= outer.bottom;

/** Returns the label's { x, y, anchor, box } to the right, left, bottom and top of its marker. */
const listPlacements = ({ x, y }, halfWidth) =>
  MARKER_LABEL_SIDES.map(({ xSign, ySign, anchor }) => {
    const anchorX = x + xSign * MARKER_LABEL_OFFSET.x;
    const anchorY = y + ySign * MARKER_LABEL_OFFSET.y;
    const centerX = anchorX + xSign * halfWidth;
    const box = createBox(centerX, anchorY, halfWidth, LABEL_HEIGHT / 2);
    return { x: anchorX, y: anchorY, anchor, box };
  });

const layOutMarkerLabel = (occupiedBoxes, screenBox, symbol) => {
  const text = ellipsizeText(symbol.marker.name, MAX_LABEL_LENGTH);
  const isOnScreen = containsBox(screenBox, createSymbolBox(symbol));
  const placement = listPlacements(symbol, getHalfWidth(text))
    .filter(({ box }) => !isOnScreen || containsBox(screenBox, box))
    .find(({ box }) => reserveBox(occupiedBoxes, box));
  return placement && { key: symbol.key, text, kind: 'marker', ...placement };
};

/**
 * Returns the labels that fit without overlap, as { key, text, kind, x, y, anchor }. The names of
 * the markers among symbols come first, then baseLabels, which are centered, in their order.
 * A marker inside screenBox has its whole label inside it.
 */
export const layOutLabels = (symbols, baseLabels, screenBox) => {
  const occupiedBoxes = symbols.map(createSymbolBox);
  const markerLabels = symbols
    .filter(symbol => symbol.marker)
    .map(symbol => layOutMarkerLabel(occupiedBoxes, screenBox, symbol))
    .filter(Boolean);
  const fittingBaseLabels = baseLabels
    .slice(0, MAX_BASE_LABEL_COUNT)
    .filter(({ text, x, y }) =>
      reserveBox(
        occupiedBoxes,
        createBox(
          x,
          y,
          getHalfWidth(text) + BASE_LABEL_MARGIN,
          LABEL_HEIGHT / 2 + BASE_LABEL_MARGIN,
        ),
      ),
    );
  return [...fittingBaseLabels, ...markerLabels];
};
