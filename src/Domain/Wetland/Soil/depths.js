/** Removes binary error from a sum or difference of depths or percentages, so that 4.1 - 0.1 is 4. */
export const roundMeasurement = number => Math.round(number * 1e6) / 1e6;

/** Returns, for example, "4–14 in", or '' unless both depths are numbers. */
export const formatDepthRange = ({ topIn, bottomIn }) =>
  Number.isFinite(topIn) && Number.isFinite(bottomIn)
    ? `${topIn}–${bottomIn} in`
    : '';
