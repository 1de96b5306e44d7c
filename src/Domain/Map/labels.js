import { ellipsizeText } from '../../Utils/text';

const LABEL_HEIGHT = 18;
const CHARACTER_WIDTH = 8;
const MAX_LABEL_LENGTH = 22;
const MAX_BASE_LABEL_COUNT = 120;
const BASE_LABEL_MARGIN = 12;
const SYMBOL_RADII = { marker: 10, cluster: 20 };
const MARKER_LABEL_OFFSET = 16;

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

const layOutMarkerLabel = (occupiedBoxes, { key, x, y, marker }) => {
  const text = ellipsizeText(marker.name, MAX_LABEL_LENGTH);
  const halfWidth = getHalfWidth(text);
  const direction = [1, -1].find(sign =>
    reserveBox(
      occupiedBoxes,
      createBox(
        x + sign * (MARKER_LABEL_OFFSET + halfWidth),
        y,
        halfWidth,
        LABEL_HEIGHT / 2,
      ),
    ),
  );
  return (
    direction && {
      key,
      text,
      kind: 'marker',
      x: x + direction * MARKER_LABEL_OFFSET,
      y,
      anchor: direction > 0 ? 'start' : 'end',
    }
  );
};

/**
 * Returns the labels that fit without overlap, as { key, text, kind, x, y, anchor }. The names of
 * the markers among symbols come first, then baseLabels, which are centered, in their order.
 */
export const layOutLabels = (symbols, baseLabels) => {
  const occupiedBoxes = symbols.map(createSymbolBox);
  const markerLabels = symbols
    .filter(symbol => symbol.marker)
    .map(symbol => layOutMarkerLabel(occupiedBoxes, symbol))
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
