export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const TOUCH_TARGET = 48;
export const CONTROL_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 720;
export const RADIUS = { input: 10, card: 12, sheet: 24, pill: 999 };

/** Centers content and caps its width on a tablet. */
export const CONTENT_COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
};
