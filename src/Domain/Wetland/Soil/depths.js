import { roundHalfUp } from '../../Formula/rounding';

/** Removes binary error from a sum or difference of depths or percentages, so that 4.1 - 0.1 is 4. */
export const roundMeasurement = number => roundHalfUp(number, 6);

/** Returns, for example, "4–14 in", or '' unless both depths are numbers. */
export const formatDepthRange = ({ topIn, bottomIn }) =>
  Number.isFinite(topIn) && Number.isFinite(bottomIn)
    ? `${topIn}–${bottomIn} in`
    : '';
