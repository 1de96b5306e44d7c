import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from './metrics';

const MIN_REGULAR_WIDTH = 330;

/** Returns whether the window, measured in the user's text size, is narrower than minWidth. */
export const useIsCompact = (minWidth = MIN_REGULAR_WIDTH) => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
};

/** Returns the distance from a side of the window to the cards of the content column. */
export const useContentInset = () =>
  SCREEN_MARGIN +
  Math.max(0, useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2;
