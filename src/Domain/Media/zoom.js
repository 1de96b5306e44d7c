import { clampNumber } from '../../Utils/numbers';

// A transform is { scale, x, y }, with x and y measured from the center of the frame.

export const FITTED_TRANSFORM = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 8;

/** Returns the largest size of content's aspect ratio that fits in frame. */
export const fitSize = (content, frame) => {
  'worklet';
  const scale = Math.min(
    frame.width / content.width,
    frame.height / content.height,
  );
  return { width: content.width * scale, height: content.height * scale };
};

/** Moves the image by offset, but never so far that an edge comes inside the frame. */
export const panTransform = ({ scale, x, y }, offset, { image, frame }) => {
  'worklet';
  const { width, height } = fitSize(image, frame);
  const maxX = Math.max(0, (width * scale - frame.width) / 2);
  const maxY = Math.max(0, (height * scale - frame.height) / 2);
  return {
    scale,
    x: clampNumber(x + offset.x, -maxX, maxX),
    y: clampNumber(y + offset.y, -maxY, maxY),
  };
};

/** Scales by factor, keeping still the part of the image under focus, a point in the frame. */
export const zoomTransform = (transform, factor, focus, layout) => {
  'worklet';
  const scale = clampNumber(transform.scale * factor, 1, MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (transform.x + layout.frame.width / 2 - focus.x) * growth,
    y: (transform.y + layout.frame.height / 2 - focus.y) * growth,
  };
  return panTransform({ ...transform, scale }, offset, layout);
};
