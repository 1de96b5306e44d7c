export const clampNumber = (number, min, max) => {
  'worklet';
  return Math.min(Math.max(number, min), max);
};
