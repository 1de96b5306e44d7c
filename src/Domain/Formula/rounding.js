/** Rounds halves up as in decimal arithmetic, so that 80.625 gives 80.63 and 1.005 gives 1.01. */
export const roundHalfUp = (number, decimalCount = 0) => {
  const scale = 10 ** decimalCount;
  // Fourteen significant digits drop the binary error of the scaling and of earlier steps.
  return Math.floor(Number((number * scale).toPrecision(14)) + 0.5) / scale;
};

/** Rounds a formula output. NaN and Infinity, from a missing input or a zero divisor, give null. */
export const roundOutput = (number, decimalCount) =>
  Number.isFinite(number) ? roundHalfUp(number, decimalCount) : null;
